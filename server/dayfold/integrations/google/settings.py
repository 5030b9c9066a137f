from pydantic import BaseModel, PositiveInt, SecretStr


class GoogleSettings(BaseModel):
    client_id: str
    client_secret: SecretStr
    authorization_url: str = "https://accounts.google.com/o/oauth2/v2/auth"
    token_url: str = "https://oauth2.googleapis.com/token"
    revocation_url: str = "https://oauth2.googleapis.com/revoke"
    userinfo_url: str = "https://openidconnect.googleapis.com/v1/userinfo"
    gmail_url: str = "https://gmail.googleapis.com/gmail/v1"
    gmail_upload_url: str = "https://gmail.googleapis.com/upload/gmail/v1"
    calendar_url: str = "https://www.googleapis.com/calendar/v3"
    # The Google Cloud project's "quota units per minute per user".
    gmail_quota_units_per_minute: PositiveInt = 6000
