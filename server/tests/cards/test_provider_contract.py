"""What every CardProvider must do. Tests the adapter that CARD_PROVIDER names, or else the fake."""

import os
import re
from decimal import Decimal
from uuid import uuid4

import pytest

from dev.fake_card_provider import FakeCardProvider
from dev.settings import DevEnvironment, build_dev_settings
from tests.support.addresses import SPARK_ADDRESS
from twofold.cards.loader import load_card_provider
from twofold.top_ups.amounts import CENT
from twofold.top_ups.progress import TopUpProgress, TopUpStage


@pytest.fixture
def create_adapter(tmp_path, simulator):
    settings = build_dev_settings(DevEnvironment())
    return lambda: load_card_provider(settings) or FakeCardProvider(tmp_path, simulator)


@pytest.fixture
def adapter(create_adapter):
    return create_adapter()


@pytest.fixture
async def country(adapter):
    return min(await adapter.list_countries())


@pytest.fixture
async def limits(adapter, country):
    return await adapter.get_limits(country)


@pytest.fixture
def create_session(adapter, country, limits):
    address = os.environ.get("CONTRACT_SPARK_ADDRESS", SPARK_ADDRESS)
    return lambda purchase_id: adapter.create_session(
        purchase_id, country, limits.min_fiat, address
    )


def is_whole_cents(amount):
    return isinstance(amount, Decimal) and amount >= 0 and amount % CENT == 0


async def test_countries_are_upper_case_alpha_2_codes(adapter):
    countries = await adapter.list_countries()

    assert countries
    assert all(re.fullmatch("[A-Z]{2}", country) for country in countries)


async def test_limits_are_ordered_whole_cents(limits):
    assert 0 < limits.min_fiat <= limits.max_fiat
    assert is_whole_cents(limits.min_fiat)
    assert is_whole_cents(limits.max_fiat)


@pytest.mark.parametrize("limit_name", ["min_fiat", "max_fiat"])
async def test_each_limit_is_quoted_in_whole_cents(adapter, country, limits, limit_name):
    quote = await adapter.get_quote(country, getattr(limits, limit_name))

    assert is_whole_cents(quote.fee_fiat)


async def test_session_url_is_https(create_session):
    assert (await create_session(uuid4())).url.startswith("https://")


async def test_session_charges_the_quoted_fee(adapter, country, limits, create_session):
    quote = await adapter.get_quote(country, limits.min_fiat)

    assert (await create_session(uuid4())).fee_fiat == quote.fee_fiat


async def test_same_purchase_id_returns_the_same_session(create_session):
    purchase_id = uuid4()

    assert await create_session(purchase_id) == await create_session(purchase_id)


async def test_each_purchase_has_its_own_reference(create_session):
    first_session = await create_session(uuid4())
    second_session = await create_session(uuid4())

    assert first_session.provider_reference != second_session.provider_reference


async def test_another_instance_reports_a_new_purchase_as_unpaid(create_adapter, create_session):
    session = await create_session(uuid4())

    progress = await create_adapter().get_purchase(session.provider_reference)

    assert progress == TopUpProgress(TopUpStage.AWAITING_PAYMENT)
