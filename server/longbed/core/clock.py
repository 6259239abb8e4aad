from datetime import UTC, datetime


def get_current_time() -> datetime:
    """Return the server's time. Deadlines never use PostgreSQL's now(), so that tests can move one clock."""
    return datetime.now(UTC)
