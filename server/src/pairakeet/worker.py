"""The production entry of background jobs: `celery --app pairakeet.worker worker`, or `beat`."""

import asyncio
from typing import Any

import structlog
from celery.schedules import crontab
from celery.signals import setup_logging

from pairakeet.database import Database
from pairakeet.jobs.base import Job, JobContext
from pairakeet.jobs.celery_queue import RUN_JOB_TASK, create_celery
from pairakeet.jobs.registry import ON_DEMAND_JOBS, SCHEDULED_JOBS
from pairakeet.logs import configure_logging
from pairakeet.production_services import create_file_storage, create_push_sender
from pairakeet.production_settings import ProductionSettings

JOB_TYPES = {job_type.__name__: job_type for job_type in ON_DEMAND_JOBS + SCHEDULED_JOBS}

logger = structlog.get_logger()
settings = ProductionSettings()
file_storage = create_file_storage(settings)
push_sender = create_push_sender(settings)

celery = create_celery(settings.redis_url)
celery.conf.broker_connection_max_retries = None
celery.conf.beat_schedule = {
    job_type.__name__: {
        "task": RUN_JOB_TASK,
        "args": [job_type.__name__, {}],
        "schedule": crontab(minute=0),
    }
    for job_type in SCHEDULED_JOBS
}


@setup_logging.connect
def replace_celery_logging(**_: Any) -> None:
    configure_logging()


@celery.task(name=RUN_JOB_TASK)
def run_job(job_name: str, arguments: dict[str, Any]) -> None:
    try:
        asyncio.run(_run_with_database(JOB_TYPES[job_name].model_validate(arguments)))
    except Exception:
        # Not raised: Celery would log the exception's message, which can hold users' text.
        logger.exception("job_failed", job=job_name)
    else:
        logger.info("job_finished", job=job_name)


async def _run_with_database(job: Job) -> None:
    # A connection pool belongs to one event loop, and each job has its own.
    database = Database(settings.database_url, pool_size=1)
    try:
        await job.run(JobContext(database, file_storage, push_sender))
    finally:
        await database.engine.dispose()
