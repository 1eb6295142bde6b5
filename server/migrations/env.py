import os

from alembic import context
from sqlalchemy import NullPool, create_engine

from holdall.database import build_url
from holdall.models import metadata


def include_name(name: str | None, kind: str, _parent_names: object) -> bool:
    """Exclude the tables that Celery's broker creates."""
    return not (kind == "table" and str(name).startswith("kombu_"))


database_url = context.config.attributes.get("database_url") or os.environ["DATABASE_URL"]
engine = create_engine(build_url(database_url, "postgresql+psycopg"), poolclass=NullPool)

with engine.connect() as connection:
    context.configure(connection=connection, target_metadata=metadata, include_name=include_name)
    with context.begin_transaction():
        context.run_migrations()
