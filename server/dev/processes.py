"""Runs server processes on loopback, for tests and benchmarks."""

import os
import signal
import socket
import subprocess
import sys
import time
from collections.abc import Iterator, Mapping
from contextlib import contextmanager, suppress
from dataclasses import dataclass
from pathlib import Path

SERVER_DIRECTORY = Path(__file__).parent.parent
LOOPBACK_HOST = "127.0.0.1"
STARTUP_TIMEOUT_SEC = 120
POLL_INTERVAL_SEC = 0.05


@dataclass(frozen=True)
class ApiProcess:
    pid: int
    port: int

    @property
    def url(self) -> str:
        return f"http://{LOOPBACK_HOST}:{self.port}"


@contextmanager
def start_module(command: str, environment: Mapping[str, str]) -> Iterator[subprocess.Popen[bytes]]:
    """Runs `python -m <command>` in its own process group, and kills the group on exit."""
    with subprocess.Popen(
        [sys.executable, "-m", *command.split()],
        cwd=SERVER_DIRECTORY,
        env={**os.environ, **environment},
        process_group=0,
    ) as process:
        try:
            yield process
        finally:
            # macOS raises PermissionError for a group whose only process has exited.
            with suppress(ProcessLookupError, PermissionError):
                os.killpg(process.pid, signal.SIGKILL)


@contextmanager
def start_api(command: str, environment: Mapping[str, str]) -> Iterator[ApiProcess]:
    """Runs `command` with a free API_PORT, and waits until it accepts connections."""
    port = find_free_port()
    address = {"API_HOST": LOOPBACK_HOST, "API_PORT": str(port)}
    with start_module(command, {**environment, **address}) as process:
        deadline = time.monotonic() + STARTUP_TIMEOUT_SEC
        while not _is_listening(port):
            if process.poll() is not None or time.monotonic() > deadline:
                raise RuntimeError(f"command={command!r} did not listen on port={port}")
            time.sleep(POLL_INTERVAL_SEC)
        yield ApiProcess(process.pid, port)


def find_free_port() -> int:
    with socket.create_server((LOOPBACK_HOST, 0)) as server:
        return int(server.getsockname()[1])


def _is_listening(port: int) -> bool:
    with socket.socket() as client:
        return client.connect_ex((LOOPBACK_HOST, port)) == 0
