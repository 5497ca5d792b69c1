"""Runs the server for development: `python -m dev` from server/."""

import argparse
import logging
import sys

import psycopg
import structlog
import uvicorn
from sqlalchemy import make_url

from dev.app import create_dev_app
from dev.databases import DATABASE_URL, create_database_if_missing
from pairakeet.migrate import migrate_database

parser = argparse.ArgumentParser(prog="python -m dev", description=__doc__)
parser.add_argument("--host", default="127.0.0.1")
parser.add_argument("--port", type=int, default=8000)
arguments = parser.parse_args()

try:
    create_database_if_missing(DATABASE_URL)
except psycopg.OperationalError:
    sys.exit(
        f"Cannot connect to PostgreSQL at {make_url(DATABASE_URL)}: "
        "start it, or set DATABASE_URL to its address, user and password."
    )
migrate_database(DATABASE_URL)

structlog.configure(wrapper_class=structlog.make_filtering_bound_logger(logging.WARNING))
base_url = f"http://localhost:{arguments.port}"
print(f"Server: {base_url} (sent e-mail: {base_url}/dev/outbox)", flush=True)
uvicorn.run(
    create_dev_app(DATABASE_URL),
    host=arguments.host,
    port=arguments.port,
    log_level="warning",
    timeout_graceful_shutdown=2,
)
