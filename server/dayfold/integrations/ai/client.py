import asyncio
from typing import Any

import httpx2
from pydantic import BaseModel
from redis.asyncio import Redis

from dayfold.integrations.ai.errors import AiUnavailableError
from dayfold.integrations.ai.rate_limiter import AiRateLimiter
from dayfold.integrations.ai.responses import parse_answer
from dayfold.integrations.ai.settings import AiSettings
from dayfold.integrations.ai.task import AiTask, AnswerT


class AiClient:
    """Client of the chat completions API with structured output and no tools."""

    def __init__(
        self,
        settings: AiSettings,
        http_client: httpx2.AsyncClient,
        redis: Redis,
        redis_key_prefix: str,
    ) -> None:
        self.model = settings.model
        self.service_name = settings.service_name
        self.region = settings.region
        self._settings = settings
        self._http_client = http_client
        self._rate_limiter = AiRateLimiter(redis, redis_key_prefix, settings.requests_per_minute)

    async def complete(
        self, task: AiTask[AnswerT], user_content: BaseModel, is_background: bool = False
    ) -> AnswerT:
        """Run task on user_content and return the validated answer, or raise AiError.

        user_content is sent as JSON, so untrusted text cannot leave its string value.
        is_background marks work that nobody waits for, which gets only part of the rate limit.
        """
        await self._rate_limiter.acquire_permit(is_background)
        response = await self._post_request(self._build_request_body(task, user_content))
        return parse_answer(response, task.answer_type)

    def _build_request_body(self, task: AiTask[AnswerT], user_content: BaseModel) -> dict[str, Any]:
        body: dict[str, Any] = {
            "model": self.model,
            "messages": [
                {"role": "system", "content": task.system_prompt},
                {"role": "user", "content": user_content.model_dump_json()},
            ],
            "response_format": {
                "type": "json_schema",
                "json_schema": {"name": task.name, "schema": task.answer_schema, "strict": True},
            },
            self._settings.max_tokens_parameter: self._settings.max_tokens,
        }
        if self._settings.temperature is not None:
            body["temperature"] = self._settings.temperature
        return body

    async def _post_request(self, body: dict[str, Any]) -> httpx2.Response:
        url = f"{str(self._settings.base_url).rstrip('/')}/chat/completions"
        headers = {"Authorization": f"Bearer {self._settings.api_key.get_secret_value()}"}
        try:
            # httpx2's timeouts apply per read, so they would not bound a slowly sent response.
            async with asyncio.timeout(self._settings.timeout_seconds):
                return await self._http_client.post(
                    url, json=body, headers=headers, timeout=None, follow_redirects=False
                )
        except (httpx2.HTTPError, TimeoutError) as error:
            raise AiUnavailableError(f"AI request failed with {type(error).__name__}") from None
