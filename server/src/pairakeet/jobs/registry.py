"""The jobs that a worker can run."""

from pairakeet.jobs.base import Job

# Enqueued by requests.
ON_DEMAND_JOBS: list[type[Job]] = []

# Run every hour, without arguments.
SCHEDULED_JOBS: list[type[Job]] = []
