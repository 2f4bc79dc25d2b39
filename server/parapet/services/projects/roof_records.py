"""Reads a project's roof, and the photos that serve as its background."""

from uuid import UUID

from sqlalchemy import ColumnElement, select

from parapet.models import JsonObject, Media, Report, ReportSnapshot, Roof, db
from parapet.schemas.roofs import RoofContentSchema, RoofEnvelopeSchema
from parapet.schemas.stored_records import fill_missing_keys

ROOF_CONTENT_SCHEMA = RoofContentSchema()

_envelope_schema = RoofEnvelopeSchema()


def get_project_roof(project_id: UUID | None) -> Roof | None:
    query = select(Roof).filter_by(project_id=project_id)
    return db.session.scalar(query.execution_options(populate_existing=True))


def get_roof_content(roof: Roof) -> JsonObject:
    return fill_missing_keys(ROOF_CONTENT_SCHEMA, roof.content)


def serialize_roof(roof: Roof) -> JsonObject:
    return _envelope_schema.dump(roof) | get_roof_content(roof)


def is_roof_background(photo: Media, *snapshot_conditions: ColumnElement[bool]) -> bool:
    """Return whether photo is behind its project's roof, or the roof in a matching snapshot."""
    in_roof = select(Roof).where(
        Roof.project_id == photo.project_id,
        Roof.content["background"]["photoId"].astext == str(photo.id),
    )
    in_snapshot = (
        select(ReportSnapshot)
        .join(Report)
        .where(
            Report.project_id == photo.project_id,
            ReportSnapshot.record["roof"]["background"]["photoId"].astext == str(photo.id),
            *snapshot_conditions,
        )
    )
    return bool(db.session.scalar(select(in_roof.exists() | in_snapshot.exists())))
