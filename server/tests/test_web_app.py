import re

import pytest
from fastapi.testclient import TestClient

from holdall.database import create_id
from holdall.settings import Settings
from tests.support.devices import Device, get_error

INDEX_HTML = "<!doctype html><title>Holdall</title>"
NAVIGATION_HEADERS = {"Accept": "text/html"}


@pytest.fixture
def settings(settings: Settings) -> Settings:
    settings.web_directory.mkdir()
    (settings.web_directory / "index.html").write_text(INDEX_HTML)
    return settings


@pytest.mark.parametrize(
    "path", ["/", f"/thing/{create_id()}", "/maintenance", "/settings/account", "/sign-in"], ids=len
)
def test_each_web_route_gets_the_index_page(client: TestClient, path: str) -> None:
    assert client.get(path, headers=NAVIGATION_HEADERS).text == INDEX_HTML


def test_a_missing_asset_is_not_found(client: TestClient) -> None:
    assert get_error(client.get("/assets/missing.js")) == (404, "not_found")


def test_the_policy_allows_no_inline_or_foreign_script(client: TestClient) -> None:
    directives = client.get("/").headers["Content-Security-Policy"].split("; ")

    assert {"default-src 'self'", "script-src 'self' 'wasm-unsafe-eval'"} <= set(directives)


def test_the_policy_allows_inline_styles_by_hash_only(client: TestClient) -> None:
    policy = client.get("/").headers["Content-Security-Policy"]

    assert re.findall(r"style-src[^;]*", re.sub(r" 'sha256-\S+?'", "", policy)) == [
        "style-src 'self'",
        "style-src-attr 'unsafe-hashes'",
    ]


def test_a_browser_may_store_static_files_and_no_inventory(phone: Device) -> None:
    assert phone.client.get("/").headers["Cache-Control"] == "no-cache"
    assert phone.send_pull().headers["Cache-Control"] == "no-store"


@pytest.mark.parametrize(("name", "is_immutable"), [("app-1a2b.js", True), ("missing", False)])
def test_a_browser_keeps_an_asset_without_revalidation(
    client: TestClient, settings: Settings, name: str, is_immutable: bool
) -> None:
    (settings.web_directory / "assets").mkdir()
    (settings.web_directory / "assets" / "app-1a2b.js").touch()

    response = client.get(f"/assets/{name}", headers=NAVIGATION_HEADERS)

    assert ("immutable" in response.headers["Cache-Control"]) == is_immutable


@pytest.mark.parametrize("name", ["app-1a2b.js", "app-1a2b.css", "sql-1a2b.wasm"])
def test_an_asset_is_compressed(client: TestClient, settings: Settings, name: str) -> None:
    (settings.web_directory / "assets").mkdir()
    (settings.web_directory / "assets" / name).write_text("a" * 10_000)

    assert client.get(f"/assets/{name}").headers["Content-Encoding"] == "gzip"
