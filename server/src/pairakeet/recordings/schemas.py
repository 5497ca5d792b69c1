from uuid import UUID

from pairakeet.schemas import CamelModel


class RecordingInfo(CamelModel):
    id: UUID
    duration_ms: int
