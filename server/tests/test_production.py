"""The production commands as child processes, reached only by HTTP, WebSocket and mail."""

from pathlib import Path

import pytest
from sqlalchemy import Connection, func, select, text

from dev.server.documents import build_thing
from dev.server.inbox import Inbox
from holdall.billing.verifier import Store
from holdall.models import metadata
from tests.support.accounts import sign_in
from tests.support.devices import Device, get_error
from tests.support.files import create_jpeg, list_files
from tests.support.processes import receive_event, run_module, start_api, start_module, wait_until

EMAIL = "owner@example.com"
ACCOUNT_TABLES = [table for table in metadata.sorted_tables if table.name != "rate_counters"]


def count_account_rows(database: Connection) -> int:
    counts = (select(func.count()).select_from(table) for table in ACCOUNT_TABLES)
    return sum(database.execute(count).scalar_one() for count in counts)


def test_an_account_from_sign_in_to_deletion(
    environment: dict[str, str], inbox: Inbox, database: Connection, media_directory: Path
) -> None:
    with start_api(environment) as api:
        phone, laptop = (Device(api.client, sign_in(api.client, inbox, EMAIL)) for _ in range(2))
        with api.open_socket(laptop) as socket:
            thing = phone.add_thing(name="Cordless drill")
            photo = phone.add_file(create_jpeg(), thing)
            assert receive_event(socket) == "changed"

        records = laptop.pull_changes()
        assert records[thing["id"]]["name"] == "Cordless drill"
        assert laptop.download_file(records[photo["id"]]).content == create_jpeg()

        phone.send_request("DELETE", "/account").raise_for_status()

    assert list_files(media_directory)
    with start_module(["holdall", "worker"], environment):
        wait_until(lambda: count_account_rows(database) == 0)
        # Pruning removes the first message. The scheduler can add later ones at any time.
        first_message_count = text("SELECT count(*) FROM kombu_message WHERE id = 1")
        wait_until(lambda: not database.scalar(first_message_count))
    assert list(media_directory.iterdir()) == []


def test_logs_hold_no_private_data(
    environment: dict[str, str], inbox: Inbox, tmp_path: Path
) -> None:
    log_path = tmp_path / "api.log"
    with log_path.open("wb") as log, start_api(environment, log) as api:
        phone = Device(api.client, sign_in(api.client, inbox, EMAIL))
        with api.open_socket(phone) as socket:
            client_address = "{}:{}".format(*socket.local_address)
            phone.push_changes(
                things=[build_thing(name="Heirloom"), build_thing(name="Heirloom\0")]
            )
        api.client.get("/geocode?lat=52.5678&lng=13.4321").raise_for_status()
        wait_until(lambda: "GET /geocode 200" in log_path.read_text())

    private_values = [
        phone.user.token,
        inbox.get_code(EMAIL),
        EMAIL,
        "Heirloom",
        "52.5678",
        client_address,
    ]
    assert [value for value in private_values if value in log_path.read_text()] == []


def test_a_fake_purchase_is_refused(environment: dict[str, str], inbox: Inbox) -> None:
    with start_api(environment) as api:
        phone = Device(api.client, sign_in(api.client, inbox, "plus@example.com"))
        proof = f"fake:{phone.user.account_id}:holdall.plus.annual:1"
        body = {"store": Store.APP_STORE, "productId": "holdall.plus.annual", "proof": proof}

        response = phone.send_request("POST", "/billing/purchases", json=body)

        assert get_error(response) == (409, "store_not_configured")
        assert phone.get_account()["plan"] == "free"


@pytest.mark.parametrize("secret_key", ["short-secret", "changeme" * 8])
def test_a_weak_secret_stops_the_start(environment: dict[str, str], secret_key: str) -> None:
    result = run_module(["holdall", "serve"], environment | {"SECRET_KEY": secret_key})

    assert result.returncode == 1
    assert result.stderr.startswith("SECRET_KEY")
    assert secret_key not in result.stderr
