import asyncio
import logging
import os
import socket
from uuid import uuid4

import httpx2
import pytest
import structlog
import uvicorn
from cryptography.fernet import Fernet

from dayfold.application import define_api
from dayfold.auth.sessions import create_session_token
from dayfold.context import Runtime
from dayfold.runtime import create_redis_client
from dayfold.settings import Settings
from dayfold.users.service import create_user, find_user_by_email
from tests.support.clock import FrozenClock
from tests.support.job_queue import ManualJobQueue

pytest_plugins = ["tests.support.database", "tests.support.emulators"]

API_URL = "https://api.dayfold.example"
USER_EMAIL = "mia@example.com"
REDIS_URL = os.environ.get("REDIS_URL", "redis://127.0.0.1:6379/15")

structlog.configure(wrapper_class=structlog.make_filtering_bound_logger(logging.WARNING))


@pytest.fixture
def clock():
    return FrozenClock()


@pytest.fixture
def settings(database_url, service_settings):
    return Settings(
        database_url=database_url,
        redis_url=REDIS_URL,
        redis_key_prefix=f"dayfold-test:{uuid4().hex}:",
        public_url=API_URL,
        terms_url="https://dayfold.example/terms",
        privacy_policy_url="https://dayfold.example/privacy",
        signing_key="signing-key-for-tests-0123456789",
        encryption_keys=[Fernet.generate_key().decode()],
        **service_settings,
    )


@pytest.fixture
async def redis(settings):
    async with create_redis_client(settings) as client:
        yield client
        if keys := await client.keys(f"{settings.redis_key_prefix}*"):
            await client.delete(*keys)


@pytest.fixture
def runtime(settings, clock, engine, redis, integrations):
    job_queue = ManualJobQueue(clock)
    job_queue.runtime = Runtime(settings, clock, engine, redis, job_queue, integrations)
    return job_queue.runtime


@pytest.fixture
def jobs(runtime):
    return runtime.job_queue


@pytest.fixture
async def context(runtime):
    """A context for arranging and inspecting rows. Commit before calling the API."""
    async with runtime.open_context() as opened_context:
        yield opened_context
        await opened_context.rollback()


@pytest.fixture(scope="session")
def shared_app():
    return define_api()


@pytest.fixture
def app(shared_app, runtime):
    shared_app.state.runtime = runtime
    return shared_app


@pytest.fixture
async def api_address(app):
    """The host and port of `app`, served on a free loopback port."""
    listener = socket.create_server(("127.0.0.1", 0))
    server = uvicorn.Server(uvicorn.Config(app, lifespan="off", log_config=None))
    server_task = asyncio.create_task(server.serve([listener]))
    yield f"127.0.0.1:{listener.getsockname()[1]}"
    server.should_exit = True
    await server_task


def create_api_client(app, headers=None):
    transport = httpx2.ASGITransport(app)
    return httpx2.AsyncClient(transport=transport, base_url=API_URL, headers=headers)


@pytest.fixture
def anonymous_client(app):
    return create_api_client(app)


@pytest.fixture
def sign_in(app, runtime):
    """Return a function that gives an API client with a new session for an address."""

    async def create_signed_in_client(email):
        async with runtime.open_context() as context:
            user = await find_user_by_email(context, email) or await create_user(context, email)
            token = await create_session_token(context, user.id)
        return create_api_client(app, {"Authorization": f"Bearer {token}"})

    return create_signed_in_client


@pytest.fixture
async def user(context):
    created_user = await create_user(context, USER_EMAIL, name="Mia Berg", timezone="Europe/London")
    await context.commit()
    return created_user


@pytest.fixture
async def client(sign_in, user):
    return await sign_in(user.email)
