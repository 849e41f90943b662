"""Overwrites a request's status, for screenshots of states that no API call can hold."""

import argparse
from uuid import UUID

from dev.main import runtime
from whenabouts.runtime.unit_of_work import UnitOfWork
from whenabouts.scheduling.enums import RequestStatus
from whenabouts.scheduling.loading import lock_request

if __name__ == "__main__":
    parser = argparse.ArgumentParser(description=__doc__)
    parser.add_argument("request_id", type=UUID)
    parser.add_argument("status", type=RequestStatus)
    arguments = parser.parse_args()
    with UnitOfWork(runtime) as unit_of_work:
        request = lock_request(unit_of_work, arguments.request_id)
        request.status = arguments.status
        # Beat restarts a search that was enqueued long ago.
        request.search_enqueued_at = unit_of_work.now
