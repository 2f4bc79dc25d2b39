"""What a project's card shows on a phone that does not hold the project's records."""

from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import Uuid, cast, func, null, select

from parapet.models import (
    DefectSummary,
    JsonObject,
    Media,
    Project,
    Report,
    ReportSnapshot,
    SnapshotMedia,
    User,
    db,
)
from parapet.schemas.fields import format_timestamp
from parapet.services.permissions import has_capability
from parapet.services.projects.defect_summaries import build_summary_condition
from parapet.services.projects.project_records import serialize_project
from parapet.services.reports.snapshots import IS_IN_LATEST_SNAPSHOT, IS_LATEST_SNAPSHOT
from parapet.sql import match_ids


def serialize_listed_projects(projects: Sequence[Project], reader: User) -> list[JsonObject]:
    cards = get_project_cards([project.id for project in projects], reader) if projects else {}
    return [
        serialize_project(project, reader)
        | cards[project.id]
        | {"lastActivityAt": format_timestamp(project.last_activity_at)}
        for project in projects
    ]


def get_project_cards(project_ids: list[UUID], reader: User) -> dict[UUID, JsonObject]:
    """The cover is the last inspection's chosen or first overview photo, else the latest photo."""
    can_read_drafts = has_capability(reader, "readDrafts")
    photos = select(func.jsonb_build_array(Media.id, Media.rotation_deg)).where(
        Media.project_id == Project.id,
        Media.media_type == "photo",
        Media.deleted_at.is_(None),
        Media.remote_key.is_not(None),
        ~Media.is_file_missing,
    )
    chosen_photo = photos.join(SnapshotMedia, SnapshotMedia.media_id == Media.id).where(
        IS_IN_LATEST_SNAPSHOT,
        ~SnapshotMedia.is_before_photo,
        Media.id == cast(ReportSnapshot.record["coverPhotoId"].astext, Uuid),
    )
    overview_photo = photos.where(
        Media.id == cast(ReportSnapshot.record["photoIds"][0].astext, Uuid)
    )
    latest_photo = photos.order_by(Media.change_sequence.desc()).limit(1)
    query = (
        select(
            Project.id,
            func.coalesce(DefectSummary.open_high_count, 0),
            func.coalesce(
                chosen_photo.scalar_subquery(),
                overview_photo.scalar_subquery(),
                latest_photo.scalar_subquery() if can_read_drafts else null(),
                func.jsonb_build_array(null(), 0),
            ),
        )
        .select_from(Project)
        .outerjoin(DefectSummary, build_summary_condition(reader))
        .outerjoin(Report, Report.id == DefectSummary.last_inspection_id)
        .outerjoin(ReportSnapshot, IS_LATEST_SNAPSHOT)
        .where(match_ids(Project.id, project_ids))
    )
    return {
        project_id: {
            "openHighDefectCount": open_high_count,
            "coverPhotoId": photo_id,
            "coverRotationDeg": rotation_deg,
        }
        for project_id, open_high_count, (photo_id, rotation_deg) in db.session.execute(query)
    }
