"""Enable btree_gin, so that one GIN index can cover a user ID and a search vector."""

from alembic import op

revision = "0001"
down_revision = None


def upgrade() -> None:
    op.execute("CREATE EXTENSION IF NOT EXISTS btree_gin")


def downgrade() -> None:
    op.execute("DROP EXTENSION btree_gin")
