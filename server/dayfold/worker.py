"""Production entry point of the workers and the scheduler: `celery --app dayfold.worker`."""

from dayfold.logs import configure_logging
from dayfold.production import build_production_runtime, load_production_settings
from dayfold.worker_application import create_worker_application

configure_logging()
settings = load_production_settings()
app = create_worker_application(settings, lambda: build_production_runtime(settings))
