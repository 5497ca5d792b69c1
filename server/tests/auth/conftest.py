import pytest

from tests.sign_in import SignInFlow, find_code


@pytest.fixture
def flow(client):
    return SignInFlow(client)


@pytest.fixture
async def code(flow, mailer):
    """The code that was e-mailed for `flow`."""
    await flow.request_code()
    return find_code(mailer.emails[-1].text)


@pytest.fixture
async def redirect(flow, code):
    """The page's redirect back to the app, after the right code."""
    return await flow.submit_code(code)
