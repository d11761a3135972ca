import asyncio
from uuid import UUID

from dev.processes import POLL_INTERVAL_SEC, STARTUP_TIMEOUT_SEC
from tests.support.addresses import SPARK_ADDRESS


async def post_card_session(client, headers=None, **fields):
    body = {"country": "US", "fiatAmount": "50", "sparkAddress": SPARK_ADDRESS}
    return await client.post("/card/session", json=body | fields, headers=headers)


async def create_purchase(client):
    """Returns the id of a new purchase of $50."""
    return UUID((await post_card_session(client)).raise_for_status().json()["id"])


async def post_deposit(client, headers=None, **fields):
    body = {"token": "USDT", "chain": "tron", "amount": "10", "sparkAddress": SPARK_ADDRESS}
    return await client.post("/deposits", json=body | fields, headers=headers)


async def create_deposit(client, **fields):
    """Returns the response body for a new deposit, by default of 10 USDT on Tron."""
    return (await post_deposit(client, **fields)).raise_for_status().json()


async def list_top_ups(client):
    """Returns what is stored. Unlike a status read, this never polls a provider."""
    return (await client.get("/top-ups")).raise_for_status().json()["items"]


async def wait_until_credited(wallets, expected_count):
    async with asyncio.timeout(STARTUP_TIMEOUT_SEC):
        while True:
            top_ups = [top_up for wallet in wallets for top_up in await list_top_ups(wallet)]
            if sum(top_up["status"] == "credited" for top_up in top_ups) >= expected_count:
                return
            await asyncio.sleep(POLL_INTERVAL_SEC)


async def wait_forever(*_arguments):
    await asyncio.Event().wait()
