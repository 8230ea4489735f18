import threading

from channels.testing import HttpCommunicator
from django.core.signals import request_finished, request_started

from maqadi.config.asgi import application
from maqadi.config.http_handler import SingleThreadCallHandler


async def send_request(handler, path):
    communicator = HttpCommunicator(handler, "GET", path, headers=[(b"host", b"test")])
    response = await communicator.get_response(timeout=10)
    await communicator.wait(timeout=10)
    return response


async def test_a_request_passes_through_the_middleware_to_its_view(transactional_db):
    response = await send_request(application, "/config")

    assert (response["status"], dict(response["headers"])[b"X-Frame-Options"]) == (200, b"DENY")


async def test_a_static_file_is_sent_whole(transactional_db):
    response = await send_request(application, "/static/leaflet/leaflet.js")

    assert len(response["body"]) == int(dict(response["headers"])[b"Content-Length"]) > 100_000


async def test_a_request_starts_and_finishes_in_one_thread_that_outlives_it(transactional_db):
    handler = SingleThreadCallHandler()
    threads = []

    def record_thread(**kwargs):
        threads.append(threading.current_thread())

    request_started.connect(record_thread)
    request_finished.connect(record_thread)

    await send_request(handler, "/config")

    start_thread, finish_thread = threads
    assert start_thread is finish_thread
    assert start_thread.is_alive()


async def test_a_request_that_is_aborted_before_its_body_ends_gets_no_response():
    communicator = HttpCommunicator(application, "POST", "/emergencies")

    await communicator.send_input({"type": "http.request", "body": b"{", "more_body": True})
    await communicator.send_input({"type": "http.disconnect"})
    await communicator.wait(timeout=10)

    assert communicator.output_queue.empty()
