import pytest

from twofold.prices.service import refresh_prices


async def test_get_price_returns_pair_price_and_time(client, context, time_machine):
    time_machine.move_to("2025-01-01T12:00:00.25Z", tick=False)
    await refresh_prices(context)

    response = await client.get("/price/btcusd")

    assert response.json() == {
        "pair": "BTC/USD",
        "price": "65000.12",
        "fetchedAt": "2025-01-01T12:00:00Z",
    }


@pytest.mark.parametrize("path", ["/price/btceur", "/price/btcEUR"])
async def test_get_price_serves_other_currencies_in_either_case(client, context, path):
    await refresh_prices(context)

    body = (await client.get(path)).json()

    assert (body["pair"], body["price"]) == ("BTC/EUR", "60000.50")


async def test_get_price_returns_404_for_unsupported_currency(client):
    response = await client.get("/price/btcchf")

    assert (response.status_code, response.json()["code"]) == (404, "not_found")


async def test_get_price_returns_503_before_the_first_refresh(client):
    response = await client.get("/price/btcusd")

    assert (response.status_code, response.json()["code"]) == (503, "provider_unavailable")


async def test_list_currencies_returns_the_configured_codes(client):
    response = await client.get("/price/currencies")

    assert response.json() == {"currencies": ["USD", "EUR"]}


@pytest.mark.providers(price_source=None)
@pytest.mark.parametrize("path", ["/price/btcusd", "/price/currencies"])
async def test_routes_return_503_without_a_source(client, context, path):
    await refresh_prices(context)

    response = await client.get(path)

    assert (response.status_code, response.json()["code"]) == (503, "provider_not_configured")
