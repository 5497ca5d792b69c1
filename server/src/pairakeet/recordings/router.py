from datetime import timedelta
from uuid import UUID

from fastapi import APIRouter, Response, UploadFile

from pairakeet.auth.dependencies import CurrentUser
from pairakeet.billing.service import get_entitlement
from pairakeet.dependencies import AppServices, DbSession
from pairakeet.errors import ApiError, ErrorCode
from pairakeet.rate_limits import RateLimit
from pairakeet.recordings.audio import MAX_AUDIO_BYTES
from pairakeet.recordings.schemas import RecordingInfo
from pairakeet.recordings.service import (
    STORED_CONTENT_TYPE,
    create_recording,
    get_readable_recording,
)

UPLOAD_LIMIT = RateLimit("recording_upload", max_attempts=120, window=timedelta(hours=1))

router = APIRouter(prefix="/recordings", tags=["recordings"])


@router.post("")
async def upload_recording(
    file: UploadFile, user: CurrentUser, session: DbSession, services: AppServices
) -> RecordingInfo:
    """Store up to 30 s of audio. It is deleted after a day unless an item carries it."""
    if not (await get_entitlement(session, user.id)).limits.has_recordings:
        raise ApiError(403, ErrorCode.PREMIUM_REQUIRED, "Recordings need the premium plan")
    await UPLOAD_LIMIT.count_attempt(session, str(user.id))
    # Decoding takes a while, so the database connection is released first.
    await session.commit()

    upload = await file.read(MAX_AUDIO_BYTES + 1)
    if len(upload) > MAX_AUDIO_BYTES:
        raise ApiError(413, ErrorCode.REQUEST_TOO_LARGE, f"file exceeds {MAX_AUDIO_BYTES} bytes")
    recording = await create_recording(session, services.file_storage, user.id, upload)
    return RecordingInfo.model_validate(recording)


@router.get(
    "/{recording_id}",
    response_class=Response,
    responses={
        200: {"content": {STORED_CONTENT_TYPE: {"schema": {"type": "string", "format": "binary"}}}}
    },
)
async def download_recording(
    recording_id: UUID, user: CurrentUser, session: DbSession, services: AppServices
) -> Response:
    """Only the recording's sender and recipient can read it."""
    recording = await get_readable_recording(session, user.id, recording_id)
    await session.commit()
    content = await services.file_storage.read_file(recording.storage_key)
    return Response(content, media_type=STORED_CONTENT_TYPE, headers={"Cache-Control": "no-store"})
