"""A PostgreSQL server that belongs to one test run, so that tests may crash it."""

import os
import shutil
import subprocess
from pathlib import Path

from tests.production.processes import find_free_port

# PostgreSQL refuses to run as root.
SYSTEM_USER = "postgres" if os.geteuid() == 0 else None


def find_postgres_program(name):
    """Debian keeps PostgreSQL's server programs off the PATH."""
    return Path(subprocess.check_output(["pg_config", "--bindir"], text=True).strip(), name)


class PrivatePostgres:
    def __init__(self, directory):
        self._directory = directory
        self._port = find_free_port()
        self.url = f"postgresql://postgres@127.0.0.1:{self._port}/postgres"
        if SYSTEM_USER:
            shutil.chown(directory, SYSTEM_USER)
        self._run_pg_ctl("initdb", "-o", "--username postgres --auth trust --encoding UTF8")

    def start(self):
        options = f"-h 127.0.0.1 -p {self._port} -k {self._directory}"
        self._run_pg_ctl("start", "--log", "server.log", "-o", options)

    def crash(self):
        """Stop without a checkpoint, so that the next start must recover from the log."""
        self._run_pg_ctl("stop", "--mode", "immediate")

    def _run_pg_ctl(self, *arguments):
        subprocess.run(
            [find_postgres_program("pg_ctl"), "--pgdata", "data", *arguments],
            cwd=self._directory,
            user=SYSTEM_USER,
            check=True,
            stdout=subprocess.DEVNULL,
        )
