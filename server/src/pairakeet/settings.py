from pydantic import Field, HttpUrl, SecretStr, field_validator
from pydantic_settings import BaseSettings, SettingsConfigDict

from pairakeet.languages import LanguageTag

PLACEHOLDER_MARKERS = ("change", "example", "placeholder", "secret")


class Settings(BaseSettings):
    """What every entry point configures. Each field is read from its upper-case variable."""

    model_config = SettingsConfigDict(env_ignore_empty=True, hide_input_in_errors=True)

    database_url: str
    database_pool_size: int = Field(default=10, ge=1)
    secret_key: SecretStr = Field(min_length=32)
    redirect_uri_patterns: list[str] = [r"pairakeet://auth/callback"]
    """Regular expressions; a sign-in redirect URI must match one of them in full."""
    model_base_url: HttpUrl | None = None
    """An OpenAI-compatible API. Without it, the coach answers from the phrasebook."""
    model_name: str = "default"
    model_api_key: SecretStr | None = None
    transcription_base_url: HttpUrl | None = None
    """An OpenAI-compatible API. Voice conversations need it and `model_base_url`."""
    transcription_model_name: str = "default"
    transcription_api_key: SecretStr | None = None
    speech_base_url: HttpUrl | None = None
    """An OpenAI-compatible API. Without it, the device's voice reads the coach's lines."""
    speech_model_name: str = "default"
    speech_api_key: SecretStr | None = None
    speech_voices: dict[LanguageTag, str] = {}
    """The speech server's voice for each language that it can speak."""

    @field_validator("secret_key")
    @classmethod
    def refuse_placeholder(cls, secret_key: SecretStr) -> SecretStr:
        value = secret_key.get_secret_value().lower()
        if len(set(value)) < 8 or any(marker in value for marker in PLACEHOLDER_MARKERS):
            raise ValueError("SECRET_KEY is a placeholder; use `openssl rand -hex 32`")
        return secret_key
