from collections.abc import Callable, Iterator
from contextlib import contextmanager
from itertools import count

from rich.progress import BarColumn, Progress, TextColumn, TimeElapsedColumn

OBJECTS_PER_UPDATE = 1000


def create_progress() -> Progress:
    return Progress(TextColumn("{task.description}"), BarColumn(), TimeElapsedColumn())


@contextmanager
def show_step(progress: Progress, description: str) -> Iterator[Callable[[], None]]:
    """Show a step whose length is unknown. The yielded function counts one object, and the count is shown."""
    task_id = progress.add_task(description, total=None)
    object_counter = count(1)

    def count_object() -> None:
        if (object_count := next(object_counter)) % OBJECTS_PER_UPDATE == 0:
            progress.update(task_id, description=f"{description} ({object_count:,} objects)")

    yield count_object
    progress.update(task_id, total=1, completed=1)
