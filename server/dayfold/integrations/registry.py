from collections.abc import Mapping
from dataclasses import dataclass

from dayfold.integrations.ai.client import AiClient
from dayfold.integrations.app_stores.protocol import ReceiptVerifier
from dayfold.integrations.identity.protocol import IdentityProvider, IdentityProviderName
from dayfold.integrations.providers import Provider, ProviderGateway
from dayfold.integrations.smtp import Mailer


@dataclass(frozen=True)
class Integrations:
    """The clients of outside services, which an entry point hands in."""

    ai: AiClient
    mailer: Mailer
    providers: Mapping[Provider, ProviderGateway]
    identity_providers: Mapping[IdentityProviderName, IdentityProvider]
    # By store name.
    receipt_verifiers: Mapping[str, ReceiptVerifier]
