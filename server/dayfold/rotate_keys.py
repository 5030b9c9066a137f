"""Re-encrypts stored secrets with the first of ENCRYPTION_KEYS: `python -m dayfold.rotate_keys`."""

import asyncio

import dayfold.metadata  # noqa: F401
from dayfold.privacy.stored_secrets import reencrypt_secrets
from dayfold.production import build_production_runtime, load_production_settings


async def _rotate_keys() -> None:
    runtime = build_production_runtime(load_production_settings())
    try:
        async with runtime.open_context() as context:
            secret_count = await reencrypt_secrets(context)
    finally:
        await runtime.close()
    print(f"Re-encrypted {secret_count} secrets with the first of ENCRYPTION_KEYS.")


if __name__ == "__main__":
    asyncio.run(_rotate_keys())
