"""Generated requests, valid and invalid, get no 5xx and match the OpenAPI document."""

from typing import Any

import pytest
import schemathesis
from hypothesis import HealthCheck, given, seed
from hypothesis import settings as hypothesis_settings
from schemathesis.checks import not_a_server_error
from schemathesis.specs.openapi.checks import response_schema_conformance, status_code_conformance

from dev.server.inbox import Inbox
from holdall.app import describe_api
from tests.support.accounts import sign_in
from tests.support.processes import start_api

SEED = 20260301
EXAMPLE_COUNT = 20

schema = schemathesis.openapi.from_dict(describe_api())


def test_generated_requests_get_documented_responses(
    environment: dict[str, str], inbox: Inbox, subtests: pytest.Subtests
) -> None:
    with start_api(environment) as api:
        for path in schema:
            for operation in schema[path].values():
                user = sign_in(api.client, inbox, "owner@example.com")
                with subtests.test(operation.label):
                    check_operation(operation, str(api.client.base_url), user.headers)


def check_operation(operation: Any, base_url: str, headers: dict[str, str]) -> None:
    positive, negative = (operation.as_strategy(mode) for mode in schemathesis.GenerationMode)

    @seed(SEED)
    @hypothesis_settings(
        max_examples=EXAMPLE_COUNT,
        database=None,
        deadline=None,
        suppress_health_check=list(HealthCheck),
    )
    @given(positive | negative)
    def check_case(case: schemathesis.Case[Any]) -> None:
        case.call_and_validate(
            base_url=base_url,
            headers=headers,
            checks=[not_a_server_error, status_code_conformance, response_schema_conformance],
        )

    check_case()
