from dataclasses import dataclass

from httpx2 import Client
from sqlalchemy import Connection, update

from dev.server.inbox import Inbox
from holdall.accounts.models import Account


@dataclass(frozen=True)
class User:
    """A signed-in session."""

    account_id: str
    email: str
    token: str

    @property
    def headers(self) -> dict[str, str]:
        return {"Authorization": f"Bearer {self.token}"}


def redeem_code(client: Client, email: str, code: str) -> User:
    response = client.post(
        "/auth/session", json={"email": email, "code": code, "transport": "bearer"}
    )
    body = response.raise_for_status().json()
    return User(body["account"]["userId"], email, body["token"])


def sign_in(client: Client, inbox: Inbox, email: str) -> User:
    client.post("/auth/code", json={"email": email}).raise_for_status()
    return redeem_code(client, email, inbox.get_code(email))


def set_account_columns(database: Connection, user: User, **values: object) -> None:
    database.execute(update(Account).where(Account.id == user.account_id).values(values))
