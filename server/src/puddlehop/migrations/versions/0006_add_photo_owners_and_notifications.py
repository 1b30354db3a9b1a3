"""Add photo owners and the notification tables"""

import sqlalchemy as sa
from alembic import op

revision = "0006"
down_revision = "0005"


def upgrade() -> None:
    op.create_table(
        "notification_opt_outs",
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("kind", sa.String(32), nullable=False),
        sa.ForeignKeyConstraint(
            ["user_id"],
            ["users.id"],
            name=op.f("fk_notification_opt_outs_user_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("user_id", "kind", name=op.f("pk_notification_opt_outs")),
    )
    op.create_table(
        "device_tokens",
        sa.Column("token", sa.Text(), nullable=False),
        sa.Column("auth_session_id", sa.Uuid(), nullable=False),
        sa.Column("platform", sa.String(32), nullable=False),
        sa.Column("registered_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["auth_session_id"],
            ["auth_sessions.id"],
            name=op.f("fk_device_tokens_auth_session_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("token", name=op.f("pk_device_tokens")),
    )
    op.create_index(
        op.f("ix_device_tokens_auth_session_id"), "device_tokens", ["auth_session_id"], unique=False
    )
    op.add_column("photos", sa.Column("owner_id", sa.Uuid(), nullable=True))
    op.add_column("photos", sa.Column("unused_since", sa.DateTime(timezone=True), nullable=True))
    op.create_index(op.f("ix_photos_owner_id"), "photos", ["owner_id"], unique=False)
    op.create_foreign_key(
        op.f("fk_photos_owner_id"), "photos", "users", ["owner_id"], ["id"], ondelete="SET NULL"
    )


def downgrade() -> None:
    op.drop_constraint(op.f("fk_photos_owner_id"), "photos", type_="foreignkey")
    op.drop_index(op.f("ix_photos_owner_id"), table_name="photos")
    op.drop_column("photos", "unused_since")
    op.drop_column("photos", "owner_id")
    op.drop_index(op.f("ix_device_tokens_auth_session_id"), table_name="device_tokens")
    op.drop_table("device_tokens")
    op.drop_table("notification_opt_outs")
