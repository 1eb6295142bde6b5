"""The server's commands. Run `python -m holdall --help` for the list."""

import argparse
import asyncio
import json
import logging
import sys

import uvicorn
from pydantic import ValidationError

from holdall.app import KEEP_ALIVE_SECONDS, describe_api
from holdall.billing.stores import create_purchase_verifiers
from holdall.database import create_job_engine
from holdall.jobs import create_jobs
from holdall.live.service import MAX_MESSAGE_BYTES
from holdall.logs import configure_logging
from holdall.media.storage import MediaStorage
from holdall.migrate import migrate_database
from holdall.settings import Settings
from holdall.sync.restore import change_all_epochs
from holdall.worker import run_worker


def parse_arguments() -> argparse.Namespace:
    parser = argparse.ArgumentParser(prog="python -m holdall")
    commands = parser.add_subparsers(dest="command", required=True)
    serve = commands.add_parser("serve", help="serve the API and the web app")
    serve.add_argument("--host", default="127.0.0.1")
    serve.add_argument("--port", type=int, default=8000)
    serve.add_argument("--processes", type=int, default=1)
    commands.add_parser("worker", help="run the periodic jobs")
    commands.add_parser("migrate", help="upgrade the database schema")
    commands.add_parser("change-epoch", help="make devices resend their data after a restore")
    commands.add_parser("openapi", help="print the OpenAPI document")
    return parser.parse_args()


def load_settings() -> Settings:
    try:
        return Settings()
    except ValidationError as error:
        sys.exit("\n".join(f"{str(e['loc'][0]).upper()}: {e['msg']}" for e in error.errors()))


def main() -> None:
    arguments = parse_arguments()
    if arguments.command == "openapi":
        print(json.dumps(describe_api(), indent=2))
        return

    settings = load_settings()
    configure_logging(settings.log_level)
    engine = create_job_engine(settings.database_url)
    storage = MediaStorage(settings.media_url)
    match arguments.command:
        case "serve":
            print(f"Serving at http://{arguments.host}:{arguments.port}", flush=True)
            uvicorn.run(
                "holdall.production:create_production_app",
                factory=True,
                host=arguments.host,
                port=arguments.port,
                workers=arguments.processes,
                access_log=False,
                # At INFO, uvicorn logs the client address and the URL of each WebSocket.
                log_level=logging.WARNING,
                timeout_keep_alive=KEEP_ALIVE_SECONDS,
                ws_max_size=MAX_MESSAGE_BYTES,
            )
        case "worker":
            run_worker(settings, create_jobs(engine, storage, create_purchase_verifiers(settings)))
        case "migrate":
            migrate_database(settings.database_url)
        case "change-epoch":
            account_count = asyncio.run(change_all_epochs(engine, storage))
            print(f"Changed the epoch of {account_count} accounts.")


if __name__ == "__main__":
    main()
