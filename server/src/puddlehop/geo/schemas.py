from typing import Annotated

from pydantic import AfterValidator, Field

from puddlehop.schemas import ApiModel, RequestModel

MAX_QUERY_LENGTH = 200

CountryCode = Annotated[str, Field(pattern=r"^[A-Za-z]{2}$"), AfterValidator(str.upper)]


class LocationParameters(RequestModel):
    q: str = Field(min_length=1, max_length=MAX_QUERY_LENGTH, description="Postal code or city")
    country: CountryCode | None = Field(None, description="ISO 3166-1 alpha-2 hint, not a filter")


class ResolvedLocation(ApiModel):
    lat: float
    lng: float
    label: str
    country_code: str
    postal_code: str | None = None


class LocationSuggestions(ApiModel):
    items: list[ResolvedLocation]


class NearestCity(ApiModel):
    label: str
    country_code: str
    time_zone: str
    distance_km: float
