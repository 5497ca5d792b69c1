"""Runs the dev server on a free port and a temporary database, until SIGINT.

The first line of output is the server's URL.
"""

import logging
import socket
from contextlib import suppress

import structlog
import uvicorn

from dev.app import create_dev_app
from dev.databases import create_temporary_database
from pairakeet.migrate import migrate_database

structlog.configure(wrapper_class=structlog.make_filtering_bound_logger(logging.WARNING))

with create_temporary_database() as database_url, suppress(KeyboardInterrupt):
    migrate_database(database_url)
    # The socket is already listening, so requests wait until uvicorn has started.
    listener = socket.create_server(("127.0.0.1", 0))
    listener.setsockopt(socket.IPPROTO_TCP, socket.TCP_NODELAY, 1)
    print(f"http://127.0.0.1:{listener.getsockname()[1]}", flush=True)
    config = uvicorn.Config(create_dev_app(database_url), log_level="warning")
    uvicorn.Server(config).run(sockets=[listener])
