"""Parsing of typed location text, and matching of its qualifiers against a place."""

import re
from dataclasses import dataclass
from itertools import product

from anyascii import anyascii

from puddlehop.geo.countries import list_country_names
from puddlehop.geo.models import City, Place, PostalCode
from puddlehop.geo.normalization import build_postal_keys, join_tokens, split_tokens

ZIP_EXTENSION_PATTERN = re.compile(r"(?<=\b\d{5})[\s+-]+\d{4}\b")


@dataclass(frozen=True)
class LocationQuery:
    """Typed text, split into tokens without digits and tokens with digits."""

    words: list[str]
    code_tokens: list[str]

    @property
    def postal_keys(self) -> list[str]:
        return build_postal_keys(self.code_tokens)

    @property
    def qualifiers_by_name_key(self) -> dict[str, str]:
        """Every split of `words` into a leading name and a trailing, possibly empty, qualifier."""
        return {
            join_tokens(self.words[:word_count]): "".join(self.words[word_count:])
            for word_count in range(1, len(self.words) + 1)
        }


def parse_location_query(text: str) -> LocationQuery:
    tokens = split_tokens(ZIP_EXTENSION_PATTERN.sub("", anyascii(text)))
    return LocationQuery(
        words=[token for token in tokens if token.isalpha()],
        code_tokens=[token for token in tokens if not token.isalpha()],
    )


def build_qualifiers(place: Place, town_name: str) -> set[str]:
    """Return each non-empty sequence of optional town, region and country, as one key."""
    sequences = product(
        {"", town_name},
        {"", place.region_code, place.region_name},
        {"", *list_country_names(place.country_code)},
    )
    return {"".join(split_tokens(" ".join(sequence))) for sequence in sequences} - {""}


def has_qualifier(city: City, qualifier: str, *, allow_prefix: bool) -> bool:
    if not qualifier:
        return True
    city_qualifiers = build_qualifiers(city, city.parent_name)
    if allow_prefix:
        return any(city_qualifier.startswith(qualifier) for city_qualifier in city_qualifiers)
    return qualifier in city_qualifiers


def is_confirmed_by_words(postal_code: PostalCode, words: list[str]) -> bool:
    """Return whether `words` end with the code's town, region or country, as an address does."""
    return any(
        "".join(words[index:]) in build_qualifiers(postal_code, postal_code.name)
        for index in range(len(words))
    )
