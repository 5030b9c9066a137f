"""HTML that is safe to show in the app's message view."""

import base64
import re
from collections.abc import Sequence
from dataclasses import dataclass
from urllib.parse import unquote

import lxml.html
import nh3
from lxml.html import HtmlElement

from dayfold.mail.parsing.parts import AttachmentContent

MAX_INLINE_IMAGE_BYTES = 256 * 1024

INLINE_IMAGE_TYPES = ("image/png", "image/jpeg", "image/gif", "image/webp")
LINK_PATTERN = re.compile(r"\s*(?:https?|mailto|tel):", re.IGNORECASE)
IMAGE_SOURCE_PATTERN = re.compile(r"https?://|data:image/(?:png|jpeg|gif|webp);", re.IGNORECASE)
# The CSS functions that request a resource, and the escapes that could disguise them.
CSS_REQUEST_PATTERN = re.compile(r"(?:url|src|image|image-set)\s*\(|\\", re.IGNORECASE)
SIDES = ("", "-top", "-right", "-bottom", "-left")
STYLE_PROPERTIES = {
    *("background", "background-color", "color", "opacity", "visibility", "display", "overflow"),
    *("font", "font-family", "font-size", "font-style", "font-weight", "letter-spacing"),
    *("line-height", "text-align", "text-decoration", "text-transform", "vertical-align"),
    *("white-space", "word-break", "list-style-type", "float", "clear", "box-sizing"),
    *("width", "max-width", "height", "max-height", "min-height", "table-layout"),
    *("border-collapse", "border-radius", "border-spacing"),
    *(f"{name}{side}" for name in ("margin", "padding", "border") for side in SIDES),
    *(f"border{side}-{name}" for name in ("color", "style", "width") for side in SIDES),
}
PRESENTATION_ATTRIBUTES = {
    *("style", "dir", "lang", "align", "valign", "width", "height", "bgcolor", "color", "face"),
    *("size", "border", "cellpadding", "cellspacing", "hidden"),
}


@dataclass(frozen=True)
class SanitizedHtml:
    html: str
    has_remote_images: bool
    embedded_content_ids: set[str]


def _filter_attribute(_tag: str, name: str, value: str) -> str | None:
    if name == "href":
        return value if LINK_PATTERN.match(value) else None
    if name == "src":
        return value if IMAGE_SOURCE_PATTERN.match(value) else None
    if name == "style":
        return ";".join(rule for rule in value.split(";") if not CSS_REQUEST_PATTERN.search(rule))
    return value


CLEANER = nh3.Cleaner(
    tags=nh3.ALLOWED_TAGS | {"font", "tfoot"},
    clean_content_tags={"script", "style", "title"},
    attributes={**nh3.ALLOWED_ATTRIBUTES, "*": PRESENTATION_ATTRIBUTES},
    attribute_filter=_filter_attribute,
    url_schemes={"http", "https", "mailto", "tel", "data"},
    filter_style_properties=STYLE_PROPERTIES,
    url_relative="deny",
)


def is_designed(document: HtmlElement, *, is_bulk: bool) -> bool:
    """Return whether `document` depends on its layout. A signature's logo or table does not."""
    text_length = _measure_text(document, "//body//text()[not(parent::style)]")
    table_text_length = _measure_text(document, "//text()[ancestor::table]")
    has_images = document.find(".//img") is not None
    return table_text_length * 2 > text_length or (has_images and (is_bulk or text_length == 0))


def sanitize_html(document: HtmlElement, files: Sequence[AttachmentContent]) -> SanitizedHtml:
    """Return a fragment without script, whose only possible requests are `<img>` sources."""
    embedded_content_ids = _embed_inline_images(document, files)
    # The sanitizer drops a `body` tag, and its background with it.
    for body in document.iter("body"):
        body.tag = "div"
    sources = [image.get("src", "").lower() for image in document.iter("img")]
    return SanitizedHtml(
        html=CLEANER.clean(lxml.html.tostring(document, encoding="unicode")).strip(),
        has_remote_images=any(source.startswith("http") for source in sources),
        embedded_content_ids=embedded_content_ids,
    )


def _measure_text(document: HtmlElement, xpath: str) -> int:
    return sum(len(text.strip()) for text in document.xpath(xpath))


def _embed_inline_images(document: HtmlElement, files: Sequence[AttachmentContent]) -> set[str]:
    images = {f"cid:{file.content_id}": file for file in files}
    remaining_bytes = MAX_INLINE_IMAGE_BYTES
    content_ids = set()
    for element in document.iter("img"):
        image = images.get(unquote(element.get("src", "")))
        if image is None or image.content_type not in INLINE_IMAGE_TYPES:
            continue
        if len(image.content) <= remaining_bytes:
            payload = base64.b64encode(image.content).decode()
            element.set("src", f"data:{image.content_type};base64,{payload}")
            remaining_bytes -= len(image.content)
            content_ids.add(image.content_id)
    return content_ids
