"""Structured JSON logs that hold no mail content and no tokens."""

import logging
import traceback

import structlog
from structlog.typing import ExcInfo, Processor


def format_exception_without_message(exc_info: ExcInfo) -> str:
    """Return the stack and the type. The message is omitted because it can quote mail."""
    exception_type, _, stack = exc_info
    return "".join(traceback.format_tb(stack)) + exception_type.__qualname__


def configure_logging() -> None:
    shared_processors: list[Processor] = [
        structlog.contextvars.merge_contextvars,
        structlog.stdlib.add_log_level,
        structlog.processors.TimeStamper(fmt="iso"),
        structlog.processors.ExceptionRenderer(format_exception_without_message),
    ]
    structlog.configure(
        processors=[*shared_processors, structlog.stdlib.ProcessorFormatter.wrap_for_formatter],
        logger_factory=structlog.stdlib.LoggerFactory(),
    )
    formatter = structlog.stdlib.ProcessorFormatter(
        foreign_pre_chain=shared_processors,
        processors=[
            structlog.stdlib.ProcessorFormatter.remove_processors_meta,
            structlog.processors.JSONRenderer(),
        ],
    )
    handler = logging.StreamHandler()
    handler.setFormatter(formatter)
    logging.basicConfig(handlers=[handler], level=logging.INFO, force=True)
    logging.captureWarnings(True)

    logging.getLogger("uvicorn").handlers.clear()
    logging.getLogger("uvicorn").propagate = True
    # These loggers print URLs and exception messages, which hold search terms and link tokens.
    for logger_name in ("uvicorn.access", "httpx2", "celery.app.trace"):
        logging.getLogger(logger_name).disabled = True
