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
from sqlalchemy import text

from dev.settings import SERVER_DIRECTORY
from whenabouts.core.database import create_session_factory

PUBLIC_URL = "https://whenabouts.example"
LOOPBACK_ONLY_DIRECTORY = SERVER_DIRECTORY / "tests" / "support" / "loopback_only"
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


def build_environment(storage_settings):
    return {
        "DATABASE_URL": storage_settings.database_url,
        "REDIS_URL": storage_settings.redis_url,
        "REDIS_KEY_PREFIX": storage_settings.redis_key_prefix,
        "PUBLIC_URL": PUBLIC_URL,
        "SECRET_KEY": secrets.token_hex(32),
        "ENCRYPTION_KEYS": json.dumps([Fernet.generate_key().decode()]),
    }


@contextmanager
def refuse_outbound_messages(storage_settings):
    """Make every write of one fail with an IntegrityError, whose detail quotes the whole row."""
    session_factory = create_session_factory(storage_settings)
    with session_factory.begin() as session:
        session.execute(text("ALTER TABLE outbound_messages ADD CHECK (false) NOT VALID"))
    yield
    with session_factory.begin() as session:
        session.execute(
            text("ALTER TABLE outbound_messages DROP CONSTRAINT outbound_messages_check")
        )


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

    def read_log_entries(self):
        """Skip libraries' plain-text notices, and a last line that is still being written."""
        *lines, _ = self.read_log().split("\n")
        return [json.loads(line) for line in lines if line.startswith("{")]

    def wait_for_log_entry(self, **fields):
        """Return the first entry that has `fields`."""
        return wait_until(
            lambda: next(
                (entry for entry in self.read_log_entries() if fields.items() <= entry.items()),
                None,
            )
        )

    def _start_process(self, name, log_file):
        program, *arguments = load_documented_commands()[name]
        if name == "api":
            arguments += ["--port", str(self._port)]
        module_arguments = [] if program == "python" else ["-m", program]
        return subprocess.Popen(
            [sys.executable, *module_arguments, *arguments],
            cwd=self._directory,
            env=self.environment | {"PYTHONPATH": str(LOOPBACK_ONLY_DIRECTORY)},
            stdout=log_file,
            stderr=log_file,
        )
