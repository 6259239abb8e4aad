from longbed.core.broker import create_celery_client
from longbed.worker.definitions import load_task_definitions


def test_only_job_advancement_runs_on_matching_queue(settings):
    router = create_celery_client(settings).amqp.router

    names = [name for name in load_task_definitions() if router.route({}, name)["queue"].name == "matching"]

    assert names == ["advance_waiting_job", "advance_due_jobs"]
