"""Imports .eml and .mbox files into an emulated mailbox, with dates shifted to the present."""

import argparse
import mailbox
import os
import sys
from contextlib import closing
from datetime import UTC, datetime
from email.utils import format_datetime, parsedate_to_datetime
from pathlib import Path

import httpx2

from dev.emulators.headers import parse_headers, replace_header
from dev.stack import load_stack


def resolve_path(argument: str) -> Path:
    """npm and Poetry change the working directory. `INIT_CWD` is the one that npm started in."""
    return Path(os.environ.get("INIT_CWD", "."), argument)


def _read_messages(path: Path) -> list[bytes]:
    if path.suffix.lower() != ".mbox":
        return [path.read_bytes()]
    with closing(mailbox.mbox(path, create=False)) as archive:
        return [archive.get_bytes(key) for key in archive.iterkeys()]


def _parse_date(raw: bytes) -> datetime | None:
    try:
        date = parsedate_to_datetime(parse_headers(raw).get("Date", ""))
    except ValueError:
        return None
    return date if date.tzinfo else date.replace(tzinfo=UTC)


def _get_label(raw: bytes) -> str:
    labels = parse_headers(raw).get("X-Gmail-Labels", "").lower().split(",")
    return "sent" if "sent" in map(str.strip, labels) else "inbox"


def _find_newest_date(messages: list[bytes]) -> datetime:
    return max(filter(None, map(_parse_date, messages)), default=datetime.fromtimestamp(0, UTC))


def shift_dates(messages: list[bytes], now: datetime) -> list[tuple[datetime, bytes]]:
    """Shift all dates equally, so that the newest is `now`, and sort the messages oldest first."""
    newest_date = _find_newest_date(messages)
    shifted_messages = []
    for raw in messages:
        received_at = now - (newest_date - (_parse_date(raw) or newest_date))
        shifted_raw = replace_header(raw, "Date", format_datetime(received_at))
        shifted_messages.append((received_at, shifted_raw))
    return sorted(shifted_messages, key=lambda message: message[0])


def _import_messages(client: httpx2.Client, address: str, messages: list[bytes]) -> None:
    now = datetime.fromisoformat(client.get("/clock").raise_for_status().json()["now"])
    for received_at, raw in shift_dates(messages, now):
        parameters = {"label": _get_label(raw), "receivedAt": received_at.isoformat()}
        response = client.post(f"/mailboxes/{address}/messages", content=raw, params=parameters)
        response.raise_for_status()


def main() -> None:
    parser = argparse.ArgumentParser(description=__doc__)
    parser.add_argument("address", help="address of an existing emulated mailbox")
    parser.add_argument("paths", nargs="+", type=resolve_path, metavar="file")
    arguments = parser.parse_args()
    for path in arguments.paths:
        if not path.is_file():
            parser.error(f"{path} is not a file")

    files = sorted(map(_read_messages, arguments.paths), key=_find_newest_date)
    emulator_origin = load_stack().emulator_origin
    try:
        with httpx2.Client(base_url=f"{emulator_origin}/control", trust_env=False) as client:
            # Each file is shifted on its own, so that an old one stays within the retention period.
            for messages in files:
                _import_messages(client, arguments.address, messages)
    except httpx2.ConnectError:
        sys.exit(
            f"The emulators are not running at {emulator_origin}. Start them with npm run dev."
        )
    except httpx2.HTTPStatusError as error:
        sys.exit(f"The emulators refused the import: {error.response.text}")
    print(f"Imported {sum(map(len, files))} messages into {arguments.address}.")


if __name__ == "__main__":
    main()
