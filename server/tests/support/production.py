"""The production entry's processes, started with the commands of docs/deployment.md."""

import json
import re
import secrets
import shlex
import shutil
import socket
import subprocess
import sys
import time
from contextlib import ExitStack, contextmanager

import httpx
from cryptography.fernet import Fernet

from dev.settings import SERVER_DIRECTORY

PUBLIC_URL = "https://whenabouts.example"
WAIT_TIMEOUT_SECONDS = 90
POLL_INTERVAL_SECONDS = 0.05


def wait_until(get_result):
    """Return the first truthy result."""
    deadline = time.monotonic() + WAIT_TIMEOUT_SECONDS
    while not (result := get_result()):
        assert time.monotonic() < deadline, f"no result after {WAIT_TIMEOUT_SECONDS} seconds"
        time.sleep(POLL_INTERVAL_SECONDS)
    return result


def load_documented_commands():
    """Map each process name to its command, from the lines "# api" and so on."""
    page = (SERVER_DIRECTORY.parent / "docs" / "deployment.md").read_text(encoding="utf-8")
    matches = re.findall(r"^# (\w+)\n\.venv/bin/(.+)$", page.replace("\\\n", ""), re.MULTILINE)
    return {name: shlex.split(command) for name, command in matches}


def build_environment(database_url, redis_url, redis_key_prefix):
    return {
        "DATABASE_URL": database_url,
        "REDIS_URL": redis_url,
        "REDIS_KEY_PREFIX": redis_key_prefix,
        "PUBLIC_URL": PUBLIC_URL,
        "SECRET_KEY": secrets.token_hex(32),
        "ENCRYPTION_KEYS": json.dumps([Fernet.generate_key().decode()]),
    }


class ProductionServer:
    """Runs from `directory`, which holds a copy of the package and nothing of `dev/`."""

    def __init__(self, directory, environment):
        shutil.copytree(SERVER_DIRECTORY / "whenabouts", directory / "whenabouts")
        self._directory = directory
        self._log_path = directory / "log"
        self.environment = environment
        with socket.create_server(("127.0.0.1", 0)) as listener:
            self._port = listener.getsockname()[1]
        self.url = f"http://127.0.0.1:{self._port}"
        self.processes = {}

    def create_client(self, **options):
        return httpx.Client(base_url=self.url, timeout=WAIT_TIMEOUT_SECONDS, **options)

    @contextmanager
    def run(self, *process_names):
        with ExitStack() as stack:
            log_file = stack.enter_context(self._log_path.open("a"))
            for name in process_names:
                self.processes[name] = stack.enter_context(self._start_process(name, log_file))
            try:
                if "api" in process_names:
                    wait_until(self.is_accepting_connections)
                yield self
            finally:
                for process in self.processes.values():
                    process.terminate()

    def is_accepting_connections(self):
        with socket.socket() as probe:
            return probe.connect_ex(("127.0.0.1", self._port)) == 0

    def read_log(self):
        return self._log_path.read_text(encoding="utf-8")

    def _start_process(self, name, log_file):
        program, *arguments = load_documented_commands()[name]
        if name == "api":
            arguments += ["--port", str(self._port)]
        return subprocess.Popen(
            [sys.executable, "-m", program, *arguments],
            cwd=self._directory,
            env=self.environment,
            stdout=log_file,
            stderr=log_file,
        )
