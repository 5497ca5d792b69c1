"""Stores the result of each operation for as long as its device can replay it."""

from collections.abc import Sequence
from datetime import timedelta
from uuid import UUID

from sqlalchemy import delete, insert, select
from sqlalchemy.ext.asyncio import AsyncSession

from pairakeet.clock import get_now
from pairakeet.sync.models import OperationOutcome
from pairakeet.sync.schemas import OperationResult

# A request that its device has given up on can still arrive after a later one.
MIN_OUTCOME_LIFETIME = timedelta(days=1)


async def load_outcomes(
    session: AsyncSession, user_id: UUID, operation_ids: Sequence[UUID]
) -> dict[UUID, OperationResult]:
    outcomes = await session.scalars(
        select(OperationOutcome).where(
            OperationOutcome.user_id == user_id, OperationOutcome.operation_id.in_(operation_ids)
        )
    )
    return {outcome.operation_id: OperationResult.model_validate(outcome) for outcome in outcomes}


async def save_outcomes(
    session: AsyncSession, user_id: UUID, device_id: UUID, results: Sequence[OperationResult]
) -> None:
    if not results:
        return
    common_values = {"user_id": user_id, "device_id": device_id, "created_at": get_now()}
    await session.execute(
        insert(OperationOutcome).execution_options(render_nulls=True),
        [common_values | dict(result) for result in results],
    )


async def delete_acknowledged_outcomes(
    session: AsyncSession, user_id: UUID, device_id: UUID, pending_ids: Sequence[UUID]
) -> None:
    """Delete the device's old outcomes, except `pending_ids`, the operations of its request.

    A device resends an operation in every request until it has stored the result, so an earlier
    operation that is missing from a request is never sent again.
    """
    await session.execute(
        delete(OperationOutcome)
        .where(
            OperationOutcome.user_id == user_id,
            OperationOutcome.device_id == device_id,
            OperationOutcome.operation_id.not_in(pending_ids),
            OperationOutcome.created_at < get_now() - MIN_OUTCOME_LIFETIME,
        )
        .execution_options(synchronize_session=False)
    )
