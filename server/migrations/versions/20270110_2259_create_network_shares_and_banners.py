"""Create network shares, Pinterest tokens and banners."""

import sqlalchemy as sa
from alembic import op

revision = "df6aaabaeeab"
down_revision = "4d5f8737c058"


def upgrade() -> None:
    op.create_table(
        "pinterest_tokens",
        sa.Column("configured_token_hash", sa.Text(), nullable=False),
        sa.Column("access_token", sa.Text(), nullable=False),
        sa.Column("refresh_token", sa.Text(), nullable=False),
        sa.PrimaryKeyConstraint("configured_token_hash", name=op.f("pk_pinterest_tokens")),
    )
    op.create_table(
        "banners",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("headline", sa.Text(), nullable=False),
        sa.Column("action_label", sa.Text(), nullable=False),
        sa.Column("url", sa.Text(), nullable=False),
        sa.Column("image_id", sa.Uuid(), nullable=True),
        sa.Column("starts_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("ends_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("is_hidden", sa.Boolean(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.CheckConstraint("starts_with(url, 'https://')", name=op.f("ck_banners_url_scheme")),
        sa.CheckConstraint(
            "char_length(action_label) BETWEEN 1 AND 12",
            name=op.f("ck_banners_action_label_length"),
        ),
        sa.CheckConstraint(
            "char_length(headline) BETWEEN 1 AND 60", name=op.f("ck_banners_headline_length")
        ),
        sa.CheckConstraint("ends_at > starts_at", name=op.f("ck_banners_period_order")),
        sa.ForeignKeyConstraint(
            ["image_id"], ["images.id"], name=op.f("fk_banners_image_id"), ondelete="SET NULL"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_banners")),
    )
    op.create_table(
        "network_shares",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("listing_id", sa.Uuid(), nullable=False),
        sa.Column(
            "network",
            sa.Enum("facebook", "x", "tumblr", "pinterest", name="socialnetwork"),
            nullable=False,
        ),
        sa.Column(
            "status",
            sa.Enum("pending", "sent", "failed", "skipped", name="networksharestatus"),
            nullable=False,
        ),
        sa.Column("failure_count", sa.Integer(), nullable=False),
        sa.Column("due_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("sent_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("remote_id", sa.Text(), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.CheckConstraint(
            "CASE WHEN status = 'sent' THEN num_nulls(remote_id, sent_at) = 0 AND due_at IS NULL"
            " ELSE num_nonnulls(remote_id, sent_at) = 0 END",
            name=op.f("ck_network_shares_sent_fields"),
        ),
        sa.ForeignKeyConstraint(
            ["listing_id"],
            ["listings.id"],
            name=op.f("fk_network_shares_listing_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_network_shares")),
        sa.UniqueConstraint(
            "listing_id", "network", name=op.f("uq_network_shares_listing_id_network")
        ),
    )
    op.create_index(
        "ix_network_shares_due_at",
        "network_shares",
        ["due_at"],
        unique=False,
        postgresql_where=sa.text("due_at IS NOT NULL"),
    )
    op.create_index(
        "ix_network_shares_network_sent_at", "network_shares", ["network", "sent_at"], unique=False
    )
