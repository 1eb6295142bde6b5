"""These functions open their own transactions, so that none is open during a store request."""

import logging

from sqlalchemy.ext.asyncio import AsyncEngine

from holdall.accounts.models import Account
from holdall.accounts.service import get_account
from holdall.billing.subscriptions import save_purchase
from holdall.billing.verifier import Purchase, PurchaseVerifier
from holdall.database import create_session
from holdall.errors import ApiError, ErrorCode

logger = logging.getLogger(__name__)


async def redeem_proof(
    engine: AsyncEngine, verifier: PurchaseVerifier, account_id: str, proof: str
) -> Account:
    """Credit the purchase that `proof` shows, and return the updated account."""
    purchase = await verifier.verify_proof(proof)
    owner_id = await record_purchase(engine, verifier, purchase, claimant_id=account_id)
    async with create_session(engine) as session:
        account = await get_account(session, account_id)
    if owner_id != account_id:
        raise ApiError(
            ErrorCode.PURCHASE_OWNED_BY_OTHER_ACCOUNT,
            "The subscription belongs to another account.",
        )
    return account


async def process_notification(
    engine: AsyncEngine, verifier: PurchaseVerifier, payload: str
) -> None:
    if purchase := await verifier.verify_notification(payload):
        await record_purchase(engine, verifier, purchase)


async def record_purchase(
    engine: AsyncEngine,
    verifier: PurchaseVerifier,
    purchase: Purchase,
    claimant_id: str | None = None,
) -> str | None:
    """Commit `purchase`, acknowledge it if an account received it, and return that account's id."""
    async with create_session(engine) as session, session.begin():
        owner_id = await save_purchase(session, purchase, claimant_id)
    if owner_id and purchase.needs_acknowledgement:
        try:
            await verifier.acknowledge_purchase(purchase)
        except ApiError as error:
            logger.warning("Acknowledgement failed, and the recheck job retries: %s", error.code)
    return owner_id
