import json
from base64 import b64encode
from dataclasses import dataclass
from typing import Any

from httpx2 import Client, Response
from sqlalchemy import Connection, delete
from sqlalchemy.orm import Session

from holdall.accounts.models import Account
from holdall.accounts.schemas import AccountResponse
from tests.support.accounts import User


@dataclass(frozen=True)
class BillingClient:
    client: Client
    database: Connection

    def send_proof(self, user: User, store: str, proof: str) -> Response:
        body = {"store": store, "productId": "holdall.plus.monthly", "proof": proof}
        return self.client.post("/billing/purchases", json=body, headers=user.headers)

    def send_app_store_notification(self, payload: str) -> Response:
        return self.client.post("/billing/notifications/app-store", json={"signedPayload": payload})

    def send_google_play_notification(self, notification: dict[str, Any]) -> Response:
        message = {"data": b64encode(json.dumps(notification).encode()).decode()}
        return self.client.post("/billing/notifications/google-play", json={"message": message})

    def get_account(self, user: User) -> AccountResponse:
        with Session(self.database) as session:
            return AccountResponse.from_account(session.get_one(Account, user.account_id))

    def delete_account(self, user: User) -> None:
        self.database.execute(delete(Account).where(Account.id == user.account_id))
