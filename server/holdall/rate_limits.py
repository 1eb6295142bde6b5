"""Fixed-window request counters, kept in PostgreSQL so that all API processes share them."""

import hmac
import math
from dataclasses import dataclass
from datetime import datetime, timedelta
from ipaddress import ip_address, ip_network

from fastapi import Request
from sqlalchemy import ColumnElement, bindparam, case, delete, literal, select, true
from sqlalchemy.dialects.postgresql import Insert, insert
from sqlalchemy.ext.asyncio import AsyncEngine, AsyncSession
from sqlalchemy.orm import Mapped, mapped_column

from holdall.clock import get_now
from holdall.database import Base
from holdall.dependencies import AppSettings, AutocommitEngine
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


@dataclass(frozen=True)
class RateLimit:
    key: str
    max_request_count: int
    window: timedelta

    def build_parameters(self, settings: Settings) -> dict[str, object]:
        """Return the parameters of a statement from `build_increment`."""
        now = get_now()
        secret = settings.secret_key.get_secret_value().encode()
        counter_key = hmac.digest(secret, self.key.encode(), "sha256").hex()
        return {"counter_key": counter_key, "now": now, "window_end": now + self.window}

    def check_count(self, request_count: int, window_end: datetime) -> None:
        if request_count > self.max_request_count:
            retry_seconds = math.ceil((window_end - get_now()).total_seconds())
            raise ApiError(
                ErrorCode.RATE_LIMITED,
                f"The limit of {self.max_request_count} requests is exceeded. "
                f"Retry in {retry_seconds} s.",
                {"Retry-After": str(retry_seconds)},
            )


def build_increment(condition: ColumnElement[bool]) -> Insert:
    """Return the statement that counts one request if `condition` holds."""
    window_end = bindparam("window_end", type_=RateCounter.expires_at.type)
    first_request = select(
        bindparam("counter_key", type_=RateCounter.key.type), literal(1), window_end
    ).where(condition)
    is_expired = RateCounter.expires_at <= bindparam("now")
    return (
        insert(RateCounter)
        .from_select(["key", "request_count", "expires_at"], first_request)
        .on_conflict_do_update(
            index_elements=[RateCounter.key],
            set_={
                "request_count": case((is_expired, 1), else_=RateCounter.request_count + 1),
                "expires_at": case((is_expired, window_end), else_=RateCounter.expires_at),
            },
        )
    )


INCREMENT_COUNTER = build_increment(true()).returning(
    RateCounter.request_count, RateCounter.expires_at
)


async def count_request(engine: AsyncEngine, settings: Settings, limit: RateLimit) -> None:
    """Count one request, and refuse it if it exceeds `limit`.

    `engine` must autocommit, so that a request that fails later still counts.
    """
    async with engine.connect() as connection:
        result = await connection.execute(INCREMENT_COUNTER, limit.build_parameters(settings))
    limit.check_count(*result.one())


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


async def limit_client_rate(
    request: Request, engine: AutocommitEngine, settings: AppSettings
) -> None:
    """A dependency for routes that need no account."""
    key = f"client:{get_client_key(request)}"
    limit = RateLimit(key, settings.requests_per_client_per_minute, MINUTE)
    await count_request(engine, settings, limit)


async def delete_expired_counters(session: AsyncSession) -> None:
    await session.execute(delete(RateCounter).where(RateCounter.expires_at <= get_now()))
