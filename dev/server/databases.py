"""Creates the development database, and temporary ones beside it."""

import os
from collections.abc import Iterator
from contextlib import contextmanager
from uuid import uuid4

import psycopg
from psycopg import sql
from sqlalchemy import make_url

from holdall.database import CONNECT_TIMEOUT_SECONDS, build_dsn

DEFAULT_DATABASE_URL = "postgresql://postgres:postgres@127.0.0.1:5432/holdall_dev"


def get_database_url() -> str:
    return build_dsn(os.environ.get("DATABASE_URL") or DEFAULT_DATABASE_URL)


def replace_database_name(database_url: str, name: str) -> str:
    return make_url(database_url).set(database=name).render_as_string(hide_password=False)


def create_missing_database(database_url: str) -> None:
    name = make_url(database_url).database or ""
    with _connect_as_admin(database_url) as admin:
        if not admin.execute("SELECT FROM pg_database WHERE datname = %s", [name]).rowcount:
            admin.execute(sql.SQL("CREATE DATABASE {}").format(sql.Identifier(name)))


@contextmanager
def create_temporary_database() -> Iterator[str]:
    """Yield the URL of an empty database on the PostgreSQL server that DATABASE_URL names."""
    name = f"holdall_test_{uuid4().hex}"
    database_url = replace_database_name(get_database_url(), name)
    create_missing_database(database_url)
    try:
        yield database_url
    finally:
        with _connect_as_admin(database_url) as admin:
            admin.execute(sql.SQL("DROP DATABASE {} WITH (FORCE)").format(sql.Identifier(name)))


def _connect_as_admin(database_url: str) -> psycopg.Connection:
    return psycopg.connect(
        replace_database_name(database_url, "postgres"),
        autocommit=True,
        connect_timeout=CONNECT_TIMEOUT_SECONDS,
    )
