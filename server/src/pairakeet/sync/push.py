"""Applies a device's operations in order, each at most once."""

from collections.abc import Sequence
from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncSession

from pairakeet.billing.schemas import PlanLimits
from pairakeet.sync.batch import Batch, load_batch, save_batch
from pairakeet.sync.outcomes import delete_acknowledged_outcomes, load_outcomes, save_outcomes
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
    operation_ids = [operation.operation_id for operation in operations]
    results = await load_outcomes(session, user_id, operation_ids)
    batch = await load_batch(session, user, device_id, limits, operations)

    new_results = []
    for operation in operations:
        if operation.operation_id not in results:
            results[operation.operation_id] = _try_operation(batch, operation)
            new_results.append(results[operation.operation_id])

    await save_batch(session, batch)
    await save_outcomes(session, user_id, device_id, new_results)
    await delete_acknowledged_outcomes(session, user_id, device_id, operation_ids)
    return [results[operation_id] for operation_id in operation_ids]


def _try_operation(batch: Batch, operation: Operation) -> OperationResult:
    operation_id = operation.operation_id
    try:
        apply_operation(batch, operation)
    except RefusalError as refusal:
        return OperationResult(operation_id=operation_id, status=refusal.status, code=refusal.code)
    return OperationResult(operation_id=operation_id, status="applied", code=None)
