"""Production entry point of the workers and the scheduler: `celery --app dayfold.worker`."""

from celery.signals import setup_logging

from dayfold.logs import configure_logging
from dayfold.production import build_production_runtime, load_production_settings
from dayfold.worker_application import create_worker_application


@setup_logging.connect
def configure_worker_logging(**_arguments: object) -> None:
    """Without a receiver of this signal, Celery raises the root log level to WARNING."""
    configure_logging()


settings = load_production_settings()
app = create_worker_application(settings, lambda: build_production_runtime(settings))
