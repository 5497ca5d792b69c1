import os

from alembic import context
from sqlalchemy import NullPool, create_engine

from pairakeet.database import get_driver_url
from pairakeet.models import metadata

database_url = context.config.attributes.get("database_url") or os.environ["DATABASE_URL"]

with create_engine(get_driver_url(database_url), poolclass=NullPool).begin() as connection:
    context.configure(connection=connection, target_metadata=metadata)
    context.run_migrations()
