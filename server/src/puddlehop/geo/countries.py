"""Country names from CLDR."""

from contextlib import suppress
from functools import cache

from babel import Locale, UnknownLocaleError
from babel.languages import get_official_languages

ENGLISH_NAMES = {**Locale("en").territories, "HK": "Hong Kong", "MO": "Macao"}
INFORMAL_NAMES = {
    "AE": ["UAE"],
    "CZ": ["Czech Republic"],
    "GB": ["UK", "Great Britain", "Britain"],
    "KR": ["Korea"],
    "NL": ["Holland", "The Netherlands"],
    "TR": ["Turkey"],
    "US": ["USA", "United States of America", "America"],
}


def get_country_name(country_code: str) -> str:
    return str(ENGLISH_NAMES.get(country_code, country_code))


@cache
def list_country_names(country_code: str) -> list[str]:
    """Return the country's code and its English, informal and local names."""
    names = [country_code, get_country_name(country_code), *INFORMAL_NAMES.get(country_code, [])]
    for language in get_official_languages(country_code, de_facto=True):
        # CLDR lists some official languages for which it has no locale.
        with suppress(UnknownLocaleError):
            names.append(Locale.parse(language).territories.get(country_code, country_code))
    return names
