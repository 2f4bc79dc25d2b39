"""File names that are valid on every file system and in an HTTP header."""

import re
import unicodedata

from parapet.presentation.report_document import ReportDocument

MAX_PART_LENGTH = 50


def build_file_name(parts: list[str], extension: str) -> str:
    """Join `parts` into a name of ASCII letters, digits and hyphens."""
    return "-".join(filter(None, map(_build_slug, parts))) + f".{extension}"


def build_download_name(document: ReportDocument, extension: str) -> str:
    revision = "draft" if document.is_draft else f"rev{document.view['snapshotNumber']}"
    parts = [document.project["name"], document.title, document.date.isoformat(), revision]
    return build_file_name(parts, extension)


def _build_slug(text: str) -> str:
    ascii_text = unicodedata.normalize("NFKD", text).encode("ascii", "ignore").decode()
    return re.sub(r"[^A-Za-z0-9]+", "-", ascii_text)[:MAX_PART_LENGTH].strip("-")
