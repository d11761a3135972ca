from decimal import Decimal
from unittest.mock import AsyncMock
from uuid import UUID, uuid4

import pytest

from tests.support.addresses import MAINNET_SPARK_ADDRESS, SPARK_ADDRESS
from tests.support.top_ups import list_top_ups, post_card_session, wait_forever
from twofold.cards.provider import CheckoutSession
from twofold.errors import ProviderRefusedError


async def post_quote(client, **fields):
    return await client.post("/card/quote", json={"country": "US", "fiatAmount": "50"} | fields)


async def test_countries_are_those_of_the_provider(client):
    countries = (await client.get("/card/countries")).json()["countries"]

    assert len(set(countries)) == 45
    assert "US" in countries


@pytest.mark.providers(card_provider=None)
async def test_missing_provider_returns_503(client):
    response = await client.get("/card/countries")

    assert (response.status_code, response.json()["code"]) == (503, "provider_not_configured")


@pytest.mark.parametrize("country", ["US", "us"])
async def test_limits_need_no_amount(client, country):
    response = await client.get("/card/limits", params={"country": country})

    assert response.json() == {"minFiat": "20.00", "maxFiat": "2000.00"}


async def test_quote_adds_the_fee_to_the_amount(client):
    assert (await post_quote(client)).json() == {
        "feeFiat": "1.50",
        "total": "51.50",
        "minFiat": "20.00",
        "maxFiat": "2000.00",
    }


@pytest.mark.parametrize("post", [post_quote, post_card_session])
async def test_unsupported_country_is_refused(client, post):
    response = await post(client, country="NG")

    assert (response.status_code, response.json()["code"]) == (422, "unsupported_country")


@pytest.mark.parametrize("post", [post_quote, post_card_session])
@pytest.mark.parametrize("amount", ["19.99", "2000.01"])
async def test_out_of_range_error_carries_the_limits(client, post, amount):
    error = (await post(client, fiatAmount=amount)).json()

    assert error["code"] == "amount_out_of_range"
    assert (error["minFiat"], error["maxFiat"]) == ("20.00", "2000.00")


@pytest.mark.parametrize("amount", ["20", "2000.00"])
async def test_limits_are_inclusive(client, amount):
    assert (await post_card_session(client, fiatAmount=amount)).status_code == 200


@pytest.mark.parametrize("amount", ["", "0", "-50", "50.001", "NaN", "1e999999999", "1,000"])
async def test_malformed_amount_names_the_field(client, amount):
    response = await post_quote(client, fiatAmount=amount)

    assert response.json()["invalidFields"] == ["fiatAmount"]


async def test_spark_address_of_another_network_is_refused(client):
    response = await post_card_session(client, sparkAddress=MAINNET_SPARK_ADDRESS)

    assert response.json()["invalidFields"] == ["sparkAddress"]


async def test_provider_receives_only_what_the_purchase_needs(client, card_provider):
    card_provider.create_session = AsyncMock(wraps=card_provider.create_session)

    session = (await post_card_session(client)).json()

    card_provider.create_session.assert_awaited_once_with(
        UUID(session["id"]), "US", Decimal("50.00"), SPARK_ADDRESS
    )


async def test_replayed_session_request_creates_one_purchase(client, card_provider):
    headers = {"Idempotency-Key": str(uuid4())}
    first_response = await post_card_session(client, headers)

    second_response = await post_card_session(client, headers)

    assert second_response.json() == first_response.json()
    assert len(await list_top_ups(client)) == len(card_provider.purchases.list_records()) == 1


async def test_refused_session_stores_nothing(client, card_provider):
    card_provider.create_session = AsyncMock(side_effect=ProviderRefusedError("refused"))

    response = await post_card_session(client)

    assert (response.status_code, response.json()["code"]) == (422, "provider_refused")
    assert await list_top_ups(client) == []


async def test_provider_timeout_stores_nothing(client, card_provider, monkeypatch):
    monkeypatch.setattr("twofold.provider_timeout.PROVIDER_TIMEOUT_SEC", 0)
    card_provider.create_session = wait_forever

    response = await post_card_session(client)

    assert (response.status_code, response.json()["code"]) == (503, "provider_unavailable")
    assert await list_top_ups(client) == []


async def test_checkout_url_without_https_is_withheld(client, card_provider):
    checkout = CheckoutSession("reference", "http://checkout.example/1", Decimal(1))
    card_provider.create_session = AsyncMock(return_value=checkout)

    response = await post_card_session(client)

    assert (response.status_code, response.json()["code"]) == (503, "provider_unavailable")
