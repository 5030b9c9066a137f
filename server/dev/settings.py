"""Development settings: emulators by default, real services where `.env` has credentials."""

from base64 import urlsafe_b64encode
from typing import Any

from pydantic_settings import DotEnvSettingsSource, EnvSettingsSource

from dayfold.settings import Settings
from dev.emulators.service_settings import UNLIMITED_RATE, build_service_settings
from dev.stack import ENV_FILE_PATH, Stack

APP_RETURN_URL = "dayfold://oauth"
PREVIEW_RETURN_PATH = "/oauth.html"


def list_configured_fields() -> set[str]:
    """Return the top-level fields of `Settings` that the environment or `.env` sets."""
    return {*EnvSettingsSource(Settings)(), *DotEnvSettingsSource(Settings, ENV_FILE_PATH)()}


def _build_default_settings(stack: Stack) -> dict[str, Any]:
    preview_return_urls = [f"{origin}{PREVIEW_RETURN_PATH}" for origin in stack.preview_origins]
    return {
        "database_pool_size": 5,
        "public_url": stack.api_origin,
        "app_return_urls": [APP_RETURN_URL, *preview_return_urls],
        "terms_url": "https://dayfold.example/terms",
        "privacy_policy_url": "https://dayfold.example/privacy",
        "signing_key": "signing-key-for-development-only",
        "encryption_keys": [urlsafe_b64encode(b"encryption-key-for-development-1").decode()],
        # Every local client has the same IP address.
        "sign_in_limits": {"requests_per_ip": UNLIMITED_RATE, "attempts_per_ip": UNLIMITED_RATE},
        **build_service_settings(stack.emulator_origin, stack.smtp_port),
    }


def load_dev_settings(stack: Stack) -> Settings:
    configured_fields = list_configured_fields()
    defaults = {
        name: value
        for name, value in _build_default_settings(stack).items()
        if name not in configured_fields
    }
    return Settings(
        _env_file=ENV_FILE_PATH,
        database_url=stack.database_url,
        redis_url=stack.redis_url,
        **defaults,
    )
