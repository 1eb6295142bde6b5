"""A client of the Google Play Developer API, authenticated as a service account."""

import logging
from datetime import datetime, timedelta
from typing import Any
from urllib.parse import quote

import httpx2
import jwt
from pydantic import BaseModel, ConfigDict, SecretStr

from holdall.app_identity import APPLICATION_ID
from holdall.billing.verifier import InvalidPurchaseError
from holdall.clock import get_now
from holdall.errors import ApiError, ErrorCode

logger = logging.getLogger(__name__)

API_URL = "https://androidpublisher.googleapis.com"
SCOPE = "https://www.googleapis.com/auth/androidpublisher"
TIMEOUT_SECONDS = 10
ASSERTION_LIFETIME = timedelta(minutes=10)
ACCESS_TOKEN_MARGIN = timedelta(minutes=1)
UNKNOWN_TOKEN_STATUSES = {400, 404, 410}


class ServiceAccount(BaseModel):
    """The fields of a service account's JSON key file that authentication needs."""

    model_config = ConfigDict(hide_input_in_errors=True)

    client_email: str
    private_key: SecretStr
    token_uri: str


class GooglePlayApi:
    def __init__(self, service_account: ServiceAccount, api_url: str = API_URL) -> None:
        self._service_account = service_account
        self._key = jwt.Key.load(service_account.private_key.get_secret_value(), "RS256")
        self._url = f"{api_url}/androidpublisher/v3/applications/{APPLICATION_ID}/purchases"
        # Built once, because reading the trust store blocks.
        self._ssl_context = httpx2.create_ssl_context()
        self._access_token: tuple[str, datetime] | None = None

    async def fetch_subscription(self, purchase_token: str) -> bytes:
        """Return the JSON of `purchases.subscriptionsv2.get`."""
        url = f"{self._url}/subscriptionsv2/tokens/{quote(purchase_token, safe='')}"
        response = await self._send_request("GET", url, headers=await self._get_headers())
        if response.status_code in UNKNOWN_TOKEN_STATUSES:
            raise InvalidPurchaseError("Google Play does not know the purchase token.")
        return _require_success(response).content

    async def acknowledge_subscription(self, product_id: str, purchase_token: str) -> None:
        token_path = f"tokens/{quote(purchase_token, safe='')}"
        url = f"{self._url}/subscriptions/{product_id}/{token_path}:acknowledge"
        _require_success(
            await self._send_request("POST", url, headers=await self._get_headers(), json={})
        )

    async def _get_headers(self) -> dict[str, str]:
        if self._access_token is None or self._access_token[1] <= get_now():
            self._access_token = await self._fetch_access_token()
        return {"Authorization": f"Bearer {self._access_token[0]}"}

    async def _fetch_access_token(self) -> tuple[str, datetime]:
        """Return an access token and the time to replace it."""
        now = get_now()
        claims = {
            "iss": self._service_account.client_email,
            "aud": self._service_account.token_uri,
            "scope": SCOPE,
            "iat": now,
            "exp": now + ASSERTION_LIFETIME,
        }
        form = {
            "grant_type": "urn:ietf:params:oauth:grant-type:jwt-bearer",
            "assertion": jwt.encode(claims, self._key),
        }
        response = await self._send_request("POST", self._service_account.token_uri, data=form)
        body = _require_success(response).json()
        lifetime = timedelta(seconds=body["expires_in"])
        return body["access_token"], now + lifetime - ACCESS_TOKEN_MARGIN

    async def _send_request(self, method: str, url: str, **options: Any) -> httpx2.Response:
        # No shared client: each background job runs on an event loop of its own.
        try:
            async with httpx2.AsyncClient(
                timeout=TIMEOUT_SECONDS, verify=self._ssl_context
            ) as client:
                return await client.request(method, url, **options)
        except httpx2.RequestError as error:
            logger.error("Google Play request failed: %s", type(error).__name__)
            raise ApiError(ErrorCode.STORE_UNAVAILABLE, "Google Play is unreachable.") from error


def _require_success(response: httpx2.Response) -> httpx2.Response:
    if not response.is_success:
        logger.error("%s answered with status %d", response.url.host, response.status_code)
        raise ApiError(
            ErrorCode.STORE_UNAVAILABLE, f"Google Play answered with status {response.status_code}."
        )
    return response
