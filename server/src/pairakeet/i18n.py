"""Text that the server shows to people: the sign-in page, e-mail and push notifications."""

import json
from functools import cache
from importlib.resources import files
from typing import Literal, get_args

UiLocale = Literal["en", "es", "fr", "de", "it", "pt-BR", "ru", "tr", "ja", "ko", "zh-Hans", "ar"]
UI_LOCALES: tuple[UiLocale, ...] = get_args(UiLocale)
DEFAULT_LOCALE: UiLocale = "en"


@cache
def load_messages(locale: str) -> dict[str, str]:
    messages: dict[str, str] = json.loads(
        files("pairakeet").joinpath(f"locales/{locale}.json").read_bytes()
    )
    return messages


def get_message(locale: str, key: str, **values: object) -> str:
    return load_messages(locale)[key].format(**values)


def choose_locale(preferred_tags: list[str]) -> UiLocale:
    """Return the interface locale of the first tag whose language has one."""
    locales_by_language = {locale.split("-")[0]: locale for locale in UI_LOCALES}
    for tag in preferred_tags:
        if locale := locales_by_language.get(tag.split("-")[0].lower()):
            return locale
    return DEFAULT_LOCALE
