"""The search index. Database triggers write these tables; the application only reads them."""

from sqlalchemy import (
    Column,
    ColumnElement,
    Computed,
    Date,
    Double,
    ForeignKey,
    Index,
    Integer,
    SmallInteger,
    Table,
    Text,
    Time,
    Uuid,
    func,
    literal_column,
)
from sqlalchemy.dialects.postgresql import ARRAY, TSVECTOR

from puddlehop.database import Base

# The triggers compute `lat_band` and `cells` with the same values.
BANDS_PER_DEGREE = 50
CELLS_PER_DEGREE = 4
CELLS_PER_ROW = 360 * CELLS_PER_DEGREE + 1
# A category's entries are sparser, so the bands of the category index are taller.
CATEGORY_BANDS_PER_DEGREE = 20

# Byte order lets a B-tree index serve prefix ranges in any database locale.
WORD_TYPE = Text(collation="C")

# A condition on a key column rejects an entry several times faster than one on a covered column.
KEY_COLUMNS = ["lng", "price_cents", "age_min_months", "age_max_months", "first_date", "last_date"]
COVERED_COLUMNS = [
    "weekday_mask",
    "earliest_time",
    "latest_time",
    "lat",
    "id",
    "currency",
    "setting",
    "participants",
    "amenities",
    "title_words",
    "time_zone",
    "closing_times",
]

# One row for each published activity.
search_entries = Table(
    "search_entries",
    Base.metadata,
    Column("id", Uuid, ForeignKey("activities.id", ondelete="CASCADE"), primary_key=True),
    Column("lat_band", Integer, nullable=False),
    Column("lat", Double, nullable=False),
    Column("lng", Double, nullable=False),
    Column("price_cents", Integer, nullable=False),
    # Null for a pregnancy-only activity, which matches no age.
    Column("age_min_months", Integer),
    Column("age_max_months", Integer),
    Column("currency", Text, nullable=False),
    Column("category", Text, nullable=False),
    Column("setting", Text, nullable=False),
    Column("participants", ARRAY(Text), nullable=False),
    Column("amenities", ARRAY(Text), nullable=False),
    Column("time_zone", Text, nullable=False),
    # The last closing time of each ISO weekday, null on a closed day; null without opening hours.
    Column("closing_times", ARRAY(Time)),
    # The schedule summary, in venue time: it covers every session start and opening period, and
    # ignores seats and cancellations. Bit N of the mask is ISO weekday N. Null without either.
    Column("weekday_mask", SmallInteger),
    Column("first_date", Date),
    Column("last_date", Date),
    Column("earliest_time", Time),
    Column("latest_time", Time),
    # The one grid cell that holds the position; an array, because GIN indexes those.
    Column("cells", ARRAY(Integer), nullable=False),
    Column("title_words", TSVECTOR, nullable=False),
    Column("words", TSVECTOR, nullable=False),
    Index(
        "ix_search_entries_position", "lat_band", *KEY_COLUMNS, postgresql_include=COVERED_COLUMNS
    ),
    Index("ix_search_entries_words", "title_words", "words", "cells", postgresql_using="gin"),
)


def build_category_band(lat: ColumnElement[float]) -> ColumnElement[float]:
    # A literal, because an expression with a parameter does not match the index.
    return func.floor(lat * literal_column(str(CATEGORY_BANDS_PER_DEGREE)))


Index(
    "ix_search_entries_category",
    search_entries.c.category,
    build_category_band(search_entries.c.lat),
    *(search_entries.c[name] for name in KEY_COLUMNS),
    postgresql_include=COVERED_COLUMNS,
)

# The vocabulary of the entries. A word's counts are the sums over its rows: a writer adds a row
# instead of waiting for one that another transaction has locked.
search_words = Table(
    "search_words",
    Base.metadata,
    Column("word", WORD_TYPE, nullable=False, index=True),
    Column("stem", WORD_TYPE, Computed("get_search_stem(word)", persisted=True), index=True),
    Column("title_count", Integer, nullable=False),
    Column("entry_count", Integer, nullable=False),
)
Index("ix_search_words_reversed", func.reverse(search_words.c.word))

# Each grid cell that holds or once held an entry. Concurrent writers may add a cell twice.
search_cells = Table(
    "search_cells",
    Base.metadata,
    Column("cell", Integer, nullable=False, index=True),
    Column("center_lat", Double, nullable=False),
    Column("center_lng", Double, nullable=False),
)
