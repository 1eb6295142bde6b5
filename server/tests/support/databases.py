import os
from collections.abc import Iterator
from contextlib import contextmanager
from uuid import uuid4

import psycopg
from psycopg import sql
from sqlalchemy import make_url

from holdall.database import build_dsn

DEFAULT_DATABASE_URL = "postgresql://postgres:postgres@127.0.0.1:5432/holdall_dev"


def replace_database_name(database_url: str, name: str) -> str:
    return make_url(database_url).set(database=name).render_as_string(hide_password=False)


@contextmanager
def create_temporary_database() -> Iterator[str]:
    """Yield the URL of an empty database on the PostgreSQL server that DATABASE_URL names."""
    server_url = build_dsn(os.environ.get("DATABASE_URL", DEFAULT_DATABASE_URL))
    name = f"holdall_test_{uuid4().hex}"
    with psycopg.connect(replace_database_name(server_url, "postgres"), autocommit=True) as admin:
        admin.execute(sql.SQL("CREATE DATABASE {}").format(sql.Identifier(name)))
        try:
            yield replace_database_name(server_url, name)
        finally:
            admin.execute(sql.SQL("DROP DATABASE {} WITH (FORCE)").format(sql.Identifier(name)))
