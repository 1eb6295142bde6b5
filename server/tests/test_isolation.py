"""One account can neither read nor change another's data, on any route and with the same ids."""

import re
from collections.abc import Callable, Iterator
from dataclasses import dataclass

import pytest
from fastapi.testclient import TestClient

from dev.server.documents import Document, build_entry, build_tag_link, build_thing
from dev.server.fake_purchases import create_fake_verifiers
from holdall.app import describe_api
from holdall.billing.verifier import PurchaseVerifiers, Store
from tests.support.accounts import User
from tests.support.devices import Device, build_tombstone, edit_record, get_statuses, soft_delete
from tests.support.files import create_pdf

OPERATIONS = {
    f"{method.upper()} {path}": operation
    for path, methods in describe_api()["paths"].items()
    for method, operation in methods.items()
}
PRIVATE_ROUTES = sorted(route for route in OPERATIONS if "security" in OPERATIONS[route])

OWNER_FILE = create_pdf(1_000)
OTHER_FILE = create_pdf(2_000)


@dataclass(frozen=True)
class Targets:
    owner_id: str
    owner_cursor: str | None
    box: Document
    drill: Document
    link: Document
    pdf: Document
    conflict: Document


@pytest.fixture
def purchase_verifiers() -> PurchaseVerifiers:
    return create_fake_verifiers()


@pytest.fixture
def targets(phone: Device, tablet: Device) -> Targets:
    box = phone.add_thing(kind="container")
    drill = phone.add_thing(parentId=box["id"])
    link = build_tag_link(drill)
    phone.push_changes(tagLinks=[link], things=[edit_record(drill, name="Later", delay_ms=2)])
    tablet.push_thing(edit_record(drill, name="Earlier"))
    pdf = phone.add_file(OWNER_FILE, drill)
    [conflict] = phone.pull_conflicts()
    return Targets(phone.user.account_id, phone.cursor, box, drill, link, pdf, conflict)


def try_push(other_device: Device, targets: Targets) -> None:
    child, entry = build_thing(parentId=targets.box["id"]), build_entry(targets.drill)
    results = other_device.push_changes(things=[child], entries=[entry])
    assert get_statuses(results, child, entry) == ["parentUnknown"] * 2

    other_device.push_changes(dismissedConflictIds=[targets.conflict["id"]])
    other_device.push_changes(
        things=[soft_delete(targets.box), edit_record(targets.drill, name="Mine", delay_ms=9)]
    )
    other_device.push_changes(
        tagLinks=[build_tag_link(targets.drill)], attachments=[soft_delete(targets.pdf)]
    )
    other_device.push_changes(tombstones=[build_tombstone(targets.drill, delay_ms=10)])
    assert targets.link["id"] not in other_device.pull_changes()
    assert targets.conflict["id"] not in other_device.pull_changes()


def try_pull(other_device: Device, targets: Targets) -> None:
    assert other_device.pull_changes() == {}
    other_device.cursor = targets.owner_cursor
    assert other_device.send_pull().status_code == 400


def try_upload(other_device: Device, targets: Targets) -> None:
    assert other_device.upload_file(targets.pdf, OTHER_FILE).status_code == 404
    other_device.push_changes(
        things=[targets.box, targets.drill],
        attachments=[targets.pdf | {"bytes": len(OTHER_FILE)}],
    )
    uploaded = other_device.upload_file(targets.pdf, OTHER_FILE).json()
    assert other_device.download_file(uploaded).content == OTHER_FILE
    assert other_device.download_file(targets.pdf).status_code == 404


def try_download(other_device: Device, targets: Targets) -> None:
    forged_key = targets.pdf["remoteKey"].replace(targets.owner_id, other_device.user.account_id)
    assert other_device.download_file(targets.pdf).status_code == 404
    assert other_device.download_file({"remoteKey": forged_key}).status_code == 404


def try_get_account(other_device: Device, _: Targets) -> None:
    account = other_device.get_account()
    assert (account["email"], account["storageUsedBytes"]) == (other_device.user.email, 0)


def try_delete_account(other_device: Device, targets: Targets) -> None:
    try_upload(other_device, targets)
    other_device.send_request("DELETE", "/account").raise_for_status()


def try_sign_out(other_device: Device, _: Targets) -> None:
    other_device.send_request("DELETE", "/auth/session").raise_for_status()


def try_purchase(other_device: Device, _: Targets) -> None:
    proof = f"fake:{other_device.user.account_id}:holdall.plus.annual:1"
    body = {"store": Store.APP_STORE, "productId": "holdall.plus.annual", "proof": proof}
    assert (
        other_device.send_request("POST", "/billing/purchases", json=body).json()["plan"] == "plus"
    )


ATTEMPTS: dict[str, Callable[[Device, Targets], None]] = {
    "POST /sync/push": try_push,
    "GET /sync/pull": try_pull,
    "POST /media": try_upload,
    "GET /media/{key}": try_download,
    "GET /account": try_get_account,
    "DELETE /account": try_delete_account,
    "DELETE /auth/session": try_sign_out,
    "POST /billing/purchases": try_purchase,
}


@pytest.mark.parametrize("route", PRIVATE_ROUTES)
def test_another_account_changes_nothing(
    client: TestClient, phone: Device, other_user: User, targets: Targets, route: str
) -> None:
    def read_owner_data() -> list[object]:
        records = Device(client, phone.user).pull_changes()
        return [records, phone.get_account(), phone.download_file(targets.pdf).content]

    expected = read_owner_data()

    ATTEMPTS[route](Device(client, other_user), targets)

    assert read_owner_data() == expected


@pytest.mark.parametrize("route", PRIVATE_ROUTES)
def test_a_private_route_needs_a_token(client: TestClient, route: str) -> None:
    method, path = route.split()

    assert client.request(method, re.sub(r"{\w+}", "key", path)).status_code == 401


@pytest.mark.parametrize("path", ["/media", "/sync/push"])
def test_a_large_body_is_not_read_before_authentication(client: TestClient, path: str) -> None:
    read_chunks = []

    def stream_body() -> Iterator[bytes]:
        read_chunks.append(b"chunk")
        yield b"chunk"

    headers = {"Content-Type": "multipart/form-data; boundary=boundary"}
    response = client.post(path, content=stream_body(), headers=headers)

    assert (response.status_code, read_chunks) == (401, [])
