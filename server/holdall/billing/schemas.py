from pydantic import Field

from holdall.billing.verifier import ProductId, Store
from holdall.schemas import ApiModel

MAX_PROOF_LENGTH = 16_000


class PurchaseRequest(ApiModel):
    store: Store
    product_id: ProductId = Field(description="What the app bought. The store's answer prevails.")
    proof: str = Field(
        max_length=MAX_PROOF_LENGTH,
        pattern=r"^[!-~]+$",
        description="The signed transaction (App Store) or the purchase token (Google Play).",
    )


class AppStoreNotification(ApiModel):
    signed_payload: str


class PubSubMessage(ApiModel):
    data: str = Field(description="A real-time developer notification, in Base64.")


class GooglePlayNotification(ApiModel):
    message: PubSubMessage
