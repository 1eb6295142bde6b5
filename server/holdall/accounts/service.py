from datetime import datetime

from sqlalchemy import bindparam, delete, select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncConnection, AsyncSession

from holdall.accounts.models import Account
from holdall.errors import ApiError, ErrorCode
from holdall.live.events import publish_change, publish_revocation
from holdall.media.models import MediaDeletion

SELECT_ACCOUNT = select(Account).where(Account.id == bindparam("account_id"))
# FOR NO KEY UPDATE, which does not block the foreign key check of a new session.
LOCK_ACCOUNT = SELECT_ACCOUNT.with_for_update(key_share=True).execution_options(
    populate_existing=True
)


async def get_account(session: AsyncSession, account_id: str) -> Account:
    return _require_account(await session.scalar(SELECT_ACCOUNT, {"account_id": account_id}))


async def read_account(connection: AsyncConnection, account_id: str) -> Account:
    """Like `get_account`, without the cost of a session. Changes to the result are not saved."""
    row = (await connection.execute(SELECT_ACCOUNT, {"account_id": account_id})).mappings().first()
    return _require_account(None if row is None else Account(**row))


async def lock_account(session: AsyncSession, account_id: str) -> Account:
    """Return the account, locked until the transaction ends."""
    return _require_account(await try_lock_account(session, account_id))


async def try_lock_account(session: AsyncSession, account_id: str) -> Account | None:
    """Like `lock_account`, but return None if the account is deleted."""
    return await session.scalar(LOCK_ACCOUNT, {"account_id": account_id})


def _require_account(account: Account | None) -> Account:
    if account is None:
        raise ApiError(ErrorCode.UNAUTHORIZED, "The account is deleted.")
    return account


async def get_or_create_account(session: AsyncSession, email: str) -> Account:
    await session.execute(insert(Account).values(email=email).on_conflict_do_nothing())
    return (await session.scalars(select(Account).where(Account.email == email))).one()


async def set_entitlement(
    session: AsyncSession, account: Account, *, expires_at: datetime | None, will_renew: bool
) -> None:
    """Give the locked `account` Plus until `expires_at`, and notify its devices."""
    account.plus_expires_at = expires_at
    account.plus_will_renew = will_renew
    await publish_change(session, account.id)


async def delete_account(session: AsyncSession, account_id: str) -> None:
    """Delete the account with its sessions and records, and queue its files for the worker."""
    await session.execute(delete(Account).where(Account.id == account_id))
    session.add(MediaDeletion(owner_id=account_id))
    await publish_revocation(session, account_id)
