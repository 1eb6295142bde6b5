"""Backs up and restores one account, so that tests which share a server can each restore it."""

from typing import Any

from sqlalchemy import delete, insert, select
from sqlalchemy.ext.asyncio import AsyncSession

from holdall.accounts.service import lock_account
from holdall.media.storage import MediaStorage
from holdall.models import metadata
from holdall.sync.restore import change_epoch

TABLES = [metadata.tables["records"], metadata.tables["media_files"]]


class AccountBackup:
    def __init__(self, account_id: str) -> None:
        self._account_id = account_id
        self._rows: dict[str, list[dict[str, Any]]] = {}
        self._version = 0

    async def save_rows(self, session: AsyncSession) -> None:
        self._version = (await lock_account(session, self._account_id)).version
        for table in TABLES:
            result = await session.execute(select(table).filter_by(owner_id=self._account_id))
            self._rows[table.name] = [dict(row) for row in result.mappings()]

    async def restore_rows(self, session: AsyncSession, storage: MediaStorage) -> None:
        account = await lock_account(session, self._account_id)
        account.version = self._version
        for table in TABLES:
            await session.execute(delete(table).filter_by(owner_id=self._account_id))
            if rows := self._rows[table.name]:
                # One statement, because records refer to each other.
                await session.execute(insert(table).values(rows))
        await change_epoch(session, storage, self._account_id)
