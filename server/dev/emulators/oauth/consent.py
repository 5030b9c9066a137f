"""The authorization endpoint, whose page asks for an address instead of a password."""

import json
import re
from typing import Annotated, Literal

from fastapi import APIRouter, Form, Header, Query, Response
from fastapi.responses import RedirectResponse
from pydantic import BaseModel, TypeAdapter, ValidationError
from starlette.datastructures import URL

from dayfold.schemas import EmailAddress
from dev.emulators.oauth import pages
from dev.emulators.oauth.grants import Grant, encode_grant
from dev.emulators.oauth.vendors import APPLE, GOOGLE, MICROSOFT, Vendor, derive_display_name
from dev.emulators.state import Emulators, EmulatorState

ADDRESS_ADAPTER: TypeAdapter[str] = TypeAdapter(EmailAddress)
# Android marks a WebView with "wv"; an iOS WebView omits the Safari token.
WEBVIEW_USER_AGENT_PATTERN = re.compile(r"; wv\)|\((iPhone|iPad);(?!.*Safari/)")
ERROR_PARAMETERS = {
    "deny": {"error": "access_denied"},
    "admin_approval": {
        "error": "access_denied",
        "error_description": "AADSTS90094: The grant requires admin permission.",
    },
}

Decision = Literal["allow", "deny", "partial", "admin_approval"]


class AuthorizationRequest(BaseModel):
    response_type: Literal["code"]
    client_id: str
    redirect_uri: str
    scope: str
    state: str
    response_mode: Literal["query", "form_post"] = "query"
    access_type: Literal["online", "offline"] = "online"
    code_challenge: str | None = None
    code_challenge_method: Literal["S256"] | None = None
    nonce: str | None = None
    login_hint: str = ""
    prompt: str = ""


def create_consent_router(vendor: Vendor) -> APIRouter:
    router = APIRouter()

    @router.get(vendor.authorization_path)
    async def show_consent_page(
        request: Annotated[AuthorizationRequest, Query()],
        user_agent: Annotated[str, Header()] = "",
    ) -> Response:
        if vendor is GOOGLE and WEBVIEW_USER_AGENT_PATTERN.search(user_agent):
            return pages.render_error_page(vendor, 403, "disallowed_useragent")
        if vendor is APPLE and request.scope and request.response_mode != "form_post":
            return pages.render_error_page(vendor, 400, "invalid_request")
        is_hint_ignored = vendor is MICROSOFT and request.prompt == "select_account"
        address = "" if is_hint_ignored else request.login_hint
        return pages.render_consent_page(vendor, request.scope, address)

    @router.post(vendor.authorization_path)
    async def submit_consent(
        request: Annotated[AuthorizationRequest, Query()],
        emulators: EmulatorState,
        decision: Annotated[Decision, Form()],
        address: Annotated[str, Form()] = "",
    ) -> Response:
        if decision in ERROR_PARAMETERS:
            return _build_callback_response(request, ERROR_PARAMETERS[decision])
        address = address.strip().lower()
        grant = _create_grant(vendor, request, address)
        if error := _find_address_error(emulators, vendor, grant):
            return pages.render_consent_page(vendor, request.scope, address, error)
        _ensure_mailbox(emulators, vendor, grant)
        if decision == "partial":
            grant.scopes = [scope for scope in grant.scopes if not vendor.is_mail_scope(scope)]
        parameters = {"code": encode_grant(emulators, grant, "code")}
        if vendor is APPLE:
            parameters |= _take_apple_user_parameter(emulators, address)
        return _build_callback_response(request, parameters)

    return router


def _create_grant(vendor: Vendor, request: AuthorizationRequest, address: str) -> Grant:
    scopes = request.scope.split()
    return Grant(
        vendor=vendor.name,
        address=address,
        client_id=request.client_id,
        scopes=scopes,
        is_offline=vendor is APPLE
        or request.access_type == "offline"
        or "offline_access" in scopes,
        redirect_uri=request.redirect_uri,
        code_challenge=request.code_challenge,
        nonce=request.nonce,
    )


def _find_address_error(emulators: Emulators, vendor: Vendor, grant: Grant) -> str | None:
    try:
        ADDRESS_ADAPTER.validate_python(grant.address)
    except ValidationError:
        return "Enter an address like mia@example.com."
    mailbox = emulators.mailboxes.get(grant.address)
    needs_mailbox = any(map(vendor.is_mail_scope, grant.scopes))
    if needs_mailbox and mailbox and mailbox.provider != vendor.provider:
        return f"This address is already on {mailbox.provider.title()}. Enter another one."
    return None


def _ensure_mailbox(emulators: Emulators, vendor: Vendor, grant: Grant) -> None:
    needs_mailbox = any(map(vendor.is_mail_scope, grant.scopes))
    if vendor.provider and needs_mailbox and grant.address not in emulators.mailboxes:
        mailbox = emulators.create_mailbox(vendor.provider, grant.address)
        if emulators.populate_mailbox:
            emulators.populate_mailbox(mailbox)


def _take_apple_user_parameter(emulators: Emulators, address: str) -> dict[str, str]:
    """Apple supplies the name only with the first authorization of `address`."""
    if address in emulators.apple_addresses:
        return {}
    emulators.apple_addresses.add(address)
    first_name, _, last_name = derive_display_name(address).partition(" ")
    user = {"name": {"firstName": first_name, "lastName": last_name}, "email": address}
    return {"user": json.dumps(user)}


def _build_callback_response(request: AuthorizationRequest, result: dict[str, str]) -> Response:
    parameters = {**result, "state": request.state}
    if request.response_mode == "form_post":
        return pages.render_form_post_page(request.redirect_uri, parameters)
    return RedirectResponse(URL(request.redirect_uri).include_query_params(**parameters), 303)
