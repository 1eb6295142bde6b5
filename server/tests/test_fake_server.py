"""The switches of the in-memory fake. test_contract.py covers its routes."""

from collections.abc import Iterator

import pytest
from httpx2 import Client, ReadTimeout, TransportError

from tests.support.devices import get_error
from tests.support.processes import find_free_port, is_serving, start_module, wait_until


@pytest.fixture(scope="module")
def fake() -> Iterator[Client]:
    port = find_free_port()
    arguments = ["uvicorn", "--factory", "fake_server.app:create_fake_app", f"--port={port}"]
    with (
        start_module(arguments, {"PYTHONPATH": "../test"}),
        Client(base_url=f"http://127.0.0.1:{port}") as client,
    ):
        wait_until(lambda: is_serving(client, "/fake/codes"))
        yield client


def test_the_delay_switch_causes_a_timeout(fake: Client) -> None:
    fake.put("/fake/switches", json={"delaySeconds": 60}).raise_for_status()

    with pytest.raises(ReadTimeout):
        fake.get("/account", timeout=0.2)


def test_the_offline_switch_drops_the_connection(fake: Client) -> None:
    fake.put("/fake/switches", json={"isOffline": True}).raise_for_status()

    with pytest.raises(TransportError):
        fake.get("/account")


def test_the_refusal_switch_answers_with_its_code(fake: Client) -> None:
    fake.put("/fake/switches", json={"refusal": "over_quota"}).raise_for_status()

    assert get_error(fake.post("/media")) == (413, "over_quota")
