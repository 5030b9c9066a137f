from collections.abc import Callable
from datetime import datetime

import httpx2

from dayfold.integrations.identity.apple import AppleIdentityProvider
from dayfold.integrations.identity.google import GoogleIdentityProvider
from dayfold.integrations.identity.microsoft import MicrosoftIdentityProvider
from dayfold.integrations.identity.protocol import IdentityProvider, IdentityProviderName
from dayfold.integrations.identity.settings import IdentitySettings


def build_identity_providers(
    settings: IdentitySettings,
    transport: httpx2.AsyncBaseTransport,
    get_now: Callable[[], datetime],
) -> dict[IdentityProviderName, IdentityProvider]:
    """Return the configured providers, in the order in which the app shows them."""
    providers: dict[IdentityProviderName, IdentityProvider] = {}
    if settings.apple:
        providers[IdentityProviderName.APPLE] = AppleIdentityProvider(
            settings.apple, transport, get_now
        )
    if settings.google:
        providers[IdentityProviderName.GOOGLE] = GoogleIdentityProvider(
            settings.google, transport, get_now
        )
    if settings.microsoft:
        providers[IdentityProviderName.MICROSOFT] = MicrosoftIdentityProvider(
            settings.microsoft, transport, get_now
        )
    return providers
