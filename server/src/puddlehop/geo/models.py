from sqlalchemy import ColumnElement, Index, SQLColumnExpression, Text, func, literal_column
from sqlalchemy.orm import Mapped, mapped_column

from puddlehop.database import Base
from puddlehop.geo.countries import get_country_name

REGION_LABEL_COUNTRY_CODES = {"AU", "CA", "US"}

# Byte order lets a plain B-tree index serve prefix ranges in any database locale.
SEARCH_KEY_TYPE = Text(collation="C")


def build_prefix_filter(search_key: SQLColumnExpression[str], prefix: str) -> ColumnElement[bool]:
    # Unlike LIKE, a range uses the index in a generic plan. "~" sorts after every key character.
    return (search_key >= prefix) & (search_key < f"{prefix}~")


class Place:
    """Columns shared by cities and postal codes. An unknown region is an empty string."""

    name: Mapped[str]
    country_code: Mapped[str]
    region_code: Mapped[str]
    region_name: Mapped[str]
    lat: Mapped[float]
    lng: Mapped[float]

    @property
    def label(self) -> str:
        if self.country_code in REGION_LABEL_COUNTRY_CODES and self.region_code:
            return f"{self.name}, {self.region_code}"
        country_name = get_country_name(self.country_code)
        return self.name if self.name == country_name else f"{self.name}, {country_name}"


class City(Place, Base):
    __tablename__ = "geo_cities"

    # The GeoNames id.
    id: Mapped[int] = mapped_column(primary_key=True, autoincrement=False)
    # The town that a district belongs to; empty for other rows.
    parent_name: Mapped[str]
    population: Mapped[int]
    time_zone: Mapped[str]

    @property
    def label(self) -> str:
        return f"{self.name}, {self.parent_name}" if self.parent_name else super().label


CITY_POSITION = func.point(City.lng, City.lat)
Index("ix_geo_cities_position", CITY_POSITION, postgresql_using="gist")


class CityName(Base):
    __tablename__ = "geo_city_names"

    search_key: Mapped[str] = mapped_column(SEARCH_KEY_TYPE, primary_key=True)
    # No foreign key: both tables are read-only, and validating one would slow the load.
    city_id: Mapped[int] = mapped_column(primary_key=True)
    country_code: Mapped[str]
    is_primary: Mapped[bool]
    # The city's population, or a tenth of it for an alternate name.
    weight: Mapped[int]


# A literal, because PostgreSQL cannot match a bound parameter to a partial index.
IS_LARGE_CITY_NAME = CityName.weight >= literal_column("50000")
Index("ix_geo_city_names_large", CityName.search_key, postgresql_where=IS_LARGE_CITY_NAME)


class PostalCode(Place, Base):
    __tablename__ = "geo_postal_codes"

    search_key: Mapped[str] = mapped_column(SEARCH_KEY_TYPE, primary_key=True)
    country_code: Mapped[str] = mapped_column(primary_key=True)
    code: Mapped[str]
