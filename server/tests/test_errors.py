"""The framework's defaults that would lose or leak data are replaced."""

import pytest
from fastapi import FastAPI
from fastapi.testclient import TestClient
from sqlalchemy import Connection, text

from dev.server.documents import build_thing
from holdall.errors import STATUS_BY_CODE, ErrorCode
from tests.support.devices import Device, get_error

JSON_HEADERS = {"Content-Type": "application/json"}


def test_every_error_code_has_a_status() -> None:
    assert STATUS_BY_CODE.keys() == set(ErrorCode)


@pytest.mark.parametrize("value", ["NaN", '"\\ud800"', '"a\\u0000"', "1e999", '"private text"'])
def test_a_validation_error_does_not_echo_the_input(client: TestClient, value: str) -> None:
    response = client.post("/auth/code", content=f'{{"email": {value}}}', headers=JSON_HEADERS)

    assert get_error(response) == (422, "invalid_request")
    assert "private" not in response.text


def test_a_body_over_the_default_limit_is_refused(client: TestClient) -> None:
    assert client.post("/auth/code", json={"email": "x" * 65_536}).status_code == 413


@pytest.mark.parametrize("path", ["/docs", "/redoc", "/openapi.json", "/dev/sign-in-code"])
def test_there_are_no_documentation_or_dev_routes(client: TestClient, path: str) -> None:
    assert get_error(client.get(path)) == (404, "not_found")


def test_an_unhandled_exception_reveals_no_message(
    app: FastAPI, client: TestClient, caplog: pytest.LogCaptureFixture
) -> None:
    message = "private text"

    @app.get("/failure")
    async def raise_error() -> None:
        raise ValueError(message)

    response = client.get("/failure")

    assert get_error(response) == (500, "internal_error")
    assert "ValueError" in caplog.text
    assert message not in caplog.text + response.text


def test_a_commit_on_a_full_database_disk_is_not_acknowledged(
    phone: Device, database: Connection
) -> None:
    database.execute(
        text("""
            CREATE FUNCTION fail() RETURNS trigger LANGUAGE plpgsql AS 'BEGIN RAISE disk_full; END';
            CREATE CONSTRAINT TRIGGER fail_commit AFTER INSERT ON records
            DEFERRABLE INITIALLY DEFERRED FOR EACH ROW EXECUTE FUNCTION fail()
        """)
    )
    try:
        response = phone.send_push(things=[build_thing()])
    finally:
        database.execute(text("DROP FUNCTION fail CASCADE"))

    assert get_error(response) == (503, "unavailable")
    assert phone.pull_changes() == {}
