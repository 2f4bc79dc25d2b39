"""Strict marshmallow fields. They coerce no types and accept only what PostgreSQL can store.

A field's metadata holds the JSON Schema keywords that describe its constraints in openapi.json.
"""

import re
import reprlib
from collections.abc import Iterable
from datetime import UTC, date, datetime
from typing import Any, NoReturn
from uuid import UUID

from marshmallow import ValidationError, fields
from werkzeug.datastructures import FileStorage

MAX_INTEGER = 2**31 - 1
# Far enough from datetime's own bounds that no time zone conversion overflows.
MIN_YEAR, MAX_YEAR = 1000, 9000

_UNSTORABLE_CHARACTER = re.compile("[\x00\ud800-\udfff]")
_UUID_FORMAT = re.compile(r"[0-9a-fA-F]{8}(-[0-9a-fA-F]{4}){3}-[0-9a-fA-F]{12}")


def _reject_value(requirement: str, value: object) -> NoReturn:
    raise ValidationError(f"must be {requirement}, got {reprlib.repr(value)}")


def format_timestamp(value: datetime) -> str:
    """Format value as JavaScript's toISOString() does."""
    return value.astimezone(UTC).isoformat(timespec="milliseconds").replace("+00:00", "Z")


class Text(fields.String):
    def __init__(self, max_length: int, *, allow_blank: bool = True, **options: Any) -> None:
        keywords = {"maxLength": max_length} | ({} if allow_blank else {"minLength": 1})
        super().__init__(metadata=keywords, **options)
        self.max_length = max_length
        self.allow_blank = allow_blank

    def _deserialize(self, value: Any, *_args: Any, **_kwargs: Any) -> str:
        if not isinstance(value, str):
            _reject_value("a string", value)
        if len(value) > self.max_length:
            _reject_value(f"at most {self.max_length} characters long", len(value))
        if _UNSTORABLE_CHARACTER.search(value):
            raise ValidationError("must not contain a NUL character or an unpaired surrogate")
        if not self.allow_blank and not value.strip():
            raise ValidationError("must not be blank")
        return value


class OptionalText(Text):
    """Text that loads as "" when it is missing or null."""

    def __init__(self, max_length: int) -> None:
        super().__init__(max_length, load_default="")

    def deserialize(self, value: Any, *args: Any, **kwargs: Any) -> Any:
        return super().deserialize("" if value is None else value, *args, **kwargs)


class Choice(fields.String):
    def __init__(self, choices: Iterable[str], **options: Any) -> None:
        self.choices = list(choices)
        super().__init__(metadata={"enum": self.choices}, **options)

    def _deserialize(self, value: Any, *_args: Any, **_kwargs: Any) -> str:
        if value not in self.choices:
            _reject_value(f"one of {', '.join(self.choices)}", value)
        return value


class Number(fields.Field[float]):
    """A finite JSON number from minimum to maximum."""

    json_type = "number"

    def __init__(
        self, minimum: float, maximum: float, *, exclude_minimum: bool = False, **options: Any
    ) -> None:
        minimum_keyword = "exclusiveMinimum" if exclude_minimum else "minimum"
        keywords = {"type": self.json_type, minimum_keyword: minimum, "maximum": maximum}
        super().__init__(metadata=keywords, **options)
        self.minimum = minimum
        self.maximum = maximum
        self.exclude_minimum = exclude_minimum

    def _deserialize(self, value: Any, *_args: Any, **_kwargs: Any) -> float:
        if type(value) not in (int, float):
            _reject_value("a number", value)
        if self.exclude_minimum and value <= self.minimum:
            _reject_value(f"greater than {self.minimum}", value)
        if not self.minimum <= value <= self.maximum:  # Also false for NaN.
            _reject_value(f"between {self.minimum} and {self.maximum}", value)
        return value


class Integer(Number):
    json_type = "integer"

    def __init__(self, minimum: int = 0, maximum: int = MAX_INTEGER, **options: Any) -> None:
        super().__init__(minimum, maximum, **options)

    def _deserialize(self, value: Any, *_args: Any, **_kwargs: Any) -> int:
        number = super()._deserialize(value)
        if number != int(number):
            _reject_value("an integer", value)
        return int(number)


class Boolean(fields.Boolean):
    def _deserialize(self, value: Any, *_args: Any, **_kwargs: Any) -> bool:
        if not isinstance(value, bool):
            _reject_value("true or false", value)
        return value


class Uuid(fields.UUID):
    def _deserialize(self, value: Any, *_args: Any, **_kwargs: Any) -> UUID:
        if not isinstance(value, str) or not _UUID_FORMAT.fullmatch(value):
            _reject_value("a UUID", value)
        return UUID(value)


class MediaId(Uuid):
    """The ID of a photo or voice note that a record includes, and that is published with it."""


class Timestamp(fields.Field[datetime]):
    def __init__(self, **options: Any) -> None:
        super().__init__(metadata={"type": "string", "format": "date-time"}, **options)

    def _serialize(self, value: datetime | None, *_args: Any, **_kwargs: Any) -> str | None:
        return None if value is None else format_timestamp(value)

    def _deserialize(self, value: Any, *_args: Any, **_kwargs: Any) -> datetime:
        timestamp = _parse_iso_value(datetime, value, "an ISO 8601 time")
        if timestamp.tzinfo is None:
            _reject_value("a time with a UTC offset", value)
        return timestamp.astimezone(UTC)


class Date(fields.Date):
    def _deserialize(self, value: Any, *_args: Any, **_kwargs: Any) -> date:
        return _parse_iso_value(date, value, "a date as YYYY-MM-DD")


def _parse_iso_value(value_type: type[date], value: Any, requirement: str) -> Any:
    try:
        parsed_value = value_type.fromisoformat(value)
    except (TypeError, ValueError):
        _reject_value(requirement, value)
    if not MIN_YEAR <= parsed_value.year <= MAX_YEAR:
        _reject_value(f"in the years {MIN_YEAR} to {MAX_YEAR}", value)
    return parsed_value


class BoundedList(fields.List[Any]):
    """A list that loads as [] unless required.

    Checking the length first, and stopping at the first invalid item, keeps a rejection cheap.
    """

    def __init__(self, item_field: fields.Field[Any], max_length: int, **options: Any) -> None:
        if not options.get("required"):
            options["load_default"] = list
        super().__init__(item_field, metadata={"maxItems": max_length}, **options)
        self.max_length = max_length

    def _deserialize(self, value: Any, *_args: Any, **_kwargs: Any) -> list[Any]:
        if not isinstance(value, list):
            _reject_value("a list", value)
        if len(value) > self.max_length:
            _reject_value(f"at most {self.max_length} items long", len(value))
        items: list[Any] = []
        try:
            for item in value:
                items.append(self.inner.deserialize(item))
        except ValidationError as error:
            raise ValidationError({len(items): error.messages}) from error
        return items


class File(fields.Field[FileStorage]):
    def __init__(self) -> None:
        super().__init__(required=True, metadata={"type": "string", "format": "binary"})

    def _deserialize(self, value: Any, *_args: Any, **_kwargs: Any) -> FileStorage:
        if not isinstance(value, FileStorage):
            raise ValidationError("must be a multipart part with a filename")
        return value
