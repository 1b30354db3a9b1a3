"""The --column, --default and --map options: how a file's cells become field values."""

from collections.abc import Iterable, Sequence
from dataclasses import dataclass

from pydantic import ValidationError

from puddlehop.activities.enums import Category
from puddlehop.importing.errors import UnusableInputError
from puddlehop.importing.rows import FIELD_NAMES, ImportRow, find_member
from puddlehop.importing.text import clean_cell, collapse_whitespace, normalize_name

FIELDS_BY_NORMALIZED_NAME = {normalize_name(field): field for field in FIELD_NAMES}
HEADER_SYNONYMS = {
    "externalId": ["id"],
    "title": ["name"],
    "ageMin": ["minage"],
    "ageMax": ["maxage"],
    "price": ["cost", "fee"],
    "lat": ["latitude"],
    "lng": ["lon", "long", "longitude"],
    "postalCode": ["postcode", "zip", "zipcode"],
    "url": ["website", "link"],
    "firstDate": ["startdate", "date"],
    "lastDate": ["enddate"],
}


@dataclass(frozen=True)
class FieldMapping:
    headers: dict[str, str]
    defaults: dict[str, str]
    # For each field, the replacement of each cell value, keyed by `normalize_value`.
    replacements: dict[str, dict[str, str]]

    def find_columns(self, header_cells: Sequence[str]) -> dict[str, int]:
        """Return the column index of each field that the header row names."""
        names = [normalize_name(cell) for cell in header_cells]
        stated_names = {field: normalize_name(header) for field, header in self.headers.items()}
        columns = {
            field: names.index(name) for field, name in stated_names.items() if name in names
        }
        for own_name, field in FIELDS_BY_NORMALIZED_NAME.items():
            for name in [own_name, *HEADER_SYNONYMS.get(field, [])]:
                if (
                    name in names
                    and field not in stated_names
                    and name not in stated_names.values()
                ):
                    columns.setdefault(field, names.index(name))
        return columns

    def build_values(self, columns: dict[str, int], cells: Sequence[str]) -> dict[str, str]:
        """Return the non-empty text of each field, after replacements and defaults."""
        # A file without prices lists free activities, but an empty price cell is an omission.
        values = ({} if "price" in columns else {"price": "0"}) | self.defaults
        for field, index in columns.items():
            text = clean_cell(cells[index]) if index < len(cells) else ""
            if field in self.replacements:
                text = self.replacements[field].get(normalize_value(text), text)
            if text:
                values[field] = text
        if "category" in self.defaults and not find_member(Category, values["category"]):
            values["category"] = self.defaults["category"]
        return values


def normalize_value(text: str) -> str:
    return collapse_whitespace(clean_cell(text)).casefold()


def get_field_name(option: str, name: str) -> str:
    if field := FIELDS_BY_NORMALIZED_NAME.get(normalize_name(name)):
        return field
    raise UnusableInputError(
        f"{option} names the unknown field {name!r}; the fields are {', '.join(FIELD_NAMES)}"
    )


def parse_assignments(option: str, arguments: Iterable[str]) -> dict[str, str]:
    assignments = {}
    for argument in arguments:
        name, _, value = argument.partition("=")
        if not value.strip():
            raise UnusableInputError(f"{option} needs a field, '=' and a value, got {argument!r}")
        assignments[get_field_name(option, name)] = value.strip()
    return assignments


def parse_replacements(arguments: Iterable[str]) -> dict[str, dict[str, str]]:
    replacements: dict[str, dict[str, str]] = {}
    for argument in arguments:
        name, _, assignment = argument.partition(":")
        old_value, separator, new_value = assignment.rpartition("=")
        if not separator:
            raise UnusableInputError(f"--map needs the form FIELD:OLD=NEW, got {argument!r}")
        field_replacements = replacements.setdefault(get_field_name("--map", name), {})
        field_replacements[normalize_value(old_value)] = new_value.strip()
    return replacements


def check_defaults(defaults: dict[str, str]) -> None:
    try:
        ImportRow.model_validate(defaults)
    except ValidationError as error:
        for detail in error.errors():
            if (field := str(detail["loc"][0])) in defaults:
                cause = detail["msg"].removeprefix("Value error, ")
                raise UnusableInputError(f"--default {field}={defaults[field]}: {cause}") from None


def parse_field_mapping(
    columns: Iterable[str], defaults: Iterable[str], replacements: Iterable[str]
) -> FieldMapping:
    mapping = FieldMapping(
        headers=parse_assignments("--column", columns),
        defaults=parse_assignments("--default", defaults),
        replacements=parse_replacements(replacements),
    )
    check_defaults(mapping.defaults)
    return mapping
