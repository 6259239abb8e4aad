"""The production entry: settings from the environment, and gateways from the import paths in them."""

import gc
import pkgutil
from typing import Any

from celery import Celery
from fastapi import FastAPI
from pydantic import ValidationError

from longbed.api.app import create_app
from longbed.core.context import Gateways
from longbed.core.email import SmtpEmailGateway
from longbed.core.logs import configure_logging
from longbed.core.settings import Settings
from longbed.domains.routing.osrm_gateway import OsrmRoutingGateway
from longbed.worker.app import create_worker

GC_ALLOCATION_THRESHOLD = 10_000


def load_settings() -> Settings:
    try:
        return Settings()
    except ValidationError as error:
        problems = [f"{str(detail['loc'][0]).upper()}: {detail['msg']}" for detail in error.errors()]
        raise SystemExit("\n  ".join(["The settings are invalid:", *problems])) from None


def load_gateway(settings: Settings, *, variable_name: str, import_path: str | None) -> Any:  # noqa: ANN401
    if import_path is None:
        raise SystemExit(f"{variable_name} is not set. Set it to the import path of a factory, as module:function.")
    try:
        create_gateway = pkgutil.resolve_name(import_path)
    except (ImportError, AttributeError, ValueError) as error:
        raise SystemExit(f"{variable_name}={import_path} cannot be imported: {error}") from None
    return create_gateway(settings)


def load_gateways(settings: Settings) -> Gateways:
    push_path = settings.push_gateway
    return Gateways(
        payment=load_gateway(settings, variable_name="PAYMENT_GATEWAY", import_path=settings.payment_gateway),
        push=load_gateway(settings, variable_name="PUSH_GATEWAY", import_path=push_path) if push_path else None,
        routing=OsrmRoutingGateway(settings.map_directory),
        email=SmtpEmailGateway(settings),
    )


def create_production_app() -> FastAPI:
    configure_logging()
    settings = load_settings()
    app = create_app(settings, load_gateways(settings))
    # A full collection stops every socket of the process. Freezing leaves the loaded modules out of it, and the
    # threshold lets the objects of a request or a ping die before they count toward one.
    gc.collect()
    gc.freeze()
    gc.set_threshold(GC_ALLOCATION_THRESHOLD)
    return app


def create_production_worker() -> Celery:
    configure_logging()
    settings = load_settings()
    worker = create_worker(settings, load_gateways(settings))
    worker.conf.worker_hijack_root_logger = False
    return worker
