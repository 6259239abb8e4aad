"""JSON log lines on standard output, without personal data or secrets."""

import logging
import sys
import traceback

import structlog
from structlog.typing import EventDict, WrappedLogger

REQUEST_FIELDS = ("method", "route", "status_code", "duration_ms")
# At INFO these log client addresses, or a line for every run of a periodic task.
QUIET_LOGGERS = ("uvicorn", "websockets", "celery", "kombu")


def describe_exception(logger: WrappedLogger, method_name: str, event: EventDict) -> EventDict:
    """Replace exc_info with the types and frames of its chain. A message can quote row values, so none is logged."""
    _, error, _ = event.pop("exc_info", None) or (None, None, None)
    while error is not None:
        frames = traceback.extract_tb(error.__traceback__)
        event.setdefault("exceptions", []).append(
            {"type": type(error).__name__, "frames": [f"{frame.filename}:{frame.lineno}" for frame in frames]}
        )
        error = error.__cause__
    # Celery formats the exception's text into its own message.
    task_details = getattr(event["_record"], "data", None)
    if task_details is not None:
        event["event"] = f"task {task_details['name']} failed"
    return event


def create_log_formatter() -> logging.Formatter:
    return structlog.stdlib.ProcessorFormatter(
        processors=[
            structlog.contextvars.merge_contextvars,
            structlog.stdlib.add_log_level,
            structlog.stdlib.add_logger_name,
            structlog.stdlib.ExtraAdder(REQUEST_FIELDS),
            structlog.processors.TimeStamper(fmt="iso"),
            describe_exception,
            structlog.stdlib.ProcessorFormatter.remove_processors_meta,
            structlog.processors.JSONRenderer(),
        ]
    )


def configure_logging() -> None:
    handler = logging.StreamHandler(sys.stdout)
    handler.setFormatter(create_log_formatter())
    logging.basicConfig(level=logging.INFO, handlers=[handler], force=True)
    for name in QUIET_LOGGERS:
        logging.getLogger(name).setLevel(logging.WARNING)
