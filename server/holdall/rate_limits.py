"""Fixed-window request counters, kept in PostgreSQL so that all API processes share them."""

import hmac
import math
from datetime import datetime, timedelta
from ipaddress import ip_address, ip_network

from fastapi import Request
from sqlalchemy import bindparam, case, delete
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncConnection, AsyncSession
from sqlalchemy.orm import Mapped, mapped_column

from holdall.clock import get_now
from holdall.database import Base, connect_autocommit
from holdall.dependencies import AppSettings, Engine
from holdall.errors import ApiError, ErrorCode
from holdall.settings import Settings

MINUTE = timedelta(minutes=1)
HOUR = timedelta(hours=1)


class RateCounter(Base):
    __tablename__ = "rate_counters"
    __table_args__ = ({"prefixes": ["UNLOGGED"]},)

    key: Mapped[str] = mapped_column(primary_key=True)
    request_count: Mapped[int]
    expires_at: Mapped[datetime]


_is_expired = RateCounter.expires_at <= bindparam("now")
INCREMENT_COUNTER = (
    insert(RateCounter)
    .values(key=bindparam("counter_key"), request_count=1, expires_at=bindparam("window_end"))
    .on_conflict_do_update(
        index_elements=[RateCounter.key],
        set_={
            "request_count": case((_is_expired, 1), else_=RateCounter.request_count + 1),
            "expires_at": case(
                (_is_expired, bindparam("window_end")), else_=RateCounter.expires_at
            ),
        },
    )
    .returning(RateCounter.request_count, RateCounter.expires_at)
)


async def count_request(
    connection: AsyncConnection, settings: Settings, key: str, limit: int, window: timedelta
) -> None:
    """Count one request under `key`, and refuse it if `window` already holds `limit` of them.

    `connection` must autocommit, so that a request that fails later still counts.
    """
    now = get_now()
    secret = settings.secret_key.get_secret_value().encode()
    counter_key = hmac.digest(secret, key.encode(), "sha256").hex()
    result = await connection.execute(
        INCREMENT_COUNTER, {"counter_key": counter_key, "now": now, "window_end": now + window}
    )
    request_count, expires_at = result.one()
    if request_count > limit:
        retry_seconds = math.ceil((expires_at - now).total_seconds())
        raise ApiError(
            ErrorCode.RATE_LIMITED,
            f"The limit of {limit} requests is exceeded. Retry in {retry_seconds} s.",
            {"Retry-After": str(retry_seconds)},
        )


def get_client_key(request: Request) -> str:
    """Return the client's IPv4 address, or its IPv6 /64 network, which one host can fill."""
    host = request.client.host if request.client else ""
    try:
        address = ip_address(host)
    except ValueError:
        return host
    if address.version == 4:
        return host
    return str(address.ipv4_mapped or ip_network((address, 64), strict=False))


async def limit_client_rate(request: Request, engine: Engine, settings: AppSettings) -> None:
    """A dependency for routes that need no account."""
    async with connect_autocommit(engine) as connection:
        key = f"client:{get_client_key(request)}"
        limit = settings.requests_per_client_per_minute
        await count_request(connection, settings, key, limit, MINUTE)


async def delete_expired_counters(session: AsyncSession) -> None:
    await session.execute(delete(RateCounter).where(RateCounter.expires_at <= get_now()))
