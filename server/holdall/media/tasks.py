"""Sweeps that delete objects. Each holds the owner's locks, so that no upload is in progress."""

from collections.abc import Set

from sqlalchemy import delete, select
from sqlalchemy.ext.asyncio import AsyncEngine, AsyncSession

from holdall.accounts.models import Account
from holdall.accounts.service import try_lock_account
from holdall.clock import get_now
from holdall.database import create_session
from holdall.logs import log_failure
from holdall.media.locks import lock_objects_for_sweep
from holdall.media.models import MediaDeletion, MediaFile
from holdall.media.storage import MediaStorage


async def delete_queued_media(engine: AsyncEngine, storage: MediaStorage) -> None:
    """Delete the objects of removed attachments and deleted accounts."""
    async with create_session(engine) as session:
        owner_ids = set(
            await session.scalars(
                select(MediaDeletion.owner_id).where(MediaDeletion.due_at <= get_now())
            )
        )

    for owner_id in owner_ids:
        with log_failure(f"The media deletion of account {owner_id}"):
            async with create_session(engine) as session, session.begin():
                await _delete_queued_objects(session, storage, owner_id)


async def delete_orphaned_media(engine: AsyncEngine, storage: MediaStorage) -> None:
    """Delete the objects that an upload wrote before its transaction failed."""
    # Only known accounts are swept, so that a wrong DATABASE_URL cannot empty the storage.
    async with create_session(engine) as session:
        owner_ids = set(await session.scalars(select(Account.id)))

    for owner_id in owner_ids & await storage.list_owner_ids():
        with log_failure(f"The orphan sweep of account {owner_id}"):
            attachment_ids = await storage.list_attachment_ids(owner_id)
            async with create_session(engine) as session, session.begin():
                await lock_objects_for_sweep(session, owner_id)
                account = await try_lock_account(session, owner_id)
                if account is not None and not account.is_recently_restored:
                    await _delete_unregistered(session, storage, owner_id, attachment_ids)


async def _delete_queued_objects(
    session: AsyncSession, storage: MediaStorage, owner_id: str
) -> None:
    await lock_objects_for_sweep(session, owner_id)
    account = await try_lock_account(session, owner_id)
    queued_ids = await session.scalars(
        delete(MediaDeletion)
        .where(MediaDeletion.owner_id == owner_id, MediaDeletion.due_at <= get_now())
        .returning(MediaDeletion.attachment_id)
    )
    if account is None:
        await storage.delete_all(owner_id)
    else:
        attachment_ids = {id_ for id_ in queued_ids if id_ is not None}
        await _delete_unregistered(session, storage, owner_id, attachment_ids)


async def _delete_unregistered(
    session: AsyncSession, storage: MediaStorage, owner_id: str, attachment_ids: Set[str]
) -> None:
    registered_ids = await session.scalars(
        select(MediaFile.attachment_id).where(MediaFile.owner_id == owner_id)
    )
    for attachment_id in attachment_ids - set(registered_ids):
        await storage.delete_object(owner_id, attachment_id)
