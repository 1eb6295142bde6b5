import logging

import pytest
from fastapi.testclient import TestClient


@pytest.mark.parametrize(
    ("lat", "lng", "expected_address"),
    [
        (47.61, -122.33, "Seattle, Washington, United States"),
        (69.65, 18.96, "Tromsø, Troms, Norway"),
        (1.29, 103.85, "Singapore"),
    ],
)
def test_a_guest_gets_the_nearest_town(
    client: TestClient, lat: float, lng: float, expected_address: str
) -> None:
    response = client.get("/geocode", params={"lat": lat, "lng": lng})

    assert response.json() == {"address": expected_address}


def test_the_nearest_town_can_be_across_the_antimeridian(client: TestClient) -> None:
    assert client.get("/geocode?lat=-16.80&lng=-179.98").json()["address"].startswith("Savusavu,")


@pytest.mark.parametrize("query", ["lat=-30&lng=-140", "lat=90&lng=0", "lat=-90&lng=180"])
def test_a_remote_position_has_no_address(client: TestClient, query: str) -> None:
    assert client.get(f"/geocode?{query}").json() == {"address": None}


@pytest.mark.parametrize(
    "query", ["lat=91&lng=0", "lat=0&lng=-181", "lat=nan&lng=0", "lat=0&lng=inf", "lat=0"]
)
def test_an_invalid_position_is_refused(client: TestClient, query: str) -> None:
    assert client.get(f"/geocode?{query}").status_code == 422


def test_the_position_is_not_logged(client: TestClient, caplog: pytest.LogCaptureFixture) -> None:
    with caplog.at_level(logging.DEBUG, logger="holdall"):
        client.get("/geocode?lat=47.61&lng=-122.33")

    assert "/geocode" in caplog.text
    assert "47.61" not in caplog.text
