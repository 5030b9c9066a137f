"""Imports .eml and .mbox files into an emulated mailbox, with dates shifted to the present."""

import argparse
import mailbox
import sys
from contextlib import closing
from datetime import UTC, datetime, timedelta
from email.utils import format_datetime, parsedate_to_datetime
from pathlib import Path

import httpx2

from dev.emulators.headers import parse_headers, replace_header
from dev.stack import load_stack


def read_messages(path: Path) -> list[bytes]:
    if path.suffix.lower() != ".mbox":
        return [path.read_bytes()]
    with closing(mailbox.mbox(path, create=False)) as archive:
        return [archive.get_bytes(key) for key in archive.iterkeys()]


def parse_date(raw: bytes) -> datetime | None:
    try:
        date = parsedate_to_datetime(parse_headers(raw).get("Date", ""))
    except ValueError:
        return None
    return date if date.tzinfo else date.replace(tzinfo=UTC)


def get_label(raw: bytes) -> str:
    labels = parse_headers(raw).get("X-Gmail-Labels", "").lower().split(",")
    return "sent" if "sent" in map(str.strip, labels) else "inbox"


def shift_dates(messages: list[bytes], now: datetime) -> list[tuple[datetime, bytes]]:
    """Shift all dates equally, so that the newest is `now`, and sort the messages oldest first."""
    dates = [parse_date(raw) for raw in messages]
    newest_date = max(filter(None, dates), default=now)
    ages = [newest_date - date if date else timedelta() for date in dates]
    shifted_messages = [
        (now - age, replace_header(raw, "Date", format_datetime(now - age)))
        for age, raw in zip(ages, messages, strict=True)
    ]
    return sorted(shifted_messages, key=lambda message: message[0])


def import_file(client: httpx2.Client, address: str, path: Path) -> int:
    now = datetime.fromisoformat(client.get("/clock").raise_for_status().json()["now"])
    messages = shift_dates(read_messages(path), now)
    for received_at, raw in messages:
        parameters = {"label": get_label(raw), "receivedAt": received_at.isoformat()}
        response = client.post(f"/mailboxes/{address}/messages", content=raw, params=parameters)
        response.raise_for_status()
    return len(messages)


def main() -> None:
    parser = argparse.ArgumentParser(description=__doc__)
    parser.add_argument("address", help="address of an existing emulated mailbox")
    parser.add_argument("paths", nargs="+", type=Path, metavar="file")
    arguments = parser.parse_args()
    for path in arguments.paths:
        if not path.is_file():
            parser.error(f"{path} is not a file")

    emulator_origin = load_stack().emulator_origin
    try:
        with httpx2.Client(base_url=f"{emulator_origin}/control", trust_env=False) as client:
            count = sum(import_file(client, arguments.address, path) for path in arguments.paths)
    except httpx2.ConnectError:
        sys.exit(
            f"The emulators are not running at {emulator_origin}. Start them with npm run dev."
        )
    except httpx2.HTTPStatusError as error:
        sys.exit(f"The emulators refused the import: {error.response.text}")
    print(f"Imported {count} messages into {arguments.address}.")


if __name__ == "__main__":
    main()
