"""Two API processes and two workers on one database, with one of each killed under load."""

import asyncio
import os
import signal
from collections import Counter
from contextlib import ExitStack
from uuid import uuid4

import httpx
import pytest

from dev.processes import start_api, start_module
from dev.sample_requests import CLAIM_BODY, DEPOSIT_BODY
from tests.support.top_ups import list_top_ups, wait_until_credited
from twofold.top_ups.progress import TopUpStage

WALLET_COUNT = 40


@pytest.fixture
def workers(dev_environment):
    with ExitStack() as stack:
        yield [stack.enter_context(start_module("dev worker", dev_environment)) for _ in range(2)]


@pytest.fixture
def apis(dev_environment):
    with ExitStack() as stack:
        yield [stack.enter_context(start_api("dev api", dev_environment)) for _ in range(2)]


class FailoverClient:
    """Posts to the first API, kills it after `kill_after` responses, and retries on the second."""

    def __init__(self, http_client, apis, kill_after):
        self._http_client = http_client
        self._primary, self._secondary = apis
        self._kill_after = kill_after
        self.response_counts = Counter()

    async def post_json(self, auth, path, body):
        options = {"auth": auth, "json": body, "headers": {"Idempotency-Key": str(uuid4())}}
        try:
            response = await self._http_client.post(self._primary.url + path, **options)
            self.response_counts["primary"] += 1
            if self.response_counts["primary"] == self._kill_after:
                os.kill(self._primary.pid, signal.SIGKILL)
        except httpx.TransportError:
            response = await self._http_client.post(self._secondary.url + path, **options)
            self.response_counts["secondary"] += 1
        return response.raise_for_status().json()


async def test_killing_an_api_and_a_worker_loses_and_duplicates_no_write(
    workers, apis, create_client, deposit_service
):
    wallets = [create_client() for _ in range(WALLET_COUNT)]
    # Holds some wallets back until after the kill, however quickly the first API answers.
    semaphore = asyncio.Semaphore(WALLET_COUNT // 2)

    async def claim_and_deposit(index, wallet):
        claim_body = CLAIM_BODY | {"username": f"user_{index}"}
        async with semaphore:
            address, deposit = await asyncio.gather(
                failover.post_json(wallet.auth, "/address", claim_body),
                failover.post_json(wallet.auth, "/deposits", DEPOSIT_BODY),
            )
        await deposit_service.advance_deposit(deposit["depositAddress"], TopUpStage.CREDITED)
        return address, [deposit["id"]]

    async with httpx.AsyncClient(timeout=60) as http_client:
        failover = FailoverClient(http_client, apis, kill_after=WALLET_COUNT // 2)
        acknowledged = await asyncio.gather(*map(claim_and_deposit, range(WALLET_COUNT), wallets))
    await wait_until_credited(wallets, 1)
    workers[0].kill()
    await wait_until_credited(wallets, WALLET_COUNT)

    stored = [
        ((await wallet.get("/address")).json(), [item["id"] for item in await list_top_ups(wallet)])
        for wallet in wallets
    ]
    assert failover.response_counts["secondary"] > 0
    assert stored == acknowledged
    assert len(deposit_service.deposits.list_records()) == WALLET_COUNT
