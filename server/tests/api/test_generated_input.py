import json
import re
from uuid import uuid4

import pytest

from dev.operations import (
    build_journey,
    build_lesson_progress,
    build_operation,
    build_phrase,
    build_review,
    build_session,
)
from tests.api.input_generation import corrupt_each_field, generate_requests
from tests.api.operations import API_OPERATIONS
from tests.couples import build_item, send_item, send_recorded_word

OPERATIONS_BY_ID = {str(operation): operation for operation in API_OPERATIONS}
# Replaced on every send, so that the server never answers a request as a replay.
NEW_ID = "<new id>"


@pytest.fixture
async def account(couple):
    return couple[1]


@pytest.fixture
async def ids(couple, account):
    """Ids of existing rows, which let requests get past the 404s."""
    yuki = couple[0]
    journey_id = await account.create_journey()
    phrase = build_phrase(journey_id)
    await account.sync(phrase)
    word = await send_recorded_word(yuki)
    return {
        "journey": journey_id,
        "phrase": phrase["entityId"],
        "word": word["id"],
        "recording": word["recording"]["id"],
        "challenge": (await send_item(yuki, "challenge"))["id"],
        "check": (await send_item(yuki, "check"))["id"],
    }


async def send_request(account, operation, request):
    body = re.sub(NEW_ID, lambda _: str(uuid4()), json.dumps(request.get("body")))
    return await account.client.request(
        operation.method,
        operation.build_url(request),
        content=body if "body" in request else None,
        headers={"Content-Type": "application/json"},
    )


async def assert_no_server_error(account, operation, requests):
    for request in requests:
        response = await send_request(account, operation, request)
        assert response.status_code != 500, request
        assert response.status_code < 400 or "code" in response.json(), request


@pytest.mark.parametrize("operation", API_OPERATIONS, ids=str)
async def test_generated_input_causes_no_server_error(account, ids, operation):
    requests = generate_requests(operation, list(ids.values()))

    await assert_no_server_error(account, operation, [*requests, *corrupt_each_field(requests[-1])])


# Generated requests seldom pass every check of the routes below, so these start from valid ones.


@pytest.mark.parametrize(
    "build_sync_operation",
    [
        lambda ids: build_journey(status="archived", partnerName="Yuki", variety="Kansai"),
        lambda ids: build_operation("journey", "update", ids["journey"], name="A", keptAt=None),
        lambda ids: build_phrase(ids["journey"], tip="A", tags=["a"], recordingId=ids["recording"]),
        lambda ids: build_operation("phrase", "update", ids["phrase"], target="A", tags=["a"]),
        lambda ids: build_review(ids["phrase"]),
        lambda ids: build_session(ids["journey"], challengeId=ids["challenge"]),
        lambda ids: build_lesson_progress(ids["journey"]),
    ],
)
async def test_a_corrupted_sync_operation_is_refused_alone(account, ids, build_sync_operation):
    valid_operation = build_sync_operation(ids)
    operations = [valid_operation]
    for fields in corrupt_each_field(valid_operation["fields"]):
        operations.append({**build_sync_operation(ids), "fields": fields})
    body = {"deviceId": account.device_id, "cursor": 0, "operations": operations[::-1]}

    response = await send_request(account, OPERATIONS_BY_ID["syncChanges"], {"body": body})

    assert response.json()["results"][-1]["status"] == "applied"


@pytest.mark.parametrize(
    ("operation_id", "build_body"),
    [
        ("sendItem", lambda ids: build_item("challenge", id=NEW_ID, text="Try these")),
        ("askCoach", lambda ids: {"messageId": NEW_ID, "journeyId": ids["journey"], "text": "Hi"}),
        ("updateProfile", lambda ids: {"displayName": "A", "uiLocale": "ja", "reminderTime": None}),
    ],
)
async def test_a_corrupted_body_causes_no_server_error(account, ids, operation_id, build_body):
    operation, request = OPERATIONS_BY_ID[operation_id], {"body": build_body(ids)}
    assert (await send_request(account, operation, request)).status_code == 200

    await assert_no_server_error(account, operation, corrupt_each_field(request))
