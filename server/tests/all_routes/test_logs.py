import json
from contextlib import asynccontextmanager

import httpx

from dev.databases import execute_statement
from dev.processes import start_api
from dev.sample_requests import DEPOSIT_BODY, SAMPLE_USERNAME, SPARK_ADDRESS
from tests.support.operations import send_samples


@asynccontextmanager
async def reject_inserts(database_url, table):
    """PostgreSQL's message for the violation quotes the whole row."""
    await execute_statement(
        database_url, f"ALTER TABLE {table} ADD CONSTRAINT reject CHECK (false) NOT VALID"
    )
    try:
        yield
    finally:
        await execute_statement(database_url, f"ALTER TABLE {table} DROP CONSTRAINT reject")


async def test_api_process_logs_failures_without_user_data(
    client, samples, dev_environment, database_url, tmp_path, capfd
):
    purchase_id = samples["getCardPurchase"].path_parameters["id"]
    with start_api("dev api", dev_environment) as api:
        async with httpx.AsyncClient(
            base_url=api.url, auth=client.auth, timeout=60
        ) as process_client:
            await send_samples(process_client, samples)
            # The fake card provider now raises an unexpected error that quotes the username.
            next(tmp_path.rglob(f"{purchase_id}.json")).write_text(SAMPLE_USERNAME)
            async with (
                reject_inserts(database_url, "addresses"),
                reject_inserts(database_url, "top_ups"),
            ):
                await send_samples(process_client, samples)

    output = "".join(capfd.readouterr())
    exceptions = "".join(json.loads(line).get("exception", "") for line in output.splitlines())
    assert "CheckViolationError" in exceptions
    assert "ValidationError" in exceptions
    user_data = [
        client.auth.public_key.hex()[:16],
        SAMPLE_USERNAME,
        SPARK_ADDRESS[:24],
        DEPOSIT_BODY["refundAddress"],
        purchase_id,
        "127.0.0.1",
    ]
    assert [value for value in user_data if value in output] == []
