"""Events that reach every API process through PostgreSQL when their transaction commits."""

from typing import Literal

from pydantic import BaseModel
from sqlalchemy import bindparam, func, select
from sqlalchemy.ext.asyncio import AsyncSession

CHANNEL = "holdall_accounts"
NOTIFY = select(func.pg_notify(CHANNEL, bindparam("payload")))


class AccountEvent(BaseModel):
    kind: Literal["change", "revocation"]
    account_id: str
    source_device_id: str | None = None


async def publish_change(session: AsyncSession, account_id: str) -> None:
    """Tell the account's devices to pull. Saving a record does this by itself."""
    await _publish_event(session, AccountEvent(kind="change", account_id=account_id))


async def publish_revocation(session: AsyncSession, account_id: str) -> None:
    """Make the account's sockets check their sessions again."""
    await _publish_event(session, AccountEvent(kind="revocation", account_id=account_id))


async def _publish_event(session: AsyncSession, event: AccountEvent) -> None:
    await session.execute(NOTIFY, {"payload": event.model_dump_json()})
