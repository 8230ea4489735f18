import asyncio

from maqadi.config.request_limiter import MAX_CONCURRENT_REQUESTS, RequestLimiter


async def test_only_an_emergency_passes_a_full_limiter():
    started_paths = []
    release_event = asyncio.Event()

    async def hold_request(scope, receive, send):
        started_paths.append(scope["path"])
        if scope["path"] == "/emergencies":
            release_event.set()
        await release_event.wait()

    limiter = RequestLimiter(hold_request)
    paths = ["/home"] * (MAX_CONCURRENT_REQUESTS + 1) + ["/emergencies"]

    await asyncio.gather(*(limiter({"path": path}, None, None) for path in paths))

    assert started_paths.index("/emergencies") == MAX_CONCURRENT_REQUESTS
