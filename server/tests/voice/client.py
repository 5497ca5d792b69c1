import asyncio
import json
from dataclasses import dataclass

from websockets.asyncio.client import ClientConnection

from pairakeet.billing.models import UsageCounter
from pairakeet.clock import get_local_date
from tests.audio_clips import encode_tone
from tests.couples import get_json
from tests.workers import TIMEOUT_SECONDS

DAILY_SECONDS = 1800
MODEL_TURN = {
    "character": "mother",
    "line": "お味はどう？",
    "lineRomanization": "oaji wa dō?",
    "lineMeaning": "How do you like it?",
    "hint": "おいしいです",
    "hintRomanization": "oishii desu",
    "hintMeaning": "It's delicious",
}


@dataclass
class VoiceClient:
    socket: ClientConnection

    async def receive_message(self):
        return json.loads(await asyncio.wait_for(self.socket.recv(), TIMEOUT_SECONDS))

    async def receive_opening(self):
        assert (await self.receive_message())["type"] == "ready"
        return await self.receive_message()

    async def send_utterance(self, recording=None):
        """Send an utterance and return the message that ends its turn."""
        await self.socket.send(recording or encode_tone())
        message = await self.receive_message()
        return await self.receive_message() if message["type"] == "heard" else message

    async def wait_for_close(self):
        await asyncio.wait_for(self.socket.wait_closed(), TIMEOUT_SECONDS)
        return self.socket.close_code, self.socket.close_reason


def build_transcript(reply_count):
    exchange = [{"speaker": "learner", "text": "はい"}, {"speaker": "mother", "text": "どうぞ"}]
    return [{"speaker": "mother", "text": "いらっしゃい"}, *exchange * reply_count]


async def get_status(account, target_lang="ja"):
    return get_json(await account.client.get("/voice/status", params={"targetLang": target_lang}))


async def get_used_seconds(account):
    return DAILY_SECONDS - (await get_status(account))["remainingSeconds"]


async def set_used_seconds(database, account, used_seconds):
    today = get_local_date(account.user.time_zone)
    async with database.create_session.begin() as session:
        session.add(UsageCounter(user_id=account.user.id, date=today, voice_seconds=used_seconds))
