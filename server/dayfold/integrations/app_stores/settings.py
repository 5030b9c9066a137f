from pydantic import BaseModel, SecretStr


class AppleStoreSettings(BaseModel):
    """An In-App Purchase key from App Store Connect."""

    bundle_id: str
    issuer_id: str
    key_id: str
    private_key: SecretStr


class GoogleStoreSettings(BaseModel):
    """A service account that is invited in Play Console and signs the Pub/Sub push requests."""

    package_name: str
    service_account_email: str
    private_key: SecretStr
    notification_audience: str


class AppStoreSettings(BaseModel):
    apple: AppleStoreSettings | None = None
    google: GoogleStoreSettings | None = None
