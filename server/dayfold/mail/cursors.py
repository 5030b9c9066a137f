"""Opaque keyset cursors of message and thread lists."""

import base64
from typing import Annotated, Self
from uuid import UUID

from fastapi import Query
from pydantic import BaseModel

from dayfold.mail.errors import InvalidCursorError
from dayfold.schemas import Timestamp

CursorParameter = Annotated[str | None, Query(max_length=500)]


class Cursor(BaseModel):
    """The sort key of the last row of a page."""

    time: Timestamp
    id: UUID

    def encode(self) -> str:
        return base64.urlsafe_b64encode(self.model_dump_json().encode()).decode().rstrip("=")

    @classmethod
    def decode(cls, text: str) -> Self:
        try:
            return cls.model_validate_json(base64.urlsafe_b64decode(f"{text}=="))
        except ValueError as error:
            raise InvalidCursorError("cursor must be a nextCursor of this list") from error
