import importlib
import pkgutil
from types import ModuleType


def import_submodules(package: ModuleType, *, name_suffix: str = "") -> list[ModuleType]:
    """Import every module below `package` whose dotted name ends with `name_suffix`, in name order."""
    return [
        importlib.import_module(module.name)
        for module in pkgutil.walk_packages(package.__path__, f"{package.__name__}.")
        if not module.ispkg and module.name.endswith(name_suffix)
    ]
