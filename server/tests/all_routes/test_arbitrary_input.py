"""Seeded Hypothesis tests. Each starts from a valid request, so that it reaches the handler."""

import json
from dataclasses import replace

import hypothesis
import pytest
from hypothesis import HealthCheck, given
from hypothesis import strategies as st

from tests.support.operations import INPUT_OPERATIONS, OPERATIONS, SIGNED_OPERATIONS
from twofold.addresses.lnurl import LnurlErrorResponse
from twofold.errors import ErrorResponse

BOUNDARY_STRINGS = [
    *["", " ", "\x00", "..", "%", "a/b", "'; DROP TABLE addresses; --", "{currency}", "a" * 2000],
    *["0", "-0", "-1", "0.001", "1_000", "5e1", "1e999999999", "1e-999999999", "0e999999999"],
    *["NaN", "sNaN", "Infinity", "\u0665\u0660", "9" * 40, "50." + "0" * 2000],
]
HEADER_NAMES = ["Content-Type", "Idempotency-Key", "X-Forwarded-For", "X-Timestamp"]
SIGNATURE_HEADER_NAMES = ["X-Public-Key", "X-Signature", "X-Timestamp", "Idempotency-Key"]

strings = st.sampled_from(BOUNDARY_STRINGS) | st.text() | st.decimals().map(str)
json_values = st.recursive(
    st.none() | st.booleans() | st.integers() | st.floats() | st.just("\ud800") | strings,
    lambda children: st.lists(children) | st.dictionaries(st.text(), children),
    max_leaves=4,
)


def seed_examples(example_count):
    return hypothesis.settings(
        max_examples=example_count,
        derandomize=True,
        deadline=None,
        suppress_health_check=[HealthCheck.function_scoped_fixture, HealthCheck.too_slow],
    )


def mutate_field(fields, values):
    """Returns a strategy for `fields` with one value replaced, or extended by a character."""
    if not fields:
        return st.just(fields)
    return st.sampled_from(list(fields)).flatmap(
        lambda name: (values | st.characters(codec="utf-8").map(fields[name].__add__)).map(
            lambda value: fields | {name: value}
        )
    )


def assert_success_or_typed_client_error(response):
    assert response.status_code < 500
    if response.status_code != 200:
        body = response.json()
        (LnurlErrorResponse if "reason" in body else ErrorResponse).model_validate(body)


@pytest.mark.parametrize("operation", INPUT_OPERATIONS)
@seed_examples(100)
@given(data=st.data())
async def test_no_field_value_gives_a_server_error(client, samples, operation, data):
    sample = samples[operation]
    request = replace(
        sample,
        path_parameters=data.draw(mutate_field(sample.path_parameters, strings)),
        query=data.draw(mutate_field(sample.query, strings)),
    ).build_request()
    body = data.draw(mutate_field(sample.body, strings | json_values))

    response = await client.request(
        request.method,
        request.url,
        content=json.dumps(body),
        headers={"Content-Type": "application/json"},
    )

    assert_success_or_typed_client_error(response)


@seed_examples(200)
@given(
    operation=st.sampled_from(OPERATIONS),
    body=st.binary() | json_values.map(json.dumps),
    headers=st.dictionaries(st.sampled_from(HEADER_NAMES), st.binary(), max_size=1),
)
async def test_no_body_or_header_gives_a_server_error(client, samples, operation, body, headers):
    request = samples[operation].build_request()

    response = await client.request(
        request.method,
        request.url,
        content=body,
        headers={"Content-Type": "application/json"} | headers,
    )

    assert_success_or_typed_client_error(response)


@seed_examples(200)
@given(
    operation=st.sampled_from(SIGNED_OPERATIONS),
    header=st.sampled_from(SIGNATURE_HEADER_NAMES),
    value=st.text(st.characters(codec="ascii"), min_size=1)
    | st.sampled_from([32, 64]).flatmap(lambda n: st.binary(min_size=n, max_size=n)).map(bytes.hex),
)
async def test_any_other_value_of_a_signed_header_gives_401(
    client, unsigned_client, samples, operation, header, value
):
    request = client.auth.sign_request(samples[operation].build_request(client.base_url))
    request.headers[header] = value

    response = await unsigned_client.send(request)

    assert response.status_code == 401
