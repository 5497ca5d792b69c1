"""The production server, installed from a wheel outside the checkout, with its real services."""

import asyncio
import json
import os
import secrets
import subprocess
import sys
from contextlib import AsyncExitStack, asynccontextmanager, suppress
from pathlib import Path
from tempfile import TemporaryDirectory

import boto3
import httpx
from websockets.asyncio.client import connect

from pairakeet.database import Database
from pairakeet.settings import Settings
from tests.accounts import Account, insert_user
from tests.production.processes import TIMEOUT_SECONDS, ChildProcess, find_free_port, wait_until
from tests.production.remote_services import RemoteServices

SERVER_DIRECTORY = Path(__file__).parents[2]
WORKER_COUNT = 2
BUCKET = "recordings"
S3_KEY = "loopback"


class ProductionStack:
    def __init__(self, directory, database_url, remote):
        self.directory = directory
        self.remote = remote
        self.settings = Settings(database_url=database_url, secret_key=secrets.token_hex(32))
        self.database = Database(database_url, pool_size=2)
        self.port, redis_port, s3_port = find_free_port(), find_free_port(), find_free_port()
        self.site_directory = directory / "site-packages"
        self.environment = {
            "PATH": os.environ["PATH"],
            "PYTHONPATH": str(self.site_directory),
            "DATABASE_URL": database_url,
            "SECRET_KEY": self.settings.secret_key.get_secret_value(),
            "REDIS_URL": f"redis://127.0.0.1:{redis_port}",
            "SMTP_HOST": "127.0.0.1",
            "SMTP_PORT": str(remote.smtp_port),
            "SMTP_SECURITY": "none",
            "MAIL_FROM": "hello@example.com",
            "S3_ENDPOINT_URL": f"http://127.0.0.1:{s3_port}",
            "S3_BUCKET": BUCKET,
            "S3_ACCESS_KEY": S3_KEY,
            "S3_SECRET_KEY": S3_KEY,
            "PUSH_WEBHOOK_URL": f"http://127.0.0.1:{remote.http_port}/push",
            "MODEL_BASE_URL": f"http://127.0.0.1:{remote.http_port}/v1",
        }
        self.s3_client = boto3.client(
            "s3",
            endpoint_url=self.environment["S3_ENDPOINT_URL"],
            region_name="us-east-1",
            aws_access_key_id=S3_KEY,
            aws_secret_access_key=S3_KEY,
        )
        self.cli_command = [self.site_directory / "bin" / "pairakeet"]
        self.celery_command = [sys.executable, "-m", "celery", "--app", "pairakeet.worker"]

        redis_command = ["redis-server", "--bind", "127.0.0.1", "--port", redis_port, "--save", ""]
        s3_command = [sys.executable, "-m", "moto.server", "-H", "127.0.0.1", "-p", s3_port]
        api_command = [*self.cli_command, "serve", "--port", self.port, "--workers", WORKER_COUNT]
        worker_command = [*self.celery_command, "--quiet", "worker", "--concurrency", 1]
        self.redis = self._define_process("redis", redis_command, redis_port)
        self.s3 = self._define_process("s3", s3_command, s3_port)
        self.api = self._define_process("api", api_command)
        self.job_worker = self._define_process("worker", worker_command)

    def run_command(self, *command):
        result = subprocess.run(
            command, cwd=self.directory, env=self.environment, capture_output=True, text=True
        )
        assert result.returncode == 0, result.stdout + result.stderr
        return result.stdout

    def install_wheel(self):
        build_command = [sys.executable, "-m", "hatchling", "build", "-t", "wheel", "-d"]
        subprocess.run(
            [*build_command, self.directory], cwd=SERVER_DIRECTORY, check=True, capture_output=True
        )
        [wheel_path] = self.directory.glob("*.whl")
        install_options = ["--no-deps", "--no-index", "--target", self.site_directory]
        self.run_command(sys.executable, "-m", "pip", "install", *install_options, wheel_path)

    async def start_s3(self):
        await self.s3.start()
        await asyncio.to_thread(self.s3_client.create_bucket, Bucket=BUCKET)

    async def start_api(self):
        earlier_count = len(self.list_worker_pids())
        await self.api.start()
        await wait_until(lambda: len(self.list_worker_pids()) == earlier_count + WORKER_COUNT)
        await wait_until(self.is_ready)

    async def is_ready(self):
        with suppress(httpx.TransportError):
            return (await self.create_client().get("/health/ready")).is_success

    def list_worker_pids(self):
        """List every API worker that has started, oldest first."""
        lines = self.api.read_log().splitlines() if self.api.popen else []
        return [json.loads(line)["pid"] for line in lines if '"worker_started"' in line]

    def list_stored_files(self):
        return self.s3_client.list_objects_v2(Bucket=BUCKET).get("Contents", [])

    def create_client(self, token=None):
        return httpx.AsyncClient(
            base_url=f"http://127.0.0.1:{self.port}",
            headers={"Authorization": f"Bearer {token}"} if token else {},
            timeout=TIMEOUT_SECONDS,
            trust_env=False,
            # Plain HTTP on loopback needs no certificates, which are slow to load.
            verify=False,
            # A new connection per request spreads a test over both workers.
            limits=httpx.Limits(max_keepalive_connections=0),
        )

    async def create_account(self, **options):
        user, token = await insert_user(self.database, self.settings, **options)
        return Account(user, token, self.create_client(token))

    def connect_socket(self, token):
        return connect(
            f"ws://127.0.0.1:{self.port}/events",
            additional_headers={"Authorization": f"Bearer {token}"},
            proxy=None,
        )

    def _define_process(self, name, command, port=None):
        return ChildProcess(
            command, self.directory / f"{name}.log", port, {"env": self.environment}
        )


@asynccontextmanager
async def run_production_stack(database_url):
    async with AsyncExitStack() as cleanup:
        directory = Path(cleanup.enter_context(TemporaryDirectory()))
        remote = await cleanup.enter_async_context(RemoteServices().run())
        stack = ProductionStack(directory, database_url, remote)
        cleanup.push_async_callback(stack.database.engine.dispose)
        for process in (stack.redis, stack.s3, stack.job_worker, stack.api):
            cleanup.push_async_callback(process.stop)

        stack.install_wheel()
        stack.run_command(*stack.cli_command, "migrate")
        await stack.redis.start()
        await asyncio.gather(stack.start_s3(), stack.job_worker.start(), stack.start_api())
        yield stack


async def receive_event(socket, event_type):
    """Skip other events until one of `event_type` arrives."""
    async with asyncio.timeout(TIMEOUT_SECONDS):
        while (event := json.loads(await socket.recv()))["type"] != event_type:
            pass
    return event
