"""Add avatars and account deletion."""

import sqlalchemy as sa
from alembic import op

revision = "7c41e0b95a2d"
down_revision = "b238025aa099"


def upgrade() -> None:
    op.drop_column("users", "avatar_url")
    op.add_column("users", sa.Column("avatar_image_id", sa.Uuid(), nullable=True))
    op.add_column("users", sa.Column("deleted_at", sa.DateTime(timezone=True), nullable=True))


def downgrade() -> None:
    op.drop_column("users", "deleted_at")
    op.drop_column("users", "avatar_image_id")
    op.add_column("users", sa.Column("avatar_url", sa.Text(), nullable=True))
