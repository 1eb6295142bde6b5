"""Behaviour that the real server and the in-memory fake must share."""

import pytest
from fastapi import FastAPI
from fastapi.testclient import TestClient

from dev.server.documents import build_entry, build_tag_link, build_thing
from dev.server.inbox import Inbox
from fake_server.app import create_fake_app
from tests.support.accounts import User, redeem_code
from tests.support.devices import (
    Device,
    build_tombstone,
    edit_record,
    get_error,
    get_statuses,
    soft_delete,
)
from tests.support.files import create_jpeg, create_pdf

EMAIL = "owner@example.com"


@pytest.fixture(params=["real", "fake"])
def app(request: pytest.FixtureRequest, app: FastAPI) -> FastAPI:
    return app if request.param == "real" else create_fake_app()


def start_session(client: TestClient, inbox: Inbox) -> User:
    client.post("/auth/code", json={"email": EMAIL}).raise_for_status()
    code = inbox.get_code(EMAIL) if inbox.messages else client.get("/fake/codes").json()[EMAIL]
    return redeem_code(client, EMAIL, code)


@pytest.fixture
def phone(client: TestClient, inbox: Inbox) -> Device:
    return Device(client, start_session(client, inbox))


@pytest.fixture
def tablet(client: TestClient, inbox: Inbox) -> Device:
    return Device(client, start_session(client, inbox))


def test_a_code_that_was_not_sent_is_refused(client: TestClient) -> None:
    body = {"email": EMAIL, "code": "123456", "transport": "bearer"}

    assert get_error(client.post("/auth/session", json=body)) == (400, "invalid_code")


def test_a_new_account_is_free_and_empty(phone: Device) -> None:
    assert phone.get_account() == {
        "userId": phone.user.account_id,
        "email": EMAIL,
        "plan": "free",
        "planExpiresAt": None,
        "planRenewsAt": None,
        "thingLimit": 50,
        "storageUsedBytes": 0,
        "photoBytes": 0,
        "fileBytes": 0,
        "storageQuotaBytes": 262_144_000,
    }


def test_a_second_device_pulls_the_records_unchanged(phone: Device, tablet: Device) -> None:
    position = {"lat": -16.8, "lng": 179.123456789, "accuracyM": 4.5, "address": "Savusavu"}
    thing = build_thing(
        name='Дрель 12" 🔧',
        value="2.120",
        currency="KWD",
        purchaseDate="2023-12-31",
        details=[{"label": "Size", "value": "M"}, {"label": "Size", "value": "\\u0000"}],
        geoPoint=position | {"capturedAt": "2026-03-01T09:30:00.000Z"},
    )
    records = [thing, build_entry(thing), build_tag_link(thing)]

    phone.push_changes(things=records[:1], entries=records[1:2], tagLinks=records[2:])

    assert [tablet.pull_changes()[record["id"]] | {"baseWriteId": None} for record in records] == [
        record | {"version": version} for version, record in enumerate(records, start=1)
    ]


def test_a_retry_changes_nothing(phone: Device) -> None:
    thing = build_thing()

    results = [phone.push_thing(thing), phone.push_thing(thing)]

    assert results == [{"id": thing["id"], "status": "accepted", "version": 1}] * 2


def test_an_earlier_edit_is_superseded_and_kept(phone: Device, tablet: Device) -> None:
    thing = phone.add_thing()
    phone.push_thing(edit_record(thing, name="Later", delay_ms=2))

    result = tablet.push_thing(edit_record(thing, name="Earlier"))

    assert (result["status"], result["record"]["name"]) == ("superseded", "Later")
    assert [conflict["record"]["name"] for conflict in phone.pull_conflicts()] == ["Earlier"]


def test_the_fifty_first_thing_is_blocked(phone: Device) -> None:
    things = [build_thing() for _ in range(51)]

    assert get_statuses(phone.push_changes(things=things), *things) == ["accepted"] * 50 + [
        "thingLimit"
    ]


def test_the_tree_is_repaired(phone: Device) -> None:
    result = phone.push_thing(build_thing(parentId=phone.add_thing(kind="item")["id"]))

    assert result["record"]["parentId"] is None


def test_a_purge_reaches_the_dependent_records(phone: Device, tablet: Device) -> None:
    thing = phone.add_thing()
    pdf = phone.add_file(create_pdf(), thing)

    phone.push_changes(tombstones=[build_tombstone(thing)])

    assert {item["id"] for item in tablet.pull_page()["tombstones"]} == {thing["id"], pdf["id"]}


def test_a_malformed_cursor_is_refused(phone: Device) -> None:
    phone.cursor = "2026-03-01"

    assert get_error(phone.send_pull()) == (400, "invalid_cursor")


def test_a_second_device_downloads_an_upload(phone: Device, tablet: Device) -> None:
    photo = phone.add_file(create_jpeg())

    assert tablet.download_file(tablet.pull_changes()[photo["id"]]).content == create_jpeg()


def test_a_repeated_upload_counts_once(phone: Device) -> None:
    pdf = phone.add_file(create_pdf())

    body = phone.upload_file(pdf, create_pdf()).json()

    assert body["remoteKey"] == pdf["remoteKey"]
    assert body["account"]["storageUsedBytes"] == pdf["bytes"]


def test_removing_an_attachment_frees_its_bytes_at_once(phone: Device) -> None:
    pdf = phone.add_file(create_pdf())

    body = phone.send_push(attachments=[soft_delete(pdf)]).json()

    assert body["account"]["storageUsedBytes"] == 0
    assert get_error(phone.download_file(pdf)) == (404, "not_found")


def test_a_push_reaches_the_socket_of_a_second_device(phone: Device, tablet: Device) -> None:
    with tablet.open_socket() as socket:
        phone.add_thing()

        assert socket.receive_json() == {"type": "changed"}


def test_sign_out_ends_the_session_and_its_socket(phone: Device) -> None:
    with phone.open_socket() as socket:
        phone.send_request("DELETE", "/auth/session").raise_for_status()

        assert socket.receive()["code"] == 4401
    assert get_error(phone.send_pull()) == (401, "unauthorized")


def test_account_deletion_ends_every_session(phone: Device, tablet: Device) -> None:
    with tablet.open_socket() as socket:
        phone.send_request("DELETE", "/account").raise_for_status()

        assert socket.receive()["code"] == 4401
    assert get_error(tablet.send_pull()) == (401, "unauthorized")


def test_an_address_starts_empty_after_account_deletion(
    client: TestClient, inbox: Inbox, phone: Device
) -> None:
    phone.add_file(create_pdf())
    phone.send_request("DELETE", "/account").raise_for_status()

    assert Device(client, start_session(client, inbox)).pull_changes() == {}
