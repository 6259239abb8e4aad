from rich.progress import BarColumn, Progress, TextColumn, TimeElapsedColumn


def create_progress() -> Progress:
    return Progress(TextColumn("{task.description}"), BarColumn(), TimeElapsedColumn())
