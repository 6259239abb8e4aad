"""The dev entry of the API: uvicorn dev.api:app"""

from dev import routes
from dev.gateways import create_dev_gateways
from dev.settings import load_dev_settings
from longbed.api.app import create_app
from longbed.core.modules import import_submodules

settings = load_dev_settings()
app = create_app(settings, create_dev_gateways(settings))
for module in import_submodules(routes):
    app.include_router(module.router)
