from dev.processes import start_module
from tests.support.top_ups import create_deposit, create_purchase, list_top_ups, wait_until_credited
from twofold.top_ups.progress import TopUpStage


async def test_worker_process_credits_top_ups_while_the_app_is_closed(
    client, card_provider, deposit_service, dev_environment
):
    await card_provider.advance_purchase(await create_purchase(client), TopUpStage.CREDITED)
    deposit = await create_deposit(client)
    await deposit_service.advance_deposit(deposit["depositAddress"], TopUpStage.CREDITED)

    with start_module("dev worker", dev_environment):
        await wait_until_credited([client], 2)

    transaction_ids = [top_up["sparkTransactionId"] for top_up in await list_top_ups(client)]
    assert transaction_ids == ["transaction_2", "transaction_1"]
