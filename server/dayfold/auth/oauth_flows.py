"""The browser round trip of an OAuth authorization, for sign-in and for connecting a mailbox.

The callback attaches nothing. Redeeming needs both the one-time code, which reaches only the device
that consented, and the owner that began the flow, so a forwarded authorization URL gains nothing.
"""

from datetime import timedelta

from authlib.common.urls import add_params_to_uri
from pydantic import BaseModel, Field

from dayfold.auth.errors import InvalidReturnUrlError
from dayfold.auth.one_time_records import generate_token, pop_record, store_record
from dayfold.context import Context
from dayfold.settings import Settings

CALLBACK_PATH = "/oauth/callback"
FLOW_LIFETIME = timedelta(minutes=30)
# Apple's authorization codes expire after five minutes.
RESULT_LIFETIME = timedelta(minutes=5)


class OAuthFlow(BaseModel):
    provider: str
    owner: str
    return_url: str
    state: str = Field(default_factory=generate_token)
    nonce: str = Field(default_factory=generate_token)
    code_verifier: str = Field(default_factory=generate_token)


class CallbackParameters(BaseModel):
    state: str = Field(max_length=200)
    code: str | None = Field(default=None, max_length=8000)
    error: str | None = Field(default=None, max_length=200)
    error_description: str | None = Field(default=None, max_length=4000)
    # Apple sends the user's name here, as JSON, at the first authorization only.
    user: str | None = Field(default=None, max_length=2000)


class OAuthResult(CallbackParameters):
    flow: OAuthFlow


def get_redirect_uri(settings: Settings) -> str:
    return f"{settings.public_url}{CALLBACK_PATH}"


async def begin_flow(context: Context, *, provider: str, return_url: str, owner: str) -> OAuthFlow:
    """Begin a flow that only `owner`, a user ID or a secret of the client, can redeem."""
    if return_url not in context.settings.app_return_urls:
        raise InvalidReturnUrlError(f"returnUrl must be in app_return_urls, got {return_url!r}")
    flow = OAuthFlow(provider=provider, owner=owner, return_url=return_url)
    await store_record(context, flow.state, flow, FLOW_LIFETIME)
    return flow


async def complete_flow(context: Context, parameters: CallbackParameters) -> str:
    """Store the provider's answer and return the app URL that carries its one-time code."""
    flow = await pop_record(context, parameters.state, OAuthFlow)
    code = generate_token()
    result = OAuthResult(flow=flow, **parameters.model_dump())
    await store_record(context, f"{flow.owner}:{code}", result, RESULT_LIFETIME)
    return add_params_to_uri(flow.return_url, {"code": code})


async def redeem_flow(context: Context, *, code: str, owner: str) -> OAuthResult:
    return await pop_record(context, f"{owner}:{code}", OAuthResult)
