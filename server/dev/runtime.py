"""The production runtime, with the emulators, the fake store and the offset clock handed in."""

from dataclasses import replace

import httpx2
import structlog

from dayfold.clock import Clock
from dayfold.context import Runtime
from dayfold.integrations.providers import Provider
from dayfold.integrations.registry import Integrations
from dayfold.runtime import build_integrations, build_runtime
from dayfold.settings import Settings
from dev.emulators.transport import EmulatorTransport
from dev.fake_receipts import FakeReceiptVerifier
from dev.settings import list_configured_fields
from dev.shared_values import OffsetClock
from dev.stack import Stack


def configure_dev_logging(stack: Stack) -> None:
    renderer = structlog.dev.ConsoleRenderer(exception_formatter=structlog.dev.plain_traceback)
    structlog.configure(
        processors=[
            structlog.contextvars.merge_contextvars,
            structlog.processors.add_log_level,
            renderer,
        ],
        wrapper_class=structlog.make_filtering_bound_logger(stack.log_level),
    )


def add_fake_store(integrations: Integrations, clock: Clock) -> Integrations:
    verifiers = {**integrations.receipt_verifiers, "fake": FakeReceiptVerifier(clock.get_now)}
    return replace(integrations, receipt_verifiers=verifiers)


def build_dev_runtime(stack: Stack, settings: Settings) -> Runtime:
    clock = OffsetClock(settings.redis_url)
    transport = httpx2.AsyncHTTPTransport()
    runtime = build_runtime(settings, clock, transport)
    emulator_transport = EmulatorTransport(transport, stack.emulator_origin)
    emulated = build_integrations(settings, clock, emulator_transport, runtime.redis)
    configured_fields = list_configured_fields()

    def select_integrations(field_name: str) -> Integrations:
        return runtime.integrations if field_name in configured_fields else emulated

    integrations = replace(
        runtime.integrations,
        providers={
            Provider.GMAIL: select_integrations("google").providers[Provider.GMAIL],
            Provider.OUTLOOK: select_integrations("microsoft").providers[Provider.OUTLOOK],
        },
        identity_providers=select_integrations("identity").identity_providers,
    )
    return replace(runtime, integrations=add_fake_store(integrations, clock))
