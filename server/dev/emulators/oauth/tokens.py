"""The token and revocation endpoints."""

import hashlib
from base64 import urlsafe_b64encode
from typing import Annotated, Literal

from fastapi import APIRouter, Form
from pydantic import BaseModel

from dev.emulators.errors import Json, WireError
from dev.emulators.oauth.grants import TOKEN_LIFETIMES, Grant, decode_grant, encode_grant
from dev.emulators.oauth.openid import create_id_token
from dev.emulators.oauth.vendors import APPLE, GOOGLE, MICROSOFT, Vendor
from dev.emulators.provider_api import ErrorKind, inject_faults
from dev.emulators.state import Emulators, EmulatorState

OAUTH_ERRORS: dict[ErrorKind, tuple[int, str]] = {
    "invalid_grant": (400, "invalid_grant"),
    "invalid_token": (400, "invalid_token"),
    "invalid_client": (401, "invalid_client"),
    "rate_limit": (429, "temporarily_unavailable"),
    "server_error": (503, "temporarily_unavailable"),
}


class TokenRequest(BaseModel):
    grant_type: Literal["authorization_code", "refresh_token"]
    client_id: str = ""
    client_secret: str = ""
    code: str = ""
    code_verifier: str = ""
    redirect_uri: str = ""
    refresh_token: str = ""


def _create_oauth_error(kind: ErrorKind, retry_after_seconds: int | None = None) -> WireError:
    status_code, error = OAUTH_ERRORS.get(kind, (400, "invalid_request"))
    return WireError(status_code, {"error": error}, retry_after_seconds)


def create_token_router(vendor: Vendor) -> APIRouter:
    router = APIRouter()

    @router.post(vendor.token_path)
    async def issue_tokens(form: Annotated[TokenRequest, Form()], emulators: EmulatorState) -> Json:
        grant = _validate_grant(emulators, vendor, form)
        async with inject_faults(emulators, "token", grant.address, _create_oauth_error):
            if form.grant_type == "authorization_code":
                _redeem_code(emulators, grant, form)
            # Only Microsoft rotates the refresh token.
            has_refresh_token = grant.is_offline and (bool(form.code) or vendor is MICROSOFT)
            return _build_token_response(emulators, vendor, grant, has_refresh_token)

    async def revoke_token(token: Annotated[str, Form()], emulators: EmulatorState) -> Json:
        grant = decode_grant(emulators, token, "refresh_token")
        if grant is None:
            raise _create_oauth_error("invalid_token")
        async with inject_faults(emulators, "revoke", grant.address, _create_oauth_error):
            # Google cancels all of the user's grants to the project.
            if vendor is GOOGLE and grant.address in emulators.mailboxes:
                emulators.get_mailbox(grant.address).revoke_tokens()
            return {}

    if vendor.revocation_path:
        router.add_api_route(vendor.revocation_path, revoke_token, methods=["POST"])
    return router


def _validate_grant(emulators: Emulators, vendor: Vendor, form: TokenRequest) -> Grant:
    if not form.client_id or not form.client_secret:
        raise _create_oauth_error("invalid_client")
    if form.grant_type == "authorization_code":
        grant = decode_grant(emulators, form.code, "code")
    else:
        grant = decode_grant(emulators, form.refresh_token, "refresh_token")
    if grant is None or (grant.vendor, grant.client_id) != (vendor.name, form.client_id):
        raise _create_oauth_error("invalid_grant")
    return grant


def _redeem_code(emulators: Emulators, grant: Grant, form: TokenRequest) -> None:
    digest = hashlib.sha256(form.code_verifier.encode()).digest()
    code_challenge = urlsafe_b64encode(digest).decode().rstrip("=")
    if (
        form.code in emulators.redeemed_codes
        or form.redirect_uri != grant.redirect_uri
        or grant.code_challenge not in (None, code_challenge)
    ):
        raise _create_oauth_error("invalid_grant")
    emulators.redeemed_codes.add(form.code)


def _build_token_response(
    emulators: Emulators, vendor: Vendor, grant: Grant, has_refresh_token: bool
) -> Json:
    response: Json = {
        "token_type": "Bearer",
        "access_token": encode_grant(emulators, grant, "access_token"),
        "expires_in": TOKEN_LIFETIMES["access_token"].seconds,
    }
    if vendor is not APPLE:
        response["scope"] = " ".join(scope for scope in grant.scopes if scope != "offline_access")
    if vendor is APPLE or grant.has_scope("openid"):
        response["id_token"] = create_id_token(emulators, vendor, grant)
    if has_refresh_token:
        response["refresh_token"] = encode_grant(emulators, grant, "refresh_token")
    return response
