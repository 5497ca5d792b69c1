from typing import Protocol


class StorageError(Exception):
    """The file store is unreachable or refused a request."""


class FileStorage(Protocol):
    """Every method raises `StorageError` when the store fails."""

    async def write_file(self, key: str, content: bytes, content_type: str) -> None: ...

    async def read_file(self, key: str) -> bytes: ...

    async def delete_file(self, key: str) -> None:
        """Succeed also when `key` does not exist."""
