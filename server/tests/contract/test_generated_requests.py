"""Requests that Schemathesis generates from openapi.json, valid and invalid.

A wholly generated request seldom passes validation and never names a stored row, so most are
merged with the operation's successful request from the route benchmark.
"""

import math
import os
from random import Random

import pytest
import schemathesis
from hypothesis import HealthCheck, Phase, given, settings
from schemathesis import GenerationMode
from schemathesis.checks import not_a_server_error
from schemathesis.specs.openapi.checks import content_type_conformance, response_schema_conformance

from benchmarks.routes.requests import DOCUMENT, OPERATIONS, resolve_case, send_prerequisites
from boltyard.core.rate_limits import limiter
from dev.rollback import roll_back_writes

REQUEST_COUNT = int(os.environ.get("GENERATED_REQUEST_COUNT", 600))
CHECKS = [not_a_server_error, content_type_conformance, response_schema_conformance]
SCHEMA = schemathesis.openapi.from_dict(DOCUMENT)
SCHEMA.config.generation.update(with_security_parameters=False)
MERGED_SHARE = 0.8
MAX_GENERATED_FIELD_COUNT = 3


def get_mode_weights(operation):
    """The operation's share of valid and invalid requests follows how much input it takes."""
    locations = {parameter["in"] for parameter in operation["parameters"]}
    if "query" in locations or "requestBody" in operation:
        return {GenerationMode.POSITIVE: 7, GenerationMode.NEGATIVE: 3}
    return {GenerationMode.POSITIVE: 2 if locations else 0}


def get_request_count(weight):
    total_weight = sum(sum(get_mode_weights(each).values()) for each in OPERATIONS.values())
    return max(1, math.ceil(REQUEST_COUNT * weight / total_weight))


def merge_fields(generated, valid, random):
    if not isinstance(generated, dict):
        return generated
    field_count = min(len(generated), random.randint(1, MAX_GENERATED_FIELD_COUNT))
    return (valid or {}) | dict(random.sample(list(generated.items()), field_count))


def merge_valid_request(case, valid, random):
    case.path_parameters = {name: valid.path[name] for name in case.path_parameters}
    case.query = merge_fields(case.query, valid.query, random)
    case.body = merge_fields(case.body, valid.body, random)


def generate_cases(operation, mode, case_count):
    schema_operation = SCHEMA[operation["path"]][operation["method"]]
    cases = []

    @settings(
        max_examples=case_count,
        derandomize=True,
        deadline=None,
        phases=[Phase.generate],
        suppress_health_check=list(HealthCheck),
    )
    @given(schema_operation.as_strategy(mode))
    def collect_case(case):
        cases.append(case)

    collect_case()
    return cases


def send_case(app, dataset, operation_id, case, actor):
    # Schemathesis does not decompress the responses of a WSGI application.
    headers = {"Authorization": f"Bearer {dataset.tokens[actor]}", "Accept-Encoding": "identity"}
    limiter.reset()
    with roll_back_writes(app):
        send_prerequisites(app, operation_id, dataset)
        return case.call(app=app, headers=headers)


@pytest.mark.parametrize("operation_id", OPERATIONS)
def test_generated_requests_get_documented_responses(app, dataset, operation_id):
    valid = resolve_case(operation_id, dataset)
    random = Random(operation_id)
    operation = OPERATIONS[operation_id]
    cases = [
        case
        for mode, weight in get_mode_weights(operation).items()
        for case in generate_cases(operation, mode, get_request_count(weight))
    ]

    for case in cases:
        if random.random() < MERGED_SHARE:
            merge_valid_request(case, valid, random)
        [actor] = random.choices([valid.actor, "buyer", "moderator"], weights=[4, 1, 1])

        response = send_case(app, dataset, operation_id, case, actor)

        case.validate_response(response, checks=CHECKS)
