from datetime import UTC, datetime


def get_now() -> datetime:
    return datetime.now(UTC)


def format_timestamp(instant: datetime) -> str:
    """Return the wire form of `instant`. Wire forms sort in chronological order."""
    return instant.astimezone(UTC).isoformat(timespec="milliseconds").replace("+00:00", "Z")
