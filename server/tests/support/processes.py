"""Runs the production commands and other programs as child processes."""

import json
import os
import signal
import socket
import subprocess
import sys
import time
from collections.abc import Callable, Iterator
from contextlib import contextmanager, suppress
from pathlib import Path
from typing import IO, NamedTuple

from httpx2 import Client, TransportError
from websockets.sync.client import ClientConnection, connect

from tests.support.devices import Device

SERVER_DIRECTORY = Path(__file__).parents[2]
TIMEOUT_SECONDS = 90
POLL_INTERVAL_SECONDS = 0.05

Log = IO[bytes] | int | None


def wait_until(condition: Callable[[], object]) -> None:
    deadline = time.monotonic() + TIMEOUT_SECONDS
    while not condition():
        if time.monotonic() > deadline:
            raise TimeoutError(f"condition stayed false for {TIMEOUT_SECONDS} s")
        time.sleep(POLL_INTERVAL_SECONDS)


def find_free_port() -> int:
    with socket.create_server(("127.0.0.1", 0)) as listener:
        return int(listener.getsockname()[1])


def is_serving(client: Client, path: str = "/health") -> bool:
    try:
        return client.get(path).is_success
    except TransportError:
        return False


@contextmanager
def start_module(
    arguments: list[str], environment: dict[str, str], log: Log = None
) -> Iterator[subprocess.Popen[bytes]]:
    """Run `python -m <arguments>`, and kill it with its children on exit."""
    with subprocess.Popen(
        [sys.executable, "-m", *arguments],
        cwd=SERVER_DIRECTORY,
        env=os.environ | environment,
        stdout=log,
        stderr=log,
        start_new_session=True,
    ) as process:
        try:
            yield process
        finally:
            with suppress(ProcessLookupError):
                os.killpg(process.pid, signal.SIGKILL)


def run_module(
    arguments: list[str], environment: dict[str, str]
) -> subprocess.CompletedProcess[str]:
    return subprocess.run(
        [sys.executable, "-m", *arguments],
        cwd=SERVER_DIRECTORY,
        env=os.environ | environment,
        capture_output=True,
        text=True,
        timeout=TIMEOUT_SECONDS,
    )


class ApiProcess(NamedTuple):
    process: subprocess.Popen[bytes]
    client: Client
    socket_url: str

    @contextmanager
    def open_socket(self, device: Device) -> Iterator[ClientConnection]:
        with connect(self.socket_url) as connection:
            connection.send(json.dumps({"deviceId": device.id, "token": device.user.token}))
            assert receive_event(connection) == "ready"
            yield connection


def receive_event(connection: ClientConnection) -> str:
    return str(json.loads(connection.recv(TIMEOUT_SECONDS))["type"])


@contextmanager
def start_api(environment: dict[str, str], log: Log = None) -> Iterator[ApiProcess]:
    """Run the production entry point on a free loopback port."""
    port = find_free_port()
    arguments = ["holdall", "serve", f"--port={port}"]
    with (
        start_module(arguments, environment, log) as process,
        Client(base_url=f"http://127.0.0.1:{port}", timeout=TIMEOUT_SECONDS) as client,
    ):
        wait_until(lambda: process.poll() is not None or is_serving(client))
        assert process.poll() is None, "the API process exited"
        yield ApiProcess(process, client, f"ws://127.0.0.1:{port}/sync/live")
