from fastapi import APIRouter, Depends, FastAPI

from dev.emulators.ai.router import router as ai_router
from dev.emulators.ai_faults import inject_ai_faults
from dev.emulators.errors import add_error_handlers
from dev.emulators.google import drafts as google_drafts
from dev.emulators.google import events as google_events
from dev.emulators.google import messages as google_messages
from dev.emulators.google import profile as google_profile
from dev.emulators.microsoft import attachments as graph_attachments
from dev.emulators.microsoft import delta as graph_delta
from dev.emulators.microsoft import drafts as graph_drafts
from dev.emulators.microsoft import events as graph_events
from dev.emulators.microsoft import messages as graph_messages
from dev.emulators.oauth.consent import create_consent_router
from dev.emulators.oauth.openid import create_openid_router
from dev.emulators.oauth.tokens import create_token_router
from dev.emulators.oauth.vendors import VENDORS

ROUTERS: list[APIRouter] = [
    google_messages.router,
    google_drafts.router,
    google_drafts.upload_router,
    google_events.router,
    google_profile.router,
    graph_messages.router,
    graph_delta.router,
    graph_drafts.router,
    graph_attachments.router,
    graph_events.router,
    *map(create_consent_router, VENDORS),
    *map(create_token_router, VENDORS),
    *map(create_openid_router, VENDORS),
]


def define_emulator_app() -> FastAPI:
    """The caller must set `app.state.emulators`."""
    app = FastAPI(title="Dayfold emulators")
    for router in ROUTERS:
        app.include_router(router, include_in_schema=False)
    app.include_router(
        ai_router,
        dependencies=[Depends(inject_ai_faults, scope="function")],
        include_in_schema=False,
    )
    add_error_handlers(app)
    return app
