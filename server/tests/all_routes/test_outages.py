import asyncio
import socket
from contextlib import asynccontextmanager
from dataclasses import replace

import asyncpg
import pytest
from sqlalchemy import make_url

from dev.processes import find_free_port
from tests.support.addresses import claim_address
from tests.support.operations import OPERATIONS, PROVIDER_OPERATIONS, send_samples
from twofold.addresses.service import claim_username
from twofold.app import create_app
from twofold.errors import ProviderUnavailableError
from twofold.providers import Providers

ALL_SUCCESSFUL = dict.fromkeys(OPERATIONS, 200)
DATABASE_OUTAGE = dict.fromkeys(OPERATIONS, 503) | {"listCurrencies": 200}
PROVIDER_OUTAGE = ALL_SUCCESSFUL | dict.fromkeys(PROVIDER_OPERATIONS, 503)


@asynccontextmanager
async def disable_database(database_url):
    """Terminates all connections to the test database, and refuses new ones."""
    name = make_url(database_url).database
    connection = await asyncpg.connect(database_url, database="postgres")
    try:
        await connection.execute(f"ALTER DATABASE {name} ALLOW_CONNECTIONS false")
        await connection.execute(
            "SELECT pg_terminate_backend(pid, 10000) FROM pg_stat_activity "
            "WHERE datname = $1 AND usename = current_user",
            name,
        )
        yield
    finally:
        await connection.execute(f"ALTER DATABASE {name} ALLOW_CONNECTIONS true")
        await connection.close()


class InterruptibleProvider:
    """Forwards calls to `provider`, except while `outage` is set."""

    def __init__(self, provider, outage):
        self._provider = provider
        self._outage = outage

    def __getattr__(self, name):
        return self._raise_error if self._outage.is_set() else getattr(self._provider, name)

    async def _raise_error(self, *_arguments):
        raise ProviderUnavailableError("the provider is down")


@pytest.fixture
def create_disconnected_client(create_client, settings, providers):
    """Returns a factory of clients for an API whose PostgreSQL is at another loopback `port`."""

    def create_client_for_port(port):
        overrides = {
            "database_url": f"postgresql://127.0.0.1:{port}/twofold",
            "database_timeout_sec": 0.02,
        }
        return create_client(create_app(settings.model_copy(update=overrides), providers))

    return create_client_for_port


async def test_routes_answer_503_without_the_database_and_recover(client, samples, database_url):
    async with disable_database(database_url):
        assert await send_samples(client, samples) == DATABASE_OUTAGE

    assert await send_samples(client, samples) == ALL_SUCCESSFUL


async def test_routes_answer_503_if_connections_are_refused(create_disconnected_client, samples):
    client = create_disconnected_client(find_free_port())

    assert await send_samples(client, samples) == DATABASE_OUTAGE


async def test_routes_answer_503_if_the_database_never_replies(create_disconnected_client, samples):
    with socket.create_server(("127.0.0.1", 0)) as unresponsive_server:
        client = create_disconnected_client(unresponsive_server.getsockname()[1])

        assert await send_samples(client, samples) == DATABASE_OUTAGE


async def test_write_is_not_acknowledged_if_its_commit_fails(client, database_url, monkeypatch):
    async def claim_and_disconnect(*arguments):
        await claim_username(*arguments)
        async with disable_database(database_url):
            pass

    monkeypatch.setattr("twofold.addresses.service.claim_username", claim_and_disconnect)

    response = await claim_address(client)

    assert (response.status_code, response.json()["code"]) == (503, "service_unavailable")


async def test_provider_routes_answer_503_without_their_provider_and_recover(
    app, context, client, samples, providers, clock
):
    outage = asyncio.Event()
    interruptible = {
        name: InterruptibleProvider(value, outage) for name, value in vars(providers).items()
    }
    app.state.context = replace(context, providers=Providers(**interruptible))
    # Makes the stored statuses old enough for the status reads to call the provider.
    clock.shift(10)

    outage.set()
    assert await send_samples(client, samples) == PROVIDER_OUTAGE

    outage.clear()
    assert await send_samples(client, samples) == ALL_SUCCESSFUL


@pytest.mark.settings(database_pool_size=1)
@pytest.mark.parametrize(
    ("operation", "provider_name", "method_name"),
    [
        ("createLnurlInvoice", "invoice_issuer", "issue_invoice"),
        ("quoteCardPurchase", "card_provider", "get_quote"),
        ("createCardSession", "card_provider", "create_session"),
        ("cancelCardPurchase", "card_provider", "get_purchase"),
        ("createDeposit", "deposit_service", "create_deposit"),
    ],
)
async def test_hung_provider_holds_no_database_connection(
    client, samples, providers, operation, provider_name, method_name
):
    provider_called, provider_failed = asyncio.Event(), asyncio.Event()

    async def wait_until_failed(*_arguments):
        provider_called.set()
        await provider_failed.wait()
        raise ProviderUnavailableError("the provider is down")

    setattr(getattr(providers, provider_name), method_name, wait_until_failed)

    async with asyncio.TaskGroup() as tasks:
        tasks.create_task(client.send(samples[operation].build_request(client.base_url)))
        await provider_called.wait()
        claim = await client.send(samples["claimAddress"].build_request(client.base_url))
        provider_failed.set()

    assert claim.status_code == 200
