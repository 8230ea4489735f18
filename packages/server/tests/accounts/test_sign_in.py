"""Sending and verifying sign-in codes."""

import pytest

from dev.fakes import find_last_code, set_sender_fault
from maqadi.accounts.models import CodeDelivery, SignInChallenge, User
from maqadi.accounts.tasks import purge_sign_in_codes
from tests.accounts.factories import RiderFactory, StaffFactory
from tests.helpers import run_concurrently

pytestmark = pytest.mark.django_db

PHONE = "+9647701234567"


@pytest.fixture(autouse=True)
def _start_clock(set_time):
    set_time("2027-01-10T07:00")


@pytest.fixture
def request_code(create_client):
    return lambda phone=PHONE: create_client().post("/auth/request-code", {"phone": phone})


@pytest.fixture
def verify_code(create_client):
    def post_code(code, phone=PHONE):
        return create_client().post("/auth/verify", {"phone": phone, "code": code})

    return post_code


def get_wrong_code():
    return "111111" if find_last_code(PHONE) == "000000" else "000000"


def test_a_new_number_becomes_a_rider_without_a_profile(request_code, verify_code):
    request_code("0770 123 4567")

    user = verify_code(find_last_code(PHONE)).json()["user"]

    assert (user["phone"], user["role"], user["isProfileComplete"]) == (PHONE, "rider", False)


def test_the_role_comes_from_the_account(request_code, verify_code):
    StaffFactory(phone=PHONE)
    request_code()

    assert verify_code(find_last_code(PHONE)).json()["user"]["role"] == "staff"


def test_a_code_in_arabic_digits_signs_in(request_code, verify_code):
    request_code()
    code = find_last_code(PHONE).translate(str.maketrans("0123456789", "٠١٢٣٤٥٦٧٨٩"))

    assert verify_code(code).status_code == 200


def test_a_malformed_code_is_not_a_failed_attempt(request_code, verify_code):
    request_code()

    verify_code("123")

    assert SignInChallenge.objects.get().failed_attempt_count == 0


def test_only_a_hash_of_the_code_is_stored(request_code):
    request_code()

    assert SignInChallenge.objects.get().code_hash.startswith("md5$")


def test_a_code_works_once(request_code, verify_code):
    request_code()
    verify_code(find_last_code(PHONE))

    assert verify_code(find_last_code(PHONE)).json()["code"] == "code_expired"


def test_a_code_expires_after_five_minutes(request_code, verify_code, set_time):
    request_code()
    set_time("2027-01-10T07:05")

    assert verify_code(find_last_code(PHONE)).json()["code"] == "code_expired"


def test_five_wrong_codes_in_any_spelling_lock_the_number(request_code, verify_code):
    request_code()
    for phone in ["07701234567", "0770-123-4567", "009647701234567", "٠٧٧٠١٢٣٤٥٦٧", PHONE]:
        verify_code(get_wrong_code(), phone)

    error = verify_code(find_last_code(PHONE)).json()

    assert (error["code"], error["retryAfterSeconds"]) == ("sign_in_locked", 600)


def test_a_new_code_does_not_reset_the_failed_attempts(request_code, verify_code, set_time):
    request_code()
    for _ in range(4):
        verify_code(get_wrong_code())
    set_time("2027-01-10T07:01")
    request_code()

    assert verify_code(get_wrong_code()).json()["code"] == "sign_in_locked"


def test_the_lock_ends_after_ten_minutes(request_code, verify_code, set_time):
    request_code()
    for _ in range(5):
        verify_code(get_wrong_code())
    set_time("2027-01-10T07:10")
    request_code()

    assert verify_code(find_last_code(PHONE)).status_code == 200


@pytest.mark.django_db(transaction=True)
def test_concurrent_wrong_codes_are_all_counted(request_code, verify_code):
    request_code()
    wrong_code = get_wrong_code()

    run_concurrently(*[lambda: verify_code(wrong_code)] * 4)

    assert SignInChallenge.objects.get().failed_attempt_count == 4


def test_sends_are_sixty_seconds_apart(request_code, set_time):
    request_code()
    set_time("2027-01-10T07:00:45")

    error = request_code().json()

    assert (error["code"], error["retryAfterSeconds"]) == ("code_resend_too_soon", 15)


def test_sends_to_one_number_are_capped_per_hour(request_code, set_time):
    for minute in range(5):
        set_time(f"2027-01-10T07:0{minute}")
        request_code()
    set_time("2027-01-10T07:30")

    assert request_code().json()["code"] == "code_send_limit"


def test_sends_from_one_address_are_capped_per_hour(request_code, settings):
    settings.MAX_CODES_PER_ADDRESS = 2
    request_code("07701234561")
    request_code("07701234562")

    assert request_code("07701234563").json()["code"] == "code_send_limit"


def test_an_sms_failure_is_reported(request_code):
    set_sender_fault("sms", is_enabled=True)

    assert request_code().json()["code"] == "sms_unavailable"


def test_an_sms_failure_can_be_retried_at_once(request_code):
    set_sender_fault("sms", is_enabled=True)
    request_code()
    set_sender_fault("sms", is_enabled=False)

    assert request_code().status_code == 200


def test_the_response_does_not_reveal_an_account(request_code, set_time):
    response_without_account = request_code().json()
    RiderFactory(phone=PHONE)
    set_time("2027-01-10T07:01")

    assert request_code().json() == response_without_account


def test_a_deactivated_account_cannot_sign_in(request_code, verify_code):
    RiderFactory(phone=PHONE, is_active=False)
    request_code()

    assert verify_code(find_last_code(PHONE)).json()["code"] == "account_deactivated"


def test_requesting_a_code_creates_no_account(request_code):
    request_code()

    assert not User.objects.exists()


def test_old_codes_are_purged(request_code, set_time):
    request_code()
    set_time("2027-01-11T07:06")

    purge_sign_in_codes()

    assert (SignInChallenge.objects.count(), CodeDelivery.objects.count()) == (0, 0)
