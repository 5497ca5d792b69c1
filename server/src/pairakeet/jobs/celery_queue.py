import asyncio

import structlog
from celery import Celery
from kombu.exceptions import OperationalError

from pairakeet.jobs.base import Job

RUN_JOB_TASK = "pairakeet.run_job"
BROKER_TIMEOUT_SECONDS = 2

logger = structlog.get_logger()


def create_celery(redis_url: str) -> Celery:
    celery = Celery("pairakeet", broker=redis_url)
    celery.conf.update(task_acks_late=True, task_ignore_result=True)
    return celery


class CeleryJobQueue:
    def __init__(self, redis_url: str) -> None:
        self._celery = create_celery(redis_url)
        # Publishing occupies a thread of the API, so it gives up quickly when Redis is down.
        self._celery.conf.update(
            task_publish_retry_policy={"max_retries": 1},
            broker_transport_options={
                "max_retries": 0,
                "socket_connect_timeout": BROKER_TIMEOUT_SECONDS,
                "socket_timeout": BROKER_TIMEOUT_SECONDS,
            },
        )

    async def enqueue_job(self, job: Job) -> None:
        job_name = type(job).__name__
        try:
            await asyncio.to_thread(
                self._celery.send_task, RUN_JOB_TASK, args=[job_name, job.model_dump(mode="json")]
            )
        except OperationalError:
            logger.exception("job_not_enqueued", job=job_name)
