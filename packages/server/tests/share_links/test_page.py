"""The response that serves the family page."""


def test_page_is_hidden_from_search_engines(client):
    assert client.get("/t")["X-Robots-Tag"] == "noindex, nofollow"


def test_page_sends_no_referrer(client):
    assert client.get("/t")["Referrer-Policy"] == "no-referrer"


def test_page_takes_the_tile_address_from_the_settings(client, settings):
    settings.MAP_TILE_URL = "https://tiles.example/{z}/{x}/{y}.png"

    assert 'data-tile-url="https://tiles.example/{z}/{x}/{y}.png"' in client.get("/t").text
