"""The terms by which text is indexed, queried and highlighted.

Terms are made here and not by PostgreSQL, whose parser depends on the database's locale, keeps an
address as one token and cannot divide scripts that have no spaces.
"""

import re
import unicodedata
from collections.abc import Iterator
from typing import NamedTuple

MAX_INDEXED_TEXT_LENGTH = 30_000
MAX_TERM_LENGTH = 40

# Thai, kana, Han and Hangul. Each character is a term, and a query matches them as a phrase.
UNSPACED_CHARACTERS = "\u0e01-\u0e30\u3041-\u3096\u30a1-\u30fa\u30fc\u3400-\u9fff\uac00-\ud7a3"
LETTER = rf"[^\W_{UNSPACED_CHARACTERS}]"
# `\w` matches neither the soft hyphen nor a combining mark, such as an Arabic or Hindi vowel.
MARKS = "\u00ad" + "".join(
    chr(code) for code in range(0x10000) if unicodedata.category(chr(code)).startswith("M")
)
WORD_PATTERN = re.compile(rf"([{UNSPACED_CHARACTERS}])|(?:{LETTER}+[{MARKS}]*)+")
# Letters whose accent is not a combining character.
BASE_LETTERS = str.maketrans({"ø": "o", "ł": "l", "đ": "d", "ı": "i", "æ": "ae", "œ": "oe"})


class Token(NamedTuple):
    term: str
    start: int
    end: int
    is_unspaced: bool


def build_search_vector(text: str) -> str:
    """Return the tsvector literal of `text`. Terms are alphanumeric, so they need no escaping."""
    tokens = enumerate(iterate_tokens(text), start=1)
    return " ".join(f"'{token.term}':{position}" for position, token in tokens)


def iterate_tokens(text: str) -> Iterator[Token]:
    for match in WORD_PATTERN.finditer(text):
        if term := _fold_word(match[0][:MAX_TERM_LENGTH]):
            yield Token(term, match.start(), match.end(), is_unspaced=match[1] is not None)


def _fold_word(word: str) -> str:
    """Remove the case and the accents of `word`."""
    if word.isascii():
        return word.lower()
    letters = filter(str.isalnum, unicodedata.normalize("NFKD", word).casefold())
    return unicodedata.normalize("NFC", "".join(letters)).translate(BASE_LETTERS)
