import asyncio
from collections.abc import Iterator
from contextlib import contextmanager

import boto3
from botocore.config import Config
from botocore.exceptions import BotoCoreError, ClientError

from pairakeet.integrations.storage import StorageError

# A user waits on these calls, so an outage must fail fast; boto3's defaults take minutes.
CLIENT_CONFIG = Config(connect_timeout=3, read_timeout=10, retries={"total_max_attempts": 2})


class S3Storage:
    def __init__(
        self, *, endpoint_url: str, region: str, bucket: str, access_key: str, secret_key: str
    ) -> None:
        self._bucket = bucket
        self._client = boto3.client(
            "s3",
            endpoint_url=endpoint_url,
            region_name=region,
            aws_access_key_id=access_key,
            aws_secret_access_key=secret_key,
            config=CLIENT_CONFIG,
        )

    async def write_file(self, key: str, content: bytes, content_type: str) -> None:
        with _translate_errors():
            await asyncio.to_thread(
                self._client.put_object,
                Bucket=self._bucket,
                Key=key,
                Body=content,
                ContentType=content_type,
            )

    async def read_file(self, key: str) -> bytes:
        with _translate_errors():
            response = await asyncio.to_thread(
                self._client.get_object, Bucket=self._bucket, Key=key
            )
            return await asyncio.to_thread(response["Body"].read)

    async def delete_file(self, key: str) -> None:
        with _translate_errors():
            await asyncio.to_thread(self._client.delete_object, Bucket=self._bucket, Key=key)


@contextmanager
def _translate_errors() -> Iterator[None]:
    try:
        yield
    except (BotoCoreError, ClientError) as error:
        raise StorageError(str(error)) from error
