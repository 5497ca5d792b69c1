"""Client for a language model behind the OpenAI-compatible chat completions protocol."""

import re
from collections.abc import Sequence
from typing import Literal, Protocol, TypedDict, TypeVar, cast

from openai.types.chat import ChatCompletionMessageParam
from pydantic import BaseModel, Field, ValidationError

from pairakeet.integrations.openai_client import (
    create_openai_client,
    get_secret_text,
    translate_request_errors,
)
from pairakeet.settings import Settings

# Some chat templates put the opening tag in the prompt, so a reply can hold the closing tag alone.
REASONING_PATTERN = re.compile(r"\A.*</think>|<think>.*\Z", re.DOTALL)

ReplyT = TypeVar("ReplyT", bound=BaseModel)


class ChatMessage(TypedDict):
    role: Literal["system", "user", "assistant"]
    content: str


class LanguageModelError(Exception):
    """The model server returned no usable reply. A retry may succeed."""


class LanguageModelTimeoutError(LanguageModelError):
    """The model server did not finish its reply within `timeout_seconds`."""


class LanguageModel(Protocol):
    async def complete_chat(
        self,
        messages: Sequence[ChatMessage],
        response_type: type[BaseModel],
        timeout_seconds: float,
    ) -> str:
        """Return a complete, non-empty reply, or raise `LanguageModelError`.

        The JSON schema of `response_type` is a request that a server may ignore: describe the
        format in `messages` too, and read the result with `parse_json_reply`.
        """
        ...


class CompletionMessage(BaseModel):
    content: str | None = None


class CompletionChoice(BaseModel):
    message: CompletionMessage
    finish_reason: str | None = None


class Completion(BaseModel):
    """The part of the response body that is read. The SDK does not validate bodies."""

    choices: list[CompletionChoice] = Field(min_length=1)


class OpenAiCompatibleModel:
    def __init__(self, base_url: str, model_name: str, api_key: str | None = None) -> None:
        self._model_name = model_name
        self._client = create_openai_client(base_url, api_key)

    async def complete_chat(
        self,
        messages: Sequence[ChatMessage],
        response_type: type[BaseModel],
        timeout_seconds: float,
    ) -> str:
        async with translate_request_errors(
            timeout_seconds, LanguageModelError, LanguageModelTimeoutError
        ):
            completion = await self._request_completion(messages, response_type)

        choice = completion.choices[0]
        if choice.finish_reason == "length":
            raise LanguageModelError("The reply was truncated")
        text = REASONING_PATTERN.sub("", choice.message.content or "").strip()
        if not text:
            raise LanguageModelError("The reply was empty")
        return text

    async def _request_completion(
        self, messages: Sequence[ChatMessage], response_type: type[BaseModel]
    ) -> Completion:
        response = await self._client.chat.completions.with_raw_response.create(
            model=self._model_name,
            messages=cast(Sequence[ChatCompletionMessageParam], messages),
            response_format={
                "type": "json_schema",
                "json_schema": {
                    "name": response_type.__name__,
                    "schema": response_type.model_json_schema(),
                },
            },
        )
        return Completion.model_validate_json(response.http_response.content)


def create_language_model(settings: Settings) -> LanguageModel | None:
    if settings.model_base_url is None:
        return None
    api_key = get_secret_text(settings.model_api_key)
    return OpenAiCompatibleModel(str(settings.model_base_url), settings.model_name, api_key)


def parse_json_reply(text: str, reply_type: type[ReplyT]) -> ReplyT | None:
    """Parse the JSON object in `text`, ignoring code fences and prose around it."""
    try:
        return reply_type.model_validate_json(text[text.find("{") : text.rfind("}") + 1])
    except ValidationError:
        return None
