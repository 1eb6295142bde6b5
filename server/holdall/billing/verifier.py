"""What the billing service needs from a store, in terms that both stores share."""

from collections.abc import Mapping
from dataclasses import dataclass
from datetime import datetime
from enum import StrEnum
from typing import Literal, Protocol

from holdall.errors import ApiError, ErrorCode

ProductId = Literal["holdall.plus.monthly", "holdall.plus.annual"]


class Store(StrEnum):
    APP_STORE = "appStore"
    GOOGLE_PLAY = "googlePlay"


@dataclass(frozen=True)
class Renewal:
    will_renew: bool
    grace_expires_at: datetime | None = None


@dataclass(frozen=True, kw_only=True)
class Purchase:
    """A subscription's state, as its store reported it at `observed_at`."""

    store: Store
    # The original transaction id (App Store) or the purchase token (Google Play).
    subscription_id: str
    product_id: ProductId
    # The account id that the app attached to the purchase.
    buyer_account_id: str | None
    purchased_at: datetime
    observed_at: datetime
    expires_at: datetime
    # False after a refund, and while the subscription is paused or on hold.
    is_entitled: bool
    # None if the report does not say, as in the App Store transaction that a client sends.
    renewal: Renewal | None
    needs_acknowledgement: bool = False
    recheck_at: datetime | None = None


class PurchaseVerifier(Protocol):
    """Each method raises `ApiError` if its input is invalid or the store is unavailable."""

    async def verify_proof(self, proof: str) -> Purchase: ...

    async def verify_notification(self, payload: str) -> Purchase | None:
        """Return None if the notification reports no subscription's state."""

    async def acknowledge_purchase(self, purchase: Purchase) -> None:
        """Confirm a purchase whose `needs_acknowledgement` is set."""


# A store that is not configured has no entry.
PurchaseVerifiers = Mapping[Store, PurchaseVerifier]


class InvalidPurchaseError(ApiError):
    def __init__(self, message: str) -> None:
        super().__init__(ErrorCode.PURCHASE_INVALID, message)


def get_verifier(verifiers: PurchaseVerifiers, store: Store) -> PurchaseVerifier:
    if store not in verifiers:
        raise ApiError(
            ErrorCode.STORE_NOT_CONFIGURED, f"This server is not configured for store {store}."
        )
    return verifiers[store]
