from pydantic import BaseModel, SecretStr


class GoogleIdentitySettings(BaseModel):
    client_id: str
    client_secret: SecretStr
    authorization_url: str = "https://accounts.google.com/o/oauth2/v2/auth"


class MicrosoftIdentitySettings(BaseModel):
    client_id: str
    client_secret: SecretStr
    authorization_url: str = "https://login.microsoftonline.com/common/oauth2/v2.0/authorize"


class AppleIdentitySettings(BaseModel):
    """`client_id` is the Services ID, and `private_key` the PEM text of the key `key_id`."""

    client_id: str
    team_id: str
    key_id: str
    private_key: SecretStr
    authorization_url: str = "https://appleid.apple.com/auth/authorize"


class IdentitySettings(BaseModel):
    apple: AppleIdentitySettings | None = None
    google: GoogleIdentitySettings | None = None
    microsoft: MicrosoftIdentitySettings | None = None
