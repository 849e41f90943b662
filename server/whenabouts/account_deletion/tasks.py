from datetime import timedelta

from whenabouts.account_deletion.erasure import enqueue_due_erasures, erase_account_if_due
from whenabouts.runtime.runtime import TaskDefinition
from whenabouts.runtime.task_queue import TaskName

TASKS = [
    TaskDefinition(TaskName.ENQUEUE_ERASURES, enqueue_due_erasures, timedelta(hours=1)),
    TaskDefinition(TaskName.ERASE_ACCOUNT, erase_account_if_due),
]
