"""The web app's session cookie, and the Origin check that guards it."""

from datetime import timedelta

from fastapi import Response
from starlette.requests import HTTPConnection

from holdall.errors import ApiError, ErrorCode
from holdall.settings import Settings

COOKIE_NAME = "holdall_session"
# The longest lifetime that browsers allow. The session row decides whether the token is valid.
COOKIE_LIFETIME = timedelta(days=400)


def set_session_cookie(response: Response, settings: Settings, token: str) -> None:
    _write_cookie(response, settings, token, COOKIE_LIFETIME)


def renew_session_cookie(request: HTTPConnection, response: Response, settings: Settings) -> None:
    if token := request.cookies.get(COOKIE_NAME):
        set_session_cookie(response, settings, token)


def clear_session_cookie(response: Response, settings: Settings) -> None:
    _write_cookie(response, settings, "", timedelta(0))
    # The browser's HTTP cache holds the owner's photos and files.
    response.headers["Clear-Site-Data"] = '"cache"'


def _write_cookie(response: Response, settings: Settings, token: str, lifetime: timedelta) -> None:
    response.set_cookie(
        COOKIE_NAME,
        token,
        max_age=int(lifetime.total_seconds()),
        secure=settings.public_url.scheme == "https",
        httponly=True,
        samesite="strict",
    )


def read_session_cookie(connection: HTTPConnection, settings: Settings) -> str:
    token = connection.cookies.get(COOKIE_NAME)
    if not token:
        raise ApiError(ErrorCode.UNAUTHORIZED, "The request has no token.")
    check_origin(connection, settings)
    return token


def check_origin(connection: HTTPConnection, settings: Settings) -> None:
    """Refuse a request that a page of another origin made."""
    origin = connection.headers.get("origin")
    # Browsers omit Origin from a same-origin GET.
    if origin is None and connection.scope.get("method") == "GET":
        return
    own_origins = (
        str(settings.public_url).rstrip("/"),
        f"{settings.public_url.scheme}://{connection.headers.get('host')}",
    )
    if origin not in own_origins:
        raise ApiError(ErrorCode.FORBIDDEN_ORIGIN, "The Origin header must name this server.")
