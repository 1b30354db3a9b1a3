"""Create the booking tables"""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects import postgresql

revision = "0010"
down_revision = "0009"


def upgrade() -> None:
    op.create_table(
        "bookings",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=True),
        sa.Column("session_id", sa.Uuid(), nullable=False),
        sa.Column("activity_id", sa.Uuid(), nullable=False),
        sa.Column("client_request_id", sa.Uuid(), nullable=True),
        sa.Column("status", sa.String(32), nullable=False),
        sa.Column("qty", sa.Integer(), nullable=False),
        sa.Column("total_cents", sa.Integer(), nullable=False),
        sa.Column("currency", sa.Text(), nullable=False),
        sa.Column("children", postgresql.JSONB(), nullable=False),
        sa.Column("phone", sa.Text(), nullable=True),
        sa.Column("note", sa.Text(), nullable=False),
        sa.Column("failure_reason", sa.String(32), nullable=True),
        sa.Column("cancellation_reason", sa.String(32), nullable=True),
        sa.Column("cancellation_message", sa.Text(), nullable=False),
        sa.Column("reminded_starts_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("hold_expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("confirmed_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("checked_in_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("ended_at", sa.DateTime(timezone=True), nullable=True),
        sa.CheckConstraint("qty BETWEEN 1 AND 10", name=op.f("ck_bookings_qty_within_limit")),
        sa.CheckConstraint("total_cents >= 0", name=op.f("ck_bookings_total_is_not_negative")),
        sa.ForeignKeyConstraint(
            ["activity_id"], ["activities.id"], name=op.f("fk_bookings_activity_id")
        ),
        sa.ForeignKeyConstraint(
            ["session_id"], ["activity_sessions.id"], name=op.f("fk_bookings_session_id")
        ),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_bookings_user_id"), ondelete="SET NULL"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_bookings")),
        sa.UniqueConstraint(
            "user_id", "client_request_id", name=op.f("uq_bookings_user_id_client_request_id")
        ),
    )
    op.create_index(op.f("ix_bookings_activity_id"), "bookings", ["activity_id"])
    op.create_index(op.f("ix_bookings_session_id"), "bookings", ["session_id"])
    op.create_table(
        "payments",
        sa.Column("booking_id", sa.Uuid(), nullable=False),
        sa.Column("status", sa.String(32), nullable=False),
        sa.Column("order_request_id", sa.Uuid(), nullable=False),
        sa.Column("order_id", sa.Text(), nullable=True),
        sa.Column("approval_url", sa.Text(), nullable=True),
        sa.Column("capture_request_id", sa.Uuid(), nullable=False),
        sa.Column("capture_attempt_count", sa.Integer(), nullable=False),
        sa.Column("capture_sent_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("capture_id", sa.Text(), nullable=True),
        sa.Column("captured_value", sa.Numeric(), nullable=True),
        sa.Column("captured_currency", sa.Text(), nullable=True),
        sa.Column("captured_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("partial_refund_cents", sa.Integer(), server_default="0", nullable=False),
        sa.ForeignKeyConstraint(
            ["booking_id"], ["bookings.id"], name=op.f("fk_payments_booking_id")
        ),
        sa.PrimaryKeyConstraint("booking_id", name=op.f("pk_payments")),
        sa.UniqueConstraint("capture_id", name=op.f("uq_payments_capture_id")),
        sa.UniqueConstraint("order_id", name=op.f("uq_payments_order_id")),
    )
    op.create_table(
        "refunds",
        sa.Column("booking_id", sa.Uuid(), nullable=False),
        sa.Column("status", sa.String(32), nullable=False),
        sa.Column("request_id", sa.Uuid(), nullable=False),
        sa.Column("paypal_refund_id", sa.Text(), nullable=True),
        sa.Column("failure_issue", sa.Text(), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("completed_at", sa.DateTime(timezone=True), nullable=True),
        sa.ForeignKeyConstraint(
            ["booking_id"], ["bookings.id"], name=op.f("fk_refunds_booking_id")
        ),
        sa.PrimaryKeyConstraint("booking_id", name=op.f("pk_refunds")),
    )
    op.create_index(
        op.f("ix_refunds_created_at_booking_id"),
        "refunds",
        ["created_at", "booking_id"],
        postgresql_where=sa.text("status = 'failed'"),
    )


def downgrade() -> None:
    op.drop_table("refunds")
    op.drop_table("payments")
    op.drop_table("bookings")
