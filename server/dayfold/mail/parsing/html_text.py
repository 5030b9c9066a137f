"""The text of an HTML body that a reader can see."""

import re
from copy import deepcopy

import css_inline
import lxml.html
from inscriptis.css_profiles import CSS_PROFILES
from inscriptis.html_engine import Inscriptis
from inscriptis.model.config import ParserConfig
from lxml.html import HtmlElement

from dayfold.mail.decoding import clean_text

# In the worst case, inlining copies the whole style sheet to every element.
MAX_INLINED_CSS_LENGTH = 50_000_000
MAX_INLINED_HTML_LENGTH = 2_000_000

TEXT_CONFIG = ParserConfig(css=CSS_PROFILES["strict"])
# With this attribute a sender could exempt hidden text from inlining.
INLINER_ATTRIBUTE_PATTERN = re.compile("data-css-inline", re.IGNORECASE)
STYLE_SHEET_PATTERN = re.compile(r"<style.*?(?:</style|\Z)", re.IGNORECASE | re.DOTALL)
ZERO_SIZE_PATTERN = re.compile(r"(?:0+(?:\.0+)?[a-z%]*|[01]?(?:\.\d+)?p[xt])")
OFF_SCREEN_PATTERN = re.compile(r"-\d{3,}")
OFFSET_PROPERTIES = ("left", "top", "text-indent", "margin-left", "margin-top")
WHITE_PATTERN = re.compile(r"white|#fff(?:fff)?|rgb\(255,255,255\)")
TABLE_TAGS = ("table", "thead", "tbody", "tfoot", "tr")


def parse_html(html: str) -> HtmlElement:
    """Parse `html`, with the rules of its style sheets moved into `style` attributes."""
    html = INLINER_ATTRIBUTE_PATTERN.sub(" ", html)
    css_length = sum(map(len, STYLE_SHEET_PATTERN.findall(html)))
    can_inline = css_length * html.count("<") <= MAX_INLINED_CSS_LENGTH
    inlined_html = css_inline.inline(
        html,
        style_tags="inline" if can_inline else "remove",
        link_tags="remove",
        keep_uninlined_css="none",
    )
    # Without `huge_tree`, the parser silently drops elements nested more than 256 deep.
    parser = lxml.html.HTMLParser(huge_tree=True)
    return lxml.html.document_fromstring(clean_text(inlined_html[:MAX_INLINED_HTML_LENGTH]), parser)


def extract_visible_text(document: HtmlElement, *, include_urls: bool) -> str:
    """Return the text of `document`, with quotations prefixed by `>` as in plain-text mail."""
    document = deepcopy(document)
    _remove_hidden_text(document, {"background": "white"})
    if include_urls:
        _append_link_urls(document)
    # Mail uses tables for layout, and their columns do not fit a phone's screen as text.
    for element in document.iter(*TABLE_TAGS):
        element.tag = "div"
    for cell in document.iter("td", "th"):
        cell.tag, cell.tail = "span", " "
    for quotation in reversed(document.findall(".//blockquote")):
        lines = _render_text(quotation).splitlines()
        quotation.clear(keep_tail=True)
        quotation.tag, quotation.text = "pre", "\n".join(f"> {line}" for line in lines)
    return _render_text(document)


def _render_text(element: HtmlElement) -> str:
    tail, element.tail = element.tail, None
    text: str = Inscriptis(element, TEXT_CONFIG).get_text()
    element.tail = tail
    return "\n".join(line.strip() for line in text.strip().splitlines())


def _remove_hidden_text(element: HtmlElement, inherited_style: dict[str, str]) -> None:
    own_style = _parse_style(element)
    if "hidden" in element.attrib or _is_box_hidden(own_style):
        element.clear(keep_tail=True)
        return
    # A descendant can override the font size and the color, so its text is judged separately.
    style = inherited_style | own_style
    is_text_hidden = _is_text_hidden(style)
    if is_text_hidden:
        element.text = None
    for child in element:
        if is_text_hidden:
            child.tail = None
        if isinstance(child, HtmlElement):
            _remove_hidden_text(child, style)


def _parse_style(element: HtmlElement) -> dict[str, str]:
    css = re.sub(r"\s|!important|/\*[^*]*\*/", "", element.get("style", "").lower())
    style = {
        "color": element.get("color", "").lower(),
        "background": element.get("background") or element.get("bgcolor", "").lower(),
    }
    for declaration in css.split(";"):
        name, _, value = declaration.partition(":")
        style["background" if name in ("background-color", "background-image") else name] = value
    return {
        name: "white" if WHITE_PATTERN.fullmatch(value) else value
        for name, value in style.items()
        if value not in ("", "inherit")
    }


def _is_box_hidden(style: dict[str, str]) -> bool:
    has_zero_size = any(
        ZERO_SIZE_PATTERN.fullmatch(style.get(name, ""))
        for name in ("height", "max-height", "width", "max-width")
    )
    return (
        style.get("display") == "none"
        or style.get("visibility") in ("hidden", "collapse")
        or ZERO_SIZE_PATTERN.fullmatch(style.get("opacity", "")) is not None
        or (has_zero_size and style.get("overflow") == "hidden")
        or any(OFF_SCREEN_PATTERN.match(style.get(name, "")) for name in OFFSET_PROPERTIES)
    )


def _is_text_hidden(style: dict[str, str]) -> bool:
    has_zero_size = ZERO_SIZE_PATTERN.fullmatch(style.get("font-size", "")) is not None
    return has_zero_size or style.get("color") in ("transparent", style["background"])


def _append_link_urls(document: HtmlElement) -> None:
    for link in document.iter("a"):
        url, label = link.get("href", ""), link.text_content().strip()
        if label and url.startswith(("http://", "https://")) and url.rstrip("/") not in label:
            link.tail = f" <{url}>{link.tail or ''}"
