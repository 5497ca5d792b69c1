"""Applies a device's operations in order, each at most once."""

from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import insert, select
from sqlalchemy.ext.asyncio import AsyncSession

from pairakeet.billing.schemas import PlanLimits
from pairakeet.sync.batch import Batch, load_batch, save_batch
from pairakeet.sync.models import OperationOutcome
from pairakeet.sync.rules import RefusalError, apply_operation
from pairakeet.sync.schemas import Operation, OperationResult
from pairakeet.users.service import lock_user


async def push_operations(
    session: AsyncSession,
    user_id: UUID,
    device_id: UUID,
    operations: Sequence[Operation],
    limits: PlanLimits,
) -> list[OperationResult]:
    if not operations:
        return []
    # The lock makes version order equal commit order, so that a cursor never skips a row.
    user = await lock_user(session, user_id)
    results = await _load_earlier_results(session, user_id, operations)
    batch = await load_batch(session, user, device_id, limits, operations)

    new_results = []
    for operation in operations:
        if operation.operation_id not in results:
            results[operation.operation_id] = _get_result(batch, operation)
            new_results.append(results[operation.operation_id])

    await save_batch(session, batch)
    if new_results:
        await session.execute(
            insert(OperationOutcome).execution_options(render_nulls=True),
            [{"user_id": user_id, **dict(result)} for result in new_results],
        )
    return [results[operation.operation_id] for operation in operations]


async def _load_earlier_results(
    session: AsyncSession, user_id: UUID, operations: Sequence[Operation]
) -> dict[UUID, OperationResult]:
    outcomes = await session.scalars(
        select(OperationOutcome).where(
            OperationOutcome.user_id == user_id,
            OperationOutcome.operation_id.in_(operation.operation_id for operation in operations),
        )
    )
    return {outcome.operation_id: OperationResult.model_validate(outcome) for outcome in outcomes}


def _get_result(batch: Batch, operation: Operation) -> OperationResult:
    operation_id = operation.operation_id
    try:
        apply_operation(batch, operation)
    except RefusalError as refusal:
        return OperationResult(operation_id=operation_id, status=refusal.status, code=refusal.code)
    return OperationResult(operation_id=operation_id, status="applied", code=None)
