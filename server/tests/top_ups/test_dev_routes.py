import pytest

from dev.checkout_routes import router as checkout_router
from dev.deposit_routes import router as deposit_router
from tests.support.addresses import SPARK_ADDRESS
from tests.support.top_ups import create_deposit, post_card_session


@pytest.fixture(autouse=True)
def include_dev_routes(app, monkeypatch):
    monkeypatch.setattr("dev.deposit_routes.CONFIRMATION_DELAY_SEC", 0)
    app.include_router(checkout_router)
    app.include_router(deposit_router)


async def test_repeated_approval_credits_the_simulator_once(client, simulator):
    session = (await post_card_session(client)).json()

    await client.post(f"{session['url']}/approve")
    await client.post(f"{session['url']}/approve")

    assert simulator.transfers == [
        {
            "idempotencyKey": session["id"],
            "sparkAddress": SPARK_ADDRESS,
            "amountBaseUnits": "50000000",
        }
    ]


@pytest.mark.parametrize(
    ("action", "expected_outcome"),
    [("approve", "approved"), ("decline", "declined"), ("leave-processing", "processing")],
)
async def test_checkout_page_shows_the_outcome(client, action, expected_outcome):
    session = (await post_card_session(client)).json()

    page = await client.post(f"{session['url']}/{action}", follow_redirects=True)

    assert f"Payment {expected_outcome}" in page.text


@pytest.mark.parametrize(
    ("event", "expected_credits", "expected_open_statuses"),
    [
        ({}, ["9990000"], []),
        ({"amount": "20"}, ["19980000"], []),
        ({"amount": "0.50"}, [], []),
        ({"outcome": "detected"}, [], ["detected"]),
        ({"outcome": "failed"}, [], []),
    ],
)
async def test_deposit_event_decides_the_outcome(
    client, simulator, event, expected_credits, expected_open_statuses
):
    address = (await create_deposit(client))["depositAddress"]

    await client.post("/dev/deposit-events", json={"depositAddress": address} | event)

    open_deposits = (await client.get("/dev/deposits")).json()
    assert [transfer["amountBaseUnits"] for transfer in simulator.transfers] == expected_credits
    assert [deposit["status"] for deposit in open_deposits] == expected_open_statuses
