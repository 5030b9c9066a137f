"""The emulators serve `https://<host>/<path>` at `<emulator_origin>/<host>/<path>`."""

import httpx2


class EmulatorTransport(httpx2.AsyncBaseTransport):
    """Sends every HTTPS request of a production client to the emulators."""

    def __init__(self, transport: httpx2.AsyncBaseTransport, emulator_origin: str) -> None:
        self._transport = transport
        self._emulator_origin = emulator_origin

    async def handle_async_request(self, request: httpx2.Request) -> httpx2.Response:
        if request.url.scheme == "https":
            path = str(request.url).removeprefix("https://")
            request.url = httpx2.URL(f"{self._emulator_origin}/{path}")
        return await self._transport.handle_async_request(request)
