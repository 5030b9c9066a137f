"""Digests of calendar reads that changed nothing, so that an equal read needs no comparison."""

from datetime import timedelta
from hashlib import sha256
from uuid import UUID

from pydantic_core import to_json

from dayfold.context import Context

DIGEST_LIFETIME = timedelta(hours=1)


def calculate_digest(*inputs: object) -> str:
    return sha256(to_json(inputs)).hexdigest()


async def load_digest(context: Context, account_id: UUID) -> str | bytes | None:
    return await context.redis.get(_get_key(context, account_id))


async def save_digest(context: Context, account_id: UUID, digest: str) -> None:
    await context.redis.set(_get_key(context, account_id), digest, ex=DIGEST_LIFETIME)


def _get_key(context: Context, account_id: UUID) -> str:
    return f"{context.settings.redis_key_prefix}calendar-digest:{account_id}"
