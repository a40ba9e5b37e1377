"""Add contact bans, e-mail change notices and the stored Buyer mark of a review."""

import sqlalchemy as sa
from alembic import op

revision = "4d9f1a6be207"
down_revision = "7e4c90de3828"


def upgrade() -> None:
    op.create_table(
        "contact_bans",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("contact_hash", sa.Text(), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_contact_bans")),
    )
    op.create_index(op.f("ix_contact_bans_contact_hash"), "contact_bans", ["contact_hash"])
    op.create_table(
        "email_change_notices",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("destination", sa.Text(), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["user_id"],
            ["users.id"],
            name=op.f("fk_email_change_notices_user_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_email_change_notices")),
    )
    op.add_column(
        "reviews",
        sa.Column("was_written_as_buyer", sa.Boolean(), server_default=sa.false(), nullable=False),
    )
