"""The catalogue of languages that a journey can use. Autonyms are from Unicode CLDR."""

from importlib.resources import files
from typing import Annotated, Literal

from pydantic import AfterValidator, TypeAdapter

from pairakeet.schemas import CamelModel


class Language(CamelModel):
    tag: str
    english_name: str
    autonym: str
    script: str
    direction: Literal["ltr", "rtl"]
    has_cldr_annotations: bool
    transcription_code: str | None


LANGUAGES = {
    language.tag: language
    for language in TypeAdapter(list[Language]).validate_json(
        files("pairakeet").joinpath("data/languages.json").read_bytes()
    )
}


def validate_language_tag(tag: str) -> str:
    if tag not in LANGUAGES:
        raise ValueError("the tag is not in the language catalogue")
    return tag


LanguageTag = Annotated[str, AfterValidator(validate_language_tag)]
