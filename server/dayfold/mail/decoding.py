"""Conversion of header and body bytes to text that PostgreSQL accepts."""

import binascii
import re
import unicodedata

import webencodings

from dayfold.text import collapse_whitespace

ENCODED_WORD_PATTERN = re.compile(r"=\?([^?\s*]+)(?:\*[^?\s]*)?\?([bBqQ])\?([^?]*)\?=")
ENCODED_WORD_RUN_PATTERN = re.compile(
    rf"{ENCODED_WORD_PATTERN.pattern}(?:\s*{ENCODED_WORD_PATTERN.pattern})*"
)
INVALID_CHARACTER_PATTERN = re.compile("[\x00-\x08\x0b\x0c\x0e-\x1f\ud800-\udfff\ufffe\uffff]")
# Mail programs declare these charsets, which browsers do not know or refuse to decode.
MAIL_ONLY_CHARSETS = ("cp850", "cp932", "cp936", "cp949", "cp950", "iso-2022-kr", "utf-7")


def decode_bytes(content: bytes, charset: str | None) -> str:
    """Decode `content` as browsers do. An absent or unknown `charset` means UTF-8 if valid."""
    if charset in MAIL_ONLY_CHARSETS:
        return clean_text(content.decode(charset, errors="replace"))
    encoding = webencodings.lookup(charset) if charset and charset != "us-ascii" else None
    if encoding is not None:
        return clean_text(webencodings.decode(content, encoding)[0])
    try:
        return clean_text(content.decode())
    except UnicodeDecodeError:
        return clean_text(content.decode("windows-1252", errors="replace"))


def decode_header_value(value: str) -> str:
    """Decode the RFC 2047 encoded words in `value` and collapse its whitespace."""
    return collapse_whitespace(ENCODED_WORD_RUN_PATTERN.sub(_decode_word_run, value))


def clean_text(text: str) -> str:
    return unicodedata.normalize("NFC", INVALID_CHARACTER_PATTERN.sub("", text))


def _decode_word_run(run: re.Match[str]) -> str:
    # Senders split multibyte characters across words, so join the bytes before decoding.
    chunks: list[tuple[str, bytearray]] = []
    for charset, encoding, payload in ENCODED_WORD_PATTERN.findall(run[0]):
        if not chunks or chunks[-1][0] != charset.lower():
            chunks.append((charset.lower(), bytearray()))
        chunks[-1][1].extend(_decode_payload(payload.encode(), encoding))
    return "".join(decode_bytes(bytes(content), charset) for charset, content in chunks)


def _decode_payload(payload: bytes, encoding: str) -> bytes:
    if encoding in "qQ":
        return binascii.a2b_qp(payload, header=True)
    try:
        return binascii.a2b_base64(payload + b"==")
    except binascii.Error:
        return payload
