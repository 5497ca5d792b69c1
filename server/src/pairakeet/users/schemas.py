from typing import Annotated
from uuid import UUID

from pydantic import Field

from pairakeet.i18n import DEFAULT_LOCALE, UiLocale
from pairakeet.schemas import CamelModel, NonBlankText, PersonName, Timestamp

ReminderTime = Annotated[str, Field(pattern=r"^([01][0-9]|2[0-3]):[0-5][0-9]$")]


class UserProfile(CamelModel):
    id: UUID
    email: str
    display_name: str | None
    """Null until onboarding sets it."""
    ui_locale: UiLocale
    reminder_time: str | None
    created_at: Timestamp


class UserUpdate(CamelModel):
    """Only the fields that are present change."""

    display_name: PersonName | None = None
    ui_locale: UiLocale = DEFAULT_LOCALE
    reminder_time: ReminderTime | None = None


class PushTokenUpdate(CamelModel):
    push_token: Annotated[NonBlankText, Field(max_length=512)] | None
