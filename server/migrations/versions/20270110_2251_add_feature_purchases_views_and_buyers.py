"""Add feature purchases, views and buyers"""

import sqlalchemy as sa
from alembic import op

revision = "742d426b4848"
down_revision = "3a931569cb54"


def upgrade() -> None:
    op.create_table(
        "listing_views",
        sa.Column("key_hash", sa.Text(), nullable=False),
        sa.Column("day", sa.Date(), nullable=False),
        sa.PrimaryKeyConstraint("key_hash", name=op.f("pk_listing_views")),
    )
    op.create_table(
        "feature_purchases",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("listing_id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("product_id", sa.Text(), nullable=False),
        sa.Column("days", sa.Integer(), nullable=False),
        sa.Column(
            "status",
            sa.Enum("pending", "verified", "rejected", name="purchasestatus"),
            nullable=False,
        ),
        sa.Column("store", sa.Enum("app_store", "google_play", name="store"), nullable=True),
        sa.Column("store_transaction_id", sa.Text(), nullable=True),
        sa.Column("applied_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("retry_until", sa.DateTime(timezone=True), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.CheckConstraint(
            "applied_at IS NULL OR status = 'verified'",
            name=op.f("ck_feature_purchases_applied_if_verified"),
        ),
        sa.CheckConstraint(
            "status = 'pending' OR store IS NOT NULL",
            name=op.f("ck_feature_purchases_receipt_required"),
        ),
        sa.CheckConstraint(
            "(store IS NULL) = (store_transaction_id IS NULL)",
            name=op.f("ck_feature_purchases_receipt_fields_together"),
        ),
        sa.CheckConstraint("days > 0", name=op.f("ck_feature_purchases_days_range")),
        sa.ForeignKeyConstraint(
            ["listing_id"], ["listings.id"], name=op.f("fk_feature_purchases_listing_id")
        ),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_feature_purchases_user_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_feature_purchases")),
    )
    op.create_index(
        op.f("ix_feature_purchases_retry_until"), "feature_purchases", ["retry_until"], unique=False
    )
    op.create_index(
        op.f("ix_feature_purchases_user_id"), "feature_purchases", ["user_id"], unique=False
    )
    op.create_index(
        "uq_feature_purchases_store_transaction_id",
        "feature_purchases",
        ["store", "store_transaction_id"],
        unique=True,
        postgresql_where=sa.text("status = 'verified'"),
    )
    op.add_column("listings", sa.Column("buyer_id", sa.Uuid(), nullable=True))
    op.create_foreign_key(
        op.f("fk_listings_buyer_id"), "listings", "users", ["buyer_id"], ["id"], ondelete="SET NULL"
    )
    op.create_index(
        "ix_listings_buyer_id",
        "listings",
        ["buyer_id"],
        postgresql_where=sa.text("buyer_id IS NOT NULL"),
    )
    op.create_check_constraint(
        op.f("ck_listings_buyer_not_active"), "listings", "buyer_id IS NULL OR status <> 'active'"
    )
