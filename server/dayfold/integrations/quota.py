from enum import StrEnum
from typing import Protocol


class Workload(StrEnum):
    """Decides a client's share of the provider's per-mailbox quota and concurrency."""

    IMPORT = "import"
    SYNC = "sync"
    INTERACTIVE = "interactive"


class QuotaCounter(Protocol):
    """The quota units that all processes spent on one account in the last minute."""

    async def reserve_units(self, unit_count: int, max_units_per_minute: int) -> None:
        """Raises `TransientProviderError` if the total would exceed `max_units_per_minute`."""
