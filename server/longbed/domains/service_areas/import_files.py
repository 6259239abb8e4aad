"""The files of an import, and what each process loads from them."""

import asyncio
import threading
from collections.abc import Callable
from pathlib import Path
from uuid import UUID

from longbed.core.errors import UnavailableError
from longbed.domains.service_areas.snapshots import AreaSnapshot


class MapUnavailableError(UnavailableError):
    pass


def get_import_directory(map_directory: Path, map_import_id: UUID) -> Path:
    return map_directory / str(map_import_id)


class ImportCache[Value]:
    """Holds one loaded value per area, and replaces it at the first use after a reimport."""

    def __init__(self, load_value: Callable[[Path], Value]) -> None:
        self._load_value = load_value
        self._entries: dict[UUID, tuple[UUID, Value]] = {}
        self._load_lock = threading.Lock()

    async def get_value(self, map_directory: Path, area: AreaSnapshot) -> Value:
        if area.map_import_id is None:
            raise MapUnavailableError(f"service area {area.name!r} has no map import")
        cached_value = self._find_value(area.id, area.map_import_id)
        return cached_value or await asyncio.to_thread(self._load_once, map_directory, area.id, area.map_import_id)

    def _find_value(self, area_id: UUID, map_import_id: UUID) -> Value | None:
        entry = self._entries.get(area_id)
        return entry[1] if entry and entry[0] == map_import_id else None

    def _load_once(self, map_directory: Path, area_id: UUID, map_import_id: UUID) -> Value:
        with self._load_lock:
            if cached_value := self._find_value(area_id, map_import_id):
                return cached_value
            import_directory = get_import_directory(map_directory, map_import_id)
            if not import_directory.is_dir():
                raise MapUnavailableError(f"MAP_DIRECTORY lacks the files of map_import_id={map_import_id}")
            value = self._load_value(import_directory)
            self._entries[area_id] = (map_import_id, value)
            return value
