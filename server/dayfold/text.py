from typing import Any


def remove_unstorable_characters(text: str) -> str:
    """Remove NULs and lone surrogates, which PostgreSQL rejects."""
    return text.encode(errors="ignore").decode().replace("\x00", "")


def collapse_whitespace(text: str) -> str:
    return " ".join(text.split())


def normalize_line(text: str) -> str:
    """Return `text` as one line that PostgreSQL can store."""
    return collapse_whitespace(remove_unstorable_characters(text))


def clean_json_strings(value: Any) -> Any:
    if isinstance(value, str):
        return remove_unstorable_characters(value)
    if isinstance(value, list):
        return [clean_json_strings(element) for element in value]
    if isinstance(value, dict):
        return {key: clean_json_strings(element) for key, element in value.items()}
    return value
