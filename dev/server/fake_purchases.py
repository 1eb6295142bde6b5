"""Accepts the preview's purchases, whose proof is `fake:<accountId>:<productId>:<purchaseId>`."""

from datetime import timedelta

from holdall.billing.verifier import (
    InvalidPurchaseError,
    ProductId,
    Purchase,
    PurchaseVerifiers,
    Renewal,
    Store,
)
from holdall.clock import get_now

PERIODS: dict[ProductId, timedelta] = {
    "holdall.plus.monthly": timedelta(days=30),
    "holdall.plus.annual": timedelta(days=365),
}


class FakePurchaseVerifier:
    def __init__(self, store: Store) -> None:
        self._store = store

    async def verify_proof(self, proof: str) -> Purchase:
        match proof.split(":"):
            case ["fake", account_id, product_id, purchase_id] if product_id in PERIODS:
                now = get_now()
                return Purchase(
                    store=self._store,
                    subscription_id=purchase_id,
                    product_id=product_id,
                    buyer_account_id=account_id,
                    purchased_at=now,
                    observed_at=now,
                    expires_at=now + PERIODS[product_id],
                    is_entitled=True,
                    renewal=Renewal(will_renew=True),
                )
        raise InvalidPurchaseError("The proof is not fake:<accountId>:<productId>:<purchaseId>.")

    async def verify_notification(self, payload: str) -> Purchase | None:
        raise InvalidPurchaseError("The fake store sends no notifications.")

    async def acknowledge_purchase(self, purchase: Purchase) -> None:
        """Do nothing: a fake purchase needs no acknowledgement."""


def create_fake_verifiers() -> PurchaseVerifiers:
    return {store: FakePurchaseVerifier(store) for store in Store}
