import pytest

from pairakeet.lessons.phrasebook_data import SITUATION_IDS, load_phrasebook


async def get_lesson(account, lesson_id="love", **journey_fields):
    journey_id = await account.create_journey(**journey_fields)
    return (await account.client.get(f"/journeys/{journey_id}/lessons/{lesson_id}")).json()


async def get_dictionary(account, target_lang, base_lang):
    params = {"targetLang": target_lang, "baseLang": base_lang}
    return (await account.client.get("/dictionary", params=params)).json()


def find_word(dictionary, word_id):
    words = [word for word_set in dictionary["sets"] for word in word_set["words"]]
    return next(word for word in words if word["id"] == word_id)


async def test_a_phrasebook_language_lists_the_12_lessons(account, journey_id):
    lesson_list = (await account.client.get(f"/journeys/{journey_id}/lessons")).json()

    assert tuple(lesson["id"] for lesson in lesson_list["lessons"]) == SITUATION_IDS


async def test_another_language_without_a_model_offers_only_the_dictionary(account):
    journey_id = await account.create_journey(targetLang="fi")

    assert (await account.client.get(f"/journeys/{journey_id}/lessons")).json() == {
        "lessons": [],
        "isModelConfigured": False,
        "hasPhrasebook": False,
        "hasDictionary": True,
    }


async def test_a_lesson_of_another_language_needs_a_model(account):
    assert (await get_lesson(account, targetLang="fi"))["code"] == "model_not_configured"


async def test_a_lesson_takes_its_meanings_from_the_base_language(account):
    spanish = load_phrasebook("es")

    lesson = await get_lesson(account, baseLang="es")

    assert lesson["title"] == spanish.situations["love"].title
    assert lesson["phrases"][0]["meaning"] == spanish.phrases["i-love-you"].target
    assert lesson["phrases"][0]["exampleMeaning"] == spanish.phrases["i-love-you"].example
    assert lesson["dialogue"][0]["meaning"] == spanish.situations["love"].dialogue[0].target


async def test_no_meaning_names_the_base_language(account):
    lesson = await get_lesson(account, "meeting-parents", baseLang="de")

    assert "Deutsch" not in str(lesson)


async def test_a_base_language_without_a_phrasebook_gets_english_meanings(account):
    phrase = (await get_lesson(account, baseLang="fi"))["phrases"][0]

    assert (phrase["meaning"], phrase["meaningLang"]) == ("I love you", "en")


@pytest.mark.parametrize(("gender", "expected_verb"), [("male", "אוהב"), ("female", "אוהבת")])
async def test_a_lesson_follows_the_coach_profile(account, gender, expected_verb):
    lesson = await get_lesson(account, targetLang="he", speakerGender=gender)

    assert expected_verb in lesson["phrases"][0]["target"].split()


async def test_a_lesson_phrase_lists_its_gender_variants(account):
    variants = (await get_lesson(account, targetLang="ar"))["phrases"][0]["variants"]

    assert {variant["listenerGender"]: variant["romanization"] for variant in variants} == {
        "male": "uḥibbuka",
        "female": "uḥibbuki",
    }


async def test_an_unknown_lesson_id_is_refused(account):
    assert (await get_lesson(account, "shopping"))["code"] == "invalid_request"


async def test_another_user_cannot_list_the_lessons(create_account, journey_id):
    response = await (await create_account()).client.get(f"/journeys/{journey_id}/lessons")

    assert response.status_code == 404


async def test_a_dictionary_word_has_its_emoji_and_both_names(account):
    word = find_word(await get_dictionary(account, "fi", "es"), "dog")

    assert word == {"id": "dog", "emoji": "🐕", "target": "koira", "meaning": "perro"}


async def test_a_base_language_without_names_gets_english_meanings(account):
    assert find_word(await get_dictionary(account, "fi", "haw"), "dog")["meaning"] == "dog"


async def test_a_target_language_without_names_has_no_sets(account):
    assert (await get_dictionary(account, "haw", "en"))["sets"] == []


async def test_an_unknown_dictionary_language_is_refused(account):
    assert (await get_dictionary(account, "xx", "en"))["code"] == "invalid_request"
