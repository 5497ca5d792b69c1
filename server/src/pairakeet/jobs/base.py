from abc import abstractmethod
from dataclasses import dataclass
from typing import Protocol

from pydantic import BaseModel

from pairakeet.database import Database
from pairakeet.integrations.push import PushSender
from pairakeet.integrations.storage import FileStorage


@dataclass(frozen=True)
class JobContext:
    database: Database
    file_storage: FileStorage
    push_sender: PushSender


class Job(BaseModel):
    """Background work. Its fields are its arguments, and it must be safe to run twice."""

    @abstractmethod
    async def run(self, context: JobContext) -> None: ...


class JobQueue(Protocol):
    async def enqueue_job(self, job: Job) -> None:
        """Log a failure instead of raising it: no request depends on a job."""
