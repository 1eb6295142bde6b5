"""Signed transactions and App Store Server Notifications V2. No request goes to Apple."""

from dataclasses import replace

from cryptography import x509
from pydantic import AwareDatetime

from holdall.app_identity import APPLICATION_ID
from holdall.billing.signed_data import SignedPayload, decode_signed_data
from holdall.billing.verifier import InvalidPurchaseError, ProductId, Purchase, Renewal, Store
from holdall.schemas import ApiModel


class TransactionPayload(SignedPayload):
    bundle_id: str
    environment: str
    original_transaction_id: str
    product_id: ProductId
    purchase_date: AwareDatetime
    expires_date: AwareDatetime
    revocation_date: AwareDatetime | None = None
    app_account_token: str | None = None


class RenewalPayload(SignedPayload):
    auto_renew_status: bool
    grace_period_expires_date: AwareDatetime | None = None


class NotificationData(ApiModel):
    signed_transaction_info: str | None = None
    signed_renewal_info: str | None = None


class NotificationPayload(SignedPayload):
    data: NotificationData | None = None


class AppStoreVerifier:
    def __init__(self, root: x509.Certificate, *, accepts_sandbox: bool) -> None:
        self._root = root
        self._environments = {"Production", "Sandbox"} if accepts_sandbox else {"Production"}

    async def verify_proof(self, proof: str) -> Purchase:
        transaction = decode_signed_data(proof, self._root, TransactionPayload)
        if transaction.bundle_id != APPLICATION_ID:
            raise InvalidPurchaseError(f"bundleId is not {APPLICATION_ID}.")
        if transaction.environment not in self._environments:
            raise InvalidPurchaseError(f"Environment {transaction.environment} is not accepted.")
        return Purchase(
            store=Store.APP_STORE,
            subscription_id=transaction.original_transaction_id,
            product_id=transaction.product_id,
            buyer_account_id=transaction.app_account_token,
            purchased_at=transaction.purchase_date,
            observed_at=transaction.signed_date,
            expires_at=transaction.expires_date,
            is_entitled=transaction.revocation_date is None,
            renewal=None,
        )

    async def verify_notification(self, payload: str) -> Purchase | None:
        # The notification's type is ignored: each one carries the resulting state.
        notification = decode_signed_data(payload, self._root, NotificationPayload)
        data = notification.data
        if data is None or data.signed_transaction_info is None:
            return None
        return replace(
            await self.verify_proof(data.signed_transaction_info),
            observed_at=notification.signed_date,
            renewal=self._decode_renewal(data.signed_renewal_info),
        )

    async def acknowledge_purchase(self, purchase: Purchase) -> None:
        """Do nothing: the app finishes App Store transactions."""

    def _decode_renewal(self, token: str | None) -> Renewal | None:
        if token is None:
            return None
        payload = decode_signed_data(token, self._root, RenewalPayload)
        return Renewal(payload.auto_renew_status, payload.grace_period_expires_date)
