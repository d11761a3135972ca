import asyncio
from collections import Counter

import pytest

from tests.support.addresses import MAINNET_SPARK_ADDRESS, SPARK_ADDRESS, claim_address

INVALID_USERNAMES = ["", "ab", "a" * 33, "two words", "dash-name", "josé", "nul\x00l", "\u212aate"]


async def check_username(client, username):
    return await client.get("/address/check", params={"username": username})


async def test_check_reports_unclaimed_username_as_available(client):
    response = await check_username(client, "sample_user")

    assert response.json() == {"available": True}


@pytest.mark.parametrize("username", ["sample_user", "Sample_User", " sample_user "])
async def test_check_reports_claimed_username_as_unavailable(client, other_client, username):
    await claim_address(other_client, "sample_user")

    response = await check_username(client, username)

    assert response.json() == {"available": False}


@pytest.mark.parametrize("username", ["admin", "Support", "support_", "two.fold"])
async def test_check_reports_reserved_username_as_unavailable(client, username):
    response = await check_username(client, username)

    assert response.json() == {"available": False}


async def test_check_rejects_invalid_username(client):
    response = await check_username(client, "ab")

    assert response.status_code == 422


@pytest.mark.parametrize("username", ["abc", "a" * 32, "first.last_99"])
async def test_claim_returns_username_and_domain(client, username):
    response = await claim_address(client, username)

    assert response.json() == {"username": username, "domain": "twofold.example"}


async def test_claim_folds_capitals(client):
    response = await claim_address(client, "Sample_User")

    assert response.json()["username"] == "sample_user"


@pytest.mark.parametrize("username", INVALID_USERNAMES)
async def test_claim_rejects_invalid_username(client, username):
    response = await claim_address(client, username)

    assert response.status_code == 422
    assert response.json()["invalidFields"] == ["username"]


@pytest.mark.parametrize(
    "spark_address",
    [MAINNET_SPARK_ADDRESS, SPARK_ADDRESS[:-1] + "q", "", "s" * 129],
    ids=["other network", "bad checksum", "empty", "too long"],
)
async def test_claim_rejects_invalid_spark_address(client, spark_address):
    response = await claim_address(client, spark_address=spark_address)

    assert response.status_code == 422
    assert response.json()["invalidFields"] == ["sparkAddress"]


async def test_claim_returns_409_for_duplicate_username(client, other_client):
    await claim_address(other_client, "sample_user")

    response = await claim_address(client, "sample_user")

    assert (response.status_code, response.json()["code"]) == (409, "username_taken")


async def test_claim_returns_409_for_reserved_username(client):
    response = await claim_address(client, "admin")

    assert (response.status_code, response.json()["code"]) == (409, "username_taken")


async def test_claim_returns_409_for_second_username_of_a_wallet(client):
    await claim_address(client, "first_name")

    response = await claim_address(client, "second_name")

    assert (response.status_code, response.json()["code"]) == (409, "address_already_claimed")


async def test_repeated_claim_of_own_username_succeeds(client):
    await claim_address(client)

    response = await claim_address(client)

    assert response.status_code == 200


async def test_50_concurrent_claims_of_one_username_give_one_success(create_client):
    responses = await asyncio.gather(*(claim_address(create_client()) for _ in range(50)))

    assert Counter(response.status_code for response in responses) == {200: 1, 409: 49}


async def test_concurrent_claims_by_one_wallet_give_one_success(client):
    responses = await asyncio.gather(
        *(claim_address(client, f"user_{index}") for index in range(10))
    )

    assert Counter(response.status_code for response in responses) == {200: 1, 409: 9}


async def test_get_address_returns_the_address_of_the_caller(client, other_client):
    await claim_address(other_client, "other_user")
    await claim_address(client, "sample_user")

    response = await client.get("/address")

    assert response.json() == {"username": "sample_user", "domain": "twofold.example"}


async def test_get_address_returns_404_before_a_claim(client):
    response = await client.get("/address")

    assert (response.status_code, response.json()["code"]) == (404, "not_found")
