import base64
import hashlib
import logging
import time

import asyncpg
from obstore.exceptions import BaseError as StorageError
from sqlalchemy.exc import DBAPIError
from sqlalchemy.exc import TimeoutError as PoolTimeoutError
from starlette.datastructures import MutableHeaders
from starlette.requests import ClientDisconnect
from starlette.types import ASGIApp, Message, Receive, Scope, Send

from holdall.errors import ApiError, ErrorCode
from holdall.logs import describe_exception

logger = logging.getLogger(__name__)

# The exact text of the <style> elements that React Aria injects: for every pressable element, and
# for its scroll lock on iOS. An end-to-end test fails when an update of the library changes one.
REACT_ARIA_STYLES = (
    "@layer {\n  [data-react-aria-pressable] {\n    touch-action: pan-x pan-y pinch-zoom;\n  }\n}",
    "@layer {\n  * {\n    overscroll-behavior: contain;\n  }\n}",
)
# The style attributes with which WebKitGTK sizes its PDF viewer, in a blob: page.
PDF_VIEWER_STYLES = (
    "margin: 0px;height: 100vh;",
    "width: 100%; height: 100%; border: 0; display: block;",
)


def format_hash_sources(texts: tuple[str, ...]) -> str:
    digests = (base64.b64encode(hashlib.sha256(text.encode()).digest()) for text in texts)
    return " ".join(f"'sha256-{digest.decode()}'" for digest in digests)


CONTENT_SECURITY_POLICY = "; ".join(
    [
        "default-src 'self'",
        "script-src 'self' 'wasm-unsafe-eval'",
        f"style-src 'self' {format_hash_sources(REACT_ARIA_STYLES)}",
        f"style-src-attr 'unsafe-hashes' {format_hash_sources(PDF_VIEWER_STYLES)}",
        "connect-src 'self' blob:",
        "img-src 'self' blob: data:",
        "frame-src blob:",
        # The browser's PDF viewer. Its blob: page inherits this policy.
        "object-src blob:",
        "base-uri 'none'",
        "form-action 'self'",
        "frame-ancestors 'self'",
    ]
)

DEFAULT_HEADERS = {
    "Content-Security-Policy": CONTENT_SECURITY_POLICY,
    "Referrer-Policy": "same-origin",
    "X-Content-Type-Options": "nosniff",
}

IMMUTABLE = "public, max-age=31536000, immutable"

INFRASTRUCTURE_ERRORS = (OSError, DBAPIError, PoolTimeoutError, asyncpg.PostgresError, StorageError)


class ResponseMiddleware:
    """Adds the default headers, writes the access log and answers unhandled exceptions."""

    def __init__(self, app: ASGIApp) -> None:
        self.app = app

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        if scope["type"] != "http":
            await self.app(scope, receive, send)
            return

        start_time = time.perf_counter()
        status: int | None = None

        async def send_with_headers(message: Message) -> None:
            nonlocal status
            if message["type"] == "http.response.start":
                status = message["status"]
                headers = MutableHeaders(scope=message)
                headers.setdefault("Cache-Control", get_cache_control(scope["path"], headers))
                for name, value in DEFAULT_HEADERS.items():
                    headers.setdefault(name, value)
            await send(message)

        try:
            await self.app(scope, receive, send_with_headers)
        except Exception as error:
            api_error = convert_exception(error)
            if status is None:
                await api_error.to_response()(scope, receive, send_with_headers)

        # The route's template, unlike the URL, contains nothing that the client supplied.
        template = getattr(scope.get("route"), "path", "-")
        elapsed_ms = (time.perf_counter() - start_time) * 1000
        logger.info("%s %s %s %.0f ms", scope["method"], template, status, elapsed_ms)


def get_cache_control(path: str, headers: MutableHeaders) -> str:
    # Only the web app's static files have an ETag.
    if "ETag" not in headers:
        return "no-store"
    # An asset's name holds a hash of its content, unless the index page answered for it.
    is_page = headers.get("Content-Type", "text/html").startswith("text/html")
    return IMMUTABLE if path.startswith("/assets/") and not is_page else "no-cache"


def convert_exception(error: Exception) -> ApiError:
    if isinstance(error, ClientDisconnect):
        return ApiError(ErrorCode.BAD_REQUEST, "The request body is incomplete.")
    logger.error("Request failed: %s", describe_exception(error))
    if isinstance(error, INFRASTRUCTURE_ERRORS):
        return ApiError(ErrorCode.UNAVAILABLE, "The database or the media storage is unavailable.")
    return ApiError(ErrorCode.INTERNAL_ERROR, "The request failed unexpectedly.")
