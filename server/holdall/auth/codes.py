"""One-time sign-in codes."""

import hmac
import secrets
from datetime import timedelta

from sqlalchemy import delete, update
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncConnection, AsyncSession

from holdall.auth.models import SignInCode
from holdall.clock import get_now
from holdall.errors import ApiError, ErrorCode
from holdall.settings import Settings

CODE_LIFETIME = timedelta(minutes=10)
MAX_ATTEMPTS = 5


def generate_code() -> str:
    return f"{secrets.randbelow(1_000_000):06d}"


async def store_code(
    connection: AsyncConnection, settings: Settings, email: str, code: str
) -> None:
    """Make `code` the only valid code of `email`."""
    values = {
        "code_hash": _hash_code(settings, email, code),
        "attempt_count": 0,
        "expires_at": get_now() + CODE_LIFETIME,
    }
    await connection.execute(
        insert(SignInCode)
        .values(email=email, **values)
        .on_conflict_do_update(index_elements=[SignInCode.email], set_=values)
    )


async def redeem_code(session: AsyncSession, settings: Settings, email: str, code: str) -> None:
    """Delete the code of `email` if it equals `code`. Otherwise commit the attempt and refuse."""
    code_hash = await session.scalar(
        update(SignInCode)
        .where(
            SignInCode.email == email,
            SignInCode.expires_at > get_now(),
            SignInCode.attempt_count < MAX_ATTEMPTS,
        )
        .values(attempt_count=SignInCode.attempt_count + 1)
        .returning(SignInCode.code_hash)
    )
    if code_hash is None or not hmac.compare_digest(code_hash, _hash_code(settings, email, code)):
        await session.commit()
        raise ApiError(ErrorCode.INVALID_CODE, "The code is wrong, expired or used.")
    await session.execute(delete(SignInCode).where(SignInCode.email == email))


async def delete_expired_codes(session: AsyncSession) -> None:
    await session.execute(delete(SignInCode).where(SignInCode.expires_at <= get_now()))


def _hash_code(settings: Settings, email: str, code: str) -> str:
    # Keyed, because an unkeyed hash of six digits can be reversed by enumeration.
    secret = settings.secret_key.get_secret_value().encode()
    return hmac.digest(secret, f"code:{email}:{code}".encode(), "sha256").hex()
