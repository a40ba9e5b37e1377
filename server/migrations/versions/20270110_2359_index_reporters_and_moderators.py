"""Index the foreign keys that the deletion of an unverified sign-up checks."""

from alembic import op

revision = "b52e8c7d41a3"
down_revision = "4d9f1a6be207"


def upgrade() -> None:
    op.create_index("ix_reports_reporter_id", "reports", ["reporter_id"])
    op.create_index("ix_moderation_actions_moderator_id", "moderation_actions", ["moderator_id"])


def downgrade() -> None:
    op.drop_index("ix_moderation_actions_moderator_id", "moderation_actions")
    op.drop_index("ix_reports_reporter_id", "reports")
