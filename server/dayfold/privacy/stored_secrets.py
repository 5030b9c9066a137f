"""The columns that hold ciphertext, which are found by their name."""

from sqlalchemy import Column, select, update

from dayfold.context import Context
from dayfold.database import Base
from dayfold.encryption import reencrypt_text

ENCRYPTED_COLUMN_PREFIX = "encrypted_"
ROW_BATCH_SIZE = 200


async def reencrypt_secrets(context: Context) -> int:
    """Encrypt every stored secret with the first encryption key and return their count."""
    secret_count = 0
    for table in Base.metadata.tables.values():
        for column in table.columns:
            if column.name.startswith(ENCRYPTED_COLUMN_PREFIX):
                secret_count += await _reencrypt_column(context, column)
    return secret_count


async def _reencrypt_column(context: Context, column: Column[str]) -> int:
    id_column = column.table.c.id
    # The row locks keep a concurrent token refresh from being overwritten.
    first_batch = (
        select(id_column, column)
        .where(column.is_not(None))
        .order_by(id_column)
        .limit(ROW_BATCH_SIZE)
        .with_for_update()
    )
    batch = first_batch
    row_count = 0
    while rows := (await context.session.execute(batch)).all():
        for row_id, ciphertext in rows:
            await context.session.execute(
                update(column.table)
                .where(id_column == row_id)
                .values({column: reencrypt_text(context.settings, ciphertext)})
            )
        await context.commit()
        row_count += len(rows)
        batch = first_batch.where(id_column > rows[-1].id)
    return row_count
