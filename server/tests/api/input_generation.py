"""Generates requests from an operation's schema, and corrupts them one field at a time."""

import json

from hypothesis import HealthCheck, Phase, given, settings, strategies
from hypothesis_jsonschema import from_schema

from tests.api.operations import OPENAPI

EXAMPLE_COUNT = 15
INVALID_VALUES = [
    "a\x00b",
    "\ud800",
    "x" * 20_000,
    "",
    "0001-01-01T00:00:00+23:59",
    "9999-12-31T23:59:59-23:59",
    "2027-01-01T00:00:00+23:59",
    2**31,
    2**63,
    -1,
    float("inf"),
    float("nan"),
    None,
    {"\ud800": 1},
    json.loads("[" * 500 + "]" * 500),
]
# Large values are slow to generate, and `INVALID_VALUES` has some.
SIZE_CAPS = {"maxLength": 50, "maxItems": 3}


def build_request_schema(operation):
    """Describe the parameters and the JSON body of `operation` as one object."""
    parameters = operation.description.get("parameters", [])
    properties = {parameter["name"]: parameter["schema"] for parameter in parameters}
    content = operation.description.get("requestBody", {}).get("content", {})
    if "application/json" in content:
        properties["body"] = content["application/json"]["schema"]
    return {"type": "object", "properties": properties, "required": list(properties)}


def simplify_schema(schema):
    """Inline references, cap sizes and forbid unknown properties."""
    if isinstance(schema, list):
        return [simplify_schema(element) for element in schema]
    if not isinstance(schema, dict):
        return schema
    if "$ref" in schema:
        return simplify_schema(OPENAPI["components"]["schemas"][schema["$ref"].split("/")[-1]])
    simplified = {key: simplify_schema(value) for key, value in schema.items()}
    simplified |= {key: min(cap, schema[key]) for key, cap in SIZE_CAPS.items() if key in schema}
    if "oneOf" in simplified:
        simplified["anyOf"] = simplified.pop("oneOf")
    if "properties" in simplified:
        simplified["additionalProperties"] = False
    return simplified


def generate_requests(operation, known_ids):
    requests = []
    ids = strategies.sampled_from(known_ids) | strategies.uuids().map(str)
    schema = simplify_schema(build_request_schema(operation))

    @settings(
        max_examples=EXAMPLE_COUNT,
        derandomize=True,
        deadline=None,
        phases=[Phase.generate],
        suppress_health_check=list(HealthCheck),
    )
    @given(from_schema(schema, custom_formats={"uuid": ids}))
    def collect_request(request):
        requests.append(request)

    collect_request()
    return requests


def corrupt_each_field(value):
    """Yield copies of `value` in which one field, at any depth, holds an invalid value."""
    if isinstance(value, dict):
        for key, child in value.items():
            for replacement in [*INVALID_VALUES, *corrupt_each_field(child)]:
                yield {**value, key: replacement}
    elif isinstance(value, list) and value:
        for replacement in [*INVALID_VALUES, *corrupt_each_field(value[0])]:
            yield [replacement, *value[1:]]
