"""Score the mail parser on a fixture directory: `python -m dev.evaluate_parsing DIRECTORY`.

The directory's `expected.json` maps each file name to one of two kinds of expectation:

- MIME: `subject`, `from_address`, `text_contains` and `attachment_names`.
- Quote stripping: `must_contain` and `must_not_contain`. The file is a whole message (`.eml`) or
  the body of a reply (`.txt`, `.html`).
"""

import argparse
import json
import unicodedata
from collections import defaultdict
from pathlib import Path
from typing import Any

from dayfold.mail.parsing.message import ParsedMessage, parse_message
from dayfold.text import collapse_whitespace

BODY_CONTENT_TYPES = {".txt": "text/plain", ".html": "text/html"}


def _normalize_text(text: str | None) -> str:
    return collapse_whitespace(unicodedata.normalize("NFC", text or ""))


def _read_message(path: Path) -> bytes:
    if path.suffix not in BODY_CONTENT_TYPES:
        return path.read_bytes()
    headers = f"Subject: Re: Fixture\nContent-Type: {BODY_CONTENT_TYPES[path.suffix]}\n\n"
    return headers.encode() + path.read_bytes()


def _check_mime(message: ParsedMessage, expected: dict[str, Any]) -> dict[str, bool]:
    text = _normalize_text(f"{message.body.text}\n{message.body.quoted_text}")
    filenames = sorted(file.filename for file in message.body.attachments if file.filename)
    return {
        "subject": message.headers.subject == _normalize_text(expected["subject"]),
        "sender": message.headers.sender.address == _normalize_text(expected["from_address"]),
        "text": all(_normalize_text(part) in text for part in expected["text_contains"]),
        "attachment names": filenames == sorted(map(_normalize_text, expected["attachment_names"])),
    }


def _check_quote_stripping(message: ParsedMessage, expected: dict[str, Any]) -> dict[str, bool]:
    text = _normalize_text(message.body.text)
    return {
        "new text kept": all(_normalize_text(part) in text for part in expected["must_contain"]),
        "quotation removed": all(
            _normalize_text(part) not in text for part in expected["must_not_contain"]
        ),
    }


def main() -> None:
    parser = argparse.ArgumentParser(description="Score the mail parser on a fixture directory.")
    parser.add_argument("fixture_directory", type=Path, help="directory with an expected.json")
    fixture_directory: Path = parser.parse_args().fixture_directory
    expectations_path = fixture_directory / "expected.json"
    if not expectations_path.is_file():
        parser.error(f"{expectations_path} does not exist")

    results: dict[str, list[bool]] = defaultdict(list)
    for filename, expected in json.loads(expectations_path.read_bytes()).items():
        message = parse_message(_read_message(fixture_directory / filename))
        check_message = _check_quote_stripping if "must_contain" in expected else _check_mime
        checks = {"parsed": message.body.notice is None, **check_message(message, expected)}
        if failed_names := [name for name, has_passed in checks.items() if not has_passed]:
            print(f"FAIL {filename}: {', '.join(failed_names)}")
        for name, has_passed in {**checks, "fully right": not failed_names}.items():
            results[name].append(has_passed)
    for name, outcomes in results.items():
        print(f"{name}: {sum(outcomes)} of {len(outcomes)} ({sum(outcomes) / len(outcomes):.1%})")


if __name__ == "__main__":
    main()
