"""HTML of the authorization endpoint."""

from html import escape
from pathlib import Path
from string import Template

from fastapi.responses import HTMLResponse

from dev.emulators.oauth.vendors import Vendor, VendorName, get_scope_name

PAGE_TEMPLATE = Template(Path(__file__).with_name("page.html").read_text(encoding="utf-8"))
FORM_TEMPLATE = Template(Path(__file__).with_name("consent_form.html").read_text(encoding="utf-8"))

SCOPE_DESCRIPTIONS = {
    "email": "See your name and email address",
    "gmail.modify": "Read, organise and send your mail",
    "calendar.events": "See and change your calendar events",
    "calendar.events.freebusy": "See when your guests are free",
    "mail.readwrite": "Read and organise your mail",
    "mail.send": "Send mail as you",
    "calendars.readwrite": "See and change your calendar events",
}
EXTRA_DECISIONS: dict[VendorName, tuple[str, str]] = {
    "google": ("partial", "Allow calendar only"),
    "microsoft": ("admin_approval", "Needs administrator approval"),
}


def _render_page(vendor: Vendor, title: str, content: str, status_code: int) -> HTMLResponse:
    page = PAGE_TEMPLATE.substitute(vendor=vendor.name.title(), title=title, content=content)
    return HTMLResponse(page, status_code)


def render_consent_page(vendor: Vendor, scope: str, address: str, error: str = "") -> HTMLResponse:
    scope_names = {get_scope_name(name) for name in scope.split()}
    descriptions = [text for name, text in SCOPE_DESCRIPTIONS.items() if name in scope_names]
    is_mailbox_consent = vendor.mail_scope in scope_names
    form = FORM_TEMPLATE.substitute(
        address=escape(address),
        error=escape(error),
        permissions="".join(f"<li>{description}</li>" for description in descriptions),
        extra_button=_render_extra_button(vendor) if is_mailbox_consent else "",
    )
    title = "Dayfold wants access to your account" if is_mailbox_consent else "Sign in to Dayfold"
    return _render_page(vendor, title, form, 422 if error else 200)


def _render_extra_button(vendor: Vendor) -> str:
    decision, label = EXTRA_DECISIONS[vendor.name]
    return f'<button class="plain" name="decision" value="{decision}">{label}</button>'


def render_error_page(vendor: Vendor, status_code: int, error: str) -> HTMLResponse:
    return _render_page(
        vendor, "Access blocked", f"<p>Error {status_code}: {error}</p>", status_code
    )


def render_form_post_page(action: str, parameters: dict[str, str]) -> HTMLResponse:
    inputs = "".join(
        f'<input type="hidden" name="{name}" value="{escape(value)}">'
        for name, value in parameters.items()
    )
    return HTMLResponse(
        '<!doctype html><body onload="document.forms[0].submit()">'
        f'<form method="post" action="{escape(action)}">{inputs}</form></body>'
    )
