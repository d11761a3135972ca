from decimal import Decimal

import httpx
import pytest

from twofold.errors import ProviderUnavailableError
from twofold.prices.source import build_price_source

pytestmark = pytest.mark.settings(
    price_source_url="https://ticker.example/BTC-{currency}",
    price_source_pointer="/rates/{currency}",
)


@pytest.fixture
def ticker(respx_mock):
    return respx_mock.get("https://ticker.example/BTC-EUR")


@pytest.mark.parametrize("value", ['"60000.12"', "60000.12"], ids=["string", "number"])
async def test_reads_the_exact_decimal_at_the_pointer(settings, ticker, value):
    ticker.respond(text=f'{{"rates": {{"EUR": {value}}}}}')

    assert await build_price_source(settings).fetch_price("EUR") == Decimal("60000.12")


@pytest.mark.parametrize(
    "outcome",
    [
        httpx.ConnectTimeout("timeout"),
        httpx.Response(500, json={"rates": {"EUR": 1}}),
        httpx.Response(200, text="<html>"),
        httpx.Response(200, json={"rates": {}}),
        httpx.Response(200, json={"rates": None}),
        httpx.Response(200, json={"rates": {"EUR": None}}),
        httpx.Response(200, json={"rates": {"EUR": True}}),
        httpx.Response(200, json={"rates": {"EUR": "60,000"}}),
    ],
)
async def test_failed_or_malformed_response_is_unavailable(settings, ticker, outcome):
    ticker.side_effect = [outcome]

    with pytest.raises(ProviderUnavailableError):
        await build_price_source(settings).fetch_price("EUR")
