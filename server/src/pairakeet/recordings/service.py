import asyncio
from uuid import UUID

from sqlalchemy import ColumnElement, and_, or_, select
from sqlalchemy.ext.asyncio import AsyncSession

from pairakeet.errors import ApiError, ErrorCode
from pairakeet.integrations.storage import FileStorage
from pairakeet.recordings.audio import (
    AudioTooLongError,
    InvalidAudioError,
    decode_audio,
    encode_mp3,
)
from pairakeet.recordings.models import Recording

STORED_CONTENT_TYPE = "audio/mpeg"
STORED_SAMPLE_RATE = 32_000


async def create_recording(
    session: AsyncSession, file_storage: FileStorage, sender_id: UUID, upload: bytes
) -> Recording:
    """Store `upload` as MP3, which every phone plays and which keeps none of its metadata."""
    try:
        audio = await asyncio.to_thread(decode_audio, upload, STORED_SAMPLE_RATE)
    except InvalidAudioError as error:
        raise ApiError(415, ErrorCode.AUDIO_INVALID, str(error)) from error
    except AudioTooLongError as error:
        raise ApiError(413, ErrorCode.AUDIO_TOO_LONG, str(error)) from error
    content = await asyncio.to_thread(encode_mp3, audio)

    recording = Recording(sender_id=sender_id, duration_ms=round(audio.duration_seconds * 1000))
    session.add(recording)
    # The row is committed first, so that no failure leaves a file that no row names.
    await session.commit()
    await file_storage.write_file(recording.storage_key, content, STORED_CONTENT_TYPE)
    return recording


async def get_readable_recording(
    session: AsyncSession, user_id: UUID, recording_id: UUID
) -> Recording:
    recording = await session.get(Recording, recording_id)
    if recording is None or user_id not in (recording.sender_id, recording.recipient_id):
        raise ApiError(404, ErrorCode.NOT_FOUND, f"No recording has id {recording_id}")
    return recording


async def assign_recipient(
    session: AsyncSession, recording_id: UUID, sender_id: UUID, recipient_id: UUID
) -> Recording:
    """Let `recipient_id` read the sender's recording. A recording has one recipient for good."""
    recording = await session.get(Recording, recording_id, with_for_update=True)
    if (
        recording is None
        or recording.sender_id != sender_id
        or recording.recipient_id not in (None, recipient_id)
    ):
        raise ApiError(404, ErrorCode.NOT_FOUND, f"No unsent recording has id {recording_id}")
    recording.recipient_id = recipient_id
    return recording


async def list_recordings_to_delete(session: AsyncSession, user_id: UUID) -> list[UUID]:
    """Return the ids of the user's recordings, except those delivered to a partner."""
    is_undelivered = and_(Recording.sender_id == user_id, Recording.recipient_id.is_(None))
    return list(
        await session.scalars(
            select(Recording.id).where(or_(Recording.recipient_id == user_id, is_undelivered))
        )
    )


async def delete_orphaned_recordings(
    session: AsyncSession, file_storage: FileStorage, condition: ColumnElement[bool]
) -> None:
    """Delete the recordings that meet `condition` and have no recipient, with their files."""
    recordings = await session.scalars(
        select(Recording)
        .where(condition, Recording.recipient_id.is_(None))
        .with_for_update(skip_locked=True)
    )
    for recording in recordings.all():
        await file_storage.delete_file(recording.storage_key)
        await session.delete(recording)
