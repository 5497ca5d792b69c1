from uuid import uuid4

MODEL_CARD = {
    "target": "会いたい",
    "reading": "あいたい",
    "romanization": "aitai",
    "meaning": "I miss you",
    "example": "早く会いたいな。",
    "exampleMeaning": "I want to see you soon.",
    "note": "Literally, I want to meet you.",
    "register": "intimate",
    "answer": "",
}


async def ask_coach(account, journey_id, text="How do I say I miss you?", message_id=None):
    body = {"messageId": message_id or str(uuid4()), "journeyId": journey_id, "text": text}
    return await account.client.post("/coach", json=body)


async def get_reply(account, journey_id, text="How do I say I miss you?"):
    response = await ask_coach(account, journey_id, text)
    assert response.status_code == 200, response.text
    return response.json()["exchange"]["reply"]


async def get_remaining_questions(account):
    return (await account.client.get("/coach/status")).json()["remainingQuestions"]


async def get_history(account, journey_id, **params):
    return (await account.client.get(f"/journeys/{journey_id}/coach-history", params=params)).json()
