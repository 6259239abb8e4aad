from sqlalchemy import MetaData

from longbed import domains
from longbed.core.database import Base
from longbed.core.modules import import_submodules


def load_metadata() -> MetaData:
    """Return the tables of every domain's models module."""
    import_submodules(domains, name_suffix=".models")
    return Base.metadata
