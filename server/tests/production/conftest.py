"""Points the shared fixtures (`account`, `couple`) at the running production stack."""

import pytest

from tests.production.stack import run_production_stack


@pytest.fixture(scope="module")
async def stack(database_url):
    async with run_production_stack(database_url) as stack:
        yield stack


@pytest.fixture
def create_client(stack):
    return stack.create_client


@pytest.fixture
def create_account(stack):
    return stack.create_account
