"""Request and payload handling that both stores share."""

from typing import Self

import httpx2
from pydantic import BaseModel, ConfigDict, ValidationError
from pydantic.alias_generators import to_camel

from dayfold.integrations.app_stores.protocol import StoreUnavailableError, StoreVerificationError

UNKNOWN_PURCHASE_STATUS_CODES = {400, 404, 410}


class StorePayload(BaseModel):
    model_config = ConfigDict(alias_generator=to_camel)

    @classmethod
    def parse_json(cls, content: bytes) -> Self:
        try:
            return cls.model_validate_json(content)
        except ValidationError:
            # The validation error quotes its input, which holds purchase tokens.
            raise StoreVerificationError(f"content is not a valid {cls.__name__}") from None


async def send_store_request(http_client: httpx2.AsyncClient, request: httpx2.Request) -> bytes:
    """Return the response body, or raise the StoreError that matches the failure."""
    host = request.url.host
    try:
        response = await http_client.send(request)
    except httpx2.HTTPError as error:
        raise StoreUnavailableError(f"Request to {host} raised {type(error).__name__}") from None
    if response.status_code in UNKNOWN_PURCHASE_STATUS_CODES:
        raise StoreVerificationError(f"{host} returned status {response.status_code}")
    if not response.is_success:
        raise StoreUnavailableError(f"{host} returned status {response.status_code}")
    return response.content
