"""Turns every exception into an `ErrorResponse`."""

import structlog
from fastapi import FastAPI, Request, Response
from fastapi.exceptions import RequestValidationError
from fastapi.responses import JSONResponse
from sqlalchemy import exc as database_errors
from starlette.exceptions import HTTPException

from pairakeet.auth.sign_in_page import InvalidSignInLinkError
from pairakeet.errors import ApiError, ErrorCode, ErrorResponse
from pairakeet.integrations.language_model import LanguageModelError, LanguageModelTimeoutError
from pairakeet.integrations.storage import StorageError

logger = structlog.get_logger()

CODES_BY_STATUS = {404: ErrorCode.NOT_FOUND, 413: ErrorCode.REQUEST_TOO_LARGE}


def create_error_response(error: ApiError) -> Response:
    body = ErrorResponse(code=error.code, message=str(error), resets_at=error.resets_at)
    return JSONResponse(
        body.model_dump(mode="json", exclude_none=True),
        status_code=error.status_code,
        headers={"WWW-Authenticate": "Bearer"} if error.status_code == 401 else None,
    )


def add_error_handlers(app: FastAPI) -> None:
    @app.exception_handler(ApiError)
    async def handle_api_error(_: Request, error: ApiError) -> Response:
        return create_error_response(error)

    @app.exception_handler(InvalidSignInLinkError)
    async def handle_invalid_sign_in_link(_: Request, error: InvalidSignInLinkError) -> Response:
        return error.response

    @app.exception_handler(RequestValidationError)
    async def handle_invalid_request(_: Request, error: RequestValidationError) -> Response:
        first_error = error.errors()[0]
        location = ".".join(str(part) for part in first_error["loc"])
        message = f"{location}: {first_error['msg']}".encode(errors="replace").decode()
        return create_error_response(ApiError(422, ErrorCode.INVALID_REQUEST, message))

    @app.exception_handler(HTTPException)
    async def handle_http_error(_: Request, error: HTTPException) -> Response:
        code = CODES_BY_STATUS.get(error.status_code, ErrorCode.INVALID_REQUEST)
        return create_error_response(ApiError(error.status_code, code, error.detail))

    @app.exception_handler(database_errors.OperationalError)
    @app.exception_handler(database_errors.TimeoutError)
    async def handle_database_outage(_: Request, error: Exception) -> Response:
        logger.error("database_unavailable", exc_info=error)
        message = "The database is unavailable"
        return create_error_response(ApiError(503, ErrorCode.SERVICE_UNAVAILABLE, message))

    @app.exception_handler(StorageError)
    async def handle_storage_outage(_: Request, error: StorageError) -> Response:
        logger.error("file_storage_unavailable", exc_info=error)
        message = "The file store is unavailable"
        return create_error_response(ApiError(503, ErrorCode.SERVICE_UNAVAILABLE, message))

    @app.exception_handler(LanguageModelError)
    async def handle_model_failure(_: Request, error: LanguageModelError) -> Response:
        logger.warning("language_model_failed", reason=str(error))
        if isinstance(error, LanguageModelTimeoutError):
            return create_error_response(ApiError(504, ErrorCode.MODEL_TIMEOUT, str(error)))
        return create_error_response(ApiError(502, ErrorCode.MODEL_UNAVAILABLE, str(error)))

    @app.exception_handler(Exception)
    async def handle_unexpected_error(_: Request, error: Exception) -> Response:
        return create_error_response(ApiError(500, ErrorCode.INTERNAL_ERROR, "Unexpected error"))
