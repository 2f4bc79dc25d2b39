"""A project's defects, derived from the latest snapshots of its reports."""

from uuid import UUID

from sqlalchemy import ColumnElement, cast, func, null, select
from sqlalchemy.dialects.postgresql import JSONPATH

from parapet.defects.derivation import derive_defects
from parapet.defects.events import DEFECT_REPORT_TYPES
from parapet.defects.report_defects import copy_report_defects, get_before_photo_ids
from parapet.models import JsonObject, Media, Report, ReportSnapshot, User, db
from parapet.report_types import REPORT_TYPES, get_referenced_media_ids, get_report_content
from parapet.schemas.stored_records import fill_missing_keys
from parapet.services.media.media_records import get_media_by_id
from parapet.services.permissions import (
    build_report_filter,
    get_visible_photo_fields,
    get_visible_project,
    has_capability,
)
from parapet.services.reports.snapshots import IS_LATEST_SNAPSHOT
from parapet.sql import match_ids

NAMED_COPIES_PATH = """$.defects[*] ? (
    @.id == $.items.defectId || @.id == $.findings.defectId || @.id == $.resolvedDefectIds[*]
)"""


def get_last_submissions(project_id: UUID, *conditions: ColumnElement[bool]) -> list[JsonObject]:
    """Return the latest snapshot of each inspection and repair report, with its reportType.

    It omits the roof and the copies of defects that the report does not name, which are most of it.
    """
    named_copies = func.jsonb_path_query_array(
        ReportSnapshot.record, cast(NAMED_COPIES_PATH, JSONPATH)
    )
    record = ReportSnapshot.record.concat(
        func.jsonb_build_object("defects", named_copies, "roof", null())
    )
    rows = db.session.execute(
        select(Report.report_type, record)
        .join(ReportSnapshot, IS_LATEST_SNAPSHOT)
        .where(
            Report.project_id == project_id,
            Report.report_type.in_(DEFECT_REPORT_TYPES),
            *conditions,
        )
    )
    return [
        fill_missing_keys(REPORT_TYPES[report_type].schema, fields) | {"reportType": report_type}
        for report_type, fields in rows
    ]


def get_defect_copies(report: Report) -> list[JsonObject]:
    """Return the copies that report would hold if it were submitted now."""
    other_reports = get_last_submissions(report.project_id, Report.id != report.id)
    identity = {"id": str(report.id), "reportType": report.report_type}
    copies = copy_report_defects(get_report_content(report) | identity, other_reports)
    return _keep_shown_photos(report, copies) if report.report_type == "repair_report" else copies


def _keep_shown_photos(repair_report: Report, copies: list[JsonObject]) -> list[JsonObject]:
    """Reduce each copy's photoIds, which are published to viewers who may read no inspection.

    A repair report shows a defect's first located photo, else its first, and those that an after
    photo was taken over.
    """
    project_id = repair_report.project_id
    before_photos = get_media_by_id(project_id, get_before_photo_ids({"defects": copies}))
    own_media = get_media_by_id(project_id, get_referenced_media_ids(repair_report))
    located_ids = {
        str(photo.id)
        for photo in before_photos.values()
        if photo.lat is not None or photo.plan_lat is not None
    }
    overlaid_ids = {str(media.before_photo_id) for media in own_media.values()}

    def select_shown_ids(photo_ids: list[str]) -> list[str]:
        first_ids = ([key for key in photo_ids if key in located_ids] or photo_ids)[:1]
        return [key for key in photo_ids if key in first_ids or key in overlaid_ids]

    return [copy | {"photoIds": select_shown_ids(copy["photoIds"])} for copy in copies]


def get_project_defects(user: User, project_id: UUID) -> list[JsonObject]:
    """Return the defects that follow from the reports that user may read, each with lat and lng."""
    project = get_visible_project(user, project_id)
    defects = derive_defects(get_last_submissions(project.id, build_report_filter(user)))
    photo_ids = {UUID(photo_id) for defect in defects for photo_id in defect["photoIds"]}
    positions = _get_photo_positions(user, project.id, photo_ids)
    for defect in defects:
        located_ids = (photo_id for photo_id in defect["photoIds"] if photo_id in positions)
        defect["lat"], defect["lng"] = positions.get(next(located_ids, ""), (None, None))
    return defects


def _get_photo_positions(
    user: User, project_id: UUID, photo_ids: set[UUID]
) -> dict[str, tuple[float, float]]:
    """Return the moved pin of each located photo, else its fix. Viewers get the published pin."""
    rows = db.session.execute(
        select(Media.id, Media.lat, Media.lng, Media.plan_lat, Media.plan_lng).where(
            Media.project_id == project_id, match_ids(Media.id, photo_ids)
        )
    ).all()
    if has_capability(user, "readDrafts"):
        pins = {row.id: (row.plan_lat, row.plan_lng) for row in rows}
    else:
        published_fields = get_visible_photo_fields(user, project_id, photo_ids).items()
        pins = {key: (fields["planLat"], fields["planLng"]) for key, fields in published_fields}
    positions = {}
    for row in rows:
        for lat, lng in ((row.lat, row.lng), pins.get(row.id, (None, None))):
            if lat is not None and lng is not None:
                positions[str(row.id)] = (lat, lng)
    return positions
