import pytest

from dev.sample_requests import SAMPLE_USERNAME, create_sample_requests
from twofold.prices.service import refresh_prices


@pytest.fixture
async def samples(client, context):
    await refresh_prices(context)
    return await create_sample_requests(client, SAMPLE_USERNAME)
