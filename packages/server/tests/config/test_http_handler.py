import threading

from channels.testing import HttpCommunicator
from django.core.signals import request_finished, request_started

from maqadi.config.asgi import application
from maqadi.config.http_handler import SingleThreadCallHandler

STATIC_PATH = "/static/leaflet/leaflet.js"


async def send_request(handler, path, headers=()):
    communicator = HttpCommunicator(handler, "GET", path, headers=[(b"host", b"test"), *headers])
    response = await communicator.get_response(timeout=10)
    await communicator.wait(timeout=10)
    return response


async def test_a_request_passes_through_the_middleware_to_its_view(transactional_db):
    response = await send_request(application, "/config")

    assert (response["status"], dict(response["headers"])[b"X-Frame-Options"]) == (200, b"DENY")


async def test_a_static_file_is_sent_whole(transactional_db):
    response = await send_request(application, STATIC_PATH)

    assert len(response["body"]) == int(dict(response["headers"])[b"Content-Length"]) > 100_000


async def test_an_unmodified_static_file_has_no_content_type(transactional_db):
    etag = dict((await send_request(application, STATIC_PATH))["headers"])[b"ETag"]

    response = await send_request(application, STATIC_PATH, [(b"if-none-match", etag)])

    assert (response["status"], dict(response["headers"]).get(b"Content-Type")) == (304, None)


async def record_signal_threads(handler):
    """Return the threads that sent one request's `request_started` and `request_finished`."""
    threads = []

    def record_thread(**kwargs):
        threads.append(threading.current_thread())

    request_started.connect(record_thread)
    request_finished.connect(record_thread)
    await send_request(handler, "/config")
    return threads


async def test_a_request_starts_and_finishes_in_one_thread(transactional_db):
    start_thread, finish_thread = await record_signal_threads(SingleThreadCallHandler())

    assert start_thread is finish_thread


async def test_a_thread_outlives_its_request(transactional_db):
    handler = SingleThreadCallHandler()

    start_thread, _ = await record_signal_threads(handler)

    assert start_thread.is_alive()


async def test_a_request_that_is_aborted_before_its_body_ends_gets_no_response():
    communicator = HttpCommunicator(application, "POST", "/emergencies")

    await communicator.send_input({"type": "http.request", "body": b"{", "more_body": True})
    await communicator.send_input({"type": "http.disconnect"})
    await communicator.wait(timeout=10)

    assert communicator.output_queue.empty()
