"""Base classes and field types of every request and response body."""

from datetime import date
from typing import Annotated, TypeVar

from pydantic import AfterValidator, AwareDatetime, BaseModel, ConfigDict, field_validator
from pydantic.alias_generators import to_camel

MIN_YEAR = 1970
MAX_YEAR = 2200

DateT = TypeVar("DateT", bound=date)


def check_year(value: DateT) -> DateT:
    # Date arithmetic and time zone conversion overflow near the years 1 and 9999.
    if not MIN_YEAR <= value.year <= MAX_YEAR:
        raise ValueError(f"year must be between {MIN_YEAR} and {MAX_YEAR}, got {value.year}")
    return value


Timestamp = Annotated[AwareDatetime, AfterValidator(check_year)]
CalendarDate = Annotated[date, AfterValidator(check_year)]


class ApiModel(BaseModel):
    model_config = ConfigDict(
        alias_generator=to_camel,
        validate_by_name=True,
        from_attributes=True,
        json_schema_serialization_defaults_required=True,
    )


class RequestModel(ApiModel):
    """Input from a client: text is trimmed, and values that PostgreSQL cannot store are refused."""

    model_config = ConfigDict(str_strip_whitespace=True, allow_inf_nan=False, from_attributes=False)

    @field_validator("*")
    @classmethod
    def reject_nul_characters(cls, value: object) -> object:
        elements = value if isinstance(value, list) else [value]
        if any(isinstance(element, str) and "\0" in element for element in elements):
            raise ValueError("must not contain NUL characters")
        return value
