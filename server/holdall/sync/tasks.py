from datetime import datetime, timedelta

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncEngine, AsyncSession

from holdall.accounts.models import Account
from holdall.accounts.service import try_lock_account
from holdall.clock import get_now
from holdall.database import create_session
from holdall.logs import log_failure
from holdall.media.files import release_files
from holdall.sync.models import IS_PURGEABLE, RecordRow
from holdall.sync.purge import group_dependents, purge_dependents
from holdall.sync.records import create_tombstone
from holdall.sync.repository import RecordRepository

RETENTION = timedelta(days=30)


async def purge_deleted_records(engine: AsyncEngine) -> None:
    """Replace the records whose deletion arrived over 30 days ago with tombstones."""
    cutoff = get_now() - RETENTION
    async with create_session(engine) as session:
        owner_ids = set(
            await session.scalars(
                select(RecordRow.owner_id).where(IS_PURGEABLE, RecordRow.deleted_at <= cutoff)
            )
        )

    for owner_id in owner_ids:
        with log_failure(f"The purge of account {owner_id}"):
            async with create_session(engine) as session, session.begin():
                account = await try_lock_account(session, owner_id)
                # A device may have undone the deletion after the backup, and not have synced since.
                if account is not None and not account.is_recently_restored:
                    await purge_account_records(session, account, cutoff)


async def purge_account_records(session: AsyncSession, account: Account, cutoff: datetime) -> None:
    """Purge the records of the locked `account` that were deleted at or before `cutoff`."""
    due_ids = await session.scalars(
        select(RecordRow.id).where(
            RecordRow.owner_id == account.id, IS_PURGEABLE, RecordRow.deleted_at <= cutoff
        )
    )
    repository = RecordRepository(session, account)
    records = await repository.load_records(due_ids.all())
    dependents = await group_dependents(repository, records.keys())
    tombstones = [
        create_tombstone(record, dependents.get(record.id, ())) for record in records.values()
    ]
    await repository.save_records(tombstones)
    await purge_dependents(repository, tombstones)
    await release_files(repository)
