from dataclasses import dataclass
from email.message import EmailMessage

from httpx2 import Client


class RecordingMailer:
    def __init__(self) -> None:
        self.messages: dict[str, EmailMessage] = {}

    async def send(self, message: EmailMessage, recipient: str) -> None:
        self.messages[recipient] = message

    def get_code(self, email: str) -> str:
        return str(self.messages[email]["Subject"])[:6]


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


def sign_in(client: Client, mailer: RecordingMailer, email: str) -> User:
    client.post("/auth/code", json={"email": email}).raise_for_status()
    return redeem_code(client, email, mailer.get_code(email))
