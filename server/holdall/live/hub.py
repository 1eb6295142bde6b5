"""Passes account events from PostgreSQL to the sockets of this process."""

import asyncio
import logging
from collections import defaultdict
from collections.abc import AsyncIterator, Iterator
from contextlib import asynccontextmanager, contextmanager, suppress
from dataclasses import dataclass, field

import asyncpg

from holdall.database import CONNECT_TIMEOUT_SECONDS, build_dsn
from holdall.live.events import CHANNEL, AccountEvent

logger = logging.getLogger(__name__)

RECONNECT_DELAY_SECONDS = 1
PING_INTERVAL_SECONDS = 30


@dataclass(eq=False)
class Subscriber:
    """One socket's pending events. Events of one kind coalesce, so a slow socket costs nothing."""

    device_id: str
    _kinds: set[str] = field(default_factory=set)
    _has_events: asyncio.Event = field(default_factory=asyncio.Event)

    def add_event(self, kind: str) -> None:
        self._kinds.add(kind)
        self._has_events.set()

    async def take_events(self) -> set[str]:
        await self._has_events.wait()
        self._has_events.clear()
        kinds, self._kinds = self._kinds, set()
        return kinds


class Hub:
    def __init__(self) -> None:
        self._subscribers: defaultdict[str, set[Subscriber]] = defaultdict(set)

    @contextmanager
    def subscribe_to_account(self, account_id: str, device_id: str) -> Iterator[Subscriber]:
        subscriber = Subscriber(device_id)
        self._subscribers[account_id].add(subscriber)
        try:
            yield subscriber
        finally:
            self._subscribers[account_id].remove(subscriber)
            if not self._subscribers[account_id]:
                del self._subscribers[account_id]

    def dispatch_event(self, event: AccountEvent) -> None:
        for subscriber in self._subscribers.get(event.account_id, ()):
            if subscriber.device_id != event.source_device_id:
                subscriber.add_event(event.kind)

    @asynccontextmanager
    async def listen_for_events(self, database_url: str) -> AsyncIterator[None]:
        """Receive events in the background. Entering waits for the first connection attempt."""
        has_attempted = asyncio.Event()
        task = asyncio.create_task(self._listen_forever(build_dsn(database_url), has_attempted))
        await has_attempted.wait()
        try:
            yield
        finally:
            task.cancel()
            with suppress(asyncio.CancelledError):
                await task

    async def _listen_forever(self, dsn: str, has_attempted: asyncio.Event) -> None:
        while True:
            try:
                await self._listen_until_disconnect(dsn, has_attempted)
            except (OSError, asyncpg.PostgresError, asyncpg.InterfaceError) as error:
                logger.warning("The LISTEN connection failed: %s", type(error).__name__)
            finally:
                has_attempted.set()
            await asyncio.sleep(RECONNECT_DELAY_SECONDS)

    async def _listen_until_disconnect(self, dsn: str, has_attempted: asyncio.Event) -> None:
        connection = await asyncpg.connect(dsn, timeout=CONNECT_TIMEOUT_SECONDS)
        try:
            is_closed = asyncio.Event()
            connection.add_termination_listener(lambda _: is_closed.set())
            await connection.add_listener(CHANNEL, self._handle_notification)
            has_attempted.set()

            # LISTEN replays nothing, so assume that each socket missed an event of each kind.
            for account_id in self._subscribers:
                self.dispatch_event(AccountEvent(kind="revocation", account_id=account_id))
                self.dispatch_event(AccountEvent(kind="change", account_id=account_id))

            # Only a query reveals a connection that was dropped without a FIN.
            while not is_closed.is_set():
                try:
                    await asyncio.wait_for(is_closed.wait(), PING_INTERVAL_SECONDS)
                except TimeoutError:
                    await connection.execute("SELECT 1", timeout=CONNECT_TIMEOUT_SECONDS)
        finally:
            connection.terminate()

    def _handle_notification(
        self, _connection: object, _pid: int, _channel: str, payload: object
    ) -> None:
        self.dispatch_event(AccountEvent.model_validate_json(str(payload)))
