"""Writes the OpenAPI file: python -m longbed.api.openapi OUTPUT_PATH"""

import json
import sys
from pathlib import Path
from typing import Any

from pydantic import TypeAdapter

from longbed.api.app import create_routed_app
from longbed.api.socket_events import ClientEvent, ServerEvent


def build_openapi_document() -> dict[str, Any]:
    """Return the HTTP routes' document, with the socket's events added as schemas."""
    document = create_routed_app().openapi()
    _, event_schemas = TypeAdapter.json_schemas(
        [("down", "serialization", TypeAdapter(ServerEvent)), ("up", "validation", TypeAdapter(ClientEvent))],
        ref_template="#/components/schemas/{model}",
    )
    document["components"]["schemas"] = dict(
        sorted((event_schemas["$defs"] | document["components"]["schemas"]).items())
    )
    return document


if __name__ == "__main__":
    Path(sys.argv[1]).write_text(json.dumps(build_openapi_document(), indent=2) + "\n")
