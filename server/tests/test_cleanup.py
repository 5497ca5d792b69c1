import pytest
from sqlalchemy import func, select

from pairakeet.auth.models import AuthorizationCode, AuthSession, EmailCode
from pairakeet.jobs.cleanup import DeleteExpiredRows
from pairakeet.rate_limits import RateLimitCounter
from tests.sign_in import SignInFlow, find_code


@pytest.mark.parametrize("model", [AuthorizationCode, AuthSession, EmailCode, RateLimitCounter])
@pytest.mark.parametrize(("elapsed_days", "is_kept"), [(0, True), (91, False)])
async def test_cleanup_removes_only_expired_rows(
    account, services, mailer, advance_time, model, elapsed_days, is_kept
):
    flow = SignInFlow(account.client)
    await flow.request_code()
    await flow.submit_code(find_code(mailer.emails[0].text))
    await SignInFlow(account.client, "pending@example.com").request_code()
    advance_time(days=elapsed_days)

    await services.job_queue.enqueue_job(DeleteExpiredRows())

    async with services.database.create_session() as session:
        assert bool(await session.scalar(select(func.count()).select_from(model))) is is_kept
