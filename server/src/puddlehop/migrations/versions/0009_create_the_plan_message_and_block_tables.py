"""Create the plan, message and block tables"""

import sqlalchemy as sa
from alembic import op

revision = "0009"
down_revision = "0008"


def upgrade() -> None:
    op.create_table(
        "blocks",
        sa.Column("blocker_id", sa.Uuid(), nullable=False),
        sa.Column("blocked_id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.CheckConstraint("blocker_id <> blocked_id", name=op.f("ck_blocks_users_differ")),
        sa.ForeignKeyConstraint(
            ["blocked_id"], ["users.id"], name=op.f("fk_blocks_blocked_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(
            ["blocker_id"], ["users.id"], name=op.f("fk_blocks_blocker_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("blocker_id", "blocked_id", name=op.f("pk_blocks")),
    )
    op.create_index(op.f("ix_blocks_blocked_id"), "blocks", ["blocked_id"], unique=False)
    op.create_table(
        "conversations",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("first_user_id", sa.Uuid(), nullable=True),
        sa.Column("second_user_id", sa.Uuid(), nullable=True),
        sa.Column("last_sequence_number", sa.Integer(), nullable=False),
        sa.Column("last_message_at", sa.DateTime(timezone=True), nullable=True),
        sa.CheckConstraint(
            "first_user_id < second_user_id", name=op.f("ck_conversations_users_are_ordered")
        ),
        sa.ForeignKeyConstraint(
            ["first_user_id"],
            ["users.id"],
            name=op.f("fk_conversations_first_user_id"),
            ondelete="SET NULL",
        ),
        sa.ForeignKeyConstraint(
            ["second_user_id"],
            ["users.id"],
            name=op.f("fk_conversations_second_user_id"),
            ondelete="SET NULL",
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_conversations")),
        sa.UniqueConstraint(
            "first_user_id",
            "second_user_id",
            name=op.f("uq_conversations_first_user_id_second_user_id"),
        ),
    )
    op.create_index(
        op.f("ix_conversations_second_user_id"), "conversations", ["second_user_id"], unique=False
    )
    op.create_table(
        "plans",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("owner_id", sa.Uuid(), nullable=False),
        sa.Column("title", sa.Text(), nullable=False),
        sa.Column("date", sa.Date(), nullable=True),
        sa.Column("invite_code", sa.Text(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["owner_id"], ["users.id"], name=op.f("fk_plans_owner_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_plans")),
        sa.UniqueConstraint("invite_code", name=op.f("uq_plans_invite_code")),
    )
    op.create_index(op.f("ix_plans_owner_id"), "plans", ["owner_id"], unique=False)
    op.create_table(
        "plan_comments",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("plan_id", sa.Uuid(), nullable=False),
        sa.Column("author_id", sa.Uuid(), nullable=False),
        sa.Column("text", sa.Text(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("sequence_number", sa.BigInteger(), sa.Identity(always=False), nullable=False),
        sa.ForeignKeyConstraint(
            ["author_id"], ["users.id"], name=op.f("fk_plan_comments_author_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(
            ["plan_id"], ["plans.id"], name=op.f("fk_plan_comments_plan_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_plan_comments")),
    )
    op.create_index(
        op.f("ix_plan_comments_author_id"), "plan_comments", ["author_id"], unique=False
    )
    op.create_index(
        op.f("ix_plan_comments_plan_id_sequence_number"),
        "plan_comments",
        ["plan_id", "sequence_number"],
        unique=False,
    )
    op.create_table(
        "plan_members",
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("plan_id", sa.Uuid(), nullable=False),
        sa.Column("sequence_number", sa.BigInteger(), sa.Identity(always=False), nullable=False),
        sa.ForeignKeyConstraint(
            ["plan_id"], ["plans.id"], name=op.f("fk_plan_members_plan_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_plan_members_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("user_id", "plan_id", name=op.f("pk_plan_members")),
    )
    op.create_index(op.f("ix_plan_members_plan_id"), "plan_members", ["plan_id"], unique=False)
    op.create_table(
        "messages",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("conversation_id", sa.Uuid(), nullable=False),
        sa.Column("sequence_number", sa.Integer(), nullable=False),
        sa.Column("sender_id", sa.Uuid(), nullable=False),
        sa.Column("recipient_id", sa.Uuid(), nullable=True),
        sa.Column("client_message_id", sa.Uuid(), nullable=False),
        sa.Column("text", sa.Text(), nullable=False),
        sa.Column("activity_id", sa.Uuid(), nullable=True),
        sa.Column("sent_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("is_read", sa.Boolean(), server_default=sa.text("false"), nullable=False),
        sa.Column("push_job_id", sa.BigInteger(), nullable=False),
        sa.ForeignKeyConstraint(
            ["activity_id"],
            ["activities.id"],
            name=op.f("fk_messages_activity_id"),
            ondelete="SET NULL",
        ),
        sa.ForeignKeyConstraint(
            ["conversation_id"],
            ["conversations.id"],
            name=op.f("fk_messages_conversation_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["recipient_id"],
            ["users.id"],
            name=op.f("fk_messages_recipient_id"),
            ondelete="SET NULL",
        ),
        sa.ForeignKeyConstraint(
            ["sender_id"], ["users.id"], name=op.f("fk_messages_sender_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_messages")),
        sa.UniqueConstraint(
            "conversation_id",
            "sequence_number",
            name=op.f("uq_messages_conversation_id_sequence_number"),
        ),
        sa.UniqueConstraint(
            "sender_id",
            "client_message_id",
            "conversation_id",
            name=op.f("uq_messages_sender_id_client_message_id_conversation_id"),
        ),
    )
    op.create_index(
        op.f("ix_messages_activity_id"),
        "messages",
        ["activity_id"],
        unique=False,
        postgresql_where="activity_id IS NOT NULL",
    )
    op.create_index(
        op.f("ix_messages_recipient_id_is_read_conversation_id"),
        "messages",
        ["recipient_id", "is_read", "conversation_id"],
        unique=False,
    )
    op.create_table(
        "plan_items",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("plan_id", sa.Uuid(), nullable=False),
        sa.Column("activity_id", sa.Uuid(), nullable=False),
        sa.Column("session_id", sa.Uuid(), nullable=True),
        sa.Column("author_id", sa.Uuid(), nullable=True),
        sa.Column("comment", sa.Text(), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("sequence_number", sa.BigInteger(), sa.Identity(always=False), nullable=False),
        sa.ForeignKeyConstraint(
            ["activity_id"],
            ["activities.id"],
            name=op.f("fk_plan_items_activity_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["author_id"], ["users.id"], name=op.f("fk_plan_items_author_id"), ondelete="SET NULL"
        ),
        sa.ForeignKeyConstraint(
            ["plan_id"], ["plans.id"], name=op.f("fk_plan_items_plan_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(
            ["session_id"],
            ["activity_sessions.id"],
            name=op.f("fk_plan_items_session_id"),
            ondelete="SET NULL",
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_plan_items")),
    )
    op.create_index(op.f("ix_plan_items_activity_id"), "plan_items", ["activity_id"], unique=False)
    op.create_index(op.f("ix_plan_items_author_id"), "plan_items", ["author_id"], unique=False)
    op.create_index(op.f("ix_plan_items_plan_id"), "plan_items", ["plan_id"], unique=False)
    op.create_index(op.f("ix_plan_items_session_id"), "plan_items", ["session_id"], unique=False)
    op.create_table(
        "plan_booking_shares",
        sa.Column("item_id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("plan_id", sa.Uuid(), nullable=False),
        sa.ForeignKeyConstraint(
            ["item_id"],
            ["plan_items.id"],
            name=op.f("fk_plan_booking_shares_item_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["user_id", "plan_id"],
            ["plan_members.user_id", "plan_members.plan_id"],
            name=op.f("fk_plan_booking_shares_user_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("item_id", "user_id", name=op.f("pk_plan_booking_shares")),
    )
    op.create_index(
        op.f("ix_plan_booking_shares_plan_id_user_id"),
        "plan_booking_shares",
        ["plan_id", "user_id"],
        unique=False,
    )
    op.create_table(
        "plan_votes",
        sa.Column("item_id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("plan_id", sa.Uuid(), nullable=False),
        sa.Column("sequence_number", sa.BigInteger(), sa.Identity(always=False), nullable=False),
        sa.ForeignKeyConstraint(
            ["item_id"], ["plan_items.id"], name=op.f("fk_plan_votes_item_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(
            ["user_id", "plan_id"],
            ["plan_members.user_id", "plan_members.plan_id"],
            name=op.f("fk_plan_votes_user_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("item_id", "user_id", name=op.f("pk_plan_votes")),
    )
    op.create_index(
        op.f("ix_plan_votes_plan_id_user_id"), "plan_votes", ["plan_id", "user_id"], unique=False
    )


def downgrade() -> None:
    op.drop_index(op.f("ix_plan_votes_plan_id_user_id"), table_name="plan_votes")
    op.drop_table("plan_votes")
    op.drop_index(op.f("ix_plan_booking_shares_plan_id_user_id"), table_name="plan_booking_shares")
    op.drop_table("plan_booking_shares")
    op.drop_index(op.f("ix_plan_items_session_id"), table_name="plan_items")
    op.drop_index(op.f("ix_plan_items_plan_id"), table_name="plan_items")
    op.drop_index(op.f("ix_plan_items_author_id"), table_name="plan_items")
    op.drop_index(op.f("ix_plan_items_activity_id"), table_name="plan_items")
    op.drop_table("plan_items")
    op.drop_index(op.f("ix_messages_recipient_id_is_read_conversation_id"), table_name="messages")
    op.drop_index(
        op.f("ix_messages_activity_id"),
        table_name="messages",
        postgresql_where="activity_id IS NOT NULL",
    )
    op.drop_table("messages")
    op.drop_index(op.f("ix_plan_members_plan_id"), table_name="plan_members")
    op.drop_table("plan_members")
    op.drop_index(op.f("ix_plan_comments_plan_id_sequence_number"), table_name="plan_comments")
    op.drop_index(op.f("ix_plan_comments_author_id"), table_name="plan_comments")
    op.drop_table("plan_comments")
    op.drop_index(op.f("ix_plans_owner_id"), table_name="plans")
    op.drop_table("plans")
    op.drop_index(op.f("ix_conversations_second_user_id"), table_name="conversations")
    op.drop_table("conversations")
    op.drop_index(op.f("ix_blocks_blocked_id"), table_name="blocks")
    op.drop_table("blocks")
