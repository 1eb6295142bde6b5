"""Create the schema"""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects import postgresql

revision = "0001"
down_revision = None


def upgrade() -> None:
    op.create_table(
        "accounts",
        sa.Column("id", sa.Uuid(as_uuid=False), nullable=False),
        sa.Column("email", sa.Text(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("plus_expires_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("plus_will_renew", sa.Boolean(), nullable=False),
        sa.Column("photo_bytes", sa.BigInteger(), nullable=False),
        sa.Column("file_bytes", sa.BigInteger(), nullable=False),
        sa.Column("version", sa.BigInteger(), nullable=False),
        sa.Column("epoch", sa.Uuid(as_uuid=False), nullable=False),
        sa.Column("restored_at", sa.DateTime(timezone=True), nullable=True),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_accounts")),
        sa.UniqueConstraint("email", name=op.f("uq_accounts_email")),
    )
    op.create_table(
        "media_deletions",
        sa.Column("id", sa.BigInteger(), nullable=False),
        sa.Column("owner_id", sa.Uuid(as_uuid=False), nullable=False),
        sa.Column("attachment_id", sa.Uuid(as_uuid=False), nullable=True),
        sa.Column("due_at", sa.DateTime(timezone=True), nullable=False),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_media_deletions")),
    )
    op.create_table(
        "rate_counters",
        sa.Column("key", sa.Text(), nullable=False),
        sa.Column("request_count", sa.Integer(), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.PrimaryKeyConstraint("key", name=op.f("pk_rate_counters")),
        prefixes=["UNLOGGED"],
    )
    op.create_table(
        "sign_in_codes",
        sa.Column("email", sa.Text(), nullable=False),
        sa.Column("code_hash", sa.Text(), nullable=False),
        sa.Column("attempt_count", sa.Integer(), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.PrimaryKeyConstraint("email", name=op.f("pk_sign_in_codes")),
    )
    op.create_table(
        "auth_sessions",
        sa.Column("id", sa.Uuid(as_uuid=False), nullable=False),
        sa.Column("account_id", sa.Uuid(as_uuid=False), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["account_id"],
            ["accounts.id"],
            name=op.f("fk_auth_sessions_account_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_auth_sessions")),
    )
    op.create_index(
        op.f("ix_auth_sessions_account_id"), "auth_sessions", ["account_id"], unique=False
    )
    op.create_table(
        "records",
        sa.Column("owner_id", sa.Uuid(as_uuid=False), nullable=False),
        sa.Column("id", sa.Uuid(as_uuid=False), nullable=False),
        sa.Column("collection", sa.Text(), nullable=False),
        sa.Column("version", sa.BigInteger(), nullable=False),
        sa.Column("thing_id", sa.Uuid(as_uuid=False), nullable=True),
        sa.Column("tag_uid", sa.Text(), nullable=True),
        sa.Column("deleted_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("is_purged", sa.Boolean(), nullable=False),
        sa.Column("device_id", sa.Uuid(as_uuid=False), nullable=True),
        sa.Column("base_write_id", sa.Uuid(as_uuid=False), nullable=True),
        sa.Column("edit_epoch", sa.Uuid(as_uuid=False), nullable=True),
        sa.Column("epoch_base_time", sa.Text(), nullable=True),
        sa.Column(
            "document", postgresql.JSONB(none_as_null=True, astext_type=sa.Text()), nullable=False
        ),
        sa.Column("document_bytes", sa.Integer(), nullable=False),
        sa.ForeignKeyConstraint(
            ["owner_id", "thing_id"],
            ["records.owner_id", "records.id"],
            name=op.f("fk_records_owner_id_thing_id"),
        ),
        sa.ForeignKeyConstraint(
            ["owner_id"], ["accounts.id"], name=op.f("fk_records_owner_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("owner_id", "id", name=op.f("pk_records")),
    )
    op.create_index(
        "ix_records_live_things",
        "records",
        ["owner_id"],
        unique=False,
        postgresql_where=sa.text("collection = 'things' AND deleted_at IS NULL"),
    )
    op.create_index(
        "ix_records_purgeable",
        "records",
        ["deleted_at"],
        unique=False,
        postgresql_where=sa.text("deleted_at IS NOT NULL AND NOT is_purged"),
    )
    op.create_index(
        "ix_records_tag",
        "records",
        ["tag_uid"],
        unique=False,
        postgresql_where=sa.text("tag_uid IS NOT NULL"),
    )
    op.create_index("ix_records_thing", "records", ["thing_id", "owner_id"], unique=False)
    op.create_index(
        "ix_records_version",
        "records",
        ["owner_id", "version"],
        unique=False,
        postgresql_where=sa.text("version > 0"),
    )
    op.create_table(
        "subscriptions",
        sa.Column("store", sa.Text(), nullable=False),
        sa.Column("id", sa.Text(), nullable=False),
        sa.Column("account_id", sa.Uuid(as_uuid=False), nullable=True),
        sa.Column("product_id", sa.Text(), nullable=False),
        sa.Column("purchased_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("observed_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("grace_expires_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("is_entitled", sa.Boolean(), nullable=False),
        sa.Column("will_renew", sa.Boolean(), nullable=False),
        sa.Column("recheck_at", sa.DateTime(timezone=True), nullable=True),
        sa.ForeignKeyConstraint(
            ["account_id"],
            ["accounts.id"],
            name=op.f("fk_subscriptions_account_id"),
            ondelete="SET NULL",
        ),
        sa.PrimaryKeyConstraint("store", "id", name=op.f("pk_subscriptions")),
    )
    op.create_index(
        op.f("ix_subscriptions_account_id"), "subscriptions", ["account_id"], unique=False
    )
    op.create_index(
        op.f("ix_subscriptions_recheck_at"), "subscriptions", ["recheck_at"], unique=False
    )
    op.create_table(
        "media_files",
        sa.Column("owner_id", sa.Uuid(as_uuid=False), nullable=False),
        sa.Column("attachment_id", sa.Uuid(as_uuid=False), nullable=False),
        sa.Column("mime", sa.Text(), nullable=False),
        sa.Column("size_bytes", sa.BigInteger(), nullable=False),
        sa.ForeignKeyConstraint(
            ["owner_id", "attachment_id"],
            ["records.owner_id", "records.id"],
            name=op.f("fk_media_files_owner_id_attachment_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("owner_id", "attachment_id", name=op.f("pk_media_files")),
    )


def downgrade() -> None:
    op.drop_table("media_files")
    op.drop_index(op.f("ix_subscriptions_recheck_at"), table_name="subscriptions")
    op.drop_index(op.f("ix_subscriptions_account_id"), table_name="subscriptions")
    op.drop_table("subscriptions")
    op.drop_index(
        "ix_records_version", table_name="records", postgresql_where=sa.text("version > 0")
    )
    op.drop_index("ix_records_thing", table_name="records")
    op.drop_index(
        "ix_records_tag", table_name="records", postgresql_where=sa.text("tag_uid IS NOT NULL")
    )
    op.drop_index(
        "ix_records_purgeable",
        table_name="records",
        postgresql_where=sa.text("deleted_at IS NOT NULL AND NOT is_purged"),
    )
    op.drop_index(
        "ix_records_live_things",
        table_name="records",
        postgresql_where=sa.text("collection = 'things' AND deleted_at IS NULL"),
    )
    op.drop_table("records")
    op.drop_index(op.f("ix_auth_sessions_account_id"), table_name="auth_sessions")
    op.drop_table("auth_sessions")
    op.drop_table("sign_in_codes")
    op.drop_table("rate_counters")
    op.drop_table("media_deletions")
    op.drop_table("accounts")
