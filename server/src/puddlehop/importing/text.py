"""Cleaning of cell text."""

import re
import unicodedata
from html.parser import HTMLParser

# Control characters, soft hyphens, zero-width spaces and byte order marks.
INVISIBLE_CHARACTERS = re.compile("[\x00-\x08\x0e-\x1f\x7f\xad\u200b\u2060\ufeff]")
EMPTY_MARKERS = {"-", "–", "—", "n/a", "#n/a", "na", "null", "none", "nan", "\\n"}
# A closing tag, a void tag or an entity. "Ages <5" and "<name@example.com>" are not markup.
MARKUP = re.compile(r"</[a-z]\w*>|<(?:br|p|li|hr|img)\b[^<>]*>|&#?\w+;", re.IGNORECASE)
BLOCK_TAGS = {"p", "div", "ul", "ol", "table", "blockquote", "h1", "h2", "h3", "h4", "h5", "h6"}
TAG_REPLACEMENTS = {"br": "\n", "tr": "\n", "td": " ", "th": " ", "li": "\n• "}
HIDDEN_TAGS = {"script", "style"}


def normalize_name(name: str) -> str:
    """Reduce a header or a keyword to its letters and digits: "Age_Min " becomes "agemin"."""
    return "".join(filter(str.isalnum, unicodedata.normalize("NFC", name).casefold()))


def clean_cell(cell: str) -> str:
    """Return the cell's trimmed text, which is empty for a placeholder such as "N/A"."""
    text = unicodedata.normalize("NFC", INVISIBLE_CHARACTERS.sub("", cell)).strip()
    return "" if text.lower() in EMPTY_MARKERS else text


def collapse_whitespace(text: str) -> str:
    return " ".join(text.split())


class TextExtractor(HTMLParser):
    def __init__(self) -> None:
        super().__init__()
        self.fragments: list[str] = []
        self.is_hidden = False

    def handle_starttag(self, tag: str, attrs: list[tuple[str, str | None]]) -> None:
        self.is_hidden = tag in HIDDEN_TAGS
        self.fragments.append("\n\n" if tag in BLOCK_TAGS else TAG_REPLACEMENTS.get(tag, ""))

    def handle_endtag(self, tag: str) -> None:
        self.is_hidden = False
        if tag in BLOCK_TAGS:
            self.fragments.append("\n\n")

    def handle_data(self, data: str) -> None:
        if not self.is_hidden:
            self.fragments.append(data)


def convert_to_plain_text(text: str) -> str:
    """Remove HTML and surplus whitespace, keeping lines and paragraphs."""
    if MARKUP.search(text):
        extractor = TextExtractor()
        extractor.feed(text)
        # A trailing space, because the parser drops the ampersand of a final "R&B".
        extractor.feed(" ")
        extractor.close()
        text = "".join(extractor.fragments)
    lines = map(collapse_whitespace, text.splitlines())
    return re.sub(r"\n{3,}", "\n\n", "\n".join(lines)).strip()


def convert_to_single_line(text: str) -> str:
    return collapse_whitespace(convert_to_plain_text(text))
