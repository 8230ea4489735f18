from channels.testing import HttpCommunicator

from maqadi.config.asgi import application


async def test_a_request_passes_through_the_middleware_to_its_view(transactional_db):
    communicator = HttpCommunicator(application, "GET", "/config", headers=[(b"host", b"test")])

    response = await communicator.get_response(timeout=10)
    await communicator.wait(timeout=10)

    assert (response["status"], dict(response["headers"])[b"X-Frame-Options"]) == (200, b"DENY")
