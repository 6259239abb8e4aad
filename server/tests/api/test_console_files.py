import pytest


@pytest.fixture
def settings(settings, tmp_path):
    directory = tmp_path / "console"
    for name, content in {"index.html": "console", "track/index.html": "tracking", "assets/app.js": "script"}.items():
        (directory / name).parent.mkdir(exist_ok=True)
        (directory / name).write_text(content)
    (tmp_path / "private.txt").write_text("private")
    return settings.model_copy(update={"console_directory": directory})


@pytest.mark.parametrize(
    ("path", "expected_text"),
    [
        ("/console", "console"),
        ("/console/jobs/7f3a", "console"),
        ("/console/track/", "tracking"),
        ("/console/assets/app.js", "script"),
    ],
)
async def test_path_serves_its_file(client, path, expected_text):
    assert (await client.get(path, follow_redirects=True)).text == expected_text


async def test_only_assets_are_cached(client):
    page, asset = await client.get("/console/"), await client.get("/console/assets/app.js")

    assert page.headers["Cache-Control"] == "no-cache"
    assert "immutable" in asset.headers["Cache-Control"]


async def test_missing_asset_is_not_found(client):
    assert (await client.get("/console/assets/old.js")).status_code == 404


async def test_file_outside_directory_is_not_served(client):
    assert (await client.get("/console/assets/%2e%2e/%2e%2e/private.txt")).text != "private"
