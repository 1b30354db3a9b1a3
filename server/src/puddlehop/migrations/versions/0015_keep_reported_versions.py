"""Keep reported versions, and let a case be about a plan comment"""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects import postgresql

revision = "0015"
down_revision = "0014"


def replace_target_id(source_columns: str) -> None:
    """Recreate the generated column, whose expression PostgreSQL 15 cannot alter."""
    op.drop_column("moderation_cases", "target_id")
    expression = sa.Computed(f"COALESCE({source_columns})", persisted=True)
    op.add_column("moderation_cases", sa.Column("target_id", sa.Uuid(), expression, nullable=False))
    op.create_index(
        "uq_moderation_cases_open_target",
        "moderation_cases",
        ["target_id"],
        unique=True,
        postgresql_where=sa.text("resolved_at IS NULL"),
    )


def upgrade() -> None:
    op.add_column("moderation_cases", sa.Column("plan_comment_id", sa.Uuid(), nullable=True))
    replace_target_id("review_id, idea_id, activity_id, message_id, plan_comment_id, user_id")
    op.create_table(
        "reported_versions",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("case_id", sa.Uuid(), nullable=False),
        sa.Column("author_id", sa.Uuid(), nullable=True),
        sa.Column("text", sa.Text(), nullable=False),
        sa.Column("photo_ids", postgresql.ARRAY(sa.Uuid()), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["author_id"],
            ["users.id"],
            name=op.f("fk_reported_versions_author_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["case_id"],
            ["moderation_cases.id"],
            name=op.f("fk_reported_versions_case_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_reported_versions")),
    )
    op.create_index(op.f("ix_reported_versions_author_id"), "reported_versions", ["author_id"])
    op.create_index(op.f("ix_reported_versions_case_id"), "reported_versions", ["case_id"])


def downgrade() -> None:
    op.drop_table("reported_versions")
    op.execute("DELETE FROM moderation_cases WHERE target_type = 'planComment'")
    op.execute("DELETE FROM audit_entries WHERE target_type = 'planComment'")
    replace_target_id("review_id, idea_id, activity_id, message_id, user_id")
    op.drop_column("moderation_cases", "plan_comment_id")
