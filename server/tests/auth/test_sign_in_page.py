import re

import pytest

from tests.sign_in import SignInFlow


@pytest.mark.parametrize(
    "overrides",
    [
        {"redirect_uri": "https://example.com/auth/callback"},
        {"redirect_uri": "pairakeet://auth/callback/extra"},
        {"redirect_uri": "http://localhost:8081/auth/callback"},
        {"redirect_uri": None},
        {"code_challenge_method": "plain"},
        {"code_challenge_method": None},
        {"code_challenge": None},
        {"code_challenge": "short"},
        {"response_type": "token"},
    ],
)
async def test_an_invalid_link_gets_an_explanation_and_no_form(flow, overrides):
    page = await flow.open_page(**overrides)

    assert page.status_code == 400
    assert "This link doesn’t work" in page.text
    assert "<form" not in page.text


async def test_the_page_uses_the_language_that_the_app_asks_for(flow):
    page = await flow.open_page(ui_locales="ar")

    assert '<html lang="ar" dir="rtl">' in page.text


async def test_the_page_falls_back_to_the_browser_language(flow):
    flow.client.headers["Accept-Language"] = "sv-SE,pt-PT;q=0.8,en;q=0.5"

    assert '<html lang="pt-BR"' in (await flow.open_page()).text


async def test_the_email_is_in_the_language_of_the_page(flow, mailer):
    await flow.request_code(ui_locales="de")

    assert mailer.emails[0].subject.endswith("ist dein Pairakeet-Code")


async def test_the_page_cannot_be_framed_or_run_scripts(flow):
    policy = (await flow.open_page()).headers["Content-Security-Policy"]

    assert "default-src 'none'" in policy
    assert "frame-ancestors 'none'" in policy


async def test_every_asset_of_the_page_is_served(flow):
    paths = re.findall(r'"(/auth/static/[^"]+)"', (await flow.open_page()).text)

    assert {(await flow.client.get(path)).status_code for path in paths} == {200}


async def test_an_invalid_address_is_shown_again_as_text(client, mailer):
    page = await SignInFlow(client, '"><script>').request_code()

    assert page.status_code == 400
    assert 'value="&#34;&gt;&lt;script&gt;"' in page.text
    assert mailer.emails == []


async def test_the_page_does_not_reveal_whether_an_account_exists(client, create_account):
    await create_account(email="known@example.com")

    known_page = await SignInFlow(client, "known@example.com", "v" * 43).request_code()
    other_page = await SignInFlow(client, "other@example.com", "v" * 43).request_code()

    assert known_page.text.replace("known@", "other@") == other_page.text
