"""Blocks that several types of report have."""

from collections.abc import Mapping, Sequence

from parapet.catalog import LABELS
from parapet.presentation.content.blocks import (
    Badge,
    Block,
    Cell,
    Column,
    Facts,
    Figure,
    Paragraph,
    Recording,
    Table,
)
from parapet.presentation.report_document import ReportDocument

CONDITION_TONES = {"good": "success", "fair": "medium", "poor": "high", "failed": "high"}


def build_condition_badge(condition: str | None) -> Badge:
    if condition is None:
        return Badge("Not rated", "low")
    return Badge(LABELS["overallCondition"][condition], CONDITION_TONES[condition])


def build_severity_badge(severity: str | None) -> Badge:
    return Badge(LABELS["severity"][severity], severity) if severity else Badge("Not rated", "low")


def list_facts(values_by_label: Mapping[str, str | None]) -> list[Figure]:
    """Omit the empty values."""
    return [Figure(label, value) for label, value in values_by_label.items() if value]


def build_facts(values_by_label: Mapping[str, str | None]) -> list[Block]:
    figures = list_facts(values_by_label)
    return [Facts(figures)] if figures else []


def build_table(
    columns: Sequence[Column],
    rows: Sequence[Sequence[Cell]],
    total_rows: Sequence[Sequence[str]] = (),
) -> list[Block]:
    return [Table(columns, rows, total_rows)] if rows else []


def build_note(document: ReportDocument, note: str, voice_note_ids: list[str]) -> list[Block]:
    """Return `note`, the transcripts that it does not contain, and the recordings."""
    blocks: list[Block] = [Paragraph(note)] if note.strip() else []
    for transcript in document.get_extra_transcripts(voice_note_ids, note):
        blocks.append(Paragraph(f"“{transcript}”", "Voice note, transcribed automatically"))
    for voice_note_id in voice_note_ids:
        if voice_note := document.voice_notes.get(voice_note_id):
            blocks.append(Recording(voice_note_id, voice_note["durationSec"]))
    return blocks
