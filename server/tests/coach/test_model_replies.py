"""The production model client, over real HTTP."""

import json
from uuid import uuid4

import pytest
from fastapi.responses import HTMLResponse, JSONResponse

from pairakeet.coach import model_coach
from pairakeet.integrations.language_model import create_language_model
from pairakeet.settings import Settings
from tests.coach.api import MODEL_CARD, ask_coach, get_history, get_remaining_questions, get_reply

CARD_JSON = json.dumps(MODEL_CARD, ensure_ascii=False)


async def assert_retryable_failure(account, journey_id, status_code, code):
    response = await ask_coach(account, journey_id)
    assert (response.status_code, response.json()["code"]) == (status_code, code)
    assert await get_remaining_questions(account) == 10
    assert (await get_history(account, journey_id))["exchanges"] == []


async def test_a_valid_card_keeps_every_field(account, journey_id, model_server):
    model_server.add_reply(MODEL_CARD)

    assert (await get_reply(account, journey_id))["card"] == {
        "origin": "model",
        "target": "会いたい",
        "targetLang": "ja",
        "reading": "あいたい",
        "romanization": "aitai",
        "meaning": "I miss you",
        "meaningLang": "en",
        "example": "早く会いたいな。",
        "exampleMeaning": "I want to see you soon.",
        "note": "Literally, I want to meet you.",
        "noteLang": "en",
        "speechRegister": "intimate",
        "emoji": None,
    }


@pytest.mark.parametrize(
    "content",
    [
        pytest.param(f"```json\n{CARD_JSON}\n```", id="fenced JSON"),
        pytest.param(f"Here you are:\n{CARD_JSON}\nEnjoy!", id="JSON inside prose"),
        pytest.param(f'<think>Perhaps {{"target": "x"}}</think>{CARD_JSON}', id="think block"),
        pytest.param(f'Perhaps {{"target": "x"}}</think>{CARD_JSON}', id="closing think tag"),
        pytest.param({"target": "会いたい", "meaning": "I miss you"}, id="missing fields"),
        pytest.param(MODEL_CARD | {"reading": None, "register": "warm"}, id="invalid fields"),
        pytest.param(MODEL_CARD | {"target": "会い\x00たい"}, id="NUL character"),
    ],
)
async def test_an_untidy_reply_becomes_a_card(account, journey_id, model_server, content):
    model_server.add_reply(content)

    assert (await get_reply(account, journey_id))["card"]["target"] == "会いたい"


async def test_a_direct_answer_accompanies_its_card(account, journey_id, model_server):
    model_server.add_reply(MODEL_CARD | {"answer": "No, it is for partners."})

    assert (await get_reply(account, journey_id))["remark"] == "No, it is for partners."


@pytest.mark.parametrize(
    "content",
    [
        pytest.param("Bow slightly.", id="prose"),
        pytest.param("<think>Hmm.</think>\nBow slightly.", id="prose after a think block"),
        pytest.param({"answer": "Bow slightly.", "target": ""}, id="JSON without a phrase"),
    ],
)
async def test_a_reply_without_a_card_becomes_text(account, journey_id, model_server, content):
    model_server.add_reply(content)

    assert await get_reply(account, journey_id) == {"kind": "text", "text": "Bow slightly."}


async def test_a_card_too_long_to_save_becomes_text(account, journey_id, model_server):
    model_server.add_reply(MODEL_CARD | {"target": "あ" * 301})

    assert (await get_reply(account, journey_id))["kind"] == "text"


@pytest.mark.parametrize(
    ("content", "finish_reason"),
    [
        pytest.param(CARD_JSON[:40], "length", id="truncated JSON"),
        pytest.param("In Japanese you would", "length", id="truncated prose"),
        pytest.param(CARD_JSON[:40], "stop", id="malformed JSON"),
        pytest.param("<think>The learner wants", "stop", id="unfinished think block"),
        pytest.param("", "stop", id="empty"),
        pytest.param(None, "stop", id="null"),
        pytest.param("{}", "stop", id="empty object"),
    ],
)
async def test_an_unusable_reply_is_refunded(
    account, journey_id, model_server, content, finish_reason
):
    model_server.add_reply(content, finish_reason)

    await assert_retryable_failure(account, journey_id, 502, "model_unavailable")


@pytest.mark.parametrize("status_code", [401, 429, 503])
async def test_an_error_status_is_refunded(account, journey_id, model_server, status_code):
    model_server.add_error(status_code)

    await assert_retryable_failure(account, journey_id, 502, "model_unavailable")


@pytest.mark.parametrize("response", [HTMLResponse("<h1>Hi</h1>"), JSONResponse({"choices": []})])
async def test_a_body_of_another_protocol_is_refunded(account, journey_id, model_server, response):
    model_server.add_response(response)

    await assert_retryable_failure(account, journey_id, 502, "model_unavailable")


async def test_a_hang_times_out_and_is_refunded(account, journey_id, model_server, monkeypatch):
    monkeypatch.setattr(model_coach, "REPLY_TIMEOUT_SECONDS", 0.2)
    model_server.add_reply(MODEL_CARD)
    model_server.can_respond.clear()

    await assert_retryable_failure(account, journey_id, 504, "model_timeout")


async def test_the_client_does_not_retry_by_itself(account, journey_id, model_server):
    model_server.add_error(503)

    await ask_coach(account, journey_id)

    assert len(model_server.request_bodies) == 1


async def test_a_failed_question_can_be_retried(account, journey_id, model_server):
    model_server.add_error(503)
    model_server.add_reply(MODEL_CARD)
    message_id = str(uuid4())
    await ask_coach(account, journey_id, message_id=message_id)

    response = await ask_coach(account, journey_id, message_id=message_id)

    assert response.json()["status"]["remainingQuestions"] == 9


async def test_the_settings_choose_the_model_and_its_key(
    account, journey_id, model_server, services, settings
):
    model_settings = {
        "model_base_url": model_server.base_url,
        "model_name": "chosen-model",
        "model_api_key": "chosen-key",
    }
    services.language_model = create_language_model(Settings(**dict(settings) | model_settings))
    model_server.add_reply(MODEL_CARD)

    await ask_coach(account, journey_id)

    assert model_server.request_bodies[0]["model"] == "chosen-model"
    assert model_server.request_headers[0]["authorization"] == "Bearer chosen-key"
