"""Creates and migrates the development database: `python -m dev.prepare [--reset]`."""

import argparse
import shutil
import sys

import psycopg
from alembic import command
from alembic.config import Config
from psycopg import sql
from redis import Redis, RedisError
from sqlalchemy import make_url

from dev.stack import SERVER_DIRECTORY, Stack, load_stack

CONNECT_TIMEOUT_SECONDS = 3


def connect_to_postgres(stack: Stack) -> psycopg.Connection:
    url = make_url(stack.database_url)
    maintenance_url = url.set(drivername="postgresql", database="postgres")
    return psycopg.connect(
        maintenance_url.render_as_string(hide_password=False),
        autocommit=True,
        connect_timeout=CONNECT_TIMEOUT_SECONDS,
    )


def create_database(stack: Stack, should_reset: bool) -> bool:
    """Return whether a new database was created."""
    name = make_url(stack.database_url).database or ""
    identifier = sql.Identifier(name)
    with connect_to_postgres(stack) as connection:
        if should_reset:
            connection.execute(
                sql.SQL("DROP DATABASE IF EXISTS {} WITH (FORCE)").format(identifier)
            )
        if connection.execute("SELECT 1 FROM pg_database WHERE datname = %s", [name]).fetchone():
            return False
        statement = sql.SQL("CREATE DATABASE {} ENCODING 'UTF8' TEMPLATE template0")
        connection.execute(statement.format(identifier))
        return True


def prepare_stack(stack: Stack, should_reset: bool) -> None:
    redis = Redis.from_url(stack.redis_url, socket_connect_timeout=CONNECT_TIMEOUT_SECONDS)
    redis.ping()
    is_new_database = create_database(stack, should_reset)
    if should_reset:
        redis.flushdb()
        shutil.rmtree(stack.state_directory, ignore_errors=True)
    if not is_new_database and not stack.state_directory.exists():
        print("The database exists but the emulators' state does not. Use --reset to start over.")
    stack.state_directory.mkdir(parents=True, exist_ok=True)

    attributes = {"database_url": stack.database_url}
    command.upgrade(Config(SERVER_DIRECTORY / "alembic.ini", attributes=attributes), "head")


def main() -> None:
    parser = argparse.ArgumentParser(description=__doc__)
    parser.add_argument(
        "--reset",
        action="store_true",
        help="drop the database, and clear the Redis index and the emulators' state",
    )
    try:
        prepare_stack(load_stack(), parser.parse_args().reset)
    except psycopg.Error as error:
        sys.exit(f"Cannot use PostgreSQL; check DATABASE_URL: {str(error).splitlines()[0]}")
    except RedisError as error:
        sys.exit(f"Cannot use Redis; check REDIS_URL: {error}")


if __name__ == "__main__":
    main()
