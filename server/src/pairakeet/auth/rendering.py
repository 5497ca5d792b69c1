from functools import partial

from jinja2 import BaseLoader, Environment, PackageLoader

from pairakeet.i18n import get_message
from pairakeet.languages import LANGUAGES

TEMPLATE_LOADER = PackageLoader("pairakeet.auth")


class TemplateRenderer:
    def __init__(self, loader: BaseLoader = TEMPLATE_LOADER) -> None:
        self._environment = Environment(loader=loader, autoescape=True)

    def render_template(self, name: str, locale: str, **values: object) -> str:
        return self._environment.get_template(name).render(
            locale=locale,
            direction=LANGUAGES[locale].direction,
            t=partial(get_message, locale),
            **values,
        )
