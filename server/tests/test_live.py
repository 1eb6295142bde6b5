from typing import Any

import pytest
from fastapi.testclient import TestClient
from sqlalchemy import Connection, text

from holdall.database import create_id
from tests.support.accounts import User
from tests.support.devices import Device
from tests.support.files import create_pdf


def test_the_device_that_pushed_gets_no_event(phone: Device) -> None:
    with phone.open_socket() as socket:
        phone.add_thing()
        phone.send_request("DELETE", "/auth/session")

        assert socket.receive()["type"] == "websocket.close"


def test_another_account_gets_no_event(client: TestClient, phone: Device, other_user: User) -> None:
    other_device = Device(client, other_user)
    with other_device.open_socket() as socket:
        phone.add_thing()
        other_device.send_request("DELETE", "/auth/session")

        assert socket.receive()["type"] == "websocket.close"


def test_an_upload_sends_an_event(phone: Device, tablet: Device) -> None:
    pdf = phone.add_attachment(create_pdf())
    with tablet.open_socket() as socket:
        phone.upload_file(pdf, create_pdf())

        assert socket.receive_json() == {"type": "changed"}


def test_sign_out_leaves_the_sockets_of_other_sessions_open(phone: Device, tablet: Device) -> None:
    with tablet.open_socket() as socket:
        phone.send_request("DELETE", "/auth/session")
        Device(tablet.client, tablet.user).add_thing()

        assert socket.receive_json() == {"type": "changed"}


def test_sockets_pull_after_the_listener_reconnects(phone: Device, database: Connection) -> None:
    with phone.open_socket() as socket:
        database.execute(
            text("""
                SELECT pg_terminate_backend(pid) FROM pg_stat_activity
                WHERE datname = current_database() AND query LIKE 'LISTEN%'
            """)
        )

        assert socket.receive_json() == {"type": "changed"}


@pytest.mark.parametrize(
    ("hello", "close_code"),
    [
        ({"deviceId": create_id(), "token": "forged"}, 4401),
        ({"deviceId": create_id(), "token": None}, 4401),
        ({"token": "a\0"}, 4400),
        ([], 4400),
    ],
)
def test_a_token_in_the_url_does_not_replace_the_hello(
    client: TestClient, user: User, hello: Any, close_code: int
) -> None:
    with client.websocket_connect(f"/sync/live?token={user.token}") as socket:
        socket.send_json(hello)

        assert socket.receive()["code"] == close_code
