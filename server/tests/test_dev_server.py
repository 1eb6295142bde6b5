import asyncio
from pathlib import Path

import pytest
from fastapi import FastAPI
from fastapi.testclient import TestClient

from dev.server.__main__ import seed_test_logins
from dev.server.app import create_dev_app
from dev.server.inbox import Inbox
from holdall.settings import Settings
from tests.support.accounts import sign_in
from tests.support.devices import Device, get_error
from tests.support.files import create_pdf
from tests.support.processes import find_free_port, run_module

MEGABYTE = 1024**2


@pytest.fixture
def app(settings: Settings, inbox: Inbox, media_directory: Path) -> FastAPI:
    app = create_dev_app(settings, inbox, media_directory)
    app.state.mailer = inbox
    return app


def test_an_unreachable_database_gives_one_line() -> None:
    database_url = f"postgresql://postgres@127.0.0.1:{find_free_port()}/holdall"

    result = run_module(
        ["dev.server", "--port=0"], {"PYTHONPATH": "..", "DATABASE_URL": database_url}
    )

    [line] = result.stderr.splitlines()
    assert "DATABASE_URL" in line
    assert result.returncode == 1


def test_the_test_logins_are_seeded_once(
    client: TestClient, inbox: Inbox, settings: Settings, media_directory: Path
) -> None:
    for _ in range(2):
        asyncio.run(seed_test_logins(settings, media_directory))

    free, full, plus = (
        Device(client, sign_in(client, inbox, f"{name}@example.com"))
        for name in ("free", "full", "plus")
    )
    assert len(free.pull_page()["things"]) > 20
    assert full.get_account()["storageUsedBytes"] == 249 * MEGABYTE
    assert plus.get_account()["plan"] == "plus"


def test_an_account_at_249_megabytes_cannot_upload_three_more(phone: Device) -> None:
    phone.client.post("/dev/accounts", json={"email": phone.user.email, "usedMegabytes": 249})
    content = create_pdf(3 * MEGABYTE)

    assert get_error(phone.upload_file(phone.add_attachment(content), content)) == (
        413,
        "over_quota",
    )


@pytest.mark.parametrize(
    ("origin", "is_allowed"), [("http://localhost:5173", True), ("https://example.com", False)]
)
def test_only_a_loopback_page_can_read_the_codes(
    client: TestClient, origin: str, is_allowed: bool
) -> None:
    response = client.get("/dev/sign-in-code", headers={"Origin": origin})

    assert ("Access-Control-Allow-Origin" in response.headers) == is_allowed
