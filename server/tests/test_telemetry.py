import pytest
from fastapi.testclient import TestClient
from opentelemetry import trace


def test_a_request_starts_no_span(client: TestClient, monkeypatch: pytest.MonkeyPatch) -> None:
    """A span would hold the query string, and so the coordinates."""
    tracer_names: list[str] = []

    class RecordingProvider(trace.TracerProvider):
        # The spy ignores the optional parameters, so it does not repeat their signature.
        def get_tracer(self, name: str, *_: object, **__: object) -> trace.Tracer:  # type: ignore[override]
            tracer_names.append(name)
            return trace.NoOpTracer()

    monkeypatch.setattr(trace, "get_tracer_provider", RecordingProvider)

    client.get("/geocode?lat=52.52&lng=13.41").raise_for_status()

    assert tracer_names == []
