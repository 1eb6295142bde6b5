import asyncio
import re
from concurrent.futures import ThreadPoolExecutor
from datetime import timedelta

import pytest
import time_machine
from fastapi import FastAPI
from fastapi.testclient import TestClient
from httpx2 import Response
from sqlalchemy import Connection, select
from sqlalchemy.ext.asyncio import AsyncEngine

from dev.server.inbox import Inbox
from holdall.auth.models import SignInCode
from holdall.clock import get_now
from holdall.jobs import expire_credentials
from holdall.mail import SmtpMailer
from holdall.settings import Settings
from tests.support.accounts import User, redeem_code
from tests.support.devices import get_error
from tests.support.processes import find_free_port

EMAIL = "new@example.com"


def request_code(client: TestClient, email: str = EMAIL) -> Response:
    return client.post("/auth/code", json={"email": email})


def try_code(client: TestClient, code: str, email: str = EMAIL) -> Response:
    return client.post("/auth/session", json={"email": email, "code": code, "transport": "bearer"})


def get_wrong_code(code: str) -> str:
    return f"{(int(code) + 1) % 1_000_000:06d}"


@pytest.fixture
def code(client: TestClient, inbox: Inbox) -> str:
    request_code(client).raise_for_status()
    return inbox.get_code(EMAIL)


@pytest.mark.parametrize("subtype", ["plain", "html"])
def test_the_mail_has_the_six_digit_code(inbox: Inbox, code: str, subtype: str) -> None:
    body = inbox.messages[EMAIL].get_body((subtype,))

    assert re.fullmatch(r"\d{6}", code)
    assert body is not None
    assert code in body.get_content()


def test_the_code_is_stored_hashed(database: Connection, code: str) -> None:
    assert re.fullmatch(r"[0-9a-f]{64}", database.scalars(select(SignInCode.code_hash)).one())


def test_addresses_are_case_insensitive(client: TestClient, inbox: Inbox, user: User) -> None:
    request_code(client, user.email.upper())

    again = redeem_code(client, user.email.title(), inbox.get_code(user.email))

    assert again.account_id == user.account_id


def test_a_code_works_once_even_in_parallel(client: TestClient, code: str) -> None:
    with ThreadPoolExecutor(4) as pool:
        statuses = sorted(pool.map(lambda _: try_code(client, code).status_code, range(4)))

    assert statuses == [200, 400, 400, 400]


def test_a_code_works_for_its_own_address_only(client: TestClient, code: str) -> None:
    assert get_error(try_code(client, code, "other@example.com")) == (400, "invalid_code")


@pytest.mark.parametrize(("age_minutes", "status"), [(9, 200), (11, 400)])
def test_a_code_lasts_ten_minutes(
    client: TestClient, code: str, age_minutes: int, status: int
) -> None:
    with time_machine.travel(get_now() + timedelta(minutes=age_minutes)):
        assert try_code(client, code).status_code == status


@pytest.mark.parametrize(("failure_count", "status"), [(4, 200), (5, 400)])
def test_a_code_allows_five_attempts(
    client: TestClient, code: str, failure_count: int, status: int
) -> None:
    for _ in range(failure_count):
        try_code(client, get_wrong_code(code))

    assert try_code(client, code).status_code == status


@pytest.mark.parametrize(("age_minutes", "row_count"), [(9, 1), (11, 0)])
@pytest.mark.usefixtures("code")
def test_the_job_deletes_expired_codes(
    database: Connection, job_engine: AsyncEngine, age_minutes: int, row_count: int
) -> None:
    with time_machine.travel(get_now() + timedelta(minutes=age_minutes)):
        asyncio.run(expire_credentials(job_engine))

    assert len(database.execute(select(SignInCode)).all()) == row_count


def test_responses_do_not_reveal_an_account(client: TestClient, inbox: Inbox, user: User) -> None:
    def collect_responses(email: str) -> list[tuple[int, bytes]]:
        responses = [
            request_code(client, email),
            try_code(client, get_wrong_code(inbox.get_code(email)), email),
        ]
        return [(response.status_code, response.content) for response in responses]

    assert collect_responses(user.email) == collect_responses(EMAIL)


def test_an_address_gets_five_codes_an_hour(client: TestClient) -> None:
    responses = [request_code(client) for _ in range(6)]
    with time_machine.travel(get_now() + timedelta(minutes=61)):
        responses.append(request_code(client))

    assert [response.status_code for response in responses] == [204] * 5 + [429, 204]
    assert 0 < int(responses[5].headers["Retry-After"]) <= 3600


@pytest.mark.parametrize(
    ("first_host", "second_host", "status"),
    [
        ("192.0.2.1", "192.0.2.1", 429),
        ("192.0.2.1", "192.0.2.2", 204),
        ("2001:db8::1", "2001:db8::2", 429),
        ("::ffff:192.0.2.1", "::ffff:192.0.2.2", 204),
    ],
)
def test_sign_in_requests_are_limited_per_client(
    app: FastAPI, settings: Settings, first_host: str, second_host: str, status: int
) -> None:
    settings.sign_in_requests_per_client_per_hour = 1

    with TestClient(app, client=(first_host, 1)) as first_client:
        request_code(first_client, "first@example.com").raise_for_status()
    with TestClient(app, client=(second_host, 1)) as second_client:
        assert request_code(second_client, "second@example.com").status_code == status


def test_a_mail_failure_is_reported(app: FastAPI, client: TestClient, settings: Settings) -> None:
    settings.smtp_port = find_free_port()
    app.state.mailer = SmtpMailer(settings)

    assert get_error(request_code(client)) == (502, "mail_failed")


@pytest.mark.parametrize(
    "email",
    [
        "owner",
        "a@example.com\r\nBcc: b@example.com",
        "a\0@example.com",
        "=?utf-8?q?b?=@example.com",
    ],
    ids=repr,
)
def test_a_malformed_address_gets_no_mail(client: TestClient, inbox: Inbox, email: str) -> None:
    assert get_error(request_code(client, email)) == (422, "invalid_request")
    assert inbox.messages == {}
