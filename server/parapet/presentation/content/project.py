"""The blocks of a project's page: its roof, defects and photos as they stand today."""

from collections.abc import Sequence

from parapet.catalog import LABELS
from parapet.defects.derivation import is_open_defect
from parapet.models import JsonObject
from parapet.presentation.content.blocks import Badge, Entry, Photo, Plan
from parapet.presentation.content.common import build_severity_badge
from parapet.presentation.content.defects import build_defect_pin, build_status_badge
from parapet.presentation.content.repairs import SEVERITY_ORDER
from parapet.presentation.content.roof import get_section_tones
from parapet.presentation.finding_extent import format_extent
from parapet.presentation.formatting import format_date, join_parts, to_project_time
from parapet.presentation.photo_stamp import (
    format_photo_flags,
    format_photo_position,
    format_photo_time,
)
from parapet.presentation.plan.finding_location import describe_section
from parapet.presentation.plan.geometry import build_plan_geometry
from parapet.presentation.report_document import get_finding_title


def build_project_plan(
    project: JsonObject,
    roof: JsonObject | None,
    inspection: JsonObject,
    defects: Sequence[JsonObject],
) -> Plan | None:
    """Pin the open defects, and tint the sections by inspection's ratings."""
    open_defects = list(filter(is_open_defect, defects))
    positions = {
        defect["id"]: {"lat": defect["lat"], "lng": defect["lng"]}
        | dict.fromkeys(("planLat", "planLng", "accuracyM"))
        for defect in open_defects
    }
    ids_by_number = {defect["number"]: [defect["id"]] for defect in open_defects}
    geometry = build_plan_geometry(positions, ids_by_number, project, roof)
    if geometry is None:
        return None
    all_pins = list(map(build_defect_pin, open_defects))
    pins = [pin for pin in all_pins if pin.number in geometry.pin_photo_ids]
    omitted = [str(pin.number) for pin in all_pins if pin.number not in geometry.pin_photo_ids]
    legend = list(map(build_severity_badge, SEVERITY_ORDER[:-1])) if pins else []
    notes = f"Open defects with no position on the roof: {', '.join(omitted)}." if omitted else ""
    return Plan(geometry, pins, get_section_tones(inspection), legend, notes)


def build_defect_entries(
    defects: Sequence[JsonObject], roof: JsonObject | None, time_zone: str, units: str
) -> list[Entry]:
    """Return the most severe first. Each entry links to the last report on its defect."""
    entries = []
    for defect in sorted(defects, key=lambda defect: SEVERITY_ORDER.index(defect["severity"])):
        details = [
            None if defect["status"] == "open" else LABELS["severity"].get(defect["severity"]),
            describe_section(roof, defect, []),
            format_extent(defect, units),
            f"found {format_date(to_project_time(defect['foundAt'], time_zone))}",
        ]
        entries.append(
            Entry(
                pin=build_defect_pin(defect),
                title=get_finding_title(defect),
                details=join_parts(details),
                badge=_build_defect_badge(defect),
                link=f"/r/{defect['history'][-1]['reportId']}?defect={defect['id']}",
            )
        )
    return entries


def build_project_photo(record: JsonObject, time_zone: str, units: str) -> Photo:
    return Photo(
        id=record["id"],
        record=record,
        title=format_photo_time(record, time_zone),
        caption=join_parts([record["caption"], format_photo_flags(record)]),
        stamp=[format_photo_position(record, units)],
        absence=None,
    )


def _build_defect_badge(defect: JsonObject) -> Badge:
    if defect["status"] == "open":
        return build_severity_badge(defect["severity"])
    return build_status_badge(defect["status"])
