"""Create the review, idea and moderation tables"""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects import postgresql

revision = "0011"
down_revision = "0010"


def upgrade() -> None:
    op.create_table(
        "audit_entries",
        sa.Column("id", sa.BigInteger(), sa.Identity(always=False), nullable=False),
        sa.Column("editor_id", sa.Uuid(), nullable=True),
        sa.Column("action", sa.String(32), nullable=False),
        sa.Column("target_type", sa.String(32), nullable=False),
        sa.Column("target_id", sa.Uuid(), nullable=False),
        sa.Column("title", sa.Text(), nullable=False),
        sa.Column("affected_user_id", sa.Uuid(), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["affected_user_id"],
            ["users.id"],
            name=op.f("fk_audit_entries_affected_user_id"),
            ondelete="SET NULL",
        ),
        sa.ForeignKeyConstraint(
            ["editor_id"],
            ["users.id"],
            name=op.f("fk_audit_entries_editor_id"),
            ondelete="SET NULL",
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_audit_entries")),
    )
    op.create_index(
        op.f("ix_audit_entries_affected_user_id"), "audit_entries", ["affected_user_id"]
    )
    op.create_index(op.f("ix_audit_entries_editor_id"), "audit_entries", ["editor_id"])
    op.create_table(
        "ideas",
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("audience", sa.String(32), nullable=False),
        sa.Column("city_id", sa.Integer(), nullable=True),
        sa.Column("activity_id", sa.Uuid(), nullable=True),
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("client_request_id", sa.Uuid(), nullable=True),
        sa.Column("text", sa.Text(), nullable=False),
        sa.Column("text_hash", sa.Text(), nullable=False),
        sa.Column("photo_ids", postgresql.ARRAY(sa.Uuid()), nullable=False),
        sa.Column("visibility", sa.String(32), nullable=False),
        sa.Column("has_open_reports", sa.Boolean(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("edited_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("deleted_at", sa.DateTime(timezone=True), nullable=True),
        sa.CheckConstraint(
            "(audience = 'nearby') = (city_id IS NOT NULL)", name=op.f("ck_ideas_nearby_has_city")
        ),
        sa.ForeignKeyConstraint(
            ["activity_id"],
            ["activities.id"],
            name=op.f("fk_ideas_activity_id"),
            ondelete="SET NULL",
        ),
        sa.ForeignKeyConstraint(["city_id"], ["geo_cities.id"], name=op.f("fk_ideas_city_id")),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_ideas_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_ideas")),
        sa.UniqueConstraint(
            "user_id", "client_request_id", name=op.f("uq_ideas_user_id_client_request_id")
        ),
    )
    op.create_index(op.f("ix_ideas_activity_id"), "ideas", ["activity_id"])
    op.create_index(
        op.f("ix_ideas_city_id_created_at_id"),
        "ideas",
        ["city_id", "created_at", "id"],
        postgresql_include=["user_id", "visibility", "deleted_at"],
    )
    op.create_table(
        "review_tallies",
        sa.Column("activity_id", sa.Uuid(), nullable=False),
        sa.Column("expires_on", sa.Date(), nullable=False),
        sa.Column("metric", sa.Text(), nullable=False),
        sa.Column("total", sa.Integer(), nullable=False),
        sa.ForeignKeyConstraint(
            ["activity_id"],
            ["activities.id"],
            name=op.f("fk_review_tallies_activity_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint(
            "activity_id", "expires_on", "metric", name=op.f("pk_review_tallies")
        ),
    )
    op.create_table(
        "reviews",
        sa.Column("activity_id", sa.Uuid(), nullable=False),
        sa.Column("kind", sa.String(32), nullable=False),
        sa.Column("rating", sa.Integer(), nullable=True),
        sa.Column("amenity_answers", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column("answered_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=True),
        sa.Column("client_request_id", sa.Uuid(), nullable=True),
        sa.Column("text", sa.Text(), nullable=False),
        sa.Column("text_hash", sa.Text(), nullable=False),
        sa.Column("photo_ids", postgresql.ARRAY(sa.Uuid()), nullable=False),
        sa.Column("visibility", sa.String(32), nullable=False),
        sa.Column("has_open_reports", sa.Boolean(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("edited_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("deleted_at", sa.DateTime(timezone=True), nullable=True),
        sa.CheckConstraint(
            "(kind = 'review') = (rating IS NOT NULL)",
            name=op.f("ck_reviews_only_reviews_are_rated"),
        ),
        sa.CheckConstraint("rating BETWEEN 1 AND 5", name=op.f("ck_reviews_rating_is_in_range")),
        sa.ForeignKeyConstraint(
            ["activity_id"],
            ["activities.id"],
            name=op.f("fk_reviews_activity_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_reviews_user_id"), ondelete="SET NULL"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_reviews")),
        sa.UniqueConstraint(
            "user_id", "client_request_id", name=op.f("uq_reviews_user_id_client_request_id")
        ),
    )
    op.create_index(
        op.f("ix_reviews_activity_id_created_at_id"), "reviews", ["activity_id", "created_at", "id"]
    )
    op.create_index(
        op.f("ix_reviews_activity_id_kind_created_at_id"),
        "reviews",
        ["activity_id", "kind", "created_at", "id"],
    )
    op.create_index(
        "uq_reviews_one_for_each_user",
        "reviews",
        ["user_id", "activity_id"],
        unique=True,
        postgresql_where=sa.text("kind = 'review'"),
    )
    op.create_table(
        "moderation_cases",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("target_type", sa.String(32), nullable=False),
        sa.Column(
            "target_id",
            sa.Uuid(),
            sa.Computed(
                "COALESCE(review_id, idea_id, activity_id, message_id, user_id)", persisted=True
            ),
            nullable=False,
        ),
        sa.Column("review_id", sa.Uuid(), nullable=True),
        sa.Column("idea_id", sa.Uuid(), nullable=True),
        sa.Column("activity_id", sa.Uuid(), nullable=True),
        sa.Column("message_id", sa.Uuid(), nullable=True),
        sa.Column("user_id", sa.Uuid(), nullable=True),
        sa.Column("last_reported_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("resolved_at", sa.DateTime(timezone=True), nullable=True),
        sa.ForeignKeyConstraint(
            ["activity_id"],
            ["activities.id"],
            name=op.f("fk_moderation_cases_activity_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["idea_id"], ["ideas.id"], name=op.f("fk_moderation_cases_idea_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(
            ["message_id"],
            ["messages.id"],
            name=op.f("fk_moderation_cases_message_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["review_id"],
            ["reviews.id"],
            name=op.f("fk_moderation_cases_review_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_moderation_cases_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_moderation_cases")),
    )
    op.create_index(op.f("ix_moderation_cases_activity_id"), "moderation_cases", ["activity_id"])
    op.create_index(op.f("ix_moderation_cases_idea_id"), "moderation_cases", ["idea_id"])
    op.create_index(
        op.f("ix_moderation_cases_last_reported_at_id"),
        "moderation_cases",
        ["last_reported_at", "id"],
        postgresql_where=sa.text("resolved_at IS NULL"),
    )
    op.create_index(op.f("ix_moderation_cases_message_id"), "moderation_cases", ["message_id"])
    op.create_index(op.f("ix_moderation_cases_review_id"), "moderation_cases", ["review_id"])
    op.create_index(op.f("ix_moderation_cases_user_id"), "moderation_cases", ["user_id"])
    op.create_index(
        "uq_moderation_cases_open_target",
        "moderation_cases",
        ["target_id"],
        unique=True,
        postgresql_where=sa.text("resolved_at IS NULL"),
    )
    op.create_table(
        "reports",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("case_id", sa.Uuid(), nullable=False),
        sa.Column("reporter_id", sa.Uuid(), nullable=True),
        sa.Column("reason", sa.Text(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["case_id"],
            ["moderation_cases.id"],
            name=op.f("fk_reports_case_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["reporter_id"], ["users.id"], name=op.f("fk_reports_reporter_id"), ondelete="SET NULL"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_reports")),
        sa.UniqueConstraint("case_id", "reporter_id", name=op.f("uq_reports_case_id_reporter_id")),
    )
    op.create_index(op.f("ix_reports_reporter_id"), "reports", ["reporter_id"])
    op.add_column("activities", sa.Column("removed_at", sa.DateTime(timezone=True), nullable=True))


def downgrade() -> None:
    op.drop_column("activities", "removed_at")
    op.drop_table("reports")
    op.drop_table("moderation_cases")
    op.drop_table("reviews")
    op.drop_table("review_tallies")
    op.drop_table("ideas")
    op.drop_table("audit_entries")
