"""Hypothesis strategies for the subset of JSON Schema that openapi.json uses."""

from copy import deepcopy
from datetime import UTC, date, datetime

from hypothesis import strategies

from tests.support.factories import create_id

MAX_LIST_LENGTH = 3

ANY_TEXT = strategies.text(strategies.characters(exclude_categories=[]))
ANY_JSON = strategies.recursive(
    strategies.none()
    | strategies.booleans()
    | strategies.integers()
    | strategies.floats()
    | ANY_TEXT
    | strategies.uuids().map(str)
    | strategies.sampled_from(["\x00", "\ud800", "x" * 6000, 10**400, "9999-12-31T23:59:59-23:59"]),
    lambda values: (
        strategies.lists(values, max_size=2) | strategies.dictionaries(ANY_TEXT, values, max_size=2)
    ),
    max_leaves=4,
)
STRATEGIES_BY_FORMAT = {
    "uuid": strategies.builds(create_id),  # uuids() would repeat IDs between examples.
    "date": strategies.dates(date(1000, 1, 1), date(9000, 12, 31)).map(date.isoformat),
    "date-time": strategies.datetimes(timezones=strategies.just(UTC)).map(datetime.isoformat),
    "binary": strategies.none(),  # The client attaches the file.
}


class SchemaStrategies:
    """Generates valid values. A key in known_values takes one of those, so that IDs resolve."""

    def __init__(self, document, known_values):
        self._components = document["components"]["schemas"]
        self._known_values = known_values

    def build_component_strategy(self, name):
        schema = self._components[name]
        properties = {
            key: self.build_strategy(value, key) for key, value in schema["properties"].items()
        }
        required = {key: properties.pop(key) for key in schema["required"]}
        if name == "MutationInput":  # It must hold exactly one of its optional records.
            return strategies.one_of(
                [
                    strategies.fixed_dictionaries(required | {key: record})
                    for key, record in properties.items()
                ]
            )
        known = {key: properties.pop(key) for key in list(properties) if key in self._known_values}
        return strategies.fixed_dictionaries(required | known, optional=properties)

    def build_strategy(self, schema, key=None):
        if key in self._known_values:
            return strategies.sampled_from(self._known_values[key])
        if "$ref" in schema:
            return self.build_component_strategy(schema["$ref"].rpartition("/")[2])
        if "anyOf" in schema:
            return strategies.one_of([self.build_strategy(option) for option in schema["anyOf"]])
        if "enum" in schema:
            return strategies.sampled_from(schema["enum"])
        if "format" in schema:
            return STRATEGIES_BY_FORMAT[schema["format"]]
        if "pattern" in schema:
            return strategies.from_regex(schema["pattern"], fullmatch=True)
        return self._build_type_strategy(schema)

    def _build_type_strategy(self, schema):
        minimum = schema.get("minimum", schema.get("exclusiveMinimum"))
        match schema["type"]:
            case "string":
                return strategies.text(
                    min_size=schema.get("minLength", 0), max_size=schema.get("maxLength")
                )
            case "integer":
                return strategies.integers(minimum, schema["maximum"])
            case "number":
                return strategies.floats(
                    minimum, schema["maximum"], exclude_min="exclusiveMinimum" in schema
                )
            case "null":
                return strategies.none()
            case "boolean":
                return strategies.booleans()
            case "object":
                return strategies.dictionaries(ANY_TEXT, ANY_JSON, max_size=MAX_LIST_LENGTH)
            case "array":
                return strategies.lists(
                    self.build_strategy(schema["items"]),
                    max_size=min(schema["maxItems"], MAX_LIST_LENGTH),
                )
        raise ValueError(f"schema has no strategy: {schema}")


@strategies.composite
def corrupt_one_value(draw, request):
    """Return a copy of request in which one value, at any depth, is replaced by arbitrary JSON."""
    corrupted = deepcopy(request)
    container, key = draw(strategies.sampled_from(list(_list_slots(corrupted))))
    container[key] = draw(ANY_JSON)
    return corrupted


def _list_slots(container):
    for key, value in container.items() if isinstance(container, dict) else enumerate(container):
        yield container, key
        if isinstance(value, dict | list):
            yield from _list_slots(value)
