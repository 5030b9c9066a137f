"""Exceptions that end an emulated request, and the responses that they produce."""

from typing import Any

import httpx2
from fastapi import FastAPI, Request, Response
from fastapi.responses import JSONResponse
from starlette.types import Receive, Scope, Send

Json = dict[str, Any]


class WireError(Exception):
    """An error response in the emulated service's own format."""

    def __init__(self, status_code: int, body: Json, retry_after_seconds: int | None = None):
        super().__init__(status_code, body)
        headers = {} if retry_after_seconds is None else {"Retry-After": str(retry_after_seconds)}
        self.response = JSONResponse(body, status_code, headers)


class ResponseDroppedError(Exception):
    """The client must receive no complete response."""


class DroppedResponse(Response):
    """Makes uvicorn close the connection, and an in-process client raise `ReadTimeout`."""

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        await send({"type": "http.response.start", "status": 200, "headers": []})
        raise httpx2.ReadTimeout("The emulator dropped the response")


def add_error_handlers(app: FastAPI) -> None:
    @app.exception_handler(WireError)
    async def handle_wire_error(request: Request, error: WireError) -> Response:
        return error.response

    @app.exception_handler(ResponseDroppedError)
    async def handle_dropped_response(request: Request, error: ResponseDroppedError) -> Response:
        return DroppedResponse()
