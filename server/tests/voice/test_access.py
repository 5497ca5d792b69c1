from dataclasses import replace
from datetime import timedelta
from uuid import uuid4

import pytest

from pairakeet.billing.service import grant_premium, revoke_premium
from pairakeet.clock import get_now
from pairakeet.languages import LANGUAGES
from pairakeet.voice import access
from tests.audio_clips import encode_tone
from tests.voice.client import DAILY_SECONDS, get_status, get_used_seconds


async def test_an_invalid_token_is_refused(connect_voice):
    assert await (await connect_voice("invalid")).wait_for_close() == (4401, "unauthorized")


async def test_the_free_plan_is_refused(connect_voice, create_account):
    free_account = await create_account()

    client = await connect_voice(free_account.token, journeyId=await free_account.create_journey())

    assert await client.wait_for_close() == (4400, "premium_required")


async def test_a_partners_premium_admits_a_conversation_until_they_unlink(connect_voice, couple):
    yuki, sam = couple
    conversation = await connect_voice(sam.token, journeyId=await sam.create_journey())
    assert (await conversation.receive_opening())["remainingSeconds"] == DAILY_SECONDS

    await yuki.client.delete("/link")

    assert await conversation.wait_for_close() == (4400, "premium_required")


async def test_losing_premium_cancels_the_turn_in_progress(
    conversation, account, database, model_server
):
    model_server.can_respond.clear()
    await conversation.socket.send(encode_tone())
    await model_server.wait_for_requests(2)

    async with database.create_session.begin() as session:
        await revoke_premium(session, account.user.id)

    assert await conversation.wait_for_close() == (4400, "premium_required")


async def test_expired_premium_refuses_the_next_utterance(
    connect_voice, account, database, advance_time
):
    async with database.create_session.begin() as session:
        await grant_premium(session, account.user.id, get_now() + timedelta(hours=1))
    conversation = await connect_voice()
    await conversation.receive_opening()
    advance_time(hours=2)

    await conversation.socket.send(encode_tone())

    assert await conversation.wait_for_close() == (4400, "premium_required")


async def test_signing_out_ends_the_conversation(conversation, account):
    await account.client.delete("/auth/session")

    assert await conversation.wait_for_close() == (4401, "session_expired")


async def test_a_conversation_on_another_worker_replaces_the_first(conversation, connect_voice):
    second_conversation = await connect_voice()
    await second_conversation.receive_opening()

    assert await conversation.wait_for_close() == (4400, "voice_replaced")
    assert (await second_conversation.send_utterance())["type"] == "turn"


async def test_a_refused_start_leaves_the_running_conversation_alone(conversation, connect_voice):
    await (await connect_voice(journeyId=str(uuid4()))).wait_for_close()

    assert (await conversation.send_utterance())["type"] == "turn"


async def test_a_turn_abandoned_by_a_disconnect_costs_nothing(
    conversation, connect_voice, account, model_server
):
    model_server.can_respond.clear()
    await conversation.socket.send(encode_tone())
    await model_server.wait_for_requests(2)

    await conversation.socket.close()
    model_server.can_respond.set()
    await (await connect_voice()).receive_opening()

    assert await get_used_seconds(account) == 0


async def test_another_users_journey_is_refused(connect_voice, create_account):
    other_journey_id = await (await create_account()).create_journey()

    client = await connect_voice(journeyId=other_journey_id)

    assert await client.wait_for_close() == (4400, "not_found")


async def test_a_language_without_a_transcription_code_is_refused(connect_voice, account):
    tag = next(tag for tag, language in LANGUAGES.items() if not language.transcription_code)

    client = await connect_voice(journeyId=await account.create_journey(targetLang=tag))

    assert await client.wait_for_close() == (4400, "voice_language_unsupported")
    assert (await get_status(account, tag))["isLanguageSupported"] is False


@pytest.mark.parametrize("setting_name", ["model_base_url", "transcription_base_url"])
async def test_voice_is_not_configured_without_both_servers(
    connect_voice, configure_voice, account, setting_name
):
    configure_voice(**{setting_name: None})

    assert await (await connect_voice()).wait_for_close() == (4400, "voice_not_configured")
    assert (await get_status(account))["isConfigured"] is False


async def test_a_malformed_start_message_is_refused(connect_voice):
    client = await connect_voice(situationId="unknown")

    assert await client.wait_for_close() == (4400, "invalid_request")


async def test_a_text_message_after_the_start_is_refused(conversation):
    await conversation.socket.send("{}")

    assert await conversation.wait_for_close() == (4400, "invalid_request")


async def test_failed_turns_count_towards_the_rate_limit(conversation, monkeypatch):
    monkeypatch.setattr(access, "TURN_RATE_LIMIT", replace(access.TURN_RATE_LIMIT, max_attempts=2))
    await conversation.send_utterance(b"not audio")

    await conversation.socket.send(encode_tone())

    assert await conversation.wait_for_close() == (4400, "rate_limited")
