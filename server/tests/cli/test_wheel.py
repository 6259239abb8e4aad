"""The wheel, installed outside the checkout, as a deployment runs it."""

import asyncio
import json
import os
import subprocess
import sys

import pytest
from httpx import AsyncClient

from benchmarks.harness.processes import find_free_port
from benchmarks.harness.stack import wait_until_ready
from dev.database import build_scratch_database_url, create_database, drop_database
from dev.settings import SERVER_DIRECTORY
from tests.factories.environment import PRODUCTION_ENVIRONMENT


@pytest.fixture
def installation(tmp_path):
    """Yield the options of subprocess.run for the installed package, with an empty database."""
    pip_options = ["--quiet", "--no-deps", "--no-build-isolation", "--no-index", "--target", tmp_path]
    subprocess.run([sys.executable, "-m", "pip", "install", *pip_options, SERVER_DIRECTORY], check=True)
    (tmp_path / "vendor.py").write_text("def create_gateway(settings):\n    return object()\n")
    database_url = build_scratch_database_url("test")
    create_database(database_url)
    overrides = {"DATABASE_URL": database_url, "PAYMENT_GATEWAY": "vendor:create_gateway", "PYTHONPATH": str(tmp_path)}
    yield {"cwd": tmp_path, "env": os.environ | PRODUCTION_ENVIRONMENT | overrides}
    drop_database(database_url)


async def test_installed_wheel_migrates_and_serves(installation):
    command = installation["cwd"] / "bin" / "longbed"
    port = find_free_port()
    await asyncio.to_thread(subprocess.run, [command, "migrate"], check=True, **installation)
    process = await asyncio.create_subprocess_exec(
        command, "api", "--port", str(port), stdout=subprocess.PIPE, **installation
    )
    try:
        await wait_until_ready(f"http://127.0.0.1:{port}")
        async with AsyncClient() as client:
            response = await client.get(f"http://127.0.0.1:{port}/service-areas")
    finally:
        process.terminate()
        log_output, _ = await process.communicate()

    assert response.json() == {"items": [], "nextCursor": None}
    assert json.loads(log_output.splitlines()[-1])["route"] == "/service-areas"
