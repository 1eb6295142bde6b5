import asyncio
from datetime import timedelta
from typing import Any

import jwt
import pytest
import time_machine
from fastapi import WebSocketDisconnect
from fastapi.testclient import TestClient
from httpx2 import Response
from sqlalchemy import Connection, select
from sqlalchemy.ext.asyncio import AsyncEngine

from dev.server.inbox import Inbox
from holdall.auth.models import AuthSession
from holdall.clock import get_now
from holdall.database import create_id
from holdall.jobs import expire_credentials
from holdall.settings import Settings
from tests.conftest import PUBLIC_URL
from tests.support.devices import Device, get_error

FOREIGN_ORIGIN = "https://other.example.com"
SOCKET_URL = PUBLIC_URL.replace("https", "wss") + "/sync/live"


def sign_in_by_cookie(client: TestClient, inbox: Inbox, origin: str = PUBLIC_URL) -> Response:
    email = "web@example.com"
    client.post("/auth/code", json={"email": email})
    body = {"email": email, "code": inbox.get_code(email), "transport": "cookie"}
    return client.post("/auth/session", json=body, headers={"Origin": origin})


def test_a_session_in_regular_use_does_not_expire(phone: Device) -> None:
    for month_count in range(3, 25, 3):
        with time_machine.travel(get_now() + timedelta(days=30 * month_count)):
            assert phone.send_request("GET", "/account").status_code == 200


def test_an_idle_session_expires_without_the_job(phone: Device) -> None:
    with time_machine.travel(get_now() + timedelta(days=181)):
        assert get_error(phone.send_request("GET", "/account")) == (401, "unauthorized")


@pytest.mark.parametrize(("age_days", "row_count"), [(179, 1), (181, 0)])
@pytest.mark.usefixtures("user")
def test_the_job_deletes_expired_sessions(
    database: Connection, job_engine: AsyncEngine, age_days: int, row_count: int
) -> None:
    with time_machine.travel(get_now() + timedelta(days=age_days)):
        asyncio.run(expire_credentials(job_engine))

    assert len(database.execute(select(AuthSession)).all()) == row_count


@pytest.mark.parametrize(
    ("key", "algorithm"), [(jwt.Key.load("another-secret-" * 3, "HS256"), "HS256"), (None, "none")]
)
def test_a_token_without_the_signature_is_refused(phone: Device, key: Any, algorithm: str) -> None:
    claims = jwt.decode(phone.user.token, options={"verify_signature": False})
    headers = {"Authorization": f"Bearer {jwt.encode(claims, key, algorithm)}"}

    assert get_error(phone.client.get("/account", headers=headers)) == (401, "unauthorized")


def test_requests_are_limited_per_account(phone: Device, settings: Settings) -> None:
    settings.requests_per_account_per_minute = 2

    assert [phone.send_pull().status_code for _ in range(3)] == [200, 200, 429]


def test_a_cookie_sign_in_hides_the_token_from_scripts(client: TestClient, inbox: Inbox) -> None:
    response = sign_in_by_cookie(client, inbox)

    attributes = set(response.headers["Set-Cookie"].split("; "))
    assert {"HttpOnly", "SameSite=strict", "Secure"} <= attributes
    assert response.json()["token"] is None


def test_another_origin_cannot_sign_in_by_cookie(client: TestClient, inbox: Inbox) -> None:
    assert get_error(sign_in_by_cookie(client, inbox, FOREIGN_ORIGIN)) == (403, "forbidden_origin")


@pytest.mark.parametrize(
    ("method", "origin", "status"),
    [
        ("GET", None, 200),
        ("GET", FOREIGN_ORIGIN, 403),
        ("DELETE", PUBLIC_URL, 204),
        ("DELETE", None, 403),
        ("DELETE", "null", 403),
        ("DELETE", FOREIGN_ORIGIN, 403),
        ("DELETE", PUBLIC_URL.replace("https", "http"), 403),
    ],
)
def test_the_cookie_works_from_the_own_origin_only(
    client: TestClient, inbox: Inbox, method: str, origin: str | None, status: int
) -> None:
    sign_in_by_cookie(client, inbox)

    response = client.request(method, "/account", headers={"Origin": origin} if origin else {})

    assert response.status_code == status


def test_sign_out_clears_the_cookie(client: TestClient, inbox: Inbox) -> None:
    sign_in_by_cookie(client, inbox)

    client.delete("/auth/session", headers={"Origin": PUBLIC_URL})

    assert not client.cookies


def test_a_socket_accepts_the_cookie(client: TestClient, inbox: Inbox) -> None:
    sign_in_by_cookie(client, inbox)

    with client.websocket_connect(SOCKET_URL, headers={"Origin": PUBLIC_URL}) as socket:
        socket.send_json({"deviceId": create_id(), "token": None})

        assert socket.receive_json() == {"type": "ready"}


def test_a_socket_refuses_the_cookie_from_another_origin(client: TestClient, inbox: Inbox) -> None:
    sign_in_by_cookie(client, inbox)

    with client.websocket_connect(SOCKET_URL, headers={"Origin": FOREIGN_ORIGIN}) as socket:
        socket.send_json({"deviceId": create_id(), "token": None})
        with pytest.raises(WebSocketDisconnect) as disconnect:
            socket.receive_json()

    assert disconnect.value.code == 4403


def test_an_ended_session_does_not_use_the_accounts_rate_limit(
    phone: Device, tablet: Device, settings: Settings
) -> None:
    settings.requests_per_account_per_minute = 2
    tablet.send_request("DELETE", "/auth/session").raise_for_status()

    tablet.send_pull()

    assert phone.send_pull().status_code == 200
