"""Start-up steps that the production API and workers share."""

import httpx2

from dayfold.clock import SystemClock
from dayfold.context import Runtime
from dayfold.integrations.ai.residency import require_eu_residency
from dayfold.runtime import build_runtime
from dayfold.settings import Settings


def load_production_settings() -> Settings:
    settings = Settings()
    require_eu_residency(settings.ai)
    return settings


def build_production_runtime(settings: Settings) -> Runtime:
    return build_runtime(settings, SystemClock(), httpx2.AsyncHTTPTransport())
