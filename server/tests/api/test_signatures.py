import pytest

from tests.support.addresses import SPARK_ADDRESS

SERVER_TIME = 1_800_000_000


@pytest.fixture(autouse=True)
def frozen_clock(time_machine):
    time_machine.move_to(SERVER_TIME, tick=False)


async def send_with_timestamp(client, timestamp):
    return await client.get("/price/currencies", headers={"X-Timestamp": str(timestamp)})


async def test_accepts_a_signature_made_by_noble_curves(unsigned_client):
    response = await unsigned_client.post(
        "/address?a=%2F+b",
        content=f'{{"username":"sample_user","sparkAddress":"{SPARK_ADDRESS}"}}',
        headers={
            "Content-Type": "application/json",
            "Idempotency-Key": "3f2b8c1e-5d4a-4b6f-9e7d-0a1b2c3d4e5f",
            "X-Timestamp": str(SERVER_TIME),
            "X-Public-Key": "ea4a6c63e29c520abef5507b132ec5f9954776aebebe7b92421eea691446d22c",
            "X-Signature": "7545591435e50d99b7eb8163454585e8cbbfaeaae4426b48ca9210e309b6da3a"
            "4eff90001e52269498debde6eae94102739c67486e48f981f0fa19377636170f",
        },
    )

    assert response.status_code == 200


@pytest.mark.parametrize("offset_sec", [-300, 300])
async def test_accepts_clock_skew_at_the_limit(client, offset_sec):
    response = await send_with_timestamp(client, SERVER_TIME + offset_sec)

    assert response.status_code == 200


@pytest.mark.parametrize("offset_sec", [-301, 301, 10**30])
async def test_reports_the_server_time_for_greater_clock_skew(client, offset_sec):
    response = await send_with_timestamp(client, SERVER_TIME + offset_sec)

    assert (response.status_code, response.json()["code"]) == (401, "clock_skew")
    assert response.json()["serverTime"] == SERVER_TIME


@pytest.mark.parametrize("timestamp", ["", "now", "1800000000.5"])
async def test_rejects_a_signed_timestamp_that_is_not_an_integer(client, timestamp):
    response = await send_with_timestamp(client, timestamp)

    assert (response.status_code, response.json()["code"]) == (401, "invalid_signature")


async def test_rejects_the_identity_point_whose_signature_matches_any_message(unsigned_client):
    identity_point = "01" + "00" * 31
    headers = {
        "X-Timestamp": str(SERVER_TIME),
        "X-Public-Key": identity_point,
        "X-Signature": identity_point + "00" * 32,
    }

    response = await unsigned_client.get("/address", headers=headers)

    assert response.status_code == 401


async def test_verifies_the_signature_before_parsing_the_body(unsigned_client):
    response = await unsigned_client.post(
        "/address", content="{", headers={"Content-Type": "application/json"}
    )

    assert response.status_code == 401
