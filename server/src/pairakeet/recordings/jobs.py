from datetime import timedelta
from uuid import UUID

from pairakeet.clock import get_now
from pairakeet.jobs.base import Job, JobContext
from pairakeet.recordings.models import Recording
from pairakeet.recordings.service import delete_orphaned_recordings

UNSENT_RECORDING_LIFETIME = timedelta(days=1)


class DeleteRecordings(Job):
    recording_ids: list[UUID]

    async def run(self, context: JobContext) -> None:
        async with context.database.create_session.begin() as session:
            await delete_orphaned_recordings(
                session, context.file_storage, Recording.id.in_(self.recording_ids)
            )


class DeleteOrphanedRecordings(Job):
    """Deletes uploads that were never sent, and whatever a lost `DeleteRecordings` left."""

    async def run(self, context: JobContext) -> None:
        async with context.database.create_session.begin() as session:
            await delete_orphaned_recordings(
                session,
                context.file_storage,
                Recording.created_at < get_now() - UNSENT_RECORDING_LIFETIME,
            )
