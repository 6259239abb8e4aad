import asyncio

from typer.testing import CliRunner

from longbed.cli.__main__ import app
from tests.maps.quadrant_city import QUADRANT_CITY


async def run_command(settings, request):
    arguments = ["import-metro", "--extract", str(request.extract_path), "--boundary", str(request.boundary_path)]
    arguments += ["--name", request.name, "--timezone", request.timezone]
    environment = {"DATABASE_URL": settings.database_url, "MAP_DIRECTORY": str(settings.map_directory)}
    return await asyncio.to_thread(CliRunner().invoke, app, arguments, env=environment)


async def test_import_metro_prints_summary(context, tmp_path):
    result = await run_command(context.settings, QUADRANT_CITY.write_files(tmp_path))

    assert result.exit_code == 0
    assert "26 addresses" in " ".join(result.output.split())
    assert "1 skipped: addresses with no street" in " ".join(result.output.split())


async def test_import_metro_exits_with_cause_of_failure(context, tmp_path):
    request = QUADRANT_CITY.write_files(tmp_path)
    request.boundary_path.write_text("{}")

    result = await run_command(context.settings, request)

    assert result.exit_code == 1
    assert "Nothing was imported. boundary.geojson: The boundary is not GeoJSON" in result.output
