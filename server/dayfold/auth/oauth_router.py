"""The redirect URI that Apple, Google and Microsoft send the browser to."""

from typing import Annotated

from fastapi import APIRouter, Form, Query, Response, status
from fastapi.responses import HTMLResponse, RedirectResponse

from dayfold.auth.errors import AuthorizationExpiredError
from dayfold.auth.oauth_flows import CALLBACK_PATH, CallbackParameters, complete_flow
from dayfold.auth.templating import render_page
from dayfold.context import Context
from dayfold.dependencies import RequestContext

router = APIRouter(include_in_schema=False)


@router.get(CALLBACK_PATH)
async def receive_oauth_redirect(
    parameters: Annotated[CallbackParameters, Query()], context: RequestContext
) -> Response:
    return await _redirect_to_app(context, parameters)


@router.post(CALLBACK_PATH)
async def receive_oauth_form_post(
    parameters: Annotated[CallbackParameters, Form()], context: RequestContext
) -> Response:
    return await _redirect_to_app(context, parameters)


async def _redirect_to_app(context: Context, parameters: CallbackParameters) -> Response:
    try:
        app_url = await complete_flow(context, parameters)
    except AuthorizationExpiredError:
        return HTMLResponse(await render_page("expired_link"), status.HTTP_410_GONE)
    return RedirectResponse(app_url, status.HTTP_303_SEE_OTHER)
