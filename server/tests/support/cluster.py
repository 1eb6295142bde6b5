"""A PostgreSQL cluster that a test may stop, unlike the one that DATABASE_URL names."""

import os
import shutil
import subprocess
from collections.abc import Iterator
from contextlib import contextmanager
from pathlib import Path
from tempfile import TemporaryDirectory
from typing import Literal

from tests.support.processes import TIMEOUT_SECONDS, find_free_port

ShutdownMode = Literal["fast", "immediate"]

# PostgreSQL refuses to run as root.
CLUSTER_USER = "postgres" if os.geteuid() == 0 else None


def find_program_directory() -> Path | None:
    """Return the directory of initdb and pg_ctl, or None if no server is installed."""
    if shutil.which("pg_config") is None:
        return None
    directory = Path(subprocess.check_output(["pg_config", "--bindir"], text=True).strip())
    return directory if (directory / "initdb").exists() else None


class Cluster:
    def __init__(self, program_directory: Path, data_directory: Path) -> None:
        self._program_directory = program_directory
        self._data_directory = data_directory
        self._port = find_free_port()
        self.url = f"postgresql://postgres@127.0.0.1:{self._port}/postgres"

    @property
    def is_running(self) -> bool:
        return (self._data_directory / "postmaster.pid").exists()

    def create_files(self) -> None:
        options = ["--username=postgres", "--auth=trust", "--encoding=UTF8", "--no-locale"]
        self._run_program("initdb", *options, "--no-sync")

    def start_server(self) -> None:
        options = f"-h 127.0.0.1 -p {self._port} -k ''"
        self._run_program("pg_ctl", "start", f"--options={options}", "--log=server.log")

    def stop_server(self, mode: ShutdownMode) -> None:
        self._run_program("pg_ctl", "stop", f"--mode={mode}")

    def _run_program(self, name: str, *arguments: str) -> None:
        subprocess.run(
            [self._program_directory / name, *arguments, f"--pgdata={self._data_directory}"],
            cwd=self._data_directory,
            user=CLUSTER_USER,
            check=True,
            timeout=TIMEOUT_SECONDS,
        )


@contextmanager
def start_cluster(program_directory: Path) -> Iterator[Cluster]:
    # Not pytest's tmp_path, whose parent only its owner can enter.
    with TemporaryDirectory() as data_directory:
        if CLUSTER_USER:
            shutil.chown(data_directory, CLUSTER_USER)
        cluster = Cluster(program_directory, Path(data_directory))
        cluster.create_files()
        try:
            cluster.start_server()
            yield cluster
        finally:
            if cluster.is_running:
                cluster.stop_server("immediate")
