"""Entry point of the emulators and their control API: `python -m dev.emulators`."""

from dev.http_server import run_http_server
from dev.stack import load_stack

stack = load_stack()
run_http_server(stack, "dev.emulators.server:create_server_application", stack.emulator_port)
