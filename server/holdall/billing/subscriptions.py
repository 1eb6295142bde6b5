"""Stores verified purchases, decides who owns them and derives the owners' plans."""

import re

from sqlalchemy import func, select
from sqlalchemy.ext.asyncio import AsyncSession

from holdall.accounts.models import Account
from holdall.accounts.service import set_entitlement, try_lock_account
from holdall.billing.models import Subscription
from holdall.billing.verifier import Purchase, Renewal
from holdall.schemas import UUID_PATTERN


async def save_purchase(
    session: AsyncSession, purchase: Purchase, claimant_id: str | None
) -> str | None:
    """Store `purchase` unless it is stale, and return the id of the subscription's owner.

    The owner is the first of these accounts that exists: the buyer that `purchase` names, the
    previous owner, and `claimant_id`. A stale purchase cannot displace the previous owner.
    """
    # Not a row lock: the row may not exist yet, and deleting an account locks it second.
    lock_key = func.hashtextextended(f"{purchase.store}:{purchase.subscription_id}", 0)
    await session.execute(select(func.pg_advisory_xact_lock(lock_key)))

    subscription = await session.get(Subscription, (purchase.store, purchase.subscription_id))
    is_current = subscription is None or _is_newer(purchase, subscription)
    subscription = subscription or Subscription(store=purchase.store, id=purchase.subscription_id)

    buyer_id = _parse_account_id(purchase.buyer_account_id)
    candidate_ids = (
        [buyer_id, subscription.account_id, claimant_id]
        if is_current
        else [subscription.account_id, buyer_id, claimant_id]
    )
    accounts = await _lock_accounts(session, candidate_ids)
    owner_id = next((candidate for candidate in candidate_ids if candidate in accounts), None)

    if is_current:
        _copy_state(purchase, subscription)
    subscription.account_id = owner_id
    session.add(subscription)
    for account in accounts.values():
        await _update_plan(session, account)
    return owner_id


def _is_newer(purchase: Purchase, subscription: Subscription) -> bool:
    """Order by billing period first, so that the refund of a past period ends no later one."""
    stored_order = (subscription.purchased_at, subscription.observed_at)
    return (purchase.purchased_at, purchase.observed_at) > stored_order


def _parse_account_id(value: str | None) -> str | None:
    """Return `value` as an account id. The stores accept other text from a modified app."""
    return value.lower() if value and re.fullmatch(UUID_PATTERN, value.lower()) else None


async def _lock_accounts(
    session: AsyncSession, account_ids: list[str | None]
) -> dict[str, Account]:
    """Return the accounts that exist. They are locked in order of id, which prevents deadlocks."""
    accounts = {}
    for account_id in sorted(set(filter(None, account_ids))):
        if account := await try_lock_account(session, account_id):
            accounts[account_id] = account
    return accounts


def _copy_state(purchase: Purchase, subscription: Subscription) -> None:
    renewal = purchase.renewal
    if renewal is None and purchase.purchased_at != subscription.purchased_at:
        renewal = Renewal(will_renew=True)
    if renewal is not None:
        subscription.will_renew = renewal.will_renew
        subscription.grace_expires_at = renewal.grace_expires_at
    subscription.product_id = purchase.product_id
    subscription.purchased_at = purchase.purchased_at
    subscription.observed_at = purchase.observed_at
    subscription.expires_at = purchase.expires_at
    subscription.is_entitled = purchase.is_entitled
    subscription.recheck_at = purchase.recheck_at


async def _update_plan(session: AsyncSession, account: Account) -> None:
    """Give `account` Plus until the last of its subscriptions ends."""
    subscriptions = await session.scalars(
        select(Subscription).where(Subscription.account_id == account.id, Subscription.is_entitled)
    )
    latest = max(subscriptions, key=lambda row: row.access_expires_at, default=None)
    expires_at = latest.access_expires_at if latest else None
    will_renew = latest.will_renew if latest else False
    if (expires_at, will_renew) != (account.plus_expires_at, account.plus_will_renew):
        await set_entitlement(session, account, expires_at=expires_at, will_renew=will_renew)
