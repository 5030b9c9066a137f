from pydantic import AfterValidator

from dayfold.text import collapse_whitespace


def truncate_line(max_length: int) -> AfterValidator:
    """Build a validator that makes a string one line of at most `max_length` characters.

    Models often overshoot a requested length, which is no reason to reject the whole answer.
    """

    def truncate_text(text: str) -> str:
        line = collapse_whitespace(text)
        return line if len(line) <= max_length else f"{line[: max_length - 1].rstrip()}…"

    return AfterValidator(truncate_text)
