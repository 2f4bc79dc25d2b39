from parapet.presentation.units import DEFAULT_UNITS, DISPLAY_UNITS
from parapet.schemas.base import ApiSchema
from parapet.schemas.fields import Choice, Integer

# An insurer's PDF ends with the index of the photos' hashes.
AUDIENCES = ("customer", "insurer")


class SnapshotQuerySchema(ApiSchema):
    snapshot = Integer(1, load_default=None)


class DocumentQuerySchema(SnapshotQuerySchema):
    units = Choice(DISPLAY_UNITS, load_default=DEFAULT_UNITS)


class PdfQuerySchema(DocumentQuerySchema):
    audience = Choice(AUDIENCES, load_default="insurer")


class TakeoffExportQuerySchema(DocumentQuerySchema):
    format = Choice(["csv", "xlsx"], required=True)
