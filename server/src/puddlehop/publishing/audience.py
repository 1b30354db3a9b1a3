"""Applying a request's category, ages and participants, which depend on each other."""

from puddlehop.activities.ages import MonthRange
from puddlehop.activities.enums import Category, Participant
from puddlehop.activities.models import Activity
from puddlehop.activities.participants import derive_participants
from puddlehop.errors import InvalidFieldError
from puddlehop.publishing.activity_schemas import ActivityChanges

FIRST_MONTH_OF_YEAR = 0
LAST_MONTH_OF_YEAR = 11


def convert_months_to_years(months: int | None) -> int | None:
    return None if months is None else months // 12


def resolve_age_months(
    changes: ActivityChanges, field: str, stored_months: int | None, month_of_year: int
) -> int | None:
    """Return the bound that `field` ("age_min" or "age_max") and its refinement in months give."""
    years: int | None = getattr(changes, field)
    months: int | None = getattr(changes, f"{field}_months")
    if months is not None:
        if years not in (None, months // 12):
            alias = ActivityChanges.model_fields[field].alias
            raise InvalidFieldError(
                f"{alias}Months", f"must be within {alias}={years}, got {months}"
            )
        return months
    if field not in changes.model_fields_set:
        if f"{field}_months" not in changes.model_fields_set:
            return stored_months
        years = convert_months_to_years(stored_months)
    return None if years is None else years * 12 + month_of_year


def get_default_participants(activity: Activity) -> list[Participant]:
    if activity.age_min_months is None or activity.age_max_months is None:
        return [Participant.PREGNANCY] if activity.category is Category.PREGNANCY else []
    ages = MonthRange(activity.age_min_months, activity.age_max_months)
    return derive_participants(activity.category, ages)


def apply_audience_changes(activity: Activity, changes: ActivityChanges) -> None:
    """Participants that were derived follow the new ages; chosen ones are kept."""
    if "participants" in changes.model_fields_set:
        chosen_participants = changes.participants
    elif activity.participants == get_default_participants(activity):
        chosen_participants = []
    else:
        chosen_participants = activity.participants

    first = resolve_age_months(changes, "age_min", activity.age_min_months, FIRST_MONTH_OF_YEAR)
    last = resolve_age_months(changes, "age_max", activity.age_max_months, LAST_MONTH_OF_YEAR)
    if first is not None and last is not None and first > last:
        raise InvalidFieldError("ageMax", f"must not be below ageMin, got {first} to {last} months")
    activity.age_min_months, activity.age_max_months = first, last
    if "category" in changes.model_fields_set:
        activity.category = changes.category
    activity.participants = chosen_participants or get_default_participants(activity)
