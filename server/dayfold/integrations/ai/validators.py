"""Validators that repair one field of an answer instead of rejecting all of it."""

from pydantic import AfterValidator, ValidationError, ValidatorFunctionWrapHandler

from dayfold.text import collapse_whitespace


def truncate_line(max_length: int) -> AfterValidator:
    """Build a validator that makes a string one line of at most `max_length` characters."""

    def truncate_text(text: str) -> str:
        line = collapse_whitespace(text)
        return line if len(line) <= max_length else f"{line[: max_length - 1].rstrip()}…"

    return AfterValidator(truncate_text)


def discard_invalid_value(value: object, handler: ValidatorFunctionWrapHandler) -> object:
    """Return None for an invalid `value`. A portable schema cannot enforce a date format."""
    try:
        return handler(value)
    except ValidationError:
        return None
