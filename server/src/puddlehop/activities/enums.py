from enum import StrEnum


class Category(StrEnum):
    PLAYGROUNDS = "playgrounds"
    SWIMMING = "swimming"
    SPORTS = "sports"
    ARTS = "arts"
    MUSIC = "music"
    STORIES = "stories"
    SCIENCE = "science"
    MUSEUMS = "museums"
    ANIMALS = "animals"
    NATURE = "nature"
    SHOWS = "shows"
    PLAYGROUPS = "playgroups"
    PREGNANCY = "pregnancy"
    FOOD = "food"


class Participant(StrEnum):
    PREGNANCY = "pregnancy"
    INFANT = "infant"
    TODDLER = "toddler"
    CHILD = "child"
    FAMILY = "family"


class TicketUnit(StrEnum):
    """Whom one ticket admits. The adults who come with a child need no `CHILD` ticket."""

    CHILD = "child"
    PERSON = "person"
    FAMILY = "family"


class Setting(StrEnum):
    INDOOR = "indoor"
    OUTDOOR = "outdoor"
    BOTH = "both"


class Amenity(StrEnum):
    HIGH_CHAIR = "highChair"
    PRAM_FRIENDLY = "pramFriendly"
    BABY_CHANGE = "babyChange"
    PARKING = "parking"
    TOILETS = "toilets"
    CAFE = "cafe"


class ActivityStatus(StrEnum):
    DRAFT = "draft"
    PUBLISHED = "published"
    ARCHIVED = "archived"
