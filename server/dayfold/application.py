"""The FastAPI application, built around the runtime that an entry point hands in."""

import gc
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager

from asgi_correlation_id import CorrelationIdMiddleware
from fastapi import FastAPI

from dayfold.cache_control import NoStoreMiddleware
from dayfold.context import Runtime
from dayfold.error_handlers import register_error_handlers
from dayfold.request_logging import RequestLoggingMiddleware
from dayfold.routers import ROUTERS
from dayfold.schemas import ErrorResponse

MAX_REQUEST_BYTES = 1024 * 1024


@asynccontextmanager
async def _manage_lifespan(app: FastAPI) -> AsyncIterator[None]:
    # Otherwise each full garbage collection scans every imported object while requests wait.
    gc.freeze()
    yield
    await app.state.runtime.close()


def define_api() -> FastAPI:
    """Return the routes and middleware without a runtime, which is enough to export OpenAPI."""
    app = FastAPI(
        title="Dayfold API",
        version="1",
        openapi_url=None,
        max_body_size=MAX_REQUEST_BYTES,
        responses={"4XX": {"model": ErrorResponse, "description": "Refused"}},
        generate_unique_id_function=lambda route: route.name,
        separate_input_output_schemas=False,
        lifespan=_manage_lifespan,
    )
    for router in ROUTERS:
        app.include_router(router)
    register_error_handlers(app)
    app.add_middleware(NoStoreMiddleware)
    app.add_middleware(RequestLoggingMiddleware)
    app.add_middleware(CorrelationIdMiddleware)
    return app


def create_application(runtime: Runtime) -> FastAPI:
    app = define_api()
    app.state.runtime = runtime
    return app
