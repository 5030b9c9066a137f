"""Builds the runtime of an API or worker process from its settings."""

import httpx2
from redis.asyncio import Redis

from dayfold.broker import CeleryJobQueue
from dayfold.clock import Clock
from dayfold.context import Runtime
from dayfold.database import create_database_engine
from dayfold.integrations.ai.client import AiClient
from dayfold.integrations.app_stores.factory import build_receipt_verifiers
from dayfold.integrations.google.gateway import GoogleGateway
from dayfold.integrations.identity.factory import build_identity_providers
from dayfold.integrations.microsoft.gateway import MicrosoftGateway
from dayfold.integrations.providers import Provider
from dayfold.integrations.registry import Integrations
from dayfold.integrations.smtp import SmtpMailer
from dayfold.settings import Settings

# Each open WebSocket holds one Redis connection.
MAX_REDIS_CONNECTION_COUNT = 5000


def create_redis_client(settings: Settings) -> Redis:
    return Redis.from_url(
        settings.redis_url, decode_responses=True, max_connections=MAX_REDIS_CONNECTION_COUNT
    )


def build_integrations(
    settings: Settings, clock: Clock, transport: httpx2.AsyncBaseTransport, redis: Redis
) -> Integrations:
    http_client = httpx2.AsyncClient(transport=transport)
    return Integrations(
        ai=AiClient(settings.ai, http_client, redis, settings.redis_key_prefix),
        mailer=SmtpMailer(settings.smtp),
        providers={
            Provider.GMAIL: GoogleGateway(settings.google, transport),
            Provider.OUTLOOK: MicrosoftGateway(settings.microsoft, transport),
        },
        identity_providers=build_identity_providers(settings.identity, transport, clock.get_now),
        receipt_verifiers=build_receipt_verifiers(settings.app_stores, transport, clock.get_now),
    )


def build_runtime(
    settings: Settings, clock: Clock, transport: httpx2.AsyncBaseTransport
) -> Runtime:
    redis = create_redis_client(settings)
    return Runtime(
        settings=settings,
        clock=clock,
        engine=create_database_engine(settings.database_url, pool_size=settings.database_pool_size),
        redis=redis,
        job_queue=CeleryJobQueue(settings),
        integrations=build_integrations(settings, clock, transport, redis),
    )
