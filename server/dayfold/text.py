def remove_unstorable_characters(text: str) -> str:
    """Remove NULs and lone surrogates, which PostgreSQL rejects."""
    return text.encode(errors="ignore").decode().replace("\x00", "")


def collapse_whitespace(text: str) -> str:
    return " ".join(text.split())


def normalize_line(text: str) -> str:
    """Return `text` as one line that PostgreSQL can store."""
    return collapse_whitespace(remove_unstorable_characters(text))
