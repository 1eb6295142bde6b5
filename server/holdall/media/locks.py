"""Keeps the sweeps away from objects that an upload has written and not yet registered.

A transaction takes this lock before the account's, and holds it until it ends.
"""

from sqlalchemy import ColumnElement, func, select
from sqlalchemy.ext.asyncio import AsyncSession


async def lock_objects_for_upload(session: AsyncSession, owner_id: str) -> None:
    await session.execute(select(func.pg_advisory_xact_lock_shared(_build_lock_key(owner_id))))


async def lock_objects_for_sweep(session: AsyncSession, owner_id: str) -> None:
    await session.execute(select(func.pg_advisory_xact_lock(_build_lock_key(owner_id))))


def _build_lock_key(owner_id: str) -> ColumnElement[int]:
    return func.hashtextextended(owner_id, 0)
