"""The step that completes a restore of the database from a backup."""

from sqlalchemy import delete, select
from sqlalchemy.ext.asyncio import AsyncEngine, AsyncSession

from holdall.accounts.models import RESTORE_GRACE, Account
from holdall.accounts.service import lock_account
from holdall.clock import get_now
from holdall.database import create_id, create_session
from holdall.live.events import publish_change
from holdall.media.files import reconcile_files
from holdall.media.models import MediaDeletion
from holdall.media.storage import MediaStorage
from holdall.sync.repository import RecordRepository


async def change_all_epochs(engine: AsyncEngine, storage: MediaStorage) -> int:
    """Start a new epoch for every account, and return the number of accounts."""
    async with create_session(engine) as session, session.begin():
        account_ids = set(await session.scalars(select(Account.id)))
        # Accounts created after the backup are gone. Their files stay for the grace period.
        session.add_all(
            MediaDeletion(owner_id=owner_id, due_at=get_now() + RESTORE_GRACE)
            for owner_id in await storage.list_owner_ids() - account_ids
        )
    for account_id in account_ids:
        async with create_session(engine) as session, session.begin():
            await change_epoch(session, storage, account_id)
    return len(account_ids)


async def change_epoch(session: AsyncSession, storage: MediaStorage, account_id: str) -> None:
    account = await lock_account(session, account_id)
    account.epoch = create_id()
    account.restored_at = get_now()
    # A file that the backup queued for deletion may have been uploaded again since.
    await session.execute(delete(MediaDeletion).where(MediaDeletion.owner_id == account_id))
    await reconcile_files(RecordRepository(session, account), storage)
    await publish_change(session, account_id)
