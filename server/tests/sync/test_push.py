from dev.operations import (
    build_journey,
    build_lesson_progress,
    build_phrase,
    build_review,
    build_session,
)


async def test_one_request_can_create_a_journey_and_everything_in_it(account):
    journey = build_journey()
    phrase = build_phrase(journey["entityId"])

    response = await account.sync(
        journey,
        phrase,
        build_review(phrase["entityId"]),
        build_session(journey["entityId"]),
        build_lesson_progress(journey["entityId"]),
    )

    assert [result["status"] for result in response["results"]] == ["applied"] * 5
