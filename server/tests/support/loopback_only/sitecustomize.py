"""Keeps a process under test from looking up a real provider, should it ignore its settings.

Python imports this module at start-up when its directory is on PYTHONPATH.
"""

import os
import socket
import sys
from urllib.parse import urlsplit

STORAGE_HOSTS = {urlsplit(os.environ[name]).hostname for name in ("DATABASE_URL", "REDIS_URL")}
ALLOWED_HOSTS = {"127.0.0.1", "::1", "localhost", socket.gethostname(), None, *STORAGE_HOSTS}


def refuse_other_hosts(event, arguments):
    if event == "socket.getaddrinfo" and arguments[0] not in ALLOWED_HOSTS:
        raise socket.gaierror(f"host={arguments[0]} is not in ALLOWED_HOSTS")


sys.addaudithook(refuse_other_hosts)
