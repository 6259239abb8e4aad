import pytest

from longbed.core.outbox import enqueue_task


async def enqueue_then_fail(context):
    async with context.open_session() as session:
        enqueue_task(session, "send_push")
        raise RuntimeError


async def test_task_is_published_only_after_commit(context, publisher):
    async with context.open_session() as session:
        enqueue_task(session, "send_push")
        assert publisher.tasks == []

    assert [task.name for task in publisher.tasks] == ["send_push"]


async def test_task_is_dropped_when_transaction_fails(context, publisher):
    with pytest.raises(RuntimeError):
        await enqueue_then_fail(context)

    assert publisher.tasks == []
