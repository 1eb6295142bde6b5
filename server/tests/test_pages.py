import re

import pytest
from fastapi.testclient import TestClient

from holdall.accounts.plans import FREE, PLUS
from holdall.settings import Settings

LEGAL_PATHS = ["/terms", "/privacy"]


@pytest.mark.parametrize("path", LEGAL_PATHS)
def test_a_page_names_the_operator_as_text(
    client: TestClient, settings: Settings, path: str
) -> None:
    settings.operator_name = "<Example> & Co"
    settings.contact_email = "help@example.com"

    html = client.get(path).text

    assert "&lt;Example&gt; &amp; Co" in html
    assert 'href="mailto:help@example.com"' in html


@pytest.mark.parametrize("path", LEGAL_PATHS)
def test_a_page_has_no_script_or_inline_style(client: TestClient, path: str) -> None:
    assert not re.search(r"<script|<style|style=", client.get(path).raise_for_status().text)


def test_the_stylesheet_is_served_as_css(client: TestClient) -> None:
    assert client.get("/legal.css").headers["Content-Type"].startswith("text/css")


def test_the_terms_state_the_enforced_limits(client: TestClient) -> None:
    html = client.get("/terms").text

    assert f"<td>{FREE.thing_limit}</td>" in html
    assert f"<td>{FREE.quota_bytes // 1024**2} MB</td>" in html
    assert f"<td>{PLUS.quota_bytes // 1024**3} GB</td>" in html


def test_the_apple_association_covers_thing_links(client: TestClient, settings: Settings) -> None:
    settings.apple_team_id = "ABCDE12345"

    body = client.get("/.well-known/apple-app-site-association").json()

    assert body["applinks"]["details"] == [
        {"appIDs": ["ABCDE12345.app.holdall"], "components": [{"/": "/thing/*"}]}
    ]


def test_the_asset_links_name_the_signing_certificates(
    client: TestClient, settings: Settings
) -> None:
    settings.android_certificate_fingerprints = ["AA:BB"]

    [statement] = client.get("/.well-known/assetlinks.json").json()

    assert statement["target"] == {
        "namespace": "android_app",
        "package_name": "app.holdall",
        "sha256_cert_fingerprints": ["AA:BB"],
    }


@pytest.mark.parametrize("name", ["apple-app-site-association", "assetlinks.json"])
def test_an_unconfigured_link_file_is_not_found(client: TestClient, name: str) -> None:
    assert client.get(f"/.well-known/{name}").status_code == 404
