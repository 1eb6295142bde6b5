from collections.abc import Callable, Iterator
from concurrent.futures import Future, ThreadPoolExecutor
from contextlib import closing, contextmanager

import psycopg
from httpx2 import Response

from tests.support.processes import wait_until

SELECT_WAITING = """
    SELECT FROM pg_locks JOIN pg_database ON pg_database.oid = database
    WHERE datname = current_database() AND NOT granted
"""


@contextmanager
def stall_before_commit(
    database_url: str, send: Callable[[], Response]
) -> Iterator[Future[Response]]:
    """Yield once the request waits to write the account row, which precedes its commit."""
    with ThreadPoolExecutor(1) as pool, closing(psycopg.connect(database_url)) as blocker:
        blocker.execute("LOCK TABLE accounts IN SHARE MODE")
        response = pool.submit(send)
        wait_until(lambda: blocker.execute(SELECT_WAITING).rowcount)
        yield response
