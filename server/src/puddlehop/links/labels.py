"""The text in which the web pages show an activity's facts."""

from decimal import Decimal

from babel.numbers import format_currency, get_currency_precision

from puddlehop.activities.ages import MAX_AGE_YEARS
from puddlehop.activities.enums import Amenity, Participant, Setting
from puddlehop.activities.schemas import ActivityCard

MAX_AGE_SHOWN_IN_MONTHS = 24

SETTING_LABELS = {Setting.INDOOR: "Indoor", Setting.OUTDOOR: "Outdoor", Setting.BOTH: "In and out"}
AMENITY_LABELS = {
    Amenity.HIGH_CHAIR: "High chairs",
    Amenity.PRAM_FRIENDLY: "Pram friendly",
    Amenity.BABY_CHANGE: "Baby change",
    Amenity.PARKING: "Parking",
    Amenity.TOILETS: "Toilets",
    Amenity.CAFE: "Café",
}


def format_price(activity: ActivityCard) -> str:
    if activity.price_cents == 0:
        return "Free"
    amount = Decimal(activity.price_cents).scaleb(-get_currency_precision(activity.currency))
    return format_currency(amount, activity.currency, locale="en_US").removesuffix(".00")


def format_ages(activity: ActivityCard) -> str:
    if activity.participants == [Participant.PREGNANCY]:
        return "Pregnancy"
    if activity.age_max_months <= MAX_AGE_SHOWN_IN_MONTHS:
        return f"{activity.age_min_months}–{activity.age_max_months} months"
    if activity.age_min == 0 and activity.age_min_months > 0:
        return f"{activity.age_min_months} months–{activity.age_max} years"
    if activity.age_max == MAX_AGE_YEARS:
        return f"{activity.age_min}+ years" if activity.age_min else "All ages"
    if activity.age_min == activity.age_max:
        return f"{activity.age_min} years"
    return f"{activity.age_min}–{activity.age_max} years"
