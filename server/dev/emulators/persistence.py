"""Keeps mailboxes and the signing key across restarts. Tokens are signed, so they need no file."""

import asyncio
import pickle
from pathlib import Path
from typing import cast
from urllib.parse import quote

from cryptography.hazmat.primitives.asymmetric.rsa import RSAPrivateKey
from cryptography.hazmat.primitives.serialization import load_pem_private_key

from dayfold.clock import Clock
from dev.emulators.mailbox import Mailbox
from dev.emulators.oauth.keys import encode_private_key, generate_signing_key

SAVE_INTERVAL_SECONDS = 2


def load_signing_key(state_directory: Path) -> RSAPrivateKey:
    path = state_directory / "signing-key.pem"
    if not path.exists():
        path.write_text(encode_private_key(generate_signing_key()))
    return cast(RSAPrivateKey, load_pem_private_key(path.read_bytes(), password=None))


class MailboxStore:
    """One pickle file per mailbox."""

    def __init__(self, state_directory: Path, clock: Clock) -> None:
        self._state_directory = state_directory
        self.mailboxes: dict[str, Mailbox] = {}
        for path in state_directory.glob("*.pickle"):
            mailbox: Mailbox = pickle.loads(path.read_bytes())
            mailbox.clock = clock
            self.mailboxes[mailbox.address] = mailbox

    def save_all_mailboxes(self) -> None:
        for mailbox in self.mailboxes.values():
            self._save_mailbox(mailbox)

    async def save_changes_periodically(self) -> None:
        """Save a changed mailbox once it is idle, so that a bulk import is written only once."""
        saved_revisions = self._get_revisions()
        while True:
            previous_revisions = self._get_revisions()
            await asyncio.sleep(SAVE_INTERVAL_SECONDS)
            for address, revision in self._get_revisions().items():
                if saved_revisions.get(address) != revision == previous_revisions.get(address):
                    self._save_mailbox(self.mailboxes[address])
                    saved_revisions[address] = revision

    def _get_revisions(self) -> dict[str, int]:
        return {
            address: mailbox.sequence + mailbox.access_token_version + mailbox.calendar.revision
            for address, mailbox in self.mailboxes.items()
        }

    def _save_mailbox(self, mailbox: Mailbox) -> None:
        temporary_path = self._state_directory / "mailbox.tmp"
        with temporary_path.open("wb") as file:
            pickle.dump(mailbox, file)
        temporary_path.replace(self._state_directory / f"{quote(mailbox.address, safe='@')}.pickle")
