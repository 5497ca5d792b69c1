"""The jobs that a worker can run."""

from pairakeet.jobs.base import Job
from pairakeet.jobs.cleanup import DeleteExpiredRows
from pairakeet.partner.jobs import DeleteExpiredInvites, DeleteUnreachableItems, SendItemPush
from pairakeet.recordings.jobs import DeleteOrphanedRecordings, DeleteRecordings

# Enqueued by requests.
ON_DEMAND_JOBS: list[type[Job]] = [DeleteRecordings, SendItemPush]

# Run every hour, without arguments.
SCHEDULED_JOBS: list[type[Job]] = [
    DeleteExpiredInvites,
    DeleteExpiredRows,
    DeleteOrphanedRecordings,
    DeleteUnreachableItems,
]
