"""Google Play subscriptions. The Developer API is the only source of their state."""

import re
from base64 import b64decode
from datetime import datetime, timedelta

from pydantic import AwareDatetime, Field, ValidationError

from holdall.billing.google_play_api import GooglePlayApi
from holdall.billing.verifier import InvalidPurchaseError, ProductId, Purchase, Renewal, Store
from holdall.clock import get_now
from holdall.errors import ApiError, ErrorCode
from holdall.schemas import ApiModel

RECHECK_INTERVAL = timedelta(days=1)

# The first character keeps a token such as ".." from changing the request's path.
PURCHASE_TOKEN_PATTERN = re.compile(r"\w[!-~]{0,1999}", re.ASCII)

PENDING_STATE = "SUBSCRIPTION_STATE_PENDING"
EXPIRED_STATE = "SUBSCRIPTION_STATE_EXPIRED"
ENTITLED_STATES = {
    "SUBSCRIPTION_STATE_ACTIVE",
    "SUBSCRIPTION_STATE_IN_GRACE_PERIOD",
    "SUBSCRIPTION_STATE_CANCELED",
}


class AutoRenewingPlan(ApiModel):
    auto_renew_enabled: bool = False


class LineItem(ApiModel):
    product_id: ProductId
    # Absent until the item is paid for, as in a plan change that is deferred.
    expiry_time: AwareDatetime | None = None
    auto_renewing_plan: AutoRenewingPlan = AutoRenewingPlan()


class AccountIdentifiers(ApiModel):
    obfuscated_external_account_id: str | None = None


class SubscriptionResource(ApiModel):
    subscription_state: str
    acknowledgement_state: str | None = None
    start_time: AwareDatetime | None = None
    line_items: list[LineItem] = Field(default_factory=list)
    external_account_identifiers: AccountIdentifiers = AccountIdentifiers()


class PurchaseReference(ApiModel):
    purchase_token: str


class DeveloperNotification(ApiModel):
    subscription_notification: PurchaseReference | None = None
    voided_purchase_notification: PurchaseReference | None = None


class GooglePlayVerifier:
    def __init__(self, api: GooglePlayApi) -> None:
        self._api = api

    async def verify_proof(self, proof: str) -> Purchase:
        if not PURCHASE_TOKEN_PATTERN.fullmatch(proof):
            raise InvalidPurchaseError("The proof is not a purchase token.")
        # Read before the request, so that a slow response cannot replace a newer one.
        observed_at = get_now()
        try:
            resource = SubscriptionResource.model_validate_json(
                await self._api.fetch_subscription(proof)
            )
        except ValidationError as error:
            raise InvalidPurchaseError("The purchase is not Holdall Plus.") from error
        return _convert_resource(resource, proof, observed_at)

    async def verify_notification(self, payload: str) -> Purchase | None:
        """Look up the purchase that `payload` names. Nothing else in it is trusted."""
        try:
            notification = DeveloperNotification.model_validate_json(b64decode(payload))
        except ValueError as error:
            raise InvalidPurchaseError("message.data is not a developer notification.") from error
        subject = (
            notification.subscription_notification or notification.voided_purchase_notification
        )
        if subject is None:
            return None
        try:
            return await self.verify_proof(subject.purchase_token)
        except ApiError as error:
            # Pub/Sub redelivers after any error, which only helps during an outage.
            if error.code == ErrorCode.STORE_UNAVAILABLE:
                raise
            return None

    async def acknowledge_purchase(self, purchase: Purchase) -> None:
        await self._api.acknowledge_subscription(purchase.product_id, purchase.subscription_id)


def _convert_resource(resource: SubscriptionResource, token: str, now: datetime) -> Purchase:
    state = resource.subscription_state
    if state == PENDING_STATE:
        raise ApiError(ErrorCode.PURCHASE_PENDING, "The payment is not complete yet.")
    items_by_expiry = {item.expiry_time: item for item in resource.line_items if item.expiry_time}
    if resource.start_time is None or not items_by_expiry:
        raise InvalidPurchaseError("The purchase was never paid for.")

    expires_at = max(items_by_expiry)
    is_entitled = state in ENTITLED_STATES
    will_renew = any(item.auto_renewing_plan.auto_renew_enabled for item in resource.line_items)
    is_acknowledged = resource.acknowledgement_state == "ACKNOWLEDGEMENT_STATE_ACKNOWLEDGED"
    needs_acknowledgement = is_entitled and not is_acknowledged

    if state == EXPIRED_STATE:
        recheck_at = None
    elif needs_acknowledgement:
        recheck_at = now
    elif is_entitled:
        recheck_at = min(expires_at, now + RECHECK_INTERVAL)
    else:
        recheck_at = now + RECHECK_INTERVAL

    return Purchase(
        store=Store.GOOGLE_PLAY,
        subscription_id=token,
        product_id=items_by_expiry[expires_at].product_id,
        buyer_account_id=resource.external_account_identifiers.obfuscated_external_account_id,
        purchased_at=resource.start_time,
        observed_at=now,
        expires_at=expires_at,
        is_entitled=is_entitled,
        renewal=Renewal(will_renew),
        needs_acknowledgement=needs_acknowledgement,
        recheck_at=recheck_at,
    )
