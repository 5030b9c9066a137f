"""Division of a result's text into matching and other segments."""

from collections.abc import Iterator
from itertools import groupby

from dayfold.mail.search_terms import MAX_INDEXED_TEXT_LENGTH, iterate_tokens
from dayfold.search.query import SearchQuery
from dayfold.search.schemas import TextSegment
from dayfold.text import collapse_whitespace

EXCERPT_LENGTH = 160
EXCERPT_PREFIX_LENGTH = 30


def highlight_matches(text: str, query: SearchQuery) -> list[TextSegment]:
    matching_indexes = {
        index for start, end in _iterate_matches(text, query) for index in range(start, end)
    }
    return [
        TextSegment(text="".join(text[index] for index in indexes), is_match=is_match)
        for is_match, indexes in groupby(range(len(text)), lambda index: index in matching_indexes)
    ]


def highlight_excerpt(text: str, query: SearchQuery) -> list[TextSegment]:
    """Highlight the part of `text` around its first match, or its start if it has none."""
    line = collapse_whitespace(text[:MAX_INDEXED_TEXT_LENGTH])
    match_start, _ = next(_iterate_matches(line, query), (0, 0))
    start = match_start - EXCERPT_PREFIX_LENGTH
    if start <= 0:
        return highlight_matches(line[:EXCERPT_LENGTH], query)
    start = max(start, line.find(" ", start, match_start) + 1)
    return highlight_matches(f"…{line[start : start + EXCERPT_LENGTH]}", query)


def _iterate_matches(text: str, query: SearchQuery) -> Iterator[tuple[int, int]]:
    tokens = []
    for token in iterate_tokens(text):
        tokens.append(token)
        for phrase in query.phrases:
            if not token.term.startswith(phrase[-1]):
                continue
            candidate = tokens[-len(phrase) :]
            if [previous.term for previous in candidate[:-1]] == phrase[:-1]:
                yield candidate[0].start, token.end
