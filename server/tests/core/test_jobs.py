import uuid
from unittest.mock import Mock

import pytest
from kombu.exceptions import OperationalError
from sqlalchemy import select

from boltyard.core.database import db
from boltyard.core.jobs import enqueue_after_commit

ROW_ID = uuid.uuid4()


@pytest.fixture
def pending_task():
    task = Mock()
    db.session.execute(select(1))
    enqueue_after_commit(task, ROW_ID)
    return task


def test_task_is_enqueued_by_the_commit(pending_task):
    db.session.commit()

    pending_task.delay.assert_called_once_with(ROW_ID)


def test_task_is_not_enqueued_by_a_savepoint(pending_task):
    db.session.begin_nested().commit()

    pending_task.delay.assert_not_called()


def test_task_survives_the_rollback_of_a_savepoint(pending_task):
    db.session.begin_nested().rollback()
    db.session.commit()

    pending_task.delay.assert_called_once_with(ROW_ID)


def test_task_is_discarded_by_a_rollback(pending_task):
    db.session.rollback()
    db.session.commit()

    pending_task.delay.assert_not_called()


def test_unreachable_broker_is_logged_instead_of_failing_the_commit(pending_task, caplog):
    pending_task.delay.side_effect = OperationalError

    db.session.commit()

    assert "Broker unreachable" in caplog.text
