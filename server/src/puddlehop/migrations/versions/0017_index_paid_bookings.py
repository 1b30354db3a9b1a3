"""Index paid bookings and partial refunds"""

import sqlalchemy as sa
from alembic import op

revision = "0017"
down_revision = "0016"


def upgrade() -> None:
    op.create_index(
        "ix_bookings_paid",
        "bookings",
        ["session_id", "currency"],
        postgresql_include=["id", "status", "total_cents"],
        postgresql_where=sa.text("confirmed_at IS NOT NULL AND total_cents > 0"),
    )
    op.create_index(
        "ix_payments_partially_refunded",
        "payments",
        ["booking_id"],
        postgresql_where=sa.text("partial_refund_cents > 0"),
    )


def downgrade() -> None:
    op.drop_index("ix_payments_partially_refunded", table_name="payments")
    op.drop_index("ix_bookings_paid", table_name="bookings")
