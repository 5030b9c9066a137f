"""Settings that point each production client at its emulator."""

from typing import Any

from cryptography.hazmat.primitives.asymmetric import ec

from dev.emulators.oauth.keys import encode_private_key
from dev.emulators.oauth.vendors import APPLE, GOOGLE, MICROSOFT, Vendor

UNLIMITED_RATE = 1_000_000_000


def build_service_settings(emulator_origin: str, smtp_port: int) -> dict[str, Any]:
    """Return the nested fields of `Settings`, by name."""

    def build_credentials(vendor: Vendor) -> dict[str, str]:
        return {
            "client_id": f"{vendor.name}-emulator-client",
            "client_secret": "emulator-secret",
            "authorization_url": f"{emulator_origin}{vendor.authorization_path}",
        }

    return {
        "ai": {
            "base_url": f"{emulator_origin}/ai/v1",
            "api_key": "emulator-key",
            "model": "emulator",
            "service_name": "Local AI emulator",
            "requests_per_minute": UNLIMITED_RATE,
        },
        "smtp": {
            "host": "127.0.0.1",
            "port": smtp_port,
            "security": "none",
            "sender": "Dayfold <no-reply@dayfold.example>",
        },
        "google": {**build_credentials(GOOGLE), "gmail_quota_units_per_minute": UNLIMITED_RATE},
        "microsoft": build_credentials(MICROSOFT),
        "identity": {
            "google": build_credentials(GOOGLE),
            "microsoft": build_credentials(MICROSOFT),
            "apple": {
                **build_credentials(APPLE),
                "team_id": "emulator-team",
                "key_id": "emulator-key",
                "private_key": encode_private_key(ec.generate_private_key(ec.SECP256R1())),
            },
        },
    }
