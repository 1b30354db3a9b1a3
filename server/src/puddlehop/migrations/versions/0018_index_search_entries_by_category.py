"""Index search entries by category"""

from alembic import op

revision = "0018"
down_revision = "0017"

KEY_COLUMNS = "lng, price_cents, age_min_months, age_max_months, first_date, last_date"
COVERED_COLUMNS = (
    "weekday_mask, earliest_time, latest_time, lat, id, currency, setting, participants,"
    " amenities, title_words, time_zone, closing_times"
)


def create_index(name: str, key: str) -> None:
    op.execute(f"CREATE INDEX {name} ON search_entries ({key}) INCLUDE ({COVERED_COLUMNS})")


def upgrade() -> None:
    create_index("ix_search_entries_category", f"category, floor(lat * 20), {KEY_COLUMNS}")
    op.drop_index("ix_search_entries_position")
    create_index("ix_search_entries_position", f"lat_band, {KEY_COLUMNS}")


def downgrade() -> None:
    op.drop_index("ix_search_entries_category")
    op.drop_index("ix_search_entries_position")
    create_index("ix_search_entries_position", f"lat_band, {KEY_COLUMNS}, category")
