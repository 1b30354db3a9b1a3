"""Add indexes for reviews and the Editor Console"""

import sqlalchemy as sa
from alembic import op

revision = "0016"
down_revision = "0015"


def upgrade() -> None:
    op.create_index(
        op.f("ix_bookings_confirmed_at"),
        "bookings",
        ["confirmed_at"],
        unique=False,
        postgresql_where=sa.text("confirmed_at IS NOT NULL"),
    )
    op.create_index(
        op.f("ix_providers_created_at_id"),
        "providers",
        ["created_at", "id"],
        unique=False,
        postgresql_where=sa.text("NOT verified AND owner_id IS NOT NULL"),
    )
    op.create_index(
        op.f("ix_providers_name"),
        "providers",
        ["name"],
        unique=False,
        postgresql_where=sa.text("is_operator"),
    )
    op.create_index(
        op.f("ix_reviews_user_id_activity_id_kind"),
        "reviews",
        ["user_id", "activity_id", "kind"],
        unique=False,
    )
    op.create_index(
        op.f("ix_saved_activities_created_at_activity_id"),
        "saved_activities",
        ["created_at", "activity_id"],
        unique=False,
    )
    op.create_index(
        op.f("ix_users_suspended_at_id"),
        "users",
        ["suspended_at", "id"],
        unique=False,
        postgresql_where=sa.text("suspended_at IS NOT NULL"),
    )


def downgrade() -> None:
    op.drop_index(
        op.f("ix_users_suspended_at_id"),
        table_name="users",
        postgresql_where=sa.text("suspended_at IS NOT NULL"),
    )
    op.drop_index(op.f("ix_saved_activities_created_at_activity_id"), table_name="saved_activities")
    op.drop_index(op.f("ix_reviews_user_id_activity_id_kind"), table_name="reviews")
    op.drop_index(
        op.f("ix_providers_name"), table_name="providers", postgresql_where=sa.text("is_operator")
    )
    op.drop_index(
        op.f("ix_providers_created_at_id"),
        table_name="providers",
        postgresql_where=sa.text("NOT verified AND owner_id IS NOT NULL"),
    )
    op.drop_index(
        op.f("ix_bookings_confirmed_at"),
        table_name="bookings",
        postgresql_where=sa.text("confirmed_at IS NOT NULL"),
    )
