"""The production entry of the API. `pairakeet serve` calls it in each worker process."""

import gc

from fastapi import FastAPI

from pairakeet.app import create_app
from pairakeet.logs import configure_logging
from pairakeet.production_services import create_production_services
from pairakeet.production_settings import ProductionSettings


def create_production_app() -> FastAPI:
    configure_logging()
    settings = ProductionSettings()
    app = create_app(settings, create_production_services(settings))
    # What start-up allocated lives forever. Unfrozen, each full collection would walk all of it.
    gc.freeze()
    return app
