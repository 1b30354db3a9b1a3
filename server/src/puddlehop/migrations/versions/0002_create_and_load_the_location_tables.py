"""Create and load the location tables"""

from importlib.resources import files
from zipfile import ZipFile

import sqlalchemy as sa
from alembic import op
from sqlalchemy.ext.asyncio import AsyncConnection

revision = "0002"
down_revision = "0001"

TABLE_NAMES = ["geo_cities", "geo_city_names", "geo_postal_codes"]


def upgrade() -> None:
    create_tables()
    op.run_async(copy_bundled_rows)
    # Building an index over loaded rows is several times faster than maintaining it during COPY.
    op.create_primary_key("pk_geo_cities", "geo_cities", ["id"])
    op.create_primary_key("pk_geo_city_names", "geo_city_names", ["search_key", "city_id"])
    op.create_primary_key("pk_geo_postal_codes", "geo_postal_codes", ["search_key", "country_code"])
    op.create_index(
        "ix_geo_cities_position",
        "geo_cities",
        [sa.literal_column("point(lng, lat)")],
        postgresql_using="gist",
    )
    op.create_index(
        "ix_geo_city_names_large",
        "geo_city_names",
        ["search_key"],
        postgresql_where=sa.text("weight >= 50000"),
    )
    # Until autovacuum runs, a name lookup would otherwise be planned as a scan of every city.
    op.execute(
        "ANALYZE geo_cities (id), geo_city_names (search_key), geo_postal_codes (search_key)"
    )


def create_tables() -> None:
    """Create the tables, with their columns in the order of the bundled CSV files."""
    op.create_table(
        "geo_cities",
        sa.Column("id", sa.Integer(), nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("parent_name", sa.Text(), nullable=False),
        sa.Column("country_code", sa.Text(), nullable=False),
        sa.Column("region_code", sa.Text(), nullable=False),
        sa.Column("region_name", sa.Text(), nullable=False),
        sa.Column("population", sa.Integer(), nullable=False),
        sa.Column("lat", sa.Double(), nullable=False),
        sa.Column("lng", sa.Double(), nullable=False),
        sa.Column("time_zone", sa.Text(), nullable=False),
    )
    op.create_table(
        "geo_city_names",
        sa.Column("search_key", sa.Text(collation="C"), nullable=False),
        sa.Column("city_id", sa.Integer(), nullable=False),
        sa.Column("country_code", sa.Text(), nullable=False),
        sa.Column("is_primary", sa.Boolean(), nullable=False),
        sa.Column("weight", sa.Integer(), nullable=False),
    )
    op.create_table(
        "geo_postal_codes",
        sa.Column("search_key", sa.Text(collation="C"), nullable=False),
        sa.Column("country_code", sa.Text(), nullable=False),
        sa.Column("code", sa.Text(), nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("region_code", sa.Text(), nullable=False),
        sa.Column("region_name", sa.Text(), nullable=False),
        sa.Column("lat", sa.Double(), nullable=False),
        sa.Column("lng", sa.Double(), nullable=False),
    )


async def copy_bundled_rows(connection: AsyncConnection) -> None:
    asyncpg_connection = (await connection.get_raw_connection()).driver_connection
    assert asyncpg_connection is not None
    archive_resource = files("puddlehop.geo") / "data" / "locations.zip"
    with archive_resource.open("rb") as archive_file, ZipFile(archive_file) as archive:
        for table_name in TABLE_NAMES:
            with archive.open(f"{table_name}.csv") as rows:
                # An explicit NULL marker makes an empty field an empty string.
                await asyncpg_connection.copy_to_table(
                    table_name, source=rows, format="csv", null=r"\N", freeze=True
                )


def downgrade() -> None:
    for table_name in TABLE_NAMES:
        op.drop_table(table_name)
