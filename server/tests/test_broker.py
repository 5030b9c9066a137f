from uuid import uuid4

from dayfold.broker import CeleryJobQueue, create_celery_app
from dayfold.jobs import Job, JobRequest


async def test_job_overtakes_an_earlier_one_with_low_priority(settings, redis):
    poll = JobRequest(Job("poll"), uuid4(), is_low_priority=True)
    sync = JobRequest(Job("sync"), uuid4())

    await CeleryJobQueue(settings).enqueue([poll, sync])

    with (
        create_celery_app(settings).connection_for_read() as connection,
        connection.SimpleQueue("default", no_ack=True) as queue,
    ):
        assert [queue.get(timeout=5).headers["task"] for _ in range(2)] == ["sync", "poll"]
