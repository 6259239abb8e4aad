import json
from typing import Any
from uuid import UUID

from longbed.core.context import AppContext
from longbed.core.outbox import Outbox, PendingEvent, PendingTask, Publisher
from longbed.worker.definitions import load_task_definitions

TASK_DEFINITIONS = load_task_definitions()


class RecordingPublisher:
    """Records events and passes them on to Redis. Holds tasks until a test runs them."""

    def __init__(self, redis_publisher: Publisher) -> None:
        self.redis_publisher = redis_publisher
        self.events: list[PendingEvent] = []
        self.tasks: list[PendingTask] = []

    async def publish(self, outbox: Outbox) -> None:
        self.events += outbox.events
        self.tasks += outbox.tasks
        await self.redis_publisher.publish(Outbox(events=outbox.events))

    def get_events(self, audience: UUID | str, event_type: str) -> list[dict[str, Any]]:
        """Return the payloads of `event_type` sent to `audience`: a user id or "ops"."""
        payloads = [json.loads(event.payload) for event in self.events if str(audience) in event.audiences]
        return [payload for payload in payloads if payload["type"] == event_type]

    async def run_tasks(self, context: AppContext) -> None:
        """Run the held tasks that have no countdown, and those that they enqueue."""
        while task := next((task for task in self.tasks if task.countdown_s == 0), None):
            self.tasks.remove(task)
            await TASK_DEFINITIONS[task.name].function(context, *task.arguments)
