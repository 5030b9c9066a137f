"""FastAPI dependencies that every router uses."""

from collections.abc import AsyncIterator
from typing import Annotated

from fastapi import Depends
from fastapi.requests import HTTPConnection

from dayfold.context import Context, Runtime


async def _get_runtime(connection: HTTPConnection) -> Runtime:
    runtime: Runtime = connection.app.state.runtime
    return runtime


AppRuntime = Annotated[Runtime, Depends(_get_runtime)]


async def _open_request_context(runtime: AppRuntime) -> AsyncIterator[Context]:
    async with runtime.open_context() as context:
        yield context


# The "function" scope commits before the response is sent.
RequestContext = Annotated[Context, Depends(_open_request_context, scope="function")]
