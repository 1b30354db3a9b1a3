"""Add provider owners and session series"""

import sqlalchemy as sa
from alembic import op

revision = "0008"
down_revision = "0007"


def upgrade() -> None:
    op.add_column(
        "activities",
        sa.Column("was_published", sa.Boolean(), server_default=sa.text("false"), nullable=False),
    )
    op.add_column(
        "activities", sa.Column("ticket_covers", sa.Text(), server_default="", nullable=False)
    )
    op.add_column(
        "activities",
        sa.Column("ticket_unit", sa.String(32), server_default="child", nullable=False),
    )
    op.add_column("activity_sessions", sa.Column("series_id", sa.Uuid(), nullable=True))
    op.add_column("providers", sa.Column("owner_id", sa.Uuid(), nullable=True))
    op.add_column(
        "providers",
        sa.Column("is_operator", sa.Boolean(), server_default=sa.text("false"), nullable=False),
    )
    op.create_unique_constraint(op.f("uq_providers_owner_id"), "providers", ["owner_id"])
    op.create_foreign_key(
        op.f("fk_providers_owner_id"),
        "providers",
        "users",
        ["owner_id"],
        ["id"],
        ondelete="SET NULL",
    )
    op.create_check_constraint(
        op.f("ck_providers_operator_has_no_owner"),
        "providers",
        "owner_id IS NULL OR NOT is_operator",
    )


def downgrade() -> None:
    op.drop_constraint(op.f("fk_providers_owner_id"), "providers", type_="foreignkey")
    op.drop_constraint(op.f("uq_providers_owner_id"), "providers", type_="unique")
    op.drop_column("providers", "is_operator")
    op.drop_column("providers", "owner_id")
    op.drop_column("activity_sessions", "series_id")
    op.drop_column("activities", "ticket_unit")
    op.drop_column("activities", "ticket_covers")
    op.drop_column("activities", "was_published")
