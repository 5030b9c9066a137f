from alembic.autogenerate import compare_metadata
from alembic.migration import MigrationContext

from dayfold.metadata import metadata


def list_schema_differences(connection):
    return compare_metadata(MigrationContext.configure(connection), metadata)


async def test_migrated_schema_matches_the_models(engine):
    async with engine.connect() as connection:
        assert await connection.run_sync(list_schema_differences) == []
