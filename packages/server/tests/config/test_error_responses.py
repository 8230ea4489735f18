import pytest
from rest_framework.test import APIRequestFactory, force_authenticate
from rest_framework.views import APIView

from tests.accounts.factories import RiderFactory, StaffFactory

pytestmark = pytest.mark.django_db


@pytest.mark.parametrize(
    ("body", "expected_code"),
    [
        ("{", "malformed_request"),
        (b"\xff\xfe", "malformed_request"),
        ("[" * 50_000, "malformed_request"),
        ("[]", "field_invalid"),
        ("{}", "field_required"),
        ('{"fullName": "a\\u0000"}', "field_invalid"),
        (f'{{"fullName": "{"a" * 81}"}}', "field_too_long"),
        (f'{{"fullName": "{"a" * 300_000}"}}', "body_too_large"),
    ],
    ids=["syntax", "encoding", "nested", "array", "missing", "nul", "long_field", "long_body"],
)
def test_a_bad_body_gets_a_stable_code(create_client, body, expected_code):
    response = create_client(RiderFactory()).put("/me", body, content_type="application/json")

    assert response.json()["code"] == expected_code


def test_an_unknown_path_gets_the_error_shape(create_client):
    assert create_client().get("/unknown").json()["code"] == "not_found"


def test_a_view_without_allowed_roles_denies_staff():
    request = APIRequestFactory().get("/")
    force_authenticate(request, StaffFactory())

    assert APIView.as_view()(request).status_code == 403
