import boto3
import pytest
from moto.server import ThreadedMotoServer

from pairakeet.integrations.s3_storage import S3Storage
from pairakeet.integrations.storage import StorageError


@pytest.fixture(scope="module")
def storage():
    server = ThreadedMotoServer("127.0.0.1", port=0, verbose=False)
    server.start()
    endpoint_url = "http://{}:{}".format(*server.get_host_and_port())
    session = boto3.Session("test", "test", region_name="us-east-1")
    session.client("s3", endpoint_url=endpoint_url).create_bucket(Bucket="recordings")
    yield S3Storage(
        endpoint_url=endpoint_url,
        region="us-east-1",
        bucket="recordings",
        access_key="test",
        secret_key="test",
    )
    server.stop()


async def test_a_written_file_reads_back(storage):
    await storage.write_file("kept.mp3", b"\x00audio", "audio/mpeg")

    assert await storage.read_file("kept.mp3") == b"\x00audio"


async def test_a_deleted_file_cannot_be_read(storage):
    await storage.write_file("deleted.mp3", b"audio", "audio/mpeg")

    await storage.delete_file("deleted.mp3")

    with pytest.raises(StorageError, match="NoSuchKey"):
        await storage.read_file("deleted.mp3")
