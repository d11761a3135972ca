import asyncio

from dev.processes import POLL_INTERVAL_SEC, STARTUP_TIMEOUT_SEC, find_free_port, start_module
from tests.support.top_ups import create_deposit, create_purchase, list_top_ups
from twofold.top_ups.progress import TopUpStage


async def wait_until_credited(client):
    async with asyncio.timeout(STARTUP_TIMEOUT_SEC):
        while True:
            top_ups = await list_top_ups(client)
            if all(top_up["status"] == "credited" for top_up in top_ups):
                return top_ups
            await asyncio.sleep(POLL_INTERVAL_SEC)


async def test_worker_process_credits_top_ups_while_the_app_is_closed(
    client, card_provider, deposit_service, database_url, tmp_path
):
    await card_provider.advance_purchase(await create_purchase(client), TopUpStage.CREDITED)
    deposit = await create_deposit(client)
    await deposit_service.advance_deposit(deposit["depositAddress"], TopUpStage.CREDITED)
    environment = {
        "DATABASE_URL": database_url,
        "DEV_STATE_DIRECTORY": str(tmp_path),
        "SIMULATOR_URL": f"http://127.0.0.1:{find_free_port()}",
    }

    with start_module("dev worker", environment):
        top_ups = await wait_until_credited(client)

    assert [top_up["sparkTransactionId"] for top_up in top_ups] == [
        "transaction_2",
        "transaction_1",
    ]
