"""Search keys, computed identically for stored names and for queries."""

import re

from anyascii import anyascii

ABBREVIATIONS = {"st": "saint", "sankt": "saint", "ste": "sainte", "ft": "fort", "mt": "mount"}

# Each pattern captures the area part of a full code; GeoNames often lists only that part.
POSTAL_AREA_PATTERNS = (
    re.compile(r"(\d{5})\d{4}"),  # US ZIP+4
    re.compile(r"([a-z]{1,2}\d[a-z\d]?)\d[a-z]{2}"),  # UK outward code
    re.compile(r"([a-z]\d[a-z])\d[a-z]\d"),  # Canadian forward sortation area
    re.compile(r"([a-z]\d[\dw])[a-z\d]{4}"),  # Irish routing key
    re.compile(r"(\d{4})[a-z]{2}"),  # Dutch four-digit area
)


def split_tokens(text: str) -> list[str]:
    """Return the lower-case ASCII transliteration of `text` as alphanumeric tokens."""
    return re.findall(r"[a-z0-9]+", anyascii(text).lower())


def join_tokens(tokens: list[str]) -> str:
    """Return the search key of `tokens`, without separators so that spacing is irrelevant."""
    # The last token stays as typed: "st" may be the start of "stockholm".
    expanded_tokens = [ABBREVIATIONS.get(token, token) for token in tokens[:-1]]
    return "".join(expanded_tokens + tokens[-1:])


def build_search_key(text: str) -> str:
    return join_tokens(split_tokens(text))


def build_postal_keys(code_tokens: list[str]) -> list[str]:
    """Return the search keys under which a postal code in `code_tokens` may be stored."""
    full_keys = ["".join(code_tokens), *code_tokens]
    area_keys = [
        match[1]
        for key in full_keys
        for pattern in POSTAL_AREA_PATTERNS
        if (match := pattern.fullmatch(key))
    ]
    return [key for key in dict.fromkeys(full_keys + area_keys) if key]
