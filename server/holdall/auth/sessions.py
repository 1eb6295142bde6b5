"""Sessions and their tokens. A token is valid only while its session row is."""

from dataclasses import dataclass
from datetime import timedelta
from functools import lru_cache

import jwt
from pydantic import SecretStr
from sqlalchemy import bindparam, delete, select, update
from sqlalchemy.ext.asyncio import AsyncEngine, AsyncSession

from holdall.auth.models import AuthSession
from holdall.clock import get_now
from holdall.errors import ApiError, ErrorCode
from holdall.live.events import publish_revocation
from holdall.rate_limits import MINUTE, RateCounter, RateLimit, build_increment
from holdall.settings import Settings

IDLE_LIFETIME = timedelta(days=180)
RENEWAL_INTERVAL = timedelta(days=1)
DECODED_TOKEN_CACHE_SIZE = 10_000

_session_expiry = (
    select(AuthSession.expires_at)
    .where(
        AuthSession.id == bindparam("session_id"), AuthSession.account_id == bindparam("account_id")
    )
    .scalar_subquery()
)
# Returns no row if the session has ended. One statement, because every request runs it.
COUNT_SESSION_REQUEST = build_increment(_session_expiry > bindparam("now")).returning(
    RateCounter.request_count, RateCounter.expires_at, _session_expiry
)


@dataclass(frozen=True)
class Principal:
    account_id: str
    session_id: str


async def start_session(session: AsyncSession, settings: Settings, account_id: str) -> str:
    """Create a session and return its token."""
    auth_session = AuthSession(account_id=account_id, expires_at=get_now() + IDLE_LIFETIME)
    session.add(auth_session)
    await session.flush()
    return jwt.encode({"sub": account_id, "sid": auth_session.id}, _load_key(settings.secret_key))


async def authenticate_token(engine: AsyncEngine, settings: Settings, token: str) -> Principal:
    """Return whom `token` belongs to, count the request and extend the session.

    `engine` must autocommit. Its connection is released before a slow request body arrives.
    """
    principal = _decode_token(token, settings.secret_key)
    limit = RateLimit(
        f"account:{principal.account_id}", settings.requests_per_account_per_minute, MINUTE
    )
    async with engine.connect() as connection:
        parameters = limit.build_parameters(settings) | vars(principal)
        row = (await connection.execute(COUNT_SESSION_REQUEST, parameters)).first()
        if row is None:
            raise ApiError(ErrorCode.UNAUTHORIZED, "The session has ended.")
        request_count, window_end, expires_at = row
        limit.check_count(request_count, window_end)

        renewed_expiry = get_now() + IDLE_LIFETIME
        if expires_at < renewed_expiry - RENEWAL_INTERVAL:
            await connection.execute(
                update(AuthSession)
                .filter_by(id=principal.session_id)
                .values(expires_at=renewed_expiry)
            )
    return principal


async def end_session(session: AsyncSession, principal: Principal) -> None:
    await session.execute(delete(AuthSession).where(AuthSession.id == principal.session_id))
    await publish_revocation(session, principal.account_id)


async def delete_expired_sessions(session: AsyncSession) -> None:
    account_ids = await session.scalars(
        delete(AuthSession)
        .where(AuthSession.expires_at <= get_now())
        .returning(AuthSession.account_id)
    )
    for account_id in set(account_ids):
        await publish_revocation(session, account_id)


@lru_cache(DECODED_TOKEN_CACHE_SIZE)
def _decode_token(token: str, secret_key: SecretStr) -> Principal:
    """Verify the signature. The result can be cached, because a token has no expiry of its own."""
    try:
        claims = jwt.decode(token, _load_key(secret_key), options={"require": ["sub", "sid"]})
    except jwt.InvalidTokenError:
        raise ApiError(ErrorCode.UNAUTHORIZED, "The token is invalid.") from None
    return Principal(account_id=claims["sub"], session_id=claims["sid"])


def _load_key(secret_key: SecretStr) -> jwt.Key:
    return jwt.Key.load(secret_key.get_secret_value(), "HS256")
