import asyncio
from uuid import UUID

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


async def wait_forever(*_arguments):
    await asyncio.Event().wait()
