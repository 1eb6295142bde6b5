"""The server's development entry point. startServer.ts runs it."""

import argparse
import asyncio
import gc
import logging
import os
import signal
import socket
import subprocess
import sys
from collections.abc import Iterator
from contextlib import ExitStack, contextmanager
from pathlib import Path
from tempfile import TemporaryDirectory

import psycopg
import uvicorn
from sqlalchemy.exc import ArgumentError

from dev.server.app import build_environment, create_dev_app
from dev.server.databases import (
    create_missing_database,
    create_temporary_database,
    get_database_url,
)
from dev.server.inbox import Inbox
from dev.server.seeds import Seeder
from holdall.app import KEEP_ALIVE_SECONDS
from holdall.database import create_job_engine, create_session
from holdall.logs import configure_logging
from holdall.media.storage import MediaStorage
from holdall.migrate import migrate_database
from holdall.settings import Settings

DEFAULT_MEDIA_DIRECTORY = Path(__file__).parents[2] / ".local" / "media"


def parse_arguments() -> argparse.Namespace:
    parser = argparse.ArgumentParser(prog="python -m dev.server")
    parser.add_argument("--port", type=int, default=8000, help="0 picks a free port")
    parser.add_argument(
        "--temporary",
        action="store_true",
        help="use an empty database and media directory, without test logins or a worker",
    )
    return parser.parse_args()


def prepare_storage(stack: ExitStack, is_temporary: bool) -> tuple[str, Path]:
    """Return the URL of a migrated database, and the media directory."""
    try:
        if is_temporary:
            database_url = stack.enter_context(create_temporary_database())
            media_directory = Path(stack.enter_context(TemporaryDirectory(prefix="holdall-")))
        else:
            database_url = get_database_url()
            create_missing_database(database_url)
            media_directory = Path(os.environ.get("MEDIA_DIRECTORY", DEFAULT_MEDIA_DIRECTORY))
    except (psycopg.Error, ArgumentError) as error:
        reason = str(error).splitlines()[0]
        sys.exit(
            f"Cannot reach PostgreSQL. Start it, or set DATABASE_URL to its address ({reason})"
        )
    migrate_database(database_url)
    return database_url, media_directory.resolve()


def bind_port(port: int) -> socket.socket:
    try:
        return socket.create_server(("127.0.0.1", port))
    except OSError as error:
        sys.exit(f"The server cannot listen on port {port}: {error.strerror}")


async def seed_test_logins(settings: Settings, media_directory: Path) -> None:
    engine = create_job_engine(settings.database_url)
    async with create_session(engine) as session, session.begin():
        storage = MediaStorage(settings.media_url)
        await Seeder(session, storage, media_directory).create_missing_logins()


@contextmanager
def start_worker() -> Iterator[None]:
    # The jobs are idempotent, so the worker and its scheduler are killed as one process group.
    command = [sys.executable, "-m", "holdall", "worker"]
    environment = os.environ | {"LOG_LEVEL": "WARNING"}
    with subprocess.Popen(command, env=environment, start_new_session=True) as worker:
        try:
            yield
        finally:
            os.killpg(worker.pid, signal.SIGKILL)


def print_code(email: str, code: str) -> None:
    print(f"Sign-in code for {email}: {code}", flush=True)


def main() -> None:
    arguments = parse_arguments()
    configure_logging("WARNING")
    # uvicorn raises the signal again after it shuts down. Exiting normally runs the clean-up.
    for signal_number in (signal.SIGINT, signal.SIGTERM, signal.SIGHUP):
        signal.signal(signal_number, lambda *_: sys.exit(0))

    with ExitStack() as stack:
        listener = stack.enter_context(bind_port(arguments.port))
        port = listener.getsockname()[1]
        database_url, media_directory = prepare_storage(stack, arguments.temporary)
        inbox = Inbox(on_code=None if arguments.temporary else print_code)
        smtp_port = stack.enter_context(inbox.listen_for_mail())
        os.environ.update(
            build_environment(database_url, media_directory.as_uri(), port, smtp_port)
        )
        settings = Settings(_env_file=None)
        if not arguments.temporary:
            asyncio.run(seed_test_logins(settings, media_directory))
            stack.enter_context(start_worker())

        app = create_dev_app(settings, inbox, media_directory)
        gc.freeze()  # As in holdall.production.
        config = uvicorn.Config(
            app,
            log_level=logging.WARNING,
            access_log=False,
            timeout_keep_alive=KEEP_ALIVE_SECONDS,
            timeout_graceful_shutdown=2,
        )
        print(f"Server listening at http://127.0.0.1:{port}", flush=True)
        uvicorn.Server(config).run(sockets=[listener])


if __name__ == "__main__":
    main()
