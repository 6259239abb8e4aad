from celery.beat import Scheduler

from longbed.worker.app import create_worker


def test_every_periodic_task_is_due_when_beat_starts(settings, gateways):
    schedule = Scheduler(create_worker(settings, gateways)).schedule

    assert schedule["purge_old_pings"].is_due() == (True, 3600)
    assert [name for name, entry in schedule.items() if not entry.is_due().is_due] == []
