"""The document model: all that a report says, in order, without any layout.

pdf/blocks.py and the template report_link/blocks.html render each kind of `Block`. A tone is
"high", "medium", "low", "success", "ai" or "neutral".
"""

from collections.abc import Sequence
from dataclasses import dataclass
from typing import Literal, TypeAlias

from parapet.models import JsonObject
from parapet.presentation.plan.geometry import PlanGeometry


@dataclass(frozen=True)
class Badge:
    text: str
    tone: str


@dataclass(frozen=True)
class Pin:
    """A number on a disc. `anchor` names the `Entry` that it leads to."""

    number: int
    tone: str
    anchor: str | None = None


@dataclass(frozen=True)
class Figure:
    label: str
    value: str
    tone: str = "neutral"


@dataclass(frozen=True)
class KeyFigures:
    figures: Sequence[Figure]


@dataclass(frozen=True)
class Facts:
    """Labelled values. With `is_framed`, they share one row of ruled cells."""

    figures: Sequence[Figure]
    is_framed: bool = False


@dataclass(frozen=True)
class Paragraph:
    text: str
    label: str = ""


@dataclass(frozen=True)
class Caption:
    """Small print that introduces the next block."""

    text: str


@dataclass(frozen=True)
class Recording:
    """A voice note's player, which only the page can have. Its words are in a `Paragraph`."""

    media_id: str
    duration_sec: int


@dataclass(frozen=True)
class Column:
    """`width` is in PDF points. Columns without one share the width that the others leave."""

    heading: str
    width: float | None = None
    is_numeric: bool = False
    style: Literal["plain", "strong", "caption", "compact", "fine"] = "plain"


@dataclass(frozen=True)
class Reference:
    """A cell of two lines, which leads to an `Entry` or a photo if it names one."""

    text: str
    detail: str = ""
    anchor: str | None = None
    photo_id: str | None = None


Cell: TypeAlias = str | Badge | Pin | Reference


@dataclass(frozen=True)
class Table:
    columns: Sequence[Column]
    rows: Sequence[Sequence[Cell]]
    total_rows: Sequence[Sequence[str]] = ()


@dataclass(frozen=True)
class Photo:
    """`record` is None until the photo has synced. `absence` says why it has no file to show."""

    id: str
    record: JsonObject | None
    title: str
    caption: str
    stamp: Sequence[str]
    absence: str | None
    region: JsonObject | None = None
    badge: Badge | None = None


@dataclass(frozen=True)
class Photos:
    """Photos in rows. Two of them, such as a before and an after, always share a row."""

    photos: Sequence[Photo]


@dataclass(frozen=True)
class Plan:
    """`pins` are those that `geometry` locates, and `section_tones` is by section ID."""

    geometry: PlanGeometry
    pins: Sequence[Pin]
    section_tones: dict[str, str]
    legend: Sequence[Badge]
    notes: str


@dataclass(frozen=True)
class Entry:
    """A numbered finding or repair. `link` opens it in the app."""

    pin: Pin
    title: str
    details: str
    badge: Badge
    blocks: Sequence["Block"] = ()
    link: str | None = None


Block: TypeAlias = (
    Badge | Caption | Entry | Facts | KeyFigures | Paragraph | Photos | Plan | Recording | Table
)


@dataclass(frozen=True)
class Section:
    """A section without blocks is omitted. Only the insurer's PDF has one with `is_evidence`."""

    title: str
    blocks: Sequence[Block]
    is_evidence: bool = False


@dataclass(frozen=True)
class Notice:
    title: str
    text: str


@dataclass(frozen=True)
class Cover:
    """A PDF's first page."""

    label: str
    photo: Photo | None


@dataclass(frozen=True)
class Content:
    title: str
    facts: Sequence[Figure]
    sections: Sequence[Section]
    cover: Cover | None = None
    limitations: str = ""
    notices: Sequence[Notice] = ()
