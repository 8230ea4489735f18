import os
import subprocess
import sys

import pytest
from django.conf import settings

PRODUCTION_ENVIRONMENT = {
    "SECRET_KEY": "k3-" + "production-settings-test-" * 2 + "0123456789",
    "PUBLIC_URL": "https://api.maqadi.example",
    "DATABASE_URL": "postgres:///unused",
    "REDIS_URL": "redis://127.0.0.1:6379",
    "SMS_SENDER": "adapters.SmsSender",
    "PUSH_SENDER": "adapters.PushSender",
    "PAYMENT_GATEWAY": "adapters.PaymentGateway",
    "MAP_TILE_URL": "https://tiles.maqadi.example/{z}/{x}/{y}.png",
    "ON_CALL_PHONE": "+9647700000099",
    "ON_CALL_EMAIL": "on-call@maqadi.example",
    "EMAIL_URL": "smtp://127.0.0.1:25",
    "DEFAULT_FROM_EMAIL": "server@maqadi.example",
}


def run_python(environment, *arguments):
    return subprocess.run(
        [sys.executable, *arguments],
        cwd=settings.BASE_DIRECTORY,
        env={"PATH": os.environ["PATH"], **environment},
        capture_output=True,
        text=True,
    )


def test_the_deployment_check_is_clean():
    result = run_python(PRODUCTION_ENVIRONMENT, "manage.py", "check", "--deploy")

    assert "no issues" in result.stdout, result.stderr


@pytest.mark.parametrize(
    "name", ["SECRET_KEY", "SMS_SENDER", "PUSH_SENDER", "PAYMENT_GATEWAY", "MAP_TILE_URL"]
)
def test_start_up_fails_without_a_required_variable(name):
    environment = {key: value for key, value in PRODUCTION_ENVIRONMENT.items() if key != name}

    result = run_python(environment, "-m", "maqadi.config.settings")

    assert f"Set the {name} environment variable" in result.stderr
