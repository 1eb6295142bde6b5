"""A local HTTP server with Google's token endpoint and two Developer API methods."""

import json
from datetime import timedelta
from http.server import BaseHTTPRequestHandler, HTTPServer
from typing import Any
from urllib.parse import parse_qs

import jwt
from cryptography.hazmat.primitives.asymmetric import rsa
from cryptography.hazmat.primitives.serialization import Encoding, NoEncryption, PrivateFormat

from holdall.billing.google_play_api import ServiceAccount
from holdall.clock import format_timestamp, get_now

PURCHASES_PATH = "/androidpublisher/v3/applications/app.holdall/purchases"
ACCESS_TOKEN = "fake-access-token"
PRIVATE_KEY = rsa.generate_private_key(public_exponent=65537, key_size=2048)


class FakeGooglePlay(HTTPServer):
    def __init__(self) -> None:
        super().__init__(("127.0.0.1", 0), RequestHandler)
        self.url = f"http://127.0.0.1:{self.server_port}"
        self.subscriptions: dict[str, dict[str, Any]] = {}
        self.failing_methods: set[str] = set()
        self.lookup_count = 0

    def create_service_account(self) -> ServiceAccount:
        pem = PRIVATE_KEY.private_bytes(Encoding.PEM, PrivateFormat.PKCS8, NoEncryption())
        return ServiceAccount(
            client_email="billing@example.com",
            private_key=pem.decode(),
            token_uri=f"{self.url}/token",
        )

    def set_subscription(
        self,
        token: str,
        account_id: str,
        *,
        state: str = "ACTIVE",
        lifetime: timedelta = timedelta(days=20),
        product_id: str = "holdall.plus.monthly",
    ) -> None:
        line_item = {
            "productId": product_id,
            "expiryTime": format_timestamp(get_now() + lifetime),
            # Google omits fields that are false.
            "autoRenewingPlan": {} if state == "CANCELED" else {"autoRenewEnabled": True},
        }
        initial = {
            "startTime": format_timestamp(get_now()),
            "acknowledgementState": "ACKNOWLEDGEMENT_STATE_PENDING",
        }
        self.subscriptions.setdefault(token, initial).update(
            subscriptionState=f"SUBSCRIPTION_STATE_{state}",
            lineItems=[line_item],
            externalAccountIdentifiers={"obfuscatedExternalAccountId": account_id},
        )

    def is_acknowledged(self, token: str) -> bool:
        state: str = self.subscriptions[token]["acknowledgementState"]
        return state == "ACKNOWLEDGEMENT_STATE_ACKNOWLEDGED"


class RequestHandler(BaseHTTPRequestHandler):
    server: FakeGooglePlay

    def do_GET(self) -> None:
        self.server.lookup_count += 1
        token = self.path.removeprefix(f"{PURCHASES_PATH}/subscriptionsv2/tokens/")
        if subscription := self._find_subscription("get", token):
            self._send_json(subscription)

    def do_POST(self) -> None:
        body = self.rfile.read(int(self.headers["Content-Length"])).decode()
        if self.path == "/token":
            self._issue_access_token(parse_qs(body)["assertion"][0])
            return
        prefix = f"{PURCHASES_PATH}/subscriptions/holdall.plus.monthly/tokens/"
        token = self.path.removeprefix(prefix).removesuffix(":acknowledge")
        if subscription := self._find_subscription("acknowledge", token):
            subscription["acknowledgementState"] = "ACKNOWLEDGEMENT_STATE_ACKNOWLEDGED"
            self._send_json({})

    def _issue_access_token(self, assertion: str) -> None:
        key = jwt.Key.load(PRIVATE_KEY.public_key(), "RS256")
        claims = jwt.decode(assertion, key, audience=f"{self.server.url}/token")
        assert claims["scope"] == "https://www.googleapis.com/auth/androidpublisher"
        self._send_json({"access_token": ACCESS_TOKEN, "expires_in": 3599})

    def _find_subscription(self, method: str, token: str) -> dict[str, Any] | None:
        """Return the subscription, or send an error response and return None."""
        if self.headers["Authorization"] != f"Bearer {ACCESS_TOKEN}":
            self.send_error(401)
        elif method in self.server.failing_methods:
            self.send_error(503)
        elif token not in self.server.subscriptions:
            self.send_error(400)
        else:
            return self.server.subscriptions[token]
        return None

    def _send_json(self, body: dict[str, Any]) -> None:
        self.send_response(200)
        self.send_header("Content-Type", "application/json")
        self.end_headers()
        self.wfile.write(json.dumps(body).encode())
