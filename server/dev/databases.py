"""Creates and drops databases on the PostgreSQL server that `DATABASE_URL` names."""

import os
import secrets
from collections.abc import Iterator
from contextlib import contextmanager

import psycopg
from psycopg import sql
from sqlalchemy import make_url

DATABASE_URL = os.environ.get("DATABASE_URL", "postgresql://postgres@127.0.0.1:5432/pairakeet_dev")


def _get_sibling_url(database_url: str, database_name: str) -> str:
    url = make_url(database_url).set(drivername="postgresql", database=database_name)
    return url.render_as_string(hide_password=False)


def _connect_to_server(database_url: str) -> psycopg.Connection:
    server_url = _get_sibling_url(database_url, "postgres")
    return psycopg.connect(server_url, autocommit=True, connect_timeout=5)


def create_database_if_missing(database_url: str) -> None:
    name = str(make_url(database_url).database)
    with _connect_to_server(database_url) as connection:
        if not connection.execute("SELECT 1 FROM pg_database WHERE datname = %s", [name]).rowcount:
            connection.execute(
                sql.SQL("CREATE DATABASE {} ENCODING 'UTF8' TEMPLATE template0").format(
                    sql.Identifier(name)
                )
            )


@contextmanager
def create_temporary_database() -> Iterator[str]:
    """Yield the URL of an empty database, and drop it afterwards."""
    name = f"pairakeet_test_{secrets.token_hex(6)}"
    database_url = _get_sibling_url(DATABASE_URL, name)
    create_database_if_missing(database_url)
    try:
        yield database_url
    finally:
        with _connect_to_server(database_url) as connection:
            connection.execute(sql.SQL("DROP DATABASE {} (FORCE)").format(sql.Identifier(name)))
