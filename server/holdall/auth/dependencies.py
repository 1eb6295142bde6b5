from typing import Annotated

from fastapi import Depends, Request
from fastapi.security import HTTPAuthorizationCredentials, HTTPBearer

from holdall.auth.cookies import read_session_cookie
from holdall.auth.sessions import Principal, authenticate_token
from holdall.errors import ErrorCode

AUTH_ERRORS = (ErrorCode.UNAUTHORIZED, ErrorCode.FORBIDDEN_ORIGIN, ErrorCode.RATE_LIMITED)

bearer_scheme = HTTPBearer(
    auto_error=False, description="The session token. The web app sends it in a cookie instead."
)


async def authenticate_request(
    request: Request, bearer: Annotated[HTTPAuthorizationCredentials | None, Depends(bearer_scheme)]
) -> Principal:
    state = request.app.state
    token = bearer.credentials if bearer else read_session_cookie(request, state.settings)
    return await authenticate_token(state.autocommit_engine, state.settings, token)


CurrentPrincipal = Annotated[Principal, Depends(authenticate_request)]
