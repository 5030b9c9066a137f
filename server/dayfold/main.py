"""Production entry point of the API: `uvicorn dayfold.main:app`."""

from dayfold.application import create_application
from dayfold.logs import configure_logging
from dayfold.production import build_production_runtime, load_production_settings

configure_logging()
app = create_application(build_production_runtime(load_production_settings()))
