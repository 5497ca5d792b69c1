from datetime import datetime
from typing import Any, ClassVar

from sqlalchemy import URL, DateTime, MetaData, Result, Text, make_url
from sqlalchemy.ext.asyncio import async_sessionmaker, create_async_engine
from sqlalchemy.orm import DeclarativeBase

CONNECT_TIMEOUT_SECONDS = 5


class Base(DeclarativeBase):
    metadata = MetaData(
        naming_convention={
            "pk": "pk_%(table_name)s",
            "fk": "fk_%(table_name)s_%(column_0_name)s",
            "uq": "uq_%(table_name)s_%(column_0_N_name)s",
            "ix": "ix_%(table_name)s_%(column_0_N_name)s",
            "ck": "ck_%(table_name)s_%(constraint_name)s",
        }
    )
    type_annotation_map: ClassVar[dict[Any, Any]] = {
        datetime: DateTime(timezone=True),
        str: Text,
    }


def get_driver_url(database_url: str) -> URL:
    return make_url(database_url).set(drivername="postgresql+psycopg")


def list_row_dicts(result: Result[Any]) -> list[dict[str, Any]]:
    """For large reads: Pydantic validates dicts several times faster than ORM objects or rows."""
    column_names = list(result.keys())
    return [dict(zip(column_names, row, strict=True)) for row in result]


class Database:
    """The connection pool of one process."""

    def __init__(self, url: str, pool_size: int) -> None:
        self.url = url
        self.engine = create_async_engine(
            get_driver_url(url),
            pool_size=pool_size,
            max_overflow=0,
            # After PostgreSQL restarts, no request is given a dead connection.
            pool_pre_ping=True,
            # Parameters hold users' text, and exceptions are logged.
            hide_parameters=True,
            connect_args={"connect_timeout": CONNECT_TIMEOUT_SECONDS},
        )
        self.create_session = async_sessionmaker(self.engine, expire_on_commit=False)
