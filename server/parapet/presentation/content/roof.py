"""The roof plan and the table of the roof's sections."""

from collections.abc import Mapping, Sequence
from datetime import date
from itertools import chain, compress

from parapet.catalog import LABELS
from parapet.models import JsonObject
from parapet.presentation.content.blocks import (
    Badge,
    Block,
    Caption,
    Cell,
    Column,
    Pin,
    Plan,
    Reference,
    Table,
)
from parapet.presentation.content.common import CONDITION_TONES, build_condition_badge
from parapet.presentation.formatting import format_count, format_date, format_number, join_parts
from parapet.presentation.plan.geometry import PlanGeometry, build_plan_geometry
from parapet.presentation.plan.sections import (
    calculate_section_areas,
    format_area,
    get_section_title,
    is_approximate,
)
from parapet.presentation.report_document import ReportDocument

SECTION_COLUMNS = [
    Column("Section"),
    Column("Warranty ends", 85),
    Column("Condition", 70),
    Column("Remaining life", 80),
    Column("Area", 115, is_numeric=True),
]
APPROXIMATION_NOTE = "An area marked “approx.” was walked or traced on a picture, not measured."


def build_plan(
    document: ReportDocument,
    photo_ids_by_pin: Mapping[Pin, Sequence[str]],
    legend: Sequence[Badge],
    noun: str = "finding",
) -> list[Block]:
    """Each pin stands at the first of its photos that has a position. `legend` names its tones."""
    photo_ids = dict.fromkeys(chain(document.photo_numbers, *photo_ids_by_pin.values()))
    photos = {photo["id"]: photo for photo in document.get_photo_records(photo_ids)}
    geometry = build_plan_geometry(
        photos,
        {pin.number: photo_ids for pin, photo_ids in photo_ids_by_pin.items()},
        document.project,
        document.roof,
    )
    if geometry is None:
        return []
    pins = [pin for pin in photo_ids_by_pin if pin.number in geometry.pin_photo_ids]
    notes = _build_plan_notes(
        geometry, photos, len(photo_ids), [pin.number for pin in photo_ids_by_pin], noun
    )
    return [Plan(geometry, pins, get_section_tones(document.record), legend if pins else [], notes)]


def get_section_tones(record: JsonObject) -> dict[str, str]:
    return {
        section_id: CONDITION_TONES[rating["condition"]]
        for section_id, rating in _get_ratings(record).items()
        if rating["condition"]
    }


def build_section_table(roof: JsonObject | None, record: JsonObject, units: str) -> list[Block]:
    """`record` is the report that rates the sections."""
    sections = roof["sections"] if roof else []
    if not sections:
        return []
    ratings = _get_ratings(record)
    areas = calculate_section_areas(sections, units)
    rows = [
        _build_section_row(index, section, ratings.get(section["id"], {}), areas[index], units)
        for index, section in enumerate(sections)
    ]
    total = ["Total", "", "", "", format_area(sum(areas), is_approximate(sections), units)]
    table = _omit_empty_columns(Table(SECTION_COLUMNS, rows, [total] if len(sections) > 1 else []))
    return [Caption(APPROXIMATION_NOTE), table] if is_approximate(sections) else [table]


def _omit_empty_columns(table: Table) -> Table:
    has_values = [any(cells) for cells in zip(*table.rows, strict=True)]
    return Table(
        list(compress(table.columns, has_values)),
        [list(compress(row, has_values)) for row in table.rows],
        [list(compress(row, has_values)) for row in table.total_rows],
    )


def _get_ratings(record: JsonObject) -> dict[str, JsonObject]:
    return {rating["roofSectionId"]: rating for rating in record.get("sectionRatings", [])}


def _build_section_row(
    index: int, section: JsonObject, rating: JsonObject, area: int, units: str
) -> list[Cell]:
    build = [
        LABELS["membraneType"].get(section["membraneType"]),
        section["installYear"] and f"installed {section['installYear']}",
    ]
    warranty_end, years = section["warrantyEndDate"], rating.get("remainingLifeYears")
    return [
        Reference(get_section_title(index, section), join_parts(build)),
        format_date(date.fromisoformat(warranty_end)) if warranty_end else "",
        build_condition_badge(rating.get("condition")),
        "" if years is None else f"{format_number(years)} {'year' if years == 1 else 'years'}",
        format_area(area, is_approximate([section]), units),
    ]


def _build_plan_notes(
    geometry: PlanGeometry,
    photos: Mapping[str, JsonObject],
    photo_count: int,
    numbers: list[int],
    noun: str,
) -> str:
    outlier_count = len(geometry.outlier_ids)
    unlocated_count = photo_count - len(geometry.points) - outlier_count
    placed_numbers = [
        number
        for number, photo_id in geometry.pin_photo_ids.items()
        if photos[photo_id]["planLat"] is not None
    ]
    omissions = []
    if outlier_count:
        omissions.append(f"{format_count(outlier_count, 'photo')} taken away from the roof")
    if unlocated_count:
        omissions.append(f"{format_count(unlocated_count, 'photo')} with no location")
    if unpinned_numbers := [number for number in numbers if number not in geometry.pin_photo_ids]:
        omissions.append(_format_numbers(unpinned_numbers, noun))
    notes = [
        "Dots are photos." if geometry.points else "",
        "A ring around a pin is its GPS accuracy." if geometry.accuracies_m else "",
        f"Placed by hand: {_format_numbers(placed_numbers, noun)}." if placed_numbers else "",
        f"Not shown: {'; '.join(omissions)}." if omissions else "",
    ]
    return " ".join(filter(None, notes))


def _format_numbers(numbers: list[int], noun: str) -> str:
    return f"{noun}{'' if len(numbers) == 1 else 's'} {', '.join(map(str, numbers))}"
