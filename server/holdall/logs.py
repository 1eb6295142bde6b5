"""Logging that holds no tokens, codes, coordinates or inventory text."""

import logging
import traceback
from collections.abc import Iterator
from contextlib import contextmanager

logger = logging.getLogger(__name__)


def configure_logging(level: str) -> None:
    logging.basicConfig(level=level, format="%(asctime)s %(levelname)s %(name)s %(message)s")
    # Both log whole URLs: the coordinates of /geocode and the purchase tokens of Google Play.
    logging.getLogger("uvicorn.access").disabled = True
    logging.getLogger("httpx2").setLevel(logging.WARNING)


def describe_exception(error: BaseException) -> str:
    """Return the type and stack of `error` without its message, which can quote user data."""
    stack = "".join(traceback.format_tb(error.__traceback__))
    cause = f"Caused by {describe_exception(error.__cause__)}" if error.__cause__ else ""
    return f"{type(error).__module__}.{type(error).__qualname__}\n{stack}{cause}"


@contextmanager
def log_failure(operation: str) -> Iterator[None]:
    """Log and suppress an exception, so that one failing item does not block those after it."""
    try:
        yield
    except Exception as error:
        logger.error("%s failed: %s", operation, describe_exception(error))
