from datetime import UTC, date, datetime
from uuid import UUID

import pytest
from alembic import command
from alembic.script import ScriptDirectory
from sqlalchemy import MetaData, NullPool, create_engine, inspect, select

from dev.databases import create_temporary_database
from pairakeet.database import get_driver_url
from pairakeet.migrate import create_alembic_config, migrate_database

SCRIPTS = ScriptDirectory.from_config(create_alembic_config(""))
EARLIER_REVISIONS = [script.revision for script in SCRIPTS.walk_revisions() if not script.is_head]
ROW_COUNT = 2


@pytest.fixture
def empty_database_url():
    with create_temporary_database() as database_url:
        yield database_url


@pytest.fixture
def engine(empty_database_url):
    return create_engine(get_driver_url(empty_database_url), poolclass=NullPool)


def build_value(column, row_index):
    """Equal types get equal values in every table, so every foreign key finds its row."""
    id_index = (row_index + list(column.table.columns).index(column)) % ROW_COUNT
    values_by_type = {
        UUID: UUID(int=id_index),
        str: f"会いたい {row_index}",
        int: row_index + 1,
        float: 2.5,
        bool: True,
        list: ["family"],
        date: date(2026, 1, 1),
        datetime: datetime(2026, 1, 1, tzinfo=UTC),
    }
    return values_by_type.get(column.type.python_type, {"json": row_index})


def fill_tables(engine):
    metadata = MetaData()
    metadata.reflect(engine, only=lambda name, _: name != "alembic_version")
    with engine.begin() as connection:
        for table in metadata.sorted_tables:
            for row_index in range(ROW_COUNT):
                row = {column.name: build_value(column, row_index) for column in table.columns}
                connection.execute(table.insert(), row)
    return metadata.sorted_tables


def read_tables(engine, tables):
    with engine.connect() as connection:
        return [
            connection.execute(select(each).order_by(*each.primary_key)).all() for each in tables
        ]


def test_the_migrations_match_the_models(database):
    # `check` raises when autogenerate finds a difference.
    command.check(create_alembic_config(database.url))


@pytest.mark.parametrize("revision", EARLIER_REVISIONS)
def test_an_earlier_database_upgrades_with_its_data_whole(empty_database_url, engine, revision):
    migrate_database(empty_database_url, revision)
    tables = fill_tables(engine)
    rows_before = read_tables(engine, tables)

    migrate_database(empty_database_url)

    assert read_tables(engine, tables) == rows_before


def test_every_migration_can_be_reverted(empty_database_url, engine):
    migrate_database(empty_database_url)

    command.downgrade(create_alembic_config(empty_database_url), "base")

    assert inspect(engine).get_table_names() == ["alembic_version"]
