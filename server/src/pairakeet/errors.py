"""The one error format of the API."""

from datetime import datetime
from enum import StrEnum, auto

from pairakeet.schemas import CamelModel, Timestamp


class ErrorCode(StrEnum):
    INVALID_REQUEST = auto()
    REQUEST_TOO_LARGE = auto()
    NOT_FOUND = auto()
    RATE_LIMITED = auto()
    SERVICE_UNAVAILABLE = auto()
    INTERNAL_ERROR = auto()

    UNAUTHORIZED = auto()
    SESSION_EXPIRED = auto()
    ACCOUNT_DELETED = auto()
    SIGN_IN_FAILED = auto()

    EDIT_CONFLICT = auto()
    ID_IN_USE = auto()
    PHRASE_DELETED = auto()

    PREMIUM_REQUIRED = auto()
    JOURNEY_LIMIT_REACHED = auto()
    JOURNEY_READ_ONLY = auto()
    PHRASE_LIMIT_REACHED = auto()
    RECEIPT_INVALID = auto()
    RECEIPT_IN_USE = auto()

    COACH_QUOTA_EXCEEDED = auto()
    MODEL_NOT_CONFIGURED = auto()
    MODEL_TIMEOUT = auto()
    MODEL_UNAVAILABLE = auto()

    INVITE_INVALID = auto()
    OWN_INVITE = auto()
    ALREADY_LINKED = auto()
    NOT_LINKED = auto()
    ALREADY_ANSWERED = auto()
    AUDIO_INVALID = auto()
    AUDIO_TOO_LONG = auto()

    VOICE_NOT_CONFIGURED = auto()
    VOICE_LANGUAGE_UNSUPPORTED = auto()
    VOICE_QUOTA_EXCEEDED = auto()
    VOICE_REPLACED = auto()
    VOICE_NO_SPEECH = auto()
    VOICE_TIMEOUT = auto()
    VOICE_UNAVAILABLE = auto()


class ErrorResponse(CamelModel):
    code: ErrorCode
    message: str
    """For developers. The app shows a localized sentence chosen by `code`."""
    resets_at: Timestamp | None = None
    """With status 429: when the quota or rate limit allows the request again."""


class ApiError(Exception):
    """A refusal. Raising it rolls back the request's transaction."""

    def __init__(
        self, status_code: int, code: ErrorCode, message: str, resets_at: datetime | None = None
    ) -> None:
        super().__init__(message)
        self.status_code = status_code
        self.code = code
        self.resets_at = resets_at
