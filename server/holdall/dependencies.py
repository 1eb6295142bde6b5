"""Dependencies that any endpoint may declare. `create_app` puts their values in `app.state`."""

import asyncio
from collections.abc import AsyncIterator
from typing import Annotated

from fastapi import Depends
from sqlalchemy.ext.asyncio import AsyncEngine, AsyncSession
from starlette.requests import HTTPConnection

from holdall.database import create_session
from holdall.media.storage import MediaStorage
from holdall.settings import Settings


async def get_settings(connection: HTTPConnection) -> Settings:
    settings: Settings = connection.app.state.settings
    return settings


async def get_engine(connection: HTTPConnection) -> AsyncEngine:
    engine: AsyncEngine = connection.app.state.engine
    return engine


async def get_autocommit_engine(connection: HTTPConnection) -> AsyncEngine:
    engine: AsyncEngine = connection.app.state.autocommit_engine
    return engine


async def get_storage(connection: HTTPConnection) -> MediaStorage:
    storage: MediaStorage = connection.app.state.storage
    return storage


async def get_upload_semaphore(connection: HTTPConnection) -> asyncio.Semaphore:
    semaphore: asyncio.Semaphore = connection.app.state.upload_semaphore
    return semaphore


UploadSemaphore = Annotated[asyncio.Semaphore, Depends(get_upload_semaphore)]
Storage = Annotated[MediaStorage, Depends(get_storage)]
AppSettings = Annotated[Settings, Depends(get_settings)]
Engine = Annotated[AsyncEngine, Depends(get_engine)]
AutocommitEngine = Annotated[AsyncEngine, Depends(get_autocommit_engine)]


async def open_transaction(connection: HTTPConnection) -> AsyncIterator[AsyncSession]:
    async with create_session(connection.app.state.engine) as session:
        yield session
        await session.commit()


# The function scope commits before the response is sent, so a failed commit is not acknowledged.
Transaction = Annotated[AsyncSession, Depends(open_transaction, scope="function")]
