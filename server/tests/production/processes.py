"""Child processes on loopback ports, which tests can stop and start again."""

import asyncio
import socket
import subprocess
import time
from dataclasses import dataclass, field
from inspect import isawaitable
from pathlib import Path

TIMEOUT_SECONDS = 90


def find_free_port():
    with socket.create_server(("127.0.0.1", 0)) as listener:
        return listener.getsockname()[1]


def is_port_open(port):
    with socket.socket() as probe:
        return probe.connect_ex(("127.0.0.1", port)) == 0


async def wait_until(get_result):
    """Poll a function or coroutine function until its result is truthy, and return that."""
    deadline = time.monotonic() + TIMEOUT_SECONDS
    while time.monotonic() < deadline:
        result = get_result()
        if result := await result if isawaitable(result) else result:
            return result
        await asyncio.sleep(0.1)
    raise TimeoutError(f"{get_result.__qualname__} was not truthy within {TIMEOUT_SECONDS} s")


@dataclass
class ChildProcess:
    command: list
    log_path: Path
    port: int | None = None
    popen_options: dict = field(default_factory=dict)
    popen: subprocess.Popen | None = None

    async def start(self):
        with self.log_path.open("ab") as log:
            self.popen = subprocess.Popen(  # noqa: ASYNC220 (it returns at once)
                [str(part) for part in self.command],
                cwd=self.log_path.parent,
                stdout=log,
                stderr=log,
                **self.popen_options,
            )
        if self.port:
            await wait_until(self._is_listening)

    async def stop(self):
        """Send SIGTERM, and return the exit code."""
        if self.popen is None:
            return None
        self.popen.terminate()
        return await asyncio.to_thread(self.popen.wait, TIMEOUT_SECONDS)

    def read_log(self):
        return self.log_path.read_text()

    def _is_listening(self):
        assert self.popen.poll() is None, self.read_log()
        return is_port_open(self.port)
