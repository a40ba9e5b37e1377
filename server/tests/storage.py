from sqlalchemy import text

from boltyard.core.database import db
from dev.storage import delete_redis_keys


def empty_storage(settings):
    db.session.rollback()
    deletions = (f'DELETE FROM "{table.name}"' for table in reversed(db.metadata.sorted_tables))
    db.session.execute(text(";".join(deletions)))
    db.session.commit()
    delete_redis_keys(settings)
