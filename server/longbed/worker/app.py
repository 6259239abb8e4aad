import asyncio
from collections.abc import Callable
from contextlib import AsyncExitStack
from datetime import timedelta
from functools import cached_property
from typing import Any

from celery import Celery

from longbed.core.broker import create_celery_client
from longbed.core.clock import get_current_time
from longbed.core.context import AppContext, Gateways, open_context
from longbed.core.errors import UnavailableError
from longbed.core.settings import Settings
from longbed.worker.definitions import TaskDefinition, load_task_definitions

MAX_TASK_RETRIES = 5
# A task that a stopped worker held is delivered again after this time. Every countdown must be shorter.
VISIBILITY_TIMEOUT_S = 120


class ProcessRuntime:
    """One event loop and one AppContext per worker process, created by its first task and so after the fork."""

    def __init__(self, settings: Settings, gateways: Gateways) -> None:
        self.settings = settings
        self.gateways = gateways
        self.runner = asyncio.Runner()
        self.exit_stack = AsyncExitStack()

    @cached_property
    def context(self) -> AppContext:
        return self.runner.run(self.exit_stack.enter_async_context(open_context(self.settings, self.gateways)))

    def wrap_task(self, definition: TaskDefinition) -> Callable[..., None]:
        def run_task(*arguments: str) -> None:
            self.runner.run(definition.function(self.context, *arguments))

        return run_task


def build_schedule_entry(name: str, *, interval_s: float) -> dict[str, Any]:
    return {
        "task": name,
        # An interval, because crontab entries misfire at clock changes.
        "schedule": interval_s,
        # Due at once: otherwise a beat that restarts more often than interval_s never runs the task.
        "last_run_at": get_current_time() - timedelta(seconds=interval_s),
        # So that no runs pile up in an outage.
        "options": {"expires": interval_s * 5},
    }


def create_worker(settings: Settings, gateways: Gateways) -> Celery:
    celery = create_celery_client(settings)
    celery.conf.broker_transport = "longbed.worker.transport:RestartTolerantTransport"
    celery.conf.broker_transport_options["visibility_timeout"] = VISIBILITY_TIMEOUT_S
    celery.conf.worker_enable_remote_control = False
    runtime = ProcessRuntime(settings, gateways)
    definitions = load_task_definitions()
    for name, definition in definitions.items():
        celery.task(
            name=name,
            autoretry_for=(UnavailableError,) if definition.interval_s is None else (),
            retry_backoff=True,
            max_retries=MAX_TASK_RETRIES,
        )(runtime.wrap_task(definition))
    celery.conf.beat_schedule = {
        name: build_schedule_entry(name, interval_s=definition.interval_s)
        for name, definition in definitions.items()
        if definition.interval_s is not None
    }
    # Every periodic task reads what is due from PostgreSQL, so beat keeps no state file.
    celery.conf.beat_scheduler = "celery.beat:Scheduler"
    return celery
