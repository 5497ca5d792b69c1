import pytest

from tests.audio_clips import encode_tone
from tests.voice.client import DAILY_SECONDS, get_status, get_used_seconds, set_used_seconds


async def test_the_opening_costs_nothing(conversation, account):
    assert await get_used_seconds(account) == 0


@pytest.mark.parametrize(("duration_seconds", "expected_charge"), [(0.2, 1), (3.2, 3), (30, 30)])
async def test_a_turn_costs_the_rounded_duration_of_the_decoded_audio(
    conversation, account, duration_seconds, expected_charge
):
    message = await conversation.send_utterance(encode_tone(duration_seconds))

    assert message["remainingSeconds"] == DAILY_SECONDS - expected_charge
    assert await get_used_seconds(account) == expected_charge


async def test_a_model_failure_costs_nothing(conversation, account, model_server):
    model_server.replace_reply("{broken")

    assert (await conversation.send_utterance())["type"] == "turn_failed"
    assert await get_used_seconds(account) == 0


async def test_the_last_second_admits_a_whole_utterance(conversation, account, database):
    await set_used_seconds(database, account, DAILY_SECONDS - 1)

    message = await conversation.send_utterance(encode_tone(5))

    assert (message["type"], message["remainingSeconds"]) == ("turn", 0)


async def test_an_utterance_after_the_last_second_is_not_transcribed(
    conversation, account, database, audio_server
):
    await set_used_seconds(database, account, DAILY_SECONDS)

    await conversation.socket.send(encode_tone())

    assert await conversation.wait_for_close() == (4400, "voice_quota_exceeded")
    assert audio_server.transcription_forms == []


async def test_no_conversation_starts_without_time_left(connect_voice, account, database):
    await set_used_seconds(database, account, DAILY_SECONDS)

    assert await (await connect_voice()).wait_for_close() == (4400, "voice_quota_exceeded")


async def test_the_quota_renews_at_the_users_midnight(create_account, database, time_machine):
    time_machine.move_to("2027-03-01T14:59:00Z", tick=False)
    account = await create_account(is_premium=True, time_zone="Asia/Tokyo")
    await set_used_seconds(database, account, DAILY_SECONDS)
    assert (await get_status(account))["resetsAt"] == "2027-03-01T15:00:00.000Z"

    time_machine.shift(60)

    assert await get_used_seconds(account) == 0
