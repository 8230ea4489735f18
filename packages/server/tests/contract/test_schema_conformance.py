"""Schemathesis calls each role's operations with generated valid and invalid input."""

import pytest
import schemathesis
from django.core.signals import request_finished, request_started
from django.core.wsgi import get_wsgi_application
from django.db import close_old_connections, transaction
from djangorestframework_camel_case.util import camelize
from hypothesis import HealthCheck, Phase, given, settings
from hypothesis import strategies as st
from schemathesis.checks import not_a_server_error
from schemathesis.specs.openapi.checks import (
    content_type_conformance,
    response_schema_conformance,
    status_code_conformance,
)

from dev.api_schema import SCHEMA_PATH
from tests.accounts.factories import create_token
from tests.contract.access_policy import ROLES, get_allowed_roles

EXAMPLES_PER_OPERATION = 12
CHECKS = [
    not_a_server_error,
    status_code_conformance,
    content_type_conformance,
    response_schema_conformance,
]


@pytest.fixture
def schema():
    """The schema, bound to an application that keeps the test's transaction open."""
    loaded_schema = schemathesis.openapi.from_path(SCHEMA_PATH)
    loaded_schema.app = get_wsgi_application()
    for signal in (request_started, request_finished):
        signal.disconnect(close_old_connections)
    yield loaded_schema
    for signal in (request_started, request_finished):
        signal.connect(close_old_connections)


def check_operation(operation, headers, path_values):
    cases = st.one_of([operation.as_strategy(mode) for mode in schemathesis.GenerationMode])

    @given(case=cases, uses_generated_ids=st.booleans())
    @settings(
        max_examples=EXAMPLES_PER_OPERATION,
        phases=[Phase.generate],
        suppress_health_check=list(HealthCheck),
    )
    def check_case(case, uses_generated_ids):
        if not uses_generated_ids:
            case.path_parameters = {name: path_values[name] for name in case.path_parameters}
        with transaction.atomic():
            case.call_and_validate(headers=headers, checks=CHECKS)
            transaction.set_rollback(True)

    check_case()


@pytest.mark.parametrize("role", sorted(ROLES))
def test_responses_conform_to_the_schema(role, schema, users, path_values, subtests):
    headers = {"Authorization": f"Token {create_token(users[role])}"}
    values = {name: str(value) for name, value in camelize(path_values).items()}
    for operation in (result.ok() for result in schema.get_all_operations()):
        if role in get_allowed_roles(operation.path):
            with subtests.test(operation.label):
                check_operation(operation, headers, values)
