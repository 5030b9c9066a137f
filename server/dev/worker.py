"""Development entry point of one queue's worker: `python -m dev.worker <queue>`."""

import argparse

from celery import Celery

from dayfold.jobs import Queue
from dayfold.worker_application import create_worker_application
from dev.runtime import build_dev_runtime, configure_dev_logging
from dev.settings import load_dev_settings
from dev.stack import Stack, load_stack

# A second process keeps new mail moving while a slow AI call occupies the first.
POOL_OPTIONS = {
    Queue.OUTBOX: ["--pool=solo"],
    Queue.DEFAULT: ["--pool=prefork", "--concurrency=2"],
    Queue.IMPORT: ["--pool=solo"],
}


def create_dev_worker_application(stack: Stack) -> Celery:
    configure_dev_logging(stack)
    settings = load_dev_settings(stack)
    return create_worker_application(settings, lambda: build_dev_runtime(stack, settings))


def main() -> None:
    parser = argparse.ArgumentParser(description=__doc__)
    parser.add_argument("queue", type=Queue, choices=list(Queue))
    queue = parser.parse_args().queue

    celery_app = create_dev_worker_application(load_stack())
    celery_app.start(["--quiet", "worker", f"--queues={queue}", *POOL_OPTIONS[queue]])


if __name__ == "__main__":
    main()
