"""Celery's Redis transport, without the requeue of unacknowledged tasks when a connection closes.

That requeue needs the connection that was just lost. In kombu 5.7 it then raises an AttributeError that stops the
worker, whenever Redis restarts while a countdown task is held. The visibility timeout requeues those tasks instead.
"""

from kombu.transport import redis


class NonRestoringChannel(redis.Channel):
    do_restore = False


class NonRestoringTransport(redis.Transport):
    Channel = NonRestoringChannel
