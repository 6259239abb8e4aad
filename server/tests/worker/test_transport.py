from unittest.mock import patch

import pytest
from redis.client import Pipeline
from redis.exceptions import ConnectionError as RedisConnectionError

from longbed.worker.app import create_worker


def test_failed_acknowledgement_frees_prefetch_slot(context):
    worker = create_worker(context.settings, context.gateways)
    with worker.connection_for_read() as connection, connection.SimpleQueue("backlog") as queue:
        queue.consumer.qos(prefetch_count=1)
        queue.put("task")
        message = queue.get_nowait()

        with patch.object(Pipeline, "execute", side_effect=RedisConnectionError), pytest.raises(RedisConnectionError):
            message.ack()

        assert queue.channel.qos.can_consume()
