"""Creates the database at DATABASE_URL as a copy of the one at TEMPLATE_DATABASE_URL, for the end-to-end tests."""

import os

from sqlalchemy import text

from dev.database import connect_to_cluster, quote_database_name


def copy_database(*, source_url: str, target_url: str) -> None:
    with connect_to_cluster(target_url) as connection:
        source_name = quote_database_name(connection, source_url)
        target_name = quote_database_name(connection, target_url)
        connection.execute(text(f"CREATE DATABASE {target_name} TEMPLATE {source_name}"))


if __name__ == "__main__":
    copy_database(source_url=os.environ["TEMPLATE_DATABASE_URL"], target_url=os.environ["DATABASE_URL"])
