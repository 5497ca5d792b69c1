import json
from uuid import uuid4

import pytest
from sqlalchemy import func, select

from pairakeet.lessons.models import OwnLesson
from tests.coach.api import get_remaining_questions

SITUATION = "We visit her grandmother on Sunday"
MODEL_LESSON = {
    "title": "Visiting Grandma",
    "etiquette": "Take your shoes off at the door.",
    "phrases": [{"target": f"lause {index}", "meaning": f"phrase {index}"} for index in range(8)],
    "dialogue": [{"target": "Tervetuloa", "meaning": "Welcome", "reply": "lause 2"}],
}


async def create_lesson(account, journey_id, lesson_id=None):
    body = {"lessonId": lesson_id or str(uuid4()), "situation": SITUATION}
    return (await account.client.post(f"/journeys/{journey_id}/lessons", json=body)).json()


async def list_lessons(account, journey_id):
    return (await account.client.get(f"/journeys/{journey_id}/lessons")).json()["lessons"]


async def open_standard_lesson(account, **journey_fields):
    journey_id = await account.create_journey(targetLang="fi", **journey_fields)
    return (await account.client.get(f"/journeys/{journey_id}/lessons/love")).json()


@pytest.fixture
async def own_lesson(account, journey_id, model_server):
    model_server.add_reply(MODEL_LESSON)
    return await create_lesson(account, journey_id)


async def test_an_own_lesson_costs_one_question(account, own_lesson):
    assert await get_remaining_questions(account) == 9


async def test_the_situation_is_sent_as_data(own_lesson, model_server):
    instructions, user_data = model_server.request_bodies[0]["messages"]

    assert SITUATION not in instructions["content"]
    assert json.loads(user_data["content"])["situation"] == SITUATION


async def test_a_dialogue_turn_points_to_its_reply(own_lesson):
    assert own_lesson["dialogue"][0]["replyPhraseId"] == own_lesson["phrases"][2]["id"]


async def test_an_own_lesson_is_listed_before_the_standard_ones(account, journey_id, own_lesson):
    lessons = await list_lessons(account, journey_id)

    assert (lessons[0]["title"], len(lessons)) == ("Visiting Grandma", 13)


async def test_an_own_lesson_can_be_opened_again(account, journey_id, own_lesson):
    response = await account.client.get(f"/journeys/{journey_id}/lessons/{own_lesson['id']}")

    assert response.json() == own_lesson


async def test_a_retry_returns_the_first_lesson_for_free(account, journey_id, own_lesson):
    assert await create_lesson(account, journey_id, own_lesson["id"]) == own_lesson
    assert await get_remaining_questions(account) == 9


async def test_a_deleted_lesson_is_not_listed(account, journey_id, own_lesson):
    await account.client.delete(f"/journeys/{journey_id}/lessons/{own_lesson['id']}")

    assert len(await list_lessons(account, journey_id)) == 12


async def test_another_user_cannot_open_an_own_lesson(create_account, own_lesson):
    other = await create_account()
    path = f"/journeys/{await other.create_journey()}/lessons/{own_lesson['id']}"

    assert (await other.client.get(path)).status_code == 404


async def test_the_account_export_holds_own_lessons(account, own_lesson):
    [exported] = (await account.client.get("/me/export")).json()["ownLessons"]

    assert (exported["situation"], exported["content"]) == (SITUATION, own_lesson)


async def test_deleting_the_account_deletes_own_lessons(account, own_lesson, database):
    await account.client.delete("/me")

    async with database.create_session() as session:
        assert await session.scalar(select(func.count()).select_from(OwnLesson)) == 0


async def test_an_own_lesson_needs_a_model(account, journey_id):
    assert (await create_lesson(account, journey_id))["code"] == "model_not_configured"


async def test_repeated_and_incomplete_phrases_are_dropped(account, journey_id, model_server):
    phrases = MODEL_LESSON["phrases"][:4]
    model_server.add_reply(MODEL_LESSON | {"phrases": [*phrases, *phrases, {"target": "hei"}]})

    assert len((await create_lesson(account, journey_id))["phrases"]) == 4


@pytest.mark.parametrize(
    "content",
    [
        pytest.param("I would love to help!", id="prose"),
        pytest.param(MODEL_LESSON | {"phrases": MODEL_LESSON["phrases"][:3]}, id="three phrases"),
        pytest.param(MODEL_LESSON | {"dialogue": [{"reply": "unknown"}]}, id="no usable turn"),
        pytest.param(MODEL_LESSON | {"title": ""}, id="no title"),
    ],
)
async def test_an_unusable_lesson_is_refunded(account, journey_id, model_server, content):
    model_server.add_reply(content)

    assert (await create_lesson(account, journey_id))["code"] == "model_unavailable"
    assert await get_remaining_questions(account) == 10


async def test_a_model_offers_the_12_lessons_in_any_language(account, model_server):
    lessons = await list_lessons(account, await account.create_journey(targetLang="fi"))

    assert [lesson["origin"] for lesson in lessons] == ["model"] * 12


async def test_a_standard_lesson_costs_no_question(account, model_server):
    model_server.add_reply(MODEL_LESSON)

    assert (await open_standard_lesson(account))["situationId"] == "love"
    assert await get_remaining_questions(account) == 10


async def test_users_of_one_language_pair_share_a_standard_lesson(create_account, model_server):
    model_server.add_reply(MODEL_LESSON)
    first = await open_standard_lesson(await create_account())

    assert await open_standard_lesson(await create_account()) == first
    assert len(model_server.request_bodies) == 1


async def test_another_base_language_gets_its_own_lesson(create_account, model_server):
    model_server.add_reply(MODEL_LESSON)
    await open_standard_lesson(await create_account())

    lesson = await open_standard_lesson(await create_account(), baseLang="de")

    assert lesson["meaningLang"] == "de"


async def test_a_shared_lesson_is_written_without_the_profile(account, model_server):
    model_server.add_reply(MODEL_LESSON)

    await open_standard_lesson(account, partnerName="Aino")

    assert "Aino" not in json.dumps(model_server.request_bodies)


async def test_a_failed_standard_lesson_is_not_cached(create_account, model_server):
    model_server.add_error(503)
    model_server.add_reply(MODEL_LESSON)
    await open_standard_lesson(await create_account())

    assert (await open_standard_lesson(await create_account()))["title"] == "Visiting Grandma"
