"""Sessions and their tokens. A token is valid only while its session row is."""

from dataclasses import dataclass
from datetime import timedelta

import jwt
from sqlalchemy import bindparam, delete, select, update
from sqlalchemy.ext.asyncio import AsyncConnection, AsyncSession

from holdall.auth.models import AuthSession
from holdall.clock import get_now
from holdall.errors import ApiError, ErrorCode
from holdall.live.events import publish_revocation
from holdall.settings import Settings

IDLE_LIFETIME = timedelta(days=180)
RENEWAL_INTERVAL = timedelta(days=1)

SELECT_EXPIRY = select(AuthSession.expires_at).where(
    AuthSession.id == bindparam("sid"), AuthSession.account_id == bindparam("sub")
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
    return jwt.encode({"sub": account_id, "sid": auth_session.id}, _load_key(settings))


async def authenticate_token(
    connection: AsyncConnection, settings: Settings, token: str
) -> Principal:
    """Return whom `token` belongs to, and extend its session. `connection` must autocommit."""
    try:
        claims = jwt.decode(token, _load_key(settings), options={"require": ["sub", "sid"]})
    except jwt.InvalidTokenError:
        raise ApiError(ErrorCode.UNAUTHORIZED, "The token is invalid.") from None

    now = get_now()
    expires_at = await connection.scalar(SELECT_EXPIRY, claims)
    if expires_at is None or expires_at <= now:
        raise ApiError(ErrorCode.UNAUTHORIZED, "The session has ended.")
    if expires_at < now + IDLE_LIFETIME - RENEWAL_INTERVAL:
        await connection.execute(
            update(AuthSession).filter_by(id=claims["sid"]).values(expires_at=now + IDLE_LIFETIME)
        )
    return Principal(account_id=claims["sub"], session_id=claims["sid"])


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


def _load_key(settings: Settings) -> jwt.Key:
    return jwt.Key.load(settings.secret_key.get_secret_value(), "HS256")
