import pytest

from dev.operations import build_phrase


@pytest.fixture
async def phrase(account, journey_id):
    """A stored phrase, as a device pulls it."""
    return (await account.sync(build_phrase(journey_id)))["changes"]["phrases"][0]
