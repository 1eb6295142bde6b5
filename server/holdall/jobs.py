"""The periodic jobs. Each is an idempotent sweep, so a lost or repeated run does no harm."""

from collections.abc import Callable, Coroutine
from functools import partial
from typing import NamedTuple

from celery.schedules import crontab
from sqlalchemy import func, select, text
from sqlalchemy.ext.asyncio import AsyncEngine

from holdall.auth.codes import delete_expired_codes
from holdall.auth.sessions import delete_expired_sessions
from holdall.billing.recheck import recheck_subscriptions
from holdall.billing.verifier import PurchaseVerifiers
from holdall.database import create_session
from holdall.media.storage import MediaStorage
from holdall.media.tasks import delete_orphaned_media, delete_queued_media
from holdall.rate_limits import delete_expired_counters
from holdall.sync.tasks import purge_deleted_records

EVERY_FIVE_MINUTES = crontab(minute="*/5")
HOURLY = crontab(minute=2)
DAILY = crontab(minute=7, hour=3)


class Job(NamedTuple):
    schedule: crontab
    run: Callable[[], Coroutine[None, None, None]]


def create_jobs(
    engine: AsyncEngine, storage: MediaStorage, verifiers: PurchaseVerifiers
) -> dict[str, Job]:
    return {
        "expire_credentials": Job(EVERY_FIVE_MINUTES, partial(expire_credentials, engine)),
        "purge_deleted_records": Job(HOURLY, partial(purge_deleted_records, engine)),
        "delete_queued_media": Job(
            EVERY_FIVE_MINUTES, partial(delete_queued_media, engine, storage)
        ),
        "delete_orphaned_media": Job(DAILY, partial(delete_orphaned_media, engine, storage)),
        "recheck_subscriptions": Job(
            EVERY_FIVE_MINUTES, partial(recheck_subscriptions, engine, verifiers)
        ),
        "prune_broker_messages": Job(HOURLY, partial(prune_broker_messages, engine)),
    }


async def expire_credentials(engine: AsyncEngine) -> None:
    for delete_expired in (delete_expired_codes, delete_expired_sessions, delete_expired_counters):
        async with create_session(engine) as session, session.begin():
            await delete_expired(session)


async def prune_broker_messages(engine: AsyncEngine) -> None:
    """Delete the consumed messages that the PostgreSQL broker keeps. Other brokers have none."""
    async with engine.begin() as connection:
        if await connection.scalar(select(func.to_regclass("kombu_message"))):
            await connection.execute(text("DELETE FROM kombu_message WHERE NOT visible"))
