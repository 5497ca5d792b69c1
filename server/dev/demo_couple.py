"""Links a demo learner with Yuki, who has premium, and fills both inboxes."""

import math
from array import array
from dataclasses import dataclass
from datetime import datetime, timedelta
from typing import Any
from uuid import UUID, uuid4
from zoneinfo import ZoneInfo

from pydantic import TypeAdapter
from sqlalchemy.ext.asyncio import AsyncSession

from dev.operations import build_journey, build_phrase, build_session
from pairakeet.billing.plans import PREMIUM_LIMITS
from pairakeet.billing.service import grant_premium
from pairakeet.clock import get_now
from pairakeet.integrations.storage import FileStorage
from pairakeet.partner.models import PartnerItem, PartnerLink
from pairakeet.partner.schemas import NewAnswer, NewItem, PhraseSnapshot
from pairakeet.partner.sending import create_answer, create_item
from pairakeet.recordings.audio import DecodedAudio, encode_wav
from pairakeet.recordings.service import create_recording
from pairakeet.sync.push import push_operations
from pairakeet.sync.schemas import SyncOperation
from pairakeet.users.models import User
from pairakeet.users.service import get_or_create_user

COUPLE_STREAK_DAYS = 9
SAMPLE_RATE = 16_000

DINNER_PHRASES = [
    PhraseSnapshot(target=target, romanization=romanization, meaning=meaning)
    for target, romanization, meaning in [
        ("はじめまして", "hajimemashite", "Nice to meet you"),
        ("お邪魔します", "ojama shimasu", "Thank you for having me"),
        ("いただきます", "itadakimasu", "Let’s eat"),
        ("おいしい", "oishii", "It’s delicious"),
        ("乾杯", "kanpai", "Cheers"),
    ]
]
ENGLISH_PHRASES = [
    PhraseSnapshot(target=target, meaning=meaning)
    for target, meaning in [
        ("Make yourself at home", "くつろいでね"),
        ("Help yourself", "自由に取ってね"),
        ("I’m full", "お腹いっぱい"),
        ("Sleep tight", "ぐっすり眠ってね"),
    ]
]
MISS_YOU = PhraseSnapshot(
    target="会いたいな", reading="あいたいな", romanization="aitai na", meaning="I miss you"
)
MOTHER = PhraseSnapshot(target="お母さん", romanization="okāsan", meaning="Mother")
MOTHER_AT_HOME = PhraseSnapshot(target="おかん", romanization="okan", meaning="Mother")


def get_partner_email(email: str) -> str:
    return f"yuki.{email}"


async def add_demo_partner(session: AsyncSession, file_storage: FileStorage, sam: User) -> None:
    yuki = await get_or_create_user(session, get_partner_email(sam.email), sam.ui_locale)
    yuki.display_name = "Yuki"
    yuki.time_zone = sam.time_zone
    now = get_now().astimezone(ZoneInfo(sam.time_zone))
    linked_at = now - timedelta(days=COUPLE_STREAK_DAYS)
    session.add(PartnerLink(inviter_id=sam.id, invitee_id=yuki.id, linked_at=linked_at))
    await grant_premium(session, yuki.id, now + timedelta(days=365))
    await _add_english_journey(session, yuki, now)
    await _add_items(_ItemWriter(session, file_storage, now), sam, yuki)


async def _add_english_journey(session: AsyncSession, yuki: User, now: datetime) -> None:
    journey = build_journey(name="For Sam", targetLang="en", baseLang="ja", partnerName="Sam")
    history = [journey]
    for phrase in ENGLISH_PHRASES:
        history.append(build_phrase(journey["entityId"], **phrase.model_dump()))
    for days_ago in range(1, COUPLE_STREAK_DAYS + 1):
        ended_at = now - timedelta(days=days_ago)
        history.append(
            build_session(
                journey["entityId"], startedAt=ended_at, endedAt=ended_at, localDate=ended_at.date()
            )
        )
    operations = TypeAdapter(list[SyncOperation]).validate_python(history)
    await push_operations(session, yuki.id, uuid4(), operations, PREMIUM_LIMITS)


@dataclass
class _ItemWriter:
    session: AsyncSession
    file_storage: FileStorage
    now: datetime

    async def add_item(self, sender: User, hours_ago: int, **fields: Any) -> PartnerItem:
        item = await create_item(self.session, sender, NewItem(id=uuid4(), **fields))
        return self.backdate_item(item, hours_ago)

    def backdate_item(self, item: PartnerItem, hours_ago: int) -> PartnerItem:
        """Items older than six hours have been read."""
        item.created_at = self.now - timedelta(hours=hours_ago)
        item.local_date = item.created_at.date()
        item.read_at = item.created_at + timedelta(minutes=20) if hours_ago > 6 else None
        return item

    async def add_recording(self, sender: User) -> UUID:
        """Three chirps stand in for a voice."""
        times = (index / SAMPLE_RATE % 0.5 for index in range(SAMPLE_RATE * 3 // 2))
        samples = array("h", (_get_chirp_sample(time) for time in times))
        upload = encode_wav(DecodedAudio(samples.tobytes(), SAMPLE_RATE))
        return (await create_recording(self.session, self.file_storage, sender.id, upload)).id


def _get_chirp_sample(time: float) -> int:
    amplitude = 6000 * max(0, math.sin(4 * math.pi * time))
    return round(amplitude * math.sin(2 * math.pi * (1400 + 2400 * time) * time))


async def _add_items(writer: _ItemWriter, sam: User, yuki: User) -> None:
    today = writer.now.date()
    played_challenge = await writer.add_item(
        sam,
        120,
        type="challenge",
        text="For Sunday lunch",
        language="en",
        phrases=ENGLISH_PHRASES,
        due_date=today - timedelta(days=2),
    )
    played_challenge.correct_count = 3
    played_challenge.completed_at = played_challenge.read_at

    check = await writer.add_item(sam, 80, type="check", language="ja", phrases=[MOTHER])
    answer = NewAnswer(
        id=uuid4(),
        correction=MOTHER_AT_HOME,
        text="That’s what we call her in Osaka. She’ll laugh!",
        recording_id=await writer.add_recording(yuki),
    )
    writer.backdate_item(await create_answer(writer.session, yuki, check.id, answer), 76)

    await writer.add_item(yuki, 60, type="check", language="en", phrases=ENGLISH_PHRASES[:1])
    await writer.add_item(
        yuki,
        50,
        type="note",
        text="Mum keeps asking when you’re coming.\n早く会いたいな",
        recording_id=await writer.add_recording(yuki),
    )
    await writer.add_item(yuki, 24, type="encouragement", text="So proud of you!")
    await writer.add_item(
        yuki,
        5,
        type="challenge",
        text="Before the big dinner",
        language="ja",
        phrases=DINNER_PHRASES,
        due_date=today + timedelta(days=4),
    )
    await writer.add_item(sam, 3, type="note", text="Counting the days until I see you.")
    await writer.add_item(
        yuki,
        1,
        type="word",
        language="ja",
        phrases=[MISS_YOU],
        recording_id=await writer.add_recording(yuki),
    )
