"""Production logs: one JSON object per line on standard output, without users' text or tokens."""

import logging
import sys
import traceback
from typing import Any

import structlog
from structlog.typing import Processor

# At the INFO level these log URLs and client addresses.
QUIET_LOGGERS = ("httpx", "httpx2", "uvicorn", "celery.app.trace", "celery.worker.strategy")


def describe_exception(exc_info: Any) -> list[dict[str, Any]]:
    """List the type and stack of an exception and its causes. Messages can quote users' text."""
    descriptions = []
    pending_errors = [traceback.TracebackException(*exc_info)]
    for error in pending_errors:
        stack = [f"{frame.filename}:{frame.lineno} {frame.name}" for frame in error.stack]
        descriptions.append({"type": error.exc_type.__qualname__, "stack": stack})
        causes = [error.__cause__ or error.__context__, *(error.exceptions or [])]
        pending_errors.extend(cause for cause in causes if cause)
    return descriptions


def configure_logging() -> None:
    processors: list[Processor] = [
        structlog.contextvars.merge_contextvars,
        structlog.processors.add_log_level,
        structlog.processors.TimeStamper(fmt="iso"),
        structlog.processors.ExceptionRenderer(describe_exception),
        structlog.processors.JSONRenderer(),
    ]
    structlog.configure(
        processors=processors,
        wrapper_class=structlog.make_filtering_bound_logger(logging.INFO),
        logger_factory=structlog.WriteLoggerFactory(),
        cache_logger_on_first_use=True,
    )

    library_handler = logging.StreamHandler(sys.stdout)
    library_handler.setFormatter(
        structlog.stdlib.ProcessorFormatter(
            processors=[structlog.stdlib.ProcessorFormatter.remove_processors_meta, *processors]
        )
    )
    logging.basicConfig(handlers=[library_handler], level=logging.INFO, force=True)
    logging.captureWarnings(True)
    for name in QUIET_LOGGERS:
        logging.getLogger(name).setLevel(logging.WARNING)
