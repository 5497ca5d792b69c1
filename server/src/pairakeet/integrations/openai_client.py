"""What the clients of the OpenAI-compatible protocol share."""

import asyncio
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager

import openai
from pydantic import SecretStr, ValidationError

# The SDK requires a key, and servers without authentication ignore it.
PLACEHOLDER_API_KEY = "unused"


def create_openai_client(base_url: str, api_key: str | None) -> openai.AsyncOpenAI:
    return openai.AsyncOpenAI(
        base_url=base_url, api_key=api_key or PLACEHOLDER_API_KEY, max_retries=0
    )


def get_secret_text(secret: SecretStr | None) -> str | None:
    return secret.get_secret_value() if secret else None


@asynccontextmanager
async def translate_request_errors(
    timeout_seconds: float, error_type: type[Exception], timeout_error_type: type[Exception]
) -> AsyncIterator[None]:
    """Limit the block to `timeout_seconds`, and raise its failures as the given types."""
    try:
        # The SDK's timeout applies per read, so it would not stop a slowly streamed body.
        async with asyncio.timeout(timeout_seconds):
            yield
    except TimeoutError as error:
        raise timeout_error_type(f"No reply within {timeout_seconds} s") from error
    except (openai.APIError, ValidationError) as error:
        # The error's own message can quote the request, which must stay out of the logs.
        raise error_type(f"Request failed with {type(error).__name__}") from error
