from collections.abc import Callable, Coroutine
from dataclasses import dataclass
from functools import cache
from typing import Any

from longbed.core.modules import import_submodules
from longbed.worker import tasks


@dataclass(frozen=True)
class TaskDefinition:
    """An idempotent coroutine that takes the AppContext and string arguments. Its function name is the task name."""

    function: Callable[..., Coroutine[Any, Any, None]]
    # Beat runs the task at this interval; None for a task that is only enqueued.
    interval_s: float | None = None

    @property
    def name(self) -> str:
        return self.function.__name__


@cache
def load_task_definitions() -> dict[str, TaskDefinition]:
    """Return the TASKS of every module in longbed.worker.tasks, by name."""
    return {definition.name: definition for module in import_submodules(tasks) for definition in module.TASKS}
