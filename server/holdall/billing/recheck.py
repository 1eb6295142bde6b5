import logging
from datetime import timedelta

from sqlalchemy import select, update
from sqlalchemy.ext.asyncio import AsyncEngine

from holdall.billing.models import Subscription
from holdall.billing.service import record_purchase
from holdall.billing.verifier import PurchaseVerifier, PurchaseVerifiers, Store
from holdall.clock import get_now
from holdall.errors import ApiError
from holdall.logs import log_failure

logger = logging.getLogger(__name__)

# Google Play forgets a purchase token this long after its subscription expires.
TOKEN_RETENTION = timedelta(days=60)


async def recheck_subscriptions(engine: AsyncEngine, verifiers: PurchaseVerifiers) -> None:
    """Fetch the state of each subscription that is due. One that fails stays due."""
    async with engine.connect() as connection:
        due_rows = await connection.execute(
            select(Subscription.store, Subscription.id)
            .where(Subscription.recheck_at <= get_now(), Subscription.store.in_(verifiers))
            .order_by(Subscription.recheck_at)
        )
    for store, subscription_id in due_rows:
        with log_failure(f"The recheck of a {store} subscription"):
            await _recheck_subscription(engine, verifiers[Store(store)], store, subscription_id)


async def _recheck_subscription(
    engine: AsyncEngine, verifier: PurchaseVerifier, store: str, subscription_id: str
) -> None:
    try:
        purchase = await verifier.verify_proof(subscription_id)
    except ApiError as error:
        logger.warning("Recheck of a %s subscription failed: %s", store, error.code)
        await _stop_if_token_expired(engine, store, subscription_id)
    else:
        await record_purchase(engine, verifier, purchase)


async def _stop_if_token_expired(engine: AsyncEngine, store: str, subscription_id: str) -> None:
    async with engine.begin() as connection:
        await connection.execute(
            update(Subscription)
            .where(
                Subscription.store == store,
                Subscription.id == subscription_id,
                Subscription.expires_at < get_now() - TOKEN_RETENTION,
            )
            .values(recheck_at=None)
        )
