"""Celery's Redis transport, with two changes that let a worker survive a Redis restart with kombu 5.7."""

from kombu.transport import redis, virtual
from redis.exceptions import RedisError


class SlotReleasingQoS(redis.QoS):
    """Frees a task's prefetch slot even when Redis does not take its acknowledgement.

    A worker whose slots are all taken reads nothing from Redis, so it would neither reconnect nor run another task.
    """

    def ack(self, delivery_tag: str) -> None:
        try:
            super().ack(delivery_tag)
        except RedisError:
            virtual.QoS.ack(self, delivery_tag)
            raise


class RestartTolerantChannel(redis.Channel):
    QoS = SlotReleasingQoS
    # Requeuing unacknowledged tasks on close needs the connection that was just lost, and then raises an
    # AttributeError that stops the worker. The visibility timeout requeues those tasks instead.
    do_restore = False


class RestartTolerantTransport(redis.Transport):
    Channel = RestartTolerantChannel
