import pytest

from whenabouts.core.events import EventEnvelope, build_event_topic


@pytest.fixture
def run_job(runtime, task_queue, run_tasks):
    """Run a task as beat does, and then the tasks that it causes."""

    def run(name, *arguments):
        task_queue.enqueue(name, arguments, 0)
        run_tasks()

    return run


@pytest.fixture
def read_events(runtime):
    """Return the (type, notification body) pairs that a user was sent since the last call."""
    topic = build_event_topic(runtime.settings)
    subscription = runtime.redis.pubsub()
    subscription.subscribe(topic)
    subscription.get_message(timeout=5)

    def read(user):
        runtime.redis.publish(topic, "end")
        events = []
        while (data := subscription.get_message(timeout=5)["data"]) != b"end":
            envelope = EventEnvelope.model_validate_json(data)
            if user.id in envelope.user_ids:
                notification = envelope.event.notification
                events.append((envelope.event.type, notification.body if notification else None))
        return events

    yield read
    subscription.close()
