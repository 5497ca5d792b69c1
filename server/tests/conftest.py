import gc
import secrets
from datetime import timedelta

import httpx
import pytest
from sqlalchemy import make_url, text

from dev.databases import create_temporary_database
from dev.fakes import OutboxMailer, OutboxPushSender
from dev.services import create_dev_services
from pairakeet.app import attach_services, create_api
from pairakeet.clock import get_now
from pairakeet.database import Database
from pairakeet.integrations.language_model import OpenAiCompatibleModel
from pairakeet.migrate import migrate_database
from pairakeet.models import metadata
from pairakeet.settings import Settings
from tests.accounts import Account, insert_user
from tests.couples import link_accounts
from tests.model_server import run_model_server

DELETE_ALL_ROWS = text(
    ";".join(f"DELETE FROM {table.name}" for table in reversed(metadata.sorted_tables))
)


@pytest.fixture(scope="session")
async def database():
    with create_temporary_database() as database_url:
        migrate_database(database_url)
        # These tests never crash PostgreSQL, so a commit need not wait for the disk.
        url = make_url(database_url).update_query_dict({"options": "-csynchronous_commit=off"})
        database = Database(url.render_as_string(hide_password=False), pool_size=5)
        yield database
        await database.engine.dispose()


@pytest.fixture
def settings(database):
    return Settings(
        database_url=database.url, secret_key=secrets.token_hex(32), model_base_url=None
    )


@pytest.fixture
def mailer():
    return OutboxMailer()


@pytest.fixture
def push_sender():
    return OutboxPushSender()


@pytest.fixture
def storage_directory(tmp_path):
    return tmp_path / "files"


@pytest.fixture
async def services(settings, database, mailer, push_sender, storage_directory):
    """The app's services, on empty tables. A test may replace any of them."""
    async with database.engine.begin() as connection:
        await connection.execute(DELETE_ALL_ROWS)
    return create_dev_services(settings, database, mailer, push_sender, storage_directory)


@pytest.fixture(scope="session")
def api():
    """Shared, because FastAPI takes longer to prepare an app's routes than most tests take."""
    return create_api()


@pytest.fixture
def app(api, settings, services):
    attach_services(api, settings, services)
    return api


@pytest.fixture
def create_client(app):
    def create_with_token(token=None):
        return httpx.AsyncClient(
            transport=httpx.ASGITransport(app),
            base_url="http://server",
            headers={"Authorization": f"Bearer {token}"} if token else {},
        )

    return create_with_token


@pytest.fixture
def client(create_client):
    """A client without a token."""
    return create_client()


@pytest.fixture
def create_account(database, settings, create_client):
    async def create_with_options(**options):
        user, token = await insert_user(database, settings, **options)
        return Account(user, token, create_client(token))

    return create_with_options


@pytest.fixture
async def account(create_account):
    """A signed-in user on the free plan."""
    return await create_account()


@pytest.fixture
async def couple(create_account):
    """Yuki, who has premium, and Sam, who shares it through their link."""
    yuki = await create_account(display_name="Yuki", is_premium=True)
    sam = await create_account()
    await link_accounts(yuki, sam)
    return yuki, sam


@pytest.fixture
def advance_time(time_machine):
    """Move the clock forward by the given `timedelta` arguments."""
    return lambda **duration: time_machine.move_to(get_now() + timedelta(**duration))


@pytest.fixture
async def model_server(services, monkeypatch, tmp_path):
    """Configures the production model client, with the address of a scripted local server."""
    # The local servers use plain HTTP, and each client is slow to load a certificate bundle.
    monkeypatch.delenv("SSL_CERT_FILE", raising=False)
    monkeypatch.setenv("SSL_CERT_DIR", str(tmp_path))
    async with run_model_server() as model_server:
        services.language_model = OpenAiCompatibleModel(model_server.base_url, "test-model")
        yield model_server


@pytest.fixture
async def journey_id(account):
    """A Japanese journey of `account`, with English as its base language."""
    return await account.create_journey()


def pytest_collection_finish():
    # What the imports allocated lives forever. Unfrozen, each full collection would walk all of it.
    gc.freeze()
