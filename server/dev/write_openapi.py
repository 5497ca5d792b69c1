"""Writes server/openapi.json, from which the app's API client is generated."""

import json
from pathlib import Path

from pairakeet.app import create_api

OPENAPI_PATH = Path(__file__).parents[1] / "openapi.json"

if __name__ == "__main__":
    document = json.dumps(create_api().openapi(), indent=2, ensure_ascii=False)
    OPENAPI_PATH.write_text(document + "\n", encoding="utf-8")
