import logging
from datetime import timedelta

from sqlalchemy import func, select

from wareboard.extensions import db
from wareboard.media_files import delete_media_files
from wareboard.models import PendingFileDeletion

BATCH_SIZE = 200
RETRY_DELAY = timedelta(minutes=5)

logger = logging.getLogger(__name__)


def delete_pending_files() -> None:
    select_batch = (
        select(PendingFileDeletion)
        .where(PendingFileDeletion.delete_after <= func.now())
        .limit(BATCH_SIZE)
        .with_for_update(skip_locked=True)
    )
    while deletions := db.session.scalars(select_batch).all():
        for deletion in deletions:
            try:
                delete_media_files(deletion.media_key)
            except OSError:
                logger.exception("Could not delete the files of media %s", deletion.media_key)
                deletion.delete_after = func.now() + RETRY_DELAY
            else:
                db.session.delete(deletion)
        db.session.commit()
