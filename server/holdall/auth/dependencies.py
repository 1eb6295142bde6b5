from typing import Annotated

from fastapi import Depends, Request
from fastapi.security import HTTPAuthorizationCredentials, HTTPBearer
from sqlalchemy.ext.asyncio import AsyncEngine

from holdall.auth.cookies import read_session_cookie
from holdall.auth.sessions import Principal, authenticate_token
from holdall.database import connect_autocommit
from holdall.dependencies import AppSettings, Engine
from holdall.errors import ErrorCode
from holdall.rate_limits import MINUTE, count_request
from holdall.settings import Settings

AUTH_ERRORS = (ErrorCode.UNAUTHORIZED, ErrorCode.FORBIDDEN_ORIGIN, ErrorCode.RATE_LIMITED)

bearer_scheme = HTTPBearer(
    auto_error=False, description="The session token. The web app sends it in a cookie instead."
)


async def authenticate_request(
    request: Request,
    bearer: Annotated[HTTPAuthorizationCredentials | None, Depends(bearer_scheme)],
    engine: Engine,
    settings: AppSettings,
) -> Principal:
    token = bearer.credentials if bearer else read_session_cookie(request, settings)
    return await authenticate_and_count(engine, settings, token)


async def authenticate_and_count(engine: AsyncEngine, settings: Settings, token: str) -> Principal:
    """Check the session of `token`, and count the request against its account's rate limit."""
    # A connection of its own, so that none is held while a slow request body arrives.
    async with connect_autocommit(engine) as connection:
        principal = await authenticate_token(connection, settings, token)
        limit = settings.requests_per_account_per_minute
        await count_request(connection, settings, f"account:{principal.account_id}", limit, MINUTE)
    return principal


CurrentPrincipal = Annotated[Principal, Depends(authenticate_request)]
