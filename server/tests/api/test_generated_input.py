"""Drives every operation with input generated from its schema, then with corrupted copies."""

import json
from uuid import uuid4

import pytest
from hypothesis import HealthCheck, Phase, given, settings, strategies
from hypothesis_jsonschema import from_schema

from dev.operations import build_phrase
from tests.api.operations import API_OPERATIONS, OPENAPI
from tests.couples import send_item, send_recorded_word

EXAMPLE_COUNT = 15
HOSTILE_JSON_VALUES = [
    r'"a\u0000b"',
    r'"\ud800"',
    f'"{"x" * 20_000}"',
    '""',
    '"0001-01-01T00:00:00+23:59"',
    '"9999-12-31T23:59:59-23:59"',
    '"2027-01-01T00:00:00+23:59"',
    str(2**31),
    str(2**63),
    "-1",
    "1e999",
    "NaN",
    "null",
    r'{"\ud800": 1}',
    "[" * 500 + "]" * 500,
]
PLACEHOLDER = "<hostile value>"


@pytest.fixture
async def populated_account(couple):
    """A linked premium user, and ids that let generated input get past the 404s."""
    yuki, sam = couple
    journey_id = await sam.create_journey()
    phrase = build_phrase(journey_id)
    await sam.sync(phrase)
    word = await send_recorded_word(yuki)
    items = [word, await send_item(yuki, "challenge"), await send_item(yuki, "check")]
    item_ids = [item["id"] for item in items]
    return sam, [journey_id, phrase["entityId"], word["recording"]["id"], *item_ids]


def build_request_schema(operation):
    """Describe the parameters and the JSON body of `operation` as one object."""
    parameters = operation.description.get("parameters", [])
    properties = {parameter["name"]: parameter["schema"] for parameter in parameters}
    content = operation.description.get("requestBody", {}).get("content", {})
    if "application/json" in content:
        properties["body"] = content["application/json"]["schema"]
    return {"type": "object", "properties": properties, "required": list(properties)}


def inline_references(schema):
    """Also narrow the schema, so that the generator spends its examples on valid requests."""
    if isinstance(schema, list):
        return [inline_references(element) for element in schema]
    if not isinstance(schema, dict):
        return schema
    if "$ref" in schema:
        return inline_references(OPENAPI["components"]["schemas"][schema["$ref"].split("/")[-1]])
    inlined = {key: inline_references(value) for key, value in schema.items()}
    if "oneOf" in inlined:
        inlined["anyOf"] = inlined.pop("oneOf")
    if "maxLength" in inlined:
        # Long text is slow to generate, and the hostile values include some.
        inlined["maxLength"] = min(inlined["maxLength"], 50)
    if inlined.get("title") in ("Targetlang", "Baselang"):
        # The schema says "string", but only tags of the catalogue are valid.
        inlined["enum"] = ["en", "ja", "ar"]
    return {**inlined, "additionalProperties": False} if "properties" in inlined else inlined


def generate_requests(operation, known_ids):
    requests = []
    ids = strategies.sampled_from(known_ids) | strategies.uuids().map(str)
    schema = inline_references(build_request_schema(operation))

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


def mark_each_field(value, path=()):
    """Yield the path of each field in `value`, with a copy in which it is `PLACEHOLDER`."""
    if path:
        yield path, PLACEHOLDER
    if isinstance(value, dict):
        for key, child in value.items():
            for field_path, marked in mark_each_field(child, (*path, key)):
                yield field_path, {**value, key: marked}
    elif isinstance(value, list):
        for child in value:
            for field_path, marked in mark_each_field(child, (*path, "[]")):
                yield field_path, [marked]


def corrupt_requests(requests):
    marked_by_path = dict(field for request in requests for field in mark_each_field(request))
    for marked in marked_by_path.values():
        for hostile_value in HOSTILE_JSON_VALUES:
            yield json.loads(json.dumps(marked).replace(json.dumps(PLACEHOLDER), hostile_value))


def renew_operation_ids(request):
    """Keep sync from answering a corrupted copy as a replay of its original."""
    body = request.get("body")
    operations = body.get("operations") if isinstance(body, dict) else None
    for operation in operations if isinstance(operations, list) else []:
        if isinstance(operation, dict) and len(str(operation.get("operationId"))) == 36:
            operation["operationId"] = str(uuid4())


@pytest.mark.parametrize("operation", API_OPERATIONS, ids=str)
async def test_no_input_causes_a_server_error(operation, populated_account):
    account, known_ids = populated_account
    requests = generate_requests(operation, known_ids)

    for request in [*requests, *corrupt_requests(requests)]:
        renew_operation_ids(request)
        response = await account.client.request(
            operation.method,
            operation.build_url(request),
            content=json.dumps(request["body"]) if "body" in request else None,
            headers={"Content-Type": "application/json"},
        )

        assert response.status_code != 500, request
        assert response.status_code < 400 or "code" in response.json(), request
