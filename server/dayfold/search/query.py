"""Conversion of typed text to a full-text query. No character is an operator."""

from dataclasses import dataclass

from sqlalchemy import ColumnElement, cast
from sqlalchemy.dialects.postgresql import TSQUERY
from sqlalchemy.orm import InstrumentedAttribute

from dayfold.mail.decoding import clean_text
from dayfold.mail.search_terms import iterate_tokens

MAX_QUERY_LENGTH = 200


@dataclass(frozen=True)
class SearchQuery:
    """Every phrase must match. A phrase is one word prefix, or a run of unspaced characters."""

    phrases: list[list[str]]

    def build_condition(self, vector: InstrumentedAttribute[str | None]) -> ColumnElement[bool]:
        tsquery = " & ".join(
            " <-> ".join(f"'{term}':*" for term in phrase) for phrase in self.phrases
        )
        return vector.bool_op("@@")(cast(tsquery, TSQUERY))


def parse_query(text: str) -> SearchQuery:
    phrases: list[list[str]] = []
    run_end = None
    for token in iterate_tokens(clean_text(text[:MAX_QUERY_LENGTH])):
        if token.is_unspaced and token.start == run_end:
            phrases[-1].append(token.term)
        else:
            phrases.append([token.term])
        run_end = token.end if token.is_unspaced else None
    return SearchQuery(phrases)
