from string import Formatter

import pytest

from pairakeet.i18n import DEFAULT_LOCALE, UI_LOCALES, load_messages


def get_placeholders_by_key(locale):
    return {
        key: {name for _, name, _, _ in Formatter().parse(message) if name}
        for key, message in load_messages(locale).items()
    }


@pytest.mark.parametrize("locale", [each for each in UI_LOCALES if each != DEFAULT_LOCALE])
def test_a_locale_has_the_keys_and_placeholders_of_english(locale):
    assert get_placeholders_by_key(locale) == get_placeholders_by_key(DEFAULT_LOCALE)
