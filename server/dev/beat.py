"""Development entry point of the scheduler: `python -m dev.beat`."""

from dev.stack import load_stack
from dev.worker import create_dev_worker_application

if __name__ == "__main__":
    # The base scheduler keeps its state in memory, so stacks share no schedule file.
    create_dev_worker_application(load_stack()).start(
        ["--quiet", "beat", "--scheduler=celery.beat:Scheduler"]
    )
