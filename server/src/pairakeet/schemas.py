"""The base model and the field types that every request and response schema builds on."""

from datetime import UTC, date, datetime
from typing import Annotated, Literal

from pydantic import (
    AwareDatetime,
    BaseModel,
    ConfigDict,
    Field,
    PlainSerializer,
    StringConstraints,
)
from pydantic.alias_generators import to_camel

EARLIEST_TIME = datetime(1970, 1, 1, tzinfo=UTC)
LATEST_TIME = datetime(3000, 1, 1, tzinfo=UTC)
# The largest integer that JavaScript holds exactly.
MAX_SAFE_INTEGER = 2**53 - 1


class CamelModel(BaseModel):
    model_config = ConfigDict(
        alias_generator=to_camel,
        validate_by_name=True,
        serialize_by_alias=True,
        from_attributes=True,
        use_attribute_docstrings=True,
        hide_input_in_errors=True,
    )


def format_timestamp(value: datetime) -> str:
    """Format like JavaScript's `toISOString`, so that the app can compare timestamps as text."""
    return value.astimezone(UTC).isoformat(timespec="milliseconds").removesuffix("+00:00") + "Z"


# PostgreSQL cannot store NUL. Pydantic itself refuses lone surrogates in a constrained string.
Text = Annotated[str, StringConstraints(pattern=r"^[^\x00]*$")]
NonBlankText = Annotated[str, StringConstraints(pattern=r"^[^\x00]*[^\x00\s][^\x00]*$")]

Gender = Literal["female", "male"]
Level = Literal["beginner", "intermediate", "advanced"]
PersonName = Annotated[NonBlankText, Field(max_length=40)]
PhraseText = Annotated[NonBlankText, Field(max_length=300)]
PhraseDetailText = Annotated[Text, Field(max_length=1000)]

Timestamp = Annotated[
    AwareDatetime,
    Field(ge=EARLIEST_TIME, lt=LATEST_TIME),
    PlainSerializer(format_timestamp, when_used="json"),
]
CalendarDate = Annotated[date, Field(ge=EARLIEST_TIME.date(), lt=LATEST_TIME.date())]
Count = Annotated[int, Field(ge=0, le=1_000_000)]
