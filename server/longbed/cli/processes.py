"""The three long-running processes. Each finishes its current work on SIGTERM."""

import uvicorn

from longbed.api.middleware.request_limits import MAX_SOCKET_MESSAGE_BYTES
from longbed.cli.production import create_production_app, create_production_worker, load_gateways, load_settings
from longbed.core.broker import TaskQueue
from longbed.core.logs import configure_logging

GRACEFUL_SHUTDOWN_TIMEOUT_S = 20
# Longer than a load balancer's usual 60 s, so that it never reuses a connection that the server just closed.
KEEP_ALIVE_TIMEOUT_S = 75


def run_api(host: str = "127.0.0.1", port: int = 8000, workers: int = 1) -> None:
    """Serve HTTP and WebSockets."""
    configure_logging()
    # Invalid settings stop the command here; uvicorn would restart a failing worker forever.
    load_gateways(load_settings())
    uvicorn.run(
        f"{create_production_app.__module__}:{create_production_app.__name__}",
        factory=True,
        host=host,
        port=port,
        workers=workers,
        log_config=None,
        access_log=False,
        server_header=False,
        ws_max_size=MAX_SOCKET_MESSAGE_BYTES,
        # Events are small, and each socket would hold its own compressor.
        ws_per_message_deflate=False,
        timeout_keep_alive=KEEP_ALIVE_TIMEOUT_S,
        timeout_graceful_shutdown=GRACEFUL_SHUTDOWN_TIMEOUT_S,
    )


def run_worker(queue: TaskQueue, concurrency: int = 4) -> None:
    """Run the background tasks of QUEUE. Each queue needs at least one worker."""
    options = ["--concurrency", str(concurrency), "--without-gossip", "--without-mingle", "--without-heartbeat"]
    create_production_worker().start(["--quiet", "worker", "--queues", queue.value, *options])


def run_beat() -> None:
    """Enqueue the periodic tasks."""
    create_production_worker().start(["--quiet", "beat"])
