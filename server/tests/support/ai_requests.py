"""Reads the requests that the AI emulator recorded."""

import json


def list_ai_inputs(emulators, task_name):
    return [json.loads(request.user_content) for request in emulators.ai.list_requests(task_name)]


def join_ai_requests(emulators):
    return "\n".join(request.user_content for request in emulators.ai.requests)
