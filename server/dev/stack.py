"""The ports and stores of one isolated development stack."""

from pathlib import Path
from urllib.parse import urlsplit

from pydantic import Field
from pydantic_settings import BaseSettings, SettingsConfigDict
from sqlalchemy import make_url

SERVER_DIRECTORY = Path(__file__).parents[1]
ENV_FILE_PATH = SERVER_DIRECTORY / ".env"
LOOPBACK_HOST = "127.0.0.1"
PORTS_PER_STACK = 100


class StackSettings(BaseSettings):
    model_config = SettingsConfigDict(env_file=ENV_FILE_PATH, env_ignore_empty=True, extra="ignore")

    # Redis has 16 indexes by default, and pytest uses the last one.
    dayfold_stack: int = Field(default=0, ge=0, le=14)
    database_url: str = "postgresql:///dayfold_dev"
    redis_url: str = f"redis://{LOOPBACK_HOST}:6379/0"
    log_level: str = "WARNING"


class Stack:
    def __init__(self, settings: StackSettings) -> None:
        number = settings.dayfold_stack
        port_offset = number * PORTS_PER_STACK
        self.number = number
        self.api_port = 8000 + port_offset
        self.emulator_port = 8025 + port_offset
        self.smtp_port = 8026 + port_offset
        self.api_origin = f"http://{LOOPBACK_HOST}:{self.api_port}"
        self.emulator_origin = f"http://{LOOPBACK_HOST}:{self.emulator_port}"
        self.preview_origins = [
            f"http://{host}:{5173 + port_offset}" for host in (LOOPBACK_HOST, "localhost")
        ]
        self.state_directory = SERVER_DIRECTORY / "dev" / ".state" / f"stack-{number}"
        self.log_level = settings.log_level.upper()
        self.database_url = settings.database_url
        self.redis_url = settings.redis_url
        if number > 0:
            database_url = make_url(self.database_url).set(database=f"dayfold_dev_{number}")
            self.database_url = database_url.render_as_string(hide_password=False)
            self.redis_url = urlsplit(self.redis_url)._replace(path=f"/{number}").geturl()


def load_stack() -> Stack:
    return Stack(StackSettings())
