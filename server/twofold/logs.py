"""JSON logs that hold no key, address, username or client address."""

import logging
import traceback

import structlog
from structlog.typing import ExcInfo


def format_exception_without_message(exc_info: ExcInfo) -> str:
    """Returns the type and stack of each exception in the chain. A message can quote user data."""
    lines = []
    error: BaseException | None = exc_info[1]
    while error is not None:
        lines.append(f"{type(error).__module__}.{type(error).__qualname__}")
        for frame in traceback.extract_tb(error.__traceback__):
            lines.append(f"  {frame.filename}:{frame.lineno} in {frame.name}")
        error = error.__cause__
    return "\n".join(lines)


def configure_logging() -> None:
    handler = logging.StreamHandler()
    handler.setFormatter(
        structlog.stdlib.ProcessorFormatter(
            processors=[
                structlog.stdlib.add_log_level,
                structlog.stdlib.add_logger_name,
                structlog.stdlib.ProcessorFormatter.remove_processors_meta,
                structlog.processors.TimeStamper(fmt="iso"),
                structlog.processors.ExceptionRenderer(format_exception_without_message),
                structlog.processors.JSONRenderer(),
            ]
        )
    )
    # Libraries log request URLs and client addresses at INFO.
    logging.basicConfig(handlers=[handler], level=logging.WARNING, force=True)
    logging.getLogger("twofold").setLevel(logging.INFO)
    structlog.configure(
        processors=[structlog.stdlib.ProcessorFormatter.wrap_for_formatter],
        logger_factory=structlog.stdlib.LoggerFactory(),
    )
