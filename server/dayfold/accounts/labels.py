"""The default label and color of a new account."""

import re
from collections.abc import Collection
from itertools import count

from dayfold.integrations.providers import Provider

MAX_LABEL_LENGTH = 24
CONSUMER_DOMAIN_PATTERN = re.compile(
    r"(gmail|googlemail|outlook|hotmail|live|msn)\.(com?\.)?[a-z]{2,3}"
)


def choose_label(provider: Provider, address: str, used_labels: Collection[str]) -> str:
    local_part, _, domain = address.rpartition("@")
    category = "Personal" if CONSUMER_DOMAIN_PATTERN.fullmatch(domain) else "Work"
    for label in (category, provider.capitalize()):
        if label not in used_labels:
            return label
    return local_part[:MAX_LABEL_LENGTH]


def choose_color_index(used_indexes: Collection[int]) -> int:
    return next(index for index in count() if index not in used_indexes)
