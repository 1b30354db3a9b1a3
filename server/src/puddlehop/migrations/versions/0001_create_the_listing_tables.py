"""Create the listing tables"""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects import postgresql

revision = "0001"
down_revision = None


def upgrade() -> None:
    op.create_table(
        "best_of_lists",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("title", sa.Text(), nullable=False),
        sa.Column("description", sa.Text(), nullable=False),
        sa.Column("region_lat", sa.Double(), nullable=False),
        sa.Column("region_lng", sa.Double(), nullable=False),
        sa.Column("radius_km", sa.Integer(), nullable=False),
        sa.Column("starts_on", sa.Date(), nullable=True),
        sa.Column("ends_on", sa.Date(), nullable=True),
        sa.Column("activity_ids", postgresql.ARRAY(sa.Uuid()), nullable=False),
        sa.CheckConstraint("starts_on <= ends_on", name=op.f("ck_best_of_lists_window_is_ordered")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_best_of_lists")),
    )
    op.create_table(
        "photos",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_photos")),
    )
    op.create_table(
        "providers",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("description", sa.Text(), nullable=False),
        sa.Column("phone", sa.Text(), nullable=True),
        sa.Column("website", sa.Text(), nullable=True),
        sa.Column("verified", sa.Boolean(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_providers")),
    )
    op.create_table(
        "activities",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("provider_id", sa.Uuid(), nullable=False),
        sa.Column("external_id", sa.Text(), nullable=True),
        sa.Column("status", sa.String(32), nullable=False),
        sa.Column("title", sa.Text(), nullable=False),
        sa.Column("description", sa.Text(), nullable=False),
        sa.Column("category", sa.String(32), nullable=True),
        sa.Column("participants", postgresql.ARRAY(sa.String(32)), nullable=False),
        sa.Column("age_min_months", sa.Integer(), nullable=True),
        sa.Column("age_max_months", sa.Integer(), nullable=True),
        sa.Column("price_cents", sa.Integer(), nullable=False),
        sa.Column("currency", sa.Text(), nullable=False),
        sa.Column("setting", sa.String(32), nullable=False),
        sa.Column("amenities", postgresql.ARRAY(sa.String(32)), nullable=False),
        sa.Column("lat", sa.Double(), nullable=True),
        sa.Column("lng", sa.Double(), nullable=True),
        sa.Column("address", sa.Text(), nullable=False),
        sa.Column("time_zone", sa.Text(), nullable=True),
        sa.Column("url", sa.Text(), nullable=True),
        sa.Column("photo_ids", postgresql.ARRAY(sa.Uuid()), nullable=False),
        sa.Column("opening_hours", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column("rating_avg", sa.Double(), nullable=False),
        sa.Column("rating_count", sa.Integer(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.CheckConstraint(
            "status <> 'published' OR (title <> '' AND cardinality(photo_ids) > 0"
            " AND num_nulls(category, age_min_months, age_max_months, lat, lng, time_zone) = 0)",
            name=op.f("ck_activities_published_is_complete"),
        ),
        sa.CheckConstraint(
            "age_min_months <= age_max_months", name=op.f("ck_activities_age_range_is_ordered")
        ),
        sa.CheckConstraint("price_cents >= 0", name=op.f("ck_activities_price_is_not_negative")),
        sa.ForeignKeyConstraint(
            ["provider_id"], ["providers.id"], name=op.f("fk_activities_provider_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_activities")),
        sa.UniqueConstraint(
            "provider_id", "external_id", name=op.f("uq_activities_provider_id_external_id")
        ),
    )
    op.create_index(
        op.f("ix_activities_provider_id_title_id"),
        "activities",
        ["provider_id", "title", "id"],
        unique=False,
    )
    op.create_table(
        "campaigns",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("title", sa.Text(), nullable=False),
        sa.Column("description", sa.Text(), nullable=False),
        sa.Column("photo_id", sa.Uuid(), nullable=False),
        sa.Column("starts_on", sa.Date(), nullable=False),
        sa.Column("ends_on", sa.Date(), nullable=False),
        sa.Column("activity_ids", postgresql.ARRAY(sa.Uuid()), nullable=False),
        sa.CheckConstraint("starts_on <= ends_on", name=op.f("ck_campaigns_window_is_ordered")),
        sa.ForeignKeyConstraint(["photo_id"], ["photos.id"], name=op.f("fk_campaigns_photo_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_campaigns")),
    )
    op.create_table(
        "activity_sessions",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("activity_id", sa.Uuid(), nullable=False),
        sa.Column("starts_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("ends_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("capacity", sa.Integer(), nullable=False),
        sa.Column("booked", sa.Integer(), nullable=False),
        sa.Column("cancelled_at", sa.DateTime(timezone=True), nullable=True),
        sa.CheckConstraint(
            "booked BETWEEN 0 AND capacity",
            name=op.f("ck_activity_sessions_booked_within_capacity"),
        ),
        sa.CheckConstraint(
            "starts_at < ends_at", name=op.f("ck_activity_sessions_starts_before_end")
        ),
        sa.ForeignKeyConstraint(
            ["activity_id"],
            ["activities.id"],
            name=op.f("fk_activity_sessions_activity_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_activity_sessions")),
    )
    op.create_index(
        op.f("ix_activity_sessions_activity_id_starts_at"),
        "activity_sessions",
        ["activity_id", "starts_at"],
        unique=False,
    )


def downgrade() -> None:
    op.drop_index(
        op.f("ix_activity_sessions_activity_id_starts_at"), table_name="activity_sessions"
    )
    op.drop_table("activity_sessions")
    op.drop_table("campaigns")
    op.drop_index(op.f("ix_activities_provider_id_title_id"), table_name="activities")
    op.drop_table("activities")
    op.drop_table("providers")
    op.drop_table("photos")
    op.drop_table("best_of_lists")
