import asyncio

import httpx
import pytest
from sqlalchemy import select

from pairakeet.auth.models import EmailCode
from pairakeet.integrations.mail import MailError
from tests.sign_in import REDIRECT_URI, SignInFlow, find_code

WRONG_CODE = "1234567"


class FailingMailer:
    async def send_email(self, email):
        raise MailError


async def test_the_right_code_redirects_to_the_app_with_its_state(redirect):
    location = redirect.headers["Location"]

    assert location.startswith(f"{REDIRECT_URI}?")
    assert httpx.URL(location).params["state"] == "app-state"


@pytest.mark.parametrize("digits", ["0123456789", "０１２３４５６７８９", "٠١٢٣٤٥٦٧٨٩"])
async def test_a_code_can_be_typed_with_spaces_and_in_any_digits(flow, code, digits):
    typed_code = " ".join(digits[int(digit)] for digit in code)

    assert (await flow.submit_code(typed_code)).status_code == 303


async def test_a_wrong_code_is_refused(flow, code):
    page = await flow.submit_code(WRONG_CODE)

    assert page.status_code == 400
    assert "That code isn’t right" in page.text


@pytest.mark.parametrize(("failure_count", "expected_status"), [(4, 303), (5, 400)])
async def test_a_code_allows_five_attempts(flow, code, failure_count, expected_status):
    await asyncio.gather(*(flow.submit_code(WRONG_CODE) for _ in range(failure_count)))

    assert (await flow.submit_code(code)).status_code == expected_status


async def test_a_code_expires_after_ten_minutes(flow, code, advance_time):
    advance_time(minutes=10, seconds=1)

    assert "no longer works" in (await flow.submit_code(code)).text


async def test_a_code_works_once(flow, code):
    pages = await asyncio.gather(flow.submit_code(code), flow.submit_code(code))

    assert sorted(page.status_code for page in pages) == [303, 400]


async def test_another_attempt_for_the_same_address_cannot_use_the_code(client, code):
    assert (await SignInFlow(client).submit_code(code)).status_code == 400


async def test_the_code_is_not_stored(database, code):
    async with database.create_session() as session:
        stored_row = (await session.execute(select(EmailCode.__table__))).one()

    assert code not in stored_row


async def test_a_second_send_within_a_minute_keeps_the_first_code_usable(flow, code, mailer):
    page = await flow.request_code()

    assert page.status_code == 429
    assert 'name="code"' in page.text
    assert len(mailer.emails) == 1
    assert (await flow.submit_code(code)).status_code == 303


async def test_a_resent_code_has_new_attempts(flow, code, mailer, advance_time):
    for _ in range(5):
        await flow.submit_code(WRONG_CODE)
    advance_time(seconds=61)

    await flow.request_code()

    assert (await flow.submit_code(find_code(mailer.emails[1].text))).status_code == 303


async def test_an_address_gets_six_codes_an_hour(flow, mailer, advance_time):
    for _ in range(8):
        await flow.request_code()
        advance_time(seconds=61)

    assert len(mailer.emails) == 6


async def test_a_client_gets_thirty_codes_an_hour(client, mailer):
    for index in range(32):
        await SignInFlow(client, f"user{index}@example.com").request_code()

    assert len(mailer.emails) == 30


async def test_a_mail_failure_is_reported_and_allows_a_retry_at_once(flow, services, mailer):
    services.mailer = FailingMailer()
    failed_page = await flow.request_code()
    services.mailer = mailer

    assert "We couldn’t send the email" in failed_page.text
    assert (await flow.request_code()).status_code == 200


async def test_deleting_an_account_removes_its_pending_codes(create_account, flow, code):
    account = await create_account(email=flow.email)

    await account.client.delete("/me")

    assert (await flow.submit_code(code)).status_code == 400
