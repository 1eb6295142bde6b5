from collections.abc import Iterator
from datetime import timedelta
from pathlib import Path

import pytest
from fastapi import FastAPI
from fastapi.testclient import TestClient
from sqlalchemy import Connection, create_engine
from sqlalchemy.ext.asyncio import AsyncEngine

from dev.server.app import SECRET_KEY, build_environment
from dev.server.databases import create_temporary_database
from dev.server.inbox import Inbox
from holdall.app import create_app
from holdall.billing.verifier import PurchaseVerifiers
from holdall.clock import get_now
from holdall.database import build_url, create_job_engine
from holdall.media.storage import MediaStorage
from holdall.models import metadata
from holdall.settings import Settings
from tests.support.accounts import User, set_account_columns, sign_in
from tests.support.devices import Device

PUBLIC_URL = "https://holdall.example.com"


@pytest.fixture(scope="session")
def database_url() -> Iterator[str]:
    with create_temporary_database() as url:
        yield url


@pytest.fixture(scope="session")
def shared_connection(database_url: str) -> Iterator[Connection]:
    engine = create_engine(
        build_url(database_url, "postgresql+psycopg"), isolation_level="AUTOCOMMIT"
    )
    metadata.create_all(engine)
    with engine.connect() as connection:
        yield connection
    engine.dispose()


@pytest.fixture
def database(shared_connection: Connection) -> Connection:
    """An autocommit connection to the test database, whose tables are empty."""
    for table in reversed(metadata.sorted_tables):
        shared_connection.execute(table.delete())
    return shared_connection


@pytest.fixture
def job_engine(database: Connection, database_url: str) -> AsyncEngine:
    """An engine for `asyncio.run(job(job_engine))`."""
    return create_job_engine(database_url)


@pytest.fixture
def media_directory(tmp_path: Path) -> Path:
    return tmp_path / "media"


@pytest.fixture
def settings(
    database: Connection, database_url: str, media_directory: Path, tmp_path: Path
) -> Settings:
    return Settings(
        _env_file=None,
        database_url=database_url,
        secret_key=SECRET_KEY,
        public_url=PUBLIC_URL,
        media_url=media_directory.as_uri(),
        web_directory=tmp_path / "web",
        mail_sender="Holdall <sign-in@example.com>",
        smtp_host="127.0.0.1",
        smtp_security="none",
    )


@pytest.fixture
def inbox() -> Inbox:
    return Inbox()


@pytest.fixture
def storage(settings: Settings) -> MediaStorage:
    return MediaStorage(settings.media_url)


@pytest.fixture
def purchase_verifiers() -> PurchaseVerifiers:
    return {}


@pytest.fixture
def app(
    settings: Settings,
    inbox: Inbox,
    storage: MediaStorage,
    purchase_verifiers: PurchaseVerifiers,
) -> FastAPI:
    return create_app(
        settings, mailer=inbox, storage=storage, purchase_verifiers=purchase_verifiers
    )


@pytest.fixture
def client(app: FastAPI) -> Iterator[TestClient]:
    with TestClient(app, base_url=PUBLIC_URL) as test_client:
        yield test_client


@pytest.fixture
def user(client: TestClient, inbox: Inbox) -> User:
    return sign_in(client, inbox, "owner@example.com")


@pytest.fixture
def other_user(client: TestClient, inbox: Inbox) -> User:
    return sign_in(client, inbox, "other@example.com")


@pytest.fixture
def phone(client: TestClient, user: User) -> Device:
    return Device(client, user)


@pytest.fixture
def tablet(client: TestClient, inbox: Inbox, user: User) -> Device:
    """A second device of `user`, with a session of its own."""
    return Device(client, sign_in(client, inbox, user.email))


@pytest.fixture
def plus_plan(database: Connection, user: User) -> None:
    set_account_columns(database, user, plus_expires_at=get_now() + timedelta(days=365))


@pytest.fixture
def environment(
    database: Connection, database_url: str, media_directory: Path, inbox: Inbox
) -> Iterator[dict[str, str]]:
    """The settings of a child process, whose mail reaches `inbox` by SMTP."""
    with inbox.listen_for_mail() as smtp_port:
        yield build_environment(database_url, media_directory.as_uri(), 80, smtp_port)
