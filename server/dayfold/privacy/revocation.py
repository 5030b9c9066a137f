"""Revocation of provider tokens, whose failure must not stop a deletion."""

from collections.abc import Awaitable

import structlog
from cryptography.fernet import InvalidToken

from dayfold.integrations.provider_errors import ProviderError

logger = structlog.get_logger()


async def try_revocation(revocation: Awaitable[None]) -> bool:
    """Return whether `revocation` succeeded."""
    try:
        await revocation
    except (ProviderError, InvalidToken) as error:
        logger.warning("token_revocation_failed", reason=repr(error))
        return False
    return True
