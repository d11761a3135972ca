from dataclasses import replace

import pytest

from tests.support.operations import (
    OPERATIONS,
    POST_OPERATIONS,
    PROVIDER_OPERATIONS,
    SIGNED_OPERATIONS,
    send_samples,
)
from twofold.api.routing import MAX_BODY_BYTES


async def test_oversized_body_gives_413(client, samples):
    for name in SIGNED_OPERATIONS:
        request = samples[name].build_request()

        response = await client.request(
            request.method, request.url, content=b" " * (MAX_BODY_BYTES + 1)
        )

        assert response.status_code == 413, name


async def test_overlong_body_field_gives_422(client, samples):
    for sample in samples.values():
        for field_name in sample.body or {}:
            invalid_sample = replace(sample, body=sample.body | {field_name: "1" * 129})

            response = await client.send(invalid_sample.build_request(client.base_url))

            assert (response.status_code, response.json()["invalidFields"]) == (422, [field_name])


# Creating the samples takes three requests, which exhausts this limit.
@pytest.mark.settings(rate_limit_per_client_address=3)
@pytest.mark.usefixtures("clock")
async def test_writes_and_provider_calls_give_429_over_the_rate_limit(client, samples):
    status_codes = await send_samples(client, samples)

    limited = dict.fromkeys(POST_OPERATIONS + PROVIDER_OPERATIONS, 429)
    assert status_codes == dict.fromkeys(OPERATIONS, 200) | limited
