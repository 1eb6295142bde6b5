from fastapi import FastAPI
from fastapi.testclient import TestClient

from dev.server.databases import replace_database_name
from holdall.database import create_api_engine
from holdall.settings import Settings


def test_health_succeeds_when_the_database_answers(client: TestClient) -> None:
    assert client.get("/health").json() == {"status": "ok"}


def test_health_fails_when_the_database_is_unreachable(app: FastAPI, settings: Settings) -> None:
    missing_url = replace_database_name(settings.database_url, "holdall_missing")
    app.state.engine = create_api_engine(missing_url)

    response = TestClient(app).get("/health")

    assert (response.status_code, response.json()["code"]) == (503, "unavailable")
