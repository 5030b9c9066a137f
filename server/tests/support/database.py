"""A temporary, migrated PostgreSQL database per test process."""

import os
from pathlib import Path
from uuid import uuid4

import pytest
from alembic import command
from alembic.config import Config
from sqlalchemy import create_engine, make_url, text

from dayfold.database import create_database_engine
from dayfold.metadata import metadata

ALEMBIC_CONFIG_PATH = Path(__file__).parents[2] / "alembic.ini"


def build_alembic_config(database_url):
    return Config(ALEMBIC_CONFIG_PATH, attributes={"database_url": database_url})


@pytest.fixture(scope="session")
def database_url():
    server_url = make_url(os.environ.get("DATABASE_URL", "postgresql:///postgres"))
    admin_url = server_url.set(drivername="postgresql+psycopg", database="postgres")
    admin_engine = create_engine(admin_url, isolation_level="AUTOCOMMIT")
    name = f"dayfold_test_{uuid4().hex}"
    url = server_url.set(database=name).render_as_string(hide_password=False)

    with admin_engine.connect() as connection:
        connection.execute(text(f"CREATE DATABASE {name} ENCODING 'UTF8' TEMPLATE template0"))
        try:
            connection.execute(text(f"ALTER DATABASE {name} SET synchronous_commit = off"))
            command.upgrade(build_alembic_config(url), "head")
            yield url
        finally:
            connection.execute(text(f"DROP DATABASE {name} WITH (FORCE)"))
    admin_engine.dispose()


@pytest.fixture(scope="session")
async def shared_engine(database_url):
    engine = create_database_engine(database_url)
    yield engine
    await engine.dispose()


@pytest.fixture
async def engine(shared_engine):
    """The engine, with every table empty."""
    statements = [f'DELETE FROM "{name}"' for name in ["users", *metadata.tables]]
    async with shared_engine.begin() as connection:
        await connection.execute(text(f"DO $$ BEGIN {'; '.join(statements)}; END $$"))
    return shared_engine
