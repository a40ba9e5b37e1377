"""Create reviews, reports and moderation actions"""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects import postgresql

revision = "badc1225d3d5"
down_revision = "df6aaabaeeab"


def upgrade() -> None:
    op.create_table(
        "moderation_actions",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("moderator_id", sa.Uuid(), nullable=False),
        sa.Column(
            "type",
            sa.Enum(
                "hide", "restore", "dismiss", "suspend", "reinstate", name="moderationactiontype"
            ),
            nullable=False,
        ),
        sa.Column("reason", sa.Text(), nullable=False),
        sa.Column("is_in_effect", sa.Boolean(), nullable=False),
        sa.Column(
            "target_type",
            sa.Enum("listing", "review", "user", "ad", name="reporttargettype"),
            nullable=False,
        ),
        sa.Column("target_id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.CheckConstraint(
            "char_length(reason) <= 200", name=op.f("ck_moderation_actions_reason_length")
        ),
        sa.ForeignKeyConstraint(
            ["moderator_id"], ["users.id"], name=op.f("fk_moderation_actions_moderator_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_moderation_actions")),
    )
    op.create_index(
        "ix_moderation_actions_in_effect",
        "moderation_actions",
        ["created_at", "id"],
        unique=False,
        postgresql_where=sa.text("is_in_effect"),
    )
    op.create_index(
        "ix_moderation_actions_page", "moderation_actions", ["created_at", "id"], unique=False
    )
    op.create_index(
        "uq_moderation_actions_in_effect",
        "moderation_actions",
        ["target_type", "target_id"],
        unique=True,
        postgresql_where=sa.text("is_in_effect"),
    )
    op.create_table(
        "reports",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("reporter_id", sa.Uuid(), nullable=True),
        sa.Column(
            "reason",
            sa.Enum(
                "scam",
                "stolen",
                "counterfeit",
                "prohibited",
                "misleading",
                "abusive",
                "spam",
                "other",
                "flagged_term",
                name="reportreason",
            ),
            nullable=False,
        ),
        sa.Column("note", sa.Text(), nullable=False),
        sa.Column("quoted_messages", postgresql.ARRAY(sa.Text()), nullable=False),
        sa.Column("status", sa.Enum("open", "resolved", name="reportstatus"), nullable=False),
        sa.Column(
            "target_type",
            sa.Enum("listing", "review", "user", "ad", name="reporttargettype"),
            nullable=False,
        ),
        sa.Column("target_id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.CheckConstraint(
            "(reporter_id IS NULL) = (reason = 'flagged_term')", name=op.f("ck_reports_reporter")
        ),
        sa.CheckConstraint("char_length(note) <= 500", name=op.f("ck_reports_note_length")),
        sa.ForeignKeyConstraint(
            ["reporter_id"], ["users.id"], name=op.f("fk_reports_reporter_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_reports")),
    )
    op.create_index(
        "ix_reports_open",
        "reports",
        ["created_at", "id"],
        unique=False,
        postgresql_where=sa.text("status = 'open'"),
    )
    op.create_index(
        "ix_reports_open_target",
        "reports",
        ["target_id", "created_at", "id"],
        unique=False,
        postgresql_where=sa.text("status = 'open'"),
    )
    op.create_index(
        "uq_reports_flagged_terms",
        "reports",
        ["target_type", "target_id", "note"],
        unique=True,
        postgresql_where=sa.text("reporter_id IS NULL"),
    )
    op.create_index(
        "uq_reports_open_reporter",
        "reports",
        ["reporter_id", "target_type", "target_id"],
        unique=True,
        postgresql_where=sa.text("status = 'open'"),
    )
    op.create_table(
        "reviews",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("listing_id", sa.Uuid(), nullable=False),
        sa.Column("seller_id", sa.Uuid(), nullable=False),
        sa.Column("author_id", sa.Uuid(), nullable=False),
        sa.Column("stars", sa.Integer(), nullable=False),
        sa.Column("text", sa.Text(), nullable=False),
        sa.Column("status", sa.Enum("visible", "hidden", name="reviewstatus"), nullable=False),
        sa.Column("hide_reason", sa.Text(), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.CheckConstraint(
            "(status = 'hidden') = (hide_reason IS NOT NULL)", name=op.f("ck_reviews_hide_reason")
        ),
        sa.CheckConstraint("author_id <> seller_id", name=op.f("ck_reviews_author_not_seller")),
        sa.CheckConstraint(
            "char_length(text) BETWEEN 10 AND 1000", name=op.f("ck_reviews_text_length")
        ),
        sa.CheckConstraint("stars BETWEEN 1 AND 5", name=op.f("ck_reviews_stars_range")),
        sa.ForeignKeyConstraint(["author_id"], ["users.id"], name=op.f("fk_reviews_author_id")),
        sa.ForeignKeyConstraint(
            ["listing_id"], ["listings.id"], name=op.f("fk_reviews_listing_id")
        ),
        sa.ForeignKeyConstraint(["seller_id"], ["users.id"], name=op.f("fk_reviews_seller_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_reviews")),
        sa.UniqueConstraint(
            "author_id", "listing_id", name=op.f("uq_reviews_author_id_listing_id")
        ),
    )
    op.create_index(
        "ix_reviews_listing_page", "reviews", ["listing_id", "created_at", "id"], unique=False
    )
    op.create_index(
        "ix_reviews_seller_page", "reviews", ["seller_id", "created_at", "id"], unique=False
    )
    op.add_column(
        "listings",
        sa.Column(
            "status_before_hide",
            sa.Enum("active", "sold", "hidden", "deleted", name="listingstatus"),
            nullable=True,
        ),
    )
    op.add_column("listings", sa.Column("hide_reason", sa.Text(), nullable=True))
    op.add_column("users", sa.Column("suspended_at", sa.DateTime(timezone=True), nullable=True))
    op.create_check_constraint(
        op.f("ck_listings_hide_reason_not_public"),
        "listings",
        "hide_reason IS NULL OR status IN ('hidden', 'deleted')",
    )
