"""Create the waitlist table"""

import sqlalchemy as sa
from alembic import op

revision = "0013"
down_revision = "0012"


def upgrade() -> None:
    op.create_table(
        "waitlist_entries",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("session_id", sa.Uuid(), nullable=False),
        sa.Column("sequence_number", sa.BigInteger(), sa.Identity(always=False), nullable=False),
        sa.Column("qty", sa.Integer(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.CheckConstraint(
            "qty BETWEEN 1 AND 10", name=op.f("ck_waitlist_entries_qty_within_limit")
        ),
        sa.ForeignKeyConstraint(
            ["session_id"],
            ["activity_sessions.id"],
            name=op.f("fk_waitlist_entries_session_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_waitlist_entries_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_waitlist_entries")),
        sa.UniqueConstraint(
            "user_id", "session_id", name=op.f("uq_waitlist_entries_user_id_session_id")
        ),
    )
    op.create_index(
        op.f("ix_waitlist_entries_session_id_sequence_number"),
        "waitlist_entries",
        ["session_id", "sequence_number"],
        unique=False,
    )
    op.add_column(
        "bookings",
        sa.Column(
            "is_waitlist_offer", sa.Boolean(), server_default=sa.text("false"), nullable=False
        ),
    )


def downgrade() -> None:
    op.drop_column("bookings", "is_waitlist_offer")
    op.drop_index(
        op.f("ix_waitlist_entries_session_id_sequence_number"), table_name="waitlist_entries"
    )
    op.drop_table("waitlist_entries")
