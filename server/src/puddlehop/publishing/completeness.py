"""What a published activity needs."""

from puddlehop.activities.enums import Category, Participant
from puddlehop.activities.models import Activity
from puddlehop.activities.participants import ALL_AGES
from puddlehop.publishing.activity_schemas import RequiredField
from puddlehop.publishing.errors import IncompleteActivityError


def is_ageless_pregnancy_class(activity: Activity) -> bool:
    has_no_ages = activity.age_min_months is None and activity.age_max_months is None
    return has_no_ages and activity.participants == [Participant.PREGNANCY]


def list_missing_fields(activity: Activity) -> list[RequiredField]:
    needs_ages = not is_ageless_pregnancy_class(activity)
    is_missing_by_field = {
        RequiredField.TITLE: not activity.title,
        RequiredField.AGE_MIN: needs_ages and activity.age_min_months is None,
        RequiredField.AGE_MAX: needs_ages and activity.age_max_months is None,
        RequiredField.LAT: activity.lat is None,
        RequiredField.LNG: activity.lng is None,
        RequiredField.PHOTO_URLS: not activity.photo_ids,
    }
    return [field for field, is_missing in is_missing_by_field.items() if is_missing]


def complete_activity(activity: Activity) -> None:
    """Raise if a required field is missing; default the other columns that publishing needs."""
    if missing_fields := list_missing_fields(activity):
        raise IncompleteActivityError([field.value for field in missing_fields])
    if is_ageless_pregnancy_class(activity):
        # Search and the app ignore the ages of a pregnancy-only activity.
        activity.age_min_months, activity.age_max_months = ALL_AGES
    if activity.category is None:
        is_pregnancy_only = activity.participants == [Participant.PREGNANCY]
        activity.category = Category.PREGNANCY if is_pregnancy_only else Category.PLAYGROUPS
