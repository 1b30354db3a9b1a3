from puddlehop.activities.ages import MAX_AGE_MONTHS, MonthRange, convert_years_to_months
from puddlehop.activities.enums import Category, Participant

PARTICIPANT_AGES = {
    Participant.INFANT: convert_years_to_months(0, 0),
    Participant.TODDLER: convert_years_to_months(1, 3),
    Participant.CHILD: convert_years_to_months(4, 17),
}
ALL_AGES = MonthRange(0, MAX_AGE_MONTHS)


def derive_participants(category: Category | None, ages: MonthRange) -> list[Participant]:
    """Return the participants of a listing that names none."""
    if category is Category.PREGNANCY:
        return [Participant.PREGNANCY]
    participants = [
        participant
        for participant, group_ages in PARTICIPANT_AGES.items()
        if ages.first <= group_ages.last and group_ages.first <= ages.last
    ]
    suits_every_group = len(participants) == len(PARTICIPANT_AGES)
    return [*participants, Participant.FAMILY] if suits_every_group else participants
