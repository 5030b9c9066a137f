from typing import Literal

from pydantic import AnyHttpUrl, BaseModel, Field, SecretStr


class AiSettings(BaseModel):
    """Connection to an AI service that implements the chat completions API."""

    base_url: AnyHttpUrl
    api_key: SecretStr
    model: str = Field(min_length=1)
    # Users see service_name and region when they consent to AI processing.
    service_name: str = Field(min_length=1)
    region: str = "European Union"
    # Operator's attestation for a host whose name does not reveal its region (Azure, self-hosted).
    attested_eu_host: str | None = None
    # Far above any answer's length, because a reasoning model's reasoning counts against it.
    max_tokens: int = Field(default=4_000, gt=0)
    max_tokens_parameter: Literal["max_tokens", "max_completion_tokens"] = "max_tokens"
    # Omitted from requests by default, because reasoning models reject the parameter.
    temperature: float | None = Field(default=None, ge=0, le=2)
    timeout_seconds: float = Field(default=30, gt=0, le=60)
    requests_per_minute: int = Field(default=400, ge=2)
