"""Placeholders mark what only the user knows: `[[delivery date]]`."""

import re

PLACEHOLDER_PATTERN = re.compile(r"\[\[([^\[\]\n]+)\]\]")


def find_placeholders(text: str) -> list[str]:
    return [label.strip() for label in PLACEHOLDER_PATTERN.findall(text)]
