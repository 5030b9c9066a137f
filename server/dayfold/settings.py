"""Server settings, read from environment variables and validated at start-up."""

from typing import Annotated

from cryptography.fernet import Fernet
from pydantic import AfterValidator, BaseModel, Field, PositiveInt, SecretStr
from pydantic_settings import BaseSettings, SettingsConfigDict

from dayfold.integrations.ai.settings import AiSettings
from dayfold.integrations.app_stores.settings import AppStoreSettings
from dayfold.integrations.google.settings import GoogleSettings
from dayfold.integrations.identity.settings import IdentitySettings
from dayfold.integrations.microsoft.settings import MicrosoftSettings
from dayfold.integrations.smtp import SmtpSettings


def _validate_encryption_key(key: SecretStr) -> SecretStr:
    Fernet(key.get_secret_value())
    return key


def _remove_trailing_slash(url: str) -> str:
    return url.rstrip("/")


EncryptionKey = Annotated[SecretStr, AfterValidator(_validate_encryption_key)]
WebUrl = Annotated[str, Field(pattern=r"^https?://\S+$"), AfterValidator(_remove_trailing_slash)]


class SignInLimits(BaseModel):
    """Hourly limits on code requests and on attempts to enter a code."""

    requests_per_address: PositiveInt = 10
    attempts_per_address: PositiveInt = 20
    requests_per_ip: PositiveInt = 60
    attempts_per_ip: PositiveInt = 120


class Settings(BaseSettings):
    """A nested field joins its names with two underscores, as in `AI__BASE_URL`."""

    model_config = SettingsConfigDict(
        env_nested_delimiter="__", extra="ignore", hide_input_in_errors=True
    )

    database_url: str = Field(pattern=r"^postgres", repr=False)
    database_pool_size: int = Field(default=10, ge=1)
    redis_url: str = Field(pattern=r"^rediss?://", repr=False)
    redis_key_prefix: str = "dayfold:"

    public_url: WebUrl
    app_return_urls: list[str] = ["dayfold://oauth"]
    terms_url: WebUrl
    privacy_policy_url: WebUrl

    signing_key: SecretStr = Field(min_length=32)
    # The first key encrypts; every key decrypts.
    encryption_keys: list[EncryptionKey] = Field(min_length=1)
    sign_in_limits: SignInLimits = SignInLimits()

    ai: AiSettings
    smtp: SmtpSettings
    google: GoogleSettings
    microsoft: MicrosoftSettings
    identity: IdentitySettings = IdentitySettings()
    app_stores: AppStoreSettings = AppStoreSettings()
