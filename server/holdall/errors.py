"""The one error shape of the API: `{"code": ..., "message": ...}`."""

from collections.abc import Mapping, Sequence
from enum import StrEnum
from typing import Any

from fastapi import FastAPI, Request
from fastapi.exceptions import RequestValidationError
from fastapi.responses import JSONResponse
from starlette.exceptions import HTTPException

from holdall.schemas import ApiModel

MAX_REPORTED_ERRORS = 5


class ErrorCode(StrEnum):
    BAD_REQUEST = "bad_request"
    INVALID_CODE = "invalid_code"
    INVALID_CURSOR = "invalid_cursor"
    PURCHASE_INVALID = "purchase_invalid"
    UNAUTHORIZED = "unauthorized"
    FORBIDDEN_ORIGIN = "forbidden_origin"
    NOT_FOUND = "not_found"
    METHOD_NOT_ALLOWED = "method_not_allowed"
    EPOCH_CHANGED = "epoch_changed"
    PURCHASE_PENDING = "purchase_pending"
    PURCHASE_OWNED_BY_OTHER_ACCOUNT = "purchase_owned_by_other_account"
    TOO_LARGE = "too_large"
    OVER_QUOTA = "over_quota"
    UNSUPPORTED_MEDIA = "unsupported_media"
    INVALID_REQUEST = "invalid_request"
    RATE_LIMITED = "rate_limited"
    INTERNAL_ERROR = "internal_error"
    MAIL_FAILED = "mail_failed"
    STORE_UNAVAILABLE = "store_unavailable"
    STORE_NOT_CONFIGURED = "store_not_configured"
    UNAVAILABLE = "unavailable"


STATUS_BY_CODE = {
    ErrorCode.BAD_REQUEST: 400,
    ErrorCode.INVALID_CODE: 400,
    ErrorCode.INVALID_CURSOR: 400,
    ErrorCode.PURCHASE_INVALID: 400,
    ErrorCode.UNAUTHORIZED: 401,
    ErrorCode.FORBIDDEN_ORIGIN: 403,
    ErrorCode.NOT_FOUND: 404,
    ErrorCode.METHOD_NOT_ALLOWED: 405,
    ErrorCode.EPOCH_CHANGED: 409,
    ErrorCode.PURCHASE_PENDING: 409,
    ErrorCode.PURCHASE_OWNED_BY_OTHER_ACCOUNT: 409,
    ErrorCode.STORE_NOT_CONFIGURED: 409,
    ErrorCode.TOO_LARGE: 413,
    ErrorCode.OVER_QUOTA: 413,
    ErrorCode.UNSUPPORTED_MEDIA: 415,
    ErrorCode.INVALID_REQUEST: 422,
    ErrorCode.RATE_LIMITED: 429,
    ErrorCode.INTERNAL_ERROR: 500,
    ErrorCode.MAIL_FAILED: 502,
    ErrorCode.STORE_UNAVAILABLE: 503,
    ErrorCode.UNAVAILABLE: 503,
}

CODE_BY_FRAMEWORK_STATUS = {
    404: ErrorCode.NOT_FOUND,
    405: ErrorCode.METHOD_NOT_ALLOWED,
    413: ErrorCode.TOO_LARGE,
}


class ErrorResponse(ApiModel):
    code: ErrorCode
    message: str


class ApiError(Exception):
    """A refusal that reaches the client as an `ErrorResponse`."""

    def __init__(
        self, code: ErrorCode, message: str, headers: Mapping[str, str] | None = None
    ) -> None:
        super().__init__(message)
        self.code = code
        self.message = message
        self.headers = headers

    def to_response(self) -> JSONResponse:
        body = ErrorResponse(code=self.code, message=self.message)
        return JSONResponse(body.model_dump(), STATUS_BY_CODE[self.code], self.headers)


def document_errors(*codes: ErrorCode) -> dict[int | str, dict[str, Any]]:
    """Return the `responses` argument of a route that answers with `codes`."""
    return {
        status: {
            "model": ErrorResponse,
            "description": ", ".join(code for code in codes if STATUS_BY_CODE[code] == status),
        }
        for status in sorted({STATUS_BY_CODE[code] for code in codes})
    }


def describe_validation_errors(errors: Sequence[Mapping[str, Any]]) -> str:
    """Name the invalid fields. The input is omitted: it is private and may not be encodable."""
    description = "; ".join(
        f"{'.'.join(map(str, error['loc'])) or 'value'}: {error['msg']}"
        for error in errors[:MAX_REPORTED_ERRORS]
    )
    return description.encode(errors="replace").decode()


def add_error_handlers(app: FastAPI) -> None:
    @app.exception_handler(ApiError)
    async def handle_api_error(_: Request, error: ApiError) -> JSONResponse:
        return error.to_response()

    @app.exception_handler(RequestValidationError)
    async def handle_validation_error(_: Request, error: RequestValidationError) -> JSONResponse:
        message = describe_validation_errors(error.errors())
        return ApiError(ErrorCode.INVALID_REQUEST, message).to_response()

    @app.exception_handler(HTTPException)
    async def handle_framework_error(_: Request, error: HTTPException) -> JSONResponse:
        code = CODE_BY_FRAMEWORK_STATUS.get(error.status_code, ErrorCode.BAD_REQUEST)
        return ApiError(code, error.detail, error.headers).to_response()
