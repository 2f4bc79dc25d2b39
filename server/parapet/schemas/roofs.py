from typing import Any

from marshmallow import ValidationError, fields, validate, validates_schema

from parapet.catalog import LABELS, LIMITS
from parapet.polygons import is_self_intersecting
from parapet.schemas.base import ApiSchema
from parapet.schemas.fields import (
    BoundedList,
    Choice,
    Date,
    Integer,
    Number,
    OptionalText,
    Uuid,
)

MAX_CONTROL_POINT_COUNT = 4


class PositionSchema(ApiSchema):
    lat = Number(-90, 90, required=True)
    lng = Number(-180, 180, required=True)


class RoofSectionSchema(ApiSchema):
    id = Uuid(required=True)
    name = OptionalText(LIMITS["maxLabelLength"])
    membrane_type = Choice(LABELS["membraneType"], load_default=None)
    install_year = Integer(LIMITS["minInstallYear"], LIMITS["maxInstallYear"], load_default=None)
    warranty_end_date = Date(load_default=None)
    outline = BoundedList(
        fields.Nested(PositionSchema),
        LIMITS["maxCornerCount"],
        required=True,
        validate=validate.Length(min=3, error="must have at least {min} corners"),
    )
    outline_source = Choice(LABELS["outlineSource"], load_default="measured")

    @validates_schema
    def validate_outline(self, section: dict[str, Any], **_kwargs: Any) -> None:
        first = section["outline"][0]
        # Crossings do not depend on scale, so degrees serve as planar coordinates.
        points = [
            complex((corner["lng"] - first["lng"] + 180) % 360 - 180, corner["lat"] - first["lat"])
            for corner in section["outline"]
        ]
        if is_self_intersecting(points):
            raise ValidationError("must not cross itself", "outline")


class LandmarkSchema(PositionSchema):
    id = Uuid(required=True)
    kind = Choice(LABELS["landmarkKind"], required=True)
    label = OptionalText(LIMITS["maxLabelLength"])


class ControlPointSchema(PositionSchema):
    """The position of the point at the fractions x and y of the picture's width and height."""

    x = Number(0, 1, required=True)
    y = Number(0, 1, required=True)


class RoofBackgroundSchema(ApiSchema):
    photo_id = Uuid(required=True)  # Not a MediaId: its record is never published.
    aspect_ratio = Number(0.01, 100, load_default=4 / 3)  # The picture's width over its height.
    control_points = BoundedList(
        fields.Nested(ControlPointSchema),
        MAX_CONTROL_POINT_COUNT,
        required=True,
        validate=validate.Length(min=2, error="must have at least {min} points"),
    )

    @validates_schema
    def validate_control_points(self, background: dict[str, Any], **_kwargs: Any) -> None:
        first, second = background["control_points"][:2]
        key_pairs = (("x", "y"), ("lat", "lng"))
        if any(all(first[key] == second[key] for key in keys) for keys in key_pairs):
            raise ValidationError("must start with two distinct points", "control_points")


class RoofContentSchema(ApiSchema):
    """What users edit, and what a submitted inspection copies."""

    sections = BoundedList(fields.Nested(RoofSectionSchema), LIMITS["maxSectionCount"])
    landmarks = BoundedList(fields.Nested(LandmarkSchema), LIMITS["maxLineCount"])
    background = fields.Nested(RoofBackgroundSchema, load_default=None)

    @validates_schema
    def validate_ids(self, roof: dict[str, Any], **_kwargs: Any) -> None:
        for name in ("sections", "landmarks"):
            if len({line["id"] for line in roof[name]}) < len(roof[name]):
                raise ValidationError("must have distinct ids", name)


class RoofEnvelopeSchema(ApiSchema):
    id = Uuid(required=True)
    project_id = Uuid(required=True)
    author_id = Uuid(dump_only=True)
    rev = Integer(required=True)


class RoofSchema(RoofEnvelopeSchema, RoofContentSchema):
    pass


class SectionRatingSchema(ApiSchema):
    roof_section_id = Uuid(required=True)
    condition = Choice(LABELS["overallCondition"], load_default=None)
    remaining_life_years = Number(0, LIMITS["maxRemainingLifeYears"], load_default=None)
