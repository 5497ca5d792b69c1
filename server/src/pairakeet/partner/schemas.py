from typing import Annotated, Literal, Self
from uuid import UUID

from pydantic import Field, model_validator

from pairakeet.languages import LanguageTag
from pairakeet.recordings.schemas import RecordingInfo
from pairakeet.schemas import (
    CalendarDate,
    CamelModel,
    Count,
    PhraseDetailText,
    PhraseText,
    Text,
    Timestamp,
)

ItemType = Literal["encouragement", "note", "word", "challenge", "check", "answer"]
Mailbox = Literal["inbox", "sent"]
ItemText = Annotated[Text, Field(max_length=500)]

PHRASE_COUNT_RANGES = {
    "encouragement": (0, 1),
    "note": (0, 1),
    "word": (1, 1),
    "challenge": (3, 10),
    "check": (1, 1),
}


class InviteInfo(CamelModel):
    code: str
    expires_at: Timestamp


class LinkInfo(CamelModel):
    id: UUID
    partner_name: str | None
    partner_target_lang: str | None
    """The language of the partner's newest active journey."""
    linked_at: Timestamp
    couple_streak: int


class LinkState(CamelModel):
    """At most one field is set."""

    link: LinkInfo | None = None
    invite: InviteInfo | None = None


class JoinRequest(CamelModel):
    code: Annotated[Text, Field(max_length=40)]
    """Case, spaces and hyphens are ignored."""


class PhraseSnapshot(CamelModel):
    target: PhraseText
    meaning: PhraseText
    reading: PhraseDetailText | None = None
    romanization: PhraseDetailText | None = None
    example: PhraseDetailText | None = None
    example_meaning: PhraseDetailText | None = None
    tip: PhraseDetailText | None = None


class NewItem(CamelModel):
    id: UUID
    """Chosen by the app. Sending it again returns the first item."""
    type: Literal["encouragement", "note", "word", "challenge", "check"]
    text: ItemText = ""
    language: LanguageTag | None = None
    """The language of `phrases`."""
    phrases: list[PhraseSnapshot] = Field(default_factory=list, max_length=10)
    recording_id: UUID | None = None
    due_date: CalendarDate | None = None

    @model_validator(mode="after")
    def validate_fields_of_type(self) -> Self:
        min_count, max_count = PHRASE_COUNT_RANGES[self.type]
        if not min_count <= len(self.phrases) <= max_count:
            raise ValueError(f"type {self.type} takes {min_count} to {max_count} phrases")
        if self.phrases and self.language is None:
            raise ValueError("language is required with phrases")
        if (self.due_date is not None) != (self.type == "challenge"):
            raise ValueError("dueDate is required for type challenge, and allowed for no other")
        if self.recording_id is not None and self.type not in ("word", "note"):
            raise ValueError("recordingId is allowed only for types word and note")
        if not (self.text.strip() or self.phrases or self.recording_id):
            raise ValueError("text, phrases or recordingId is required")
        return self


class NewAnswer(CamelModel):
    id: UUID
    """The id of the new `answer` item. Sending it again returns the first answer."""
    correction: PhraseSnapshot | None = None
    """The partner's own wording. Null confirms the phrase."""
    text: ItemText = ""
    recording_id: UUID | None = None


class ChallengeResult(CamelModel):
    correct_count: Count


class Item(CamelModel):
    id: UUID
    type: ItemType
    link_id: UUID | None
    """Null once the link that carried the item has ended."""
    sender_name: str | None
    text: str
    language: str | None
    phrases: list[PhraseSnapshot]
    recording: RecordingInfo | None
    due_date: CalendarDate | None
    checked_target: str | None
    """Of an answer: the wording that was asked about. It equals the phrase's when confirmed."""
    correct_count: int | None
    """Of a challenge: the best result, out of the number of `phrases`."""
    created_at: Timestamp
    read_at: Timestamp | None
    completed_at: Timestamp | None
    """When a challenge was first finished, or a check was answered."""


class ItemDetail(CamelModel):
    mailbox: Mailbox
    item: Item


class ItemPage(CamelModel):
    items: list[Item]
    """Newest first."""
    has_more: bool
    unread_count: int
    """In the whole mailbox."""
