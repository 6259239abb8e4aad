"""Real WebSockets against the app, served on a loopback port."""

import asyncio
import json
import socket
from contextlib import asynccontextmanager

import uvicorn
from websockets.asyncio.client import connect

from longbed.api.socket_hub import open_socket_hub

RECEIVE_TIMEOUT_S = 20


@asynccontextmanager
async def serve_app(app):
    """Yield the URL of the app's socket."""
    server = uvicorn.Server(uvicorn.Config(app, lifespan="off", log_config=None))
    with socket.create_server(("127.0.0.1", 0)) as listener:
        async with open_socket_hub(app.state.context) as app.state.socket_hub:
            serve_task = asyncio.create_task(server.serve([listener]))
            try:
                yield f"ws://127.0.0.1:{listener.getsockname()[1]}/socket"
            finally:
                server.should_exit = True
                await serve_task


def connect_socket(socket_url, token):
    return connect(socket_url, subprotocols=["longbed", token], proxy=None)


@asynccontextmanager
async def open_socket(socket_url, account):
    """Yield a socket that the server has subscribed to the account's events."""
    async with connect_socket(socket_url, account.token) as websocket:
        await receive_event(websocket, "heartbeat.ack")
        yield websocket


async def receive_event(websocket, event_type):
    async with asyncio.timeout(RECEIVE_TIMEOUT_S):
        while (event := json.loads(await websocket.recv()))["type"] != event_type:
            pass
    return event


async def wait_for_close_code(websocket):
    await asyncio.wait_for(websocket.wait_closed(), RECEIVE_TIMEOUT_S)
    return websocket.close_code
