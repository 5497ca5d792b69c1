import json

import pytest

from dev.scripted_voice import create_dev_voice_services
from pairakeet.lessons.phrasebook_data import SITUATION_IDS
from pairakeet.voice.coach import MIN_REPLY_COUNT
from pairakeet.voice.schemas import MAX_REPLY_COUNT
from tests.voice.client import MODEL_TURN, build_transcript, get_status

CORRECTION = {
    "correction": "とてもおいしいです",
    "correctionMeaning": "It's very good",
    "correctionNote": "Add とても for warmth.",
}


def get_prompt_transcript(model_server):
    return json.loads(model_server.request_bodies[-1]["messages"][-1]["content"])["transcript"]


async def resume_conversation(connect_voice, reply_count):
    conversation = await connect_voice(transcript=build_transcript(reply_count))
    assert (await conversation.receive_message())["type"] == "ready"
    return conversation


async def test_every_lesson_situation_is_a_scenario(account):
    scenarios = (await get_status(account))["scenarios"]

    assert tuple(scenario["situationId"] for scenario in scenarios) == SITUATION_IDS


async def test_the_coach_opens_in_character_with_a_hint(connect_voice):
    opening = await (await connect_voice()).receive_opening()

    assert opening["turn"] == {
        "character": "mother",
        "line": {
            "target": "お味はどう？",
            "romanization": "oaji wa dō?",
            "meaning": "How do you like it?",
        },
        "correction": None,
        "hint": {
            "target": "おいしいです",
            "romanization": "oishii desu",
            "meaning": "It's delicious",
        },
        "isFinal": False,
    }


async def test_the_model_receives_the_transcript_as_data(conversation, model_server):
    await conversation.send_utterance()

    assert get_prompt_transcript(model_server) == [
        {"speaker": "mother", "text": "お味はどう？"},
        {"speaker": "learner", "text": "おいしいです"},
    ]


async def test_a_failed_turn_is_left_out_of_the_transcript(conversation, model_server):
    model_server.replace_reply("{broken")
    await conversation.send_utterance()
    model_server.replace_reply(MODEL_TURN)

    await conversation.send_utterance()

    assert len(get_prompt_transcript(model_server)) == 2


async def test_a_resumed_conversation_continues_its_transcript(connect_voice, model_server):
    conversation = await resume_conversation(connect_voice, reply_count=1)

    await conversation.send_utterance()

    assert len(model_server.request_bodies) == 1
    assert get_prompt_transcript(model_server)[:-1] == build_transcript(1)


async def test_a_turn_carries_the_models_correction(conversation, model_server):
    model_server.replace_reply(MODEL_TURN | CORRECTION)

    assert (await conversation.send_utterance())["turn"]["correction"] == {
        "target": "とてもおいしいです",
        "romanization": None,
        "meaning": "It's very good",
        "note": "Add とても for warmth.",
    }


async def test_a_correction_of_punctuation_alone_is_dropped(conversation, model_server):
    model_server.replace_reply(MODEL_TURN | CORRECTION | {"correction": "おいしい です。"})

    assert (await conversation.send_utterance())["turn"]["correction"] is None


async def test_a_character_outside_the_scene_becomes_its_first_one(conversation, model_server):
    model_server.replace_reply(MODEL_TURN | {"character": "waiter"})

    assert (await conversation.send_utterance())["turn"]["character"] == "mother"


@pytest.mark.parametrize("reply", ["Hello!", {"line": "はい"}, MODEL_TURN | {"line": "あ" * 301}])
async def test_a_reply_without_a_usable_line_fails_the_turn(conversation, model_server, reply):
    model_server.replace_reply(reply)

    assert await conversation.send_utterance() == {
        "type": "turn_failed",
        "code": "voice_unavailable",
    }


async def test_a_failed_opening_closes_the_socket(connect_voice, model_server):
    model_server.replace_reply("{broken")

    assert await (await connect_voice()).wait_for_close() == (4400, "voice_unavailable")


async def test_the_model_cannot_end_the_scene_early(conversation, model_server):
    model_server.replace_reply(MODEL_TURN | {"isFinal": True})

    assert (await conversation.send_utterance())["turn"]["isFinal"] is False


async def test_the_socket_closes_normally_after_the_final_line(connect_voice, model_server):
    model_server.replace_reply(MODEL_TURN | {"isFinal": True})
    conversation = await resume_conversation(connect_voice, MIN_REPLY_COUNT - 1)

    assert (await conversation.send_utterance())["turn"]["isFinal"] is True
    assert await conversation.wait_for_close() == (1000, "")


async def test_the_scene_ends_at_the_reply_limit(connect_voice):
    conversation = await resume_conversation(connect_voice, MAX_REPLY_COUNT - 1)

    assert (await conversation.send_utterance())["turn"]["isFinal"] is True


async def test_the_dev_script_plays_a_lessons_dialogue_with_one_correction(
    connect_voice, services, settings
):
    services.voice = create_dev_voice_services(settings)
    conversation = await connect_voice()
    await conversation.receive_opening()

    turns = [(await conversation.send_utterance())["turn"] for _ in range(3)]

    assert [turn["correction"] is not None for turn in turns] == [False, True, False]
    assert [turn["isFinal"] for turn in turns] == [False, False, True]
