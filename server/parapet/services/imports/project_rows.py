"""The columns of a project import, and the values of one row."""

import re
from collections.abc import Mapping
from typing import Any

from parapet.catalog import LABELS
from parapet.email_addresses import normalize_email
from parapet.models import User
from parapet.parsing.coordinates import CoordinatesError, parse_coordinates
from parapet.parsing.text import normalize_line
from parapet.parsing.time_zones import find_time_zone
from parapet.schemas.projects import MAX_LENGTH_BY_FIELD_NAME
from parapet.services.imports.plans import RowError, parse_choice, require_max_length
from parapet.services.imports.tables import Column, TableRow

NAME_COLUMN = Column(
    "name",
    "Project name",
    ("Name", "Project", "Job", "Job name", "Site name", "Building name", "Property name"),
    "Required",
)
COLUMNS = [
    NAME_COLUMN,
    Column("customer_name", "Customer", ("Customer name", "Client", "Client name"), "Harbor REIT"),
    Column(
        "site_address_label",
        "Site address",
        ("Address", "Street", "Street address", "Address 1", "Job address", "Property address"),
        "City, State and ZIP columns are added to it",
    ),
    Column("address_line_2", "Address 2"),
    Column("city", "City", ("Town",)),
    Column("state", "State", ("Province",)),
    Column("postal_code", "ZIP", ("ZIP code", "Postal code", "Postcode")),
    Column("lat", "Latitude", ("Lat",), "41.878"),
    Column("lng", "Longitude", ("Lng", "Lon", "Long"), "-87.629, or one Coordinates column"),
    Column("coordinates", "Coordinates", ("GPS", "Position", "Map link", "Lat/long", "Lat/lng")),
    Column("roof_type", "Roof type", (), ", ".join(LABELS["roofType"].values())),
    Column("status", "Status", ("Project status",), ", ".join(LABELS["projectStatus"].values())),
    Column("time_zone", "Time zone", ("TZ",), "Central, or America/Chicago"),
    Column("contact_name", "Site contact", ("Contact", "Contact name"), "Hidden from viewers"),
    Column("contact_phone", "Contact phone", ("Phone", "Phone number"), "Hidden from viewers"),
    Column("access_notes", "Access notes", ("Access",), "Hidden from viewers"),
    Column("members", "Members", ("Member e-mails",), "E-mails of users to add"),
]
LABELS_BY_NAME = {column.name: column.label for column in COLUMNS} | {"position": "Coordinates"}
CHOICES_BY_NAME = {"roof_type": LABELS["roofType"], "status": LABELS["projectStatus"]}
# A bare address, or "Name <address>", whose name can hold one comma.
MEMBER = re.compile(r"[^;,<>@]*(?:,[^;,<>@]*)?<[^<>]*>|[^;,\s]+")
ACCOUNTING_NEGATIVE = re.compile(r"^(?:\(([\d.,]+)\)|([\d.,]+)-)$")  # (87.6) or 87.6-
SCIENTIFIC_NUMBER = re.compile(r"\d(?:[.,]\d+)?E\+\d+", re.IGNORECASE)
MAX_MEMBERS_LENGTH = 20_000


def parse_project_values(row: TableRow) -> dict[str, Any]:
    """Return the attributes that row fills in, with lat and lng as position, or raise RowError."""
    if row.problem:
        raise RowError(row.problem)
    if "name" not in row.values:
        raise RowError("It has no project name.")
    cells = {name: normalize_line(text) for name, text in row.values.items()}
    cells["site_address_label"] = _join_address(row.values)
    cells["access_notes"] = row.values.get("access_notes", "")

    values: dict[str, Any] = {}
    for name, max_length in MAX_LENGTH_BY_FIELD_NAME.items():
        if cells.get(name):
            require_max_length(LABELS_BY_NAME[name], cells[name], max_length)
            values[name] = cells[name]
    if SCIENTIFIC_NUMBER.fullmatch(cells.get("contact_phone", "")):
        raise RowError(f"The spreadsheet shortened the phone number to {cells['contact_phone']}.")
    for name, labels in CHOICES_BY_NAME.items():
        if name in cells:
            values[name] = parse_choice(LABELS_BY_NAME[name], cells[name], labels)
    if "time_zone" in cells:
        values["time_zone"] = _parse_time_zone(cells["time_zone"])
    if position := _parse_position(cells):
        values["position"] = position
    return values


def parse_members(row: TableRow, users_by_email: Mapping[str, User]) -> list[User]:
    text = row.values.get("members", "")
    require_max_length("Members", text, MAX_MEMBERS_LENGTH)
    emails = dict.fromkeys(map(normalize_email, MEMBER.findall(text)))
    for email in emails:
        if email not in users_by_email:
            raise RowError(f"Member “{email}” isn't the e-mail of a user. Invite users first.")
    return [users_by_email[email] for email in emails]


def _join_address(cells: Mapping[str, str]) -> str:
    street_lines = cells.get("site_address_label", "").splitlines()
    region = f"{cells.get('state', '')} {cells.get('postal_code', '')}"
    parts = [*street_lines, cells.get("address_line_2", ""), cells.get("city", ""), region]
    return ", ".join(filter(None, (normalize_line(part).rstrip(",") for part in parts)))


def _parse_time_zone(text: str) -> str:
    time_zone = find_time_zone(text)
    if time_zone is None:
        raise RowError(f"Time zone “{text}” is unknown. Use a name like America/Chicago.")
    return time_zone


def _parse_position(cells: Mapping[str, str]) -> tuple[float, float] | None:
    if ("lat" in cells) != ("lng" in cells):
        raise RowError("It needs both a latitude and a longitude, or neither.")
    angles = [
        ACCOUNTING_NEGATIVE.sub(r"-\1\2", cells[name]) for name in ("lat", "lng") if name in cells
    ]
    text = "; ".join(angles) or cells.get("coordinates")
    if text is None:
        return None
    try:
        position = parse_coordinates(text)
    except CoordinatesError as error:
        raise RowError(f"Coordinates “{text[:60]}”: {error.user_message}") from error
    return None if position == (0, 0) else position  # Exports write zeros for "unknown".
