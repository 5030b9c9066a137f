from pydantic import BaseModel, SecretStr


class MicrosoftSettings(BaseModel):
    client_id: str
    client_secret: SecretStr
    authorization_url: str = "https://login.microsoftonline.com/common/oauth2/v2.0/authorize"
    token_url: str = "https://login.microsoftonline.com/common/oauth2/v2.0/token"
    graph_url: str = "https://graph.microsoft.com/v1.0"
