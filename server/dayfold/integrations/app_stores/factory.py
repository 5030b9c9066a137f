from collections.abc import Callable
from datetime import datetime

import httpx2

from dayfold.integrations.app_stores.apple import AppleReceiptVerifier
from dayfold.integrations.app_stores.google import GoogleReceiptVerifier
from dayfold.integrations.app_stores.protocol import ReceiptVerifier
from dayfold.integrations.app_stores.settings import AppStoreSettings


def build_receipt_verifiers(
    settings: AppStoreSettings,
    transport: httpx2.AsyncBaseTransport,
    get_now: Callable[[], datetime],
) -> dict[str, ReceiptVerifier]:
    """Return a verifier for each configured store, by store name."""
    http_client = httpx2.AsyncClient(transport=transport)
    verifiers: dict[str, ReceiptVerifier] = {}
    if settings.apple:
        verifiers["apple"] = AppleReceiptVerifier(settings.apple, http_client, get_now)
    if settings.google:
        verifiers["google"] = GoogleReceiptVerifier(settings.google, http_client, get_now)
    return verifiers
