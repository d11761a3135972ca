from datetime import UTC, datetime

import pytest
from httpx import ASGITransport, AsyncClient

from dev.databases import create_temporary_database
from dev.fake_card_provider import FakeCardProvider
from dev.fake_deposit_service import FakeDepositService
from dev.processes import find_free_port
from dev.signing import WalletAuth
from tests.support.simulator import StubSimulator
from tests.support.stubs import StubInvoiceIssuer, StubPriceSource
from twofold.app import create_app
from twofold.database import Base
from twofold.providers import Providers
from twofold.settings import Settings


@pytest.fixture(scope="session")
def database_url():
    with create_temporary_database("twofold_test") as url:
        yield url


@pytest.fixture
def settings(request, database_url):
    """Applies the overrides of `@pytest.mark.settings(name=value)`."""
    marker = request.node.get_closest_marker("settings")
    values = {
        "database_url": database_url,
        "database_pool_size": 5,
        "database_timeout_sec": 30,
        "public_url": "https://api.twofold.example",
        "lightning_address_domain": "twofold.example",
        "spark_network": "regtest",
        "celery_broker_url": "memory://",
        "rate_limit_per_key": 1_000_000,
        "rate_limit_per_client_address": 1_000_000,
        "price_currencies": ["USD", "EUR"],
    }
    return Settings(**values | (marker.kwargs if marker else {}))


@pytest.fixture(autouse=True)
def extend_provider_timeout(monkeypatch):
    """Keeps the outcome of a test independent of the machine's speed."""
    monkeypatch.setattr("twofold.provider_timeout.PROVIDER_TIMEOUT_SEC", 300)


@pytest.fixture
def simulator():
    return StubSimulator()


@pytest.fixture
def card_provider(tmp_path, simulator):
    return FakeCardProvider(tmp_path, simulator)


@pytest.fixture
def deposit_service(tmp_path, simulator):
    return FakeDepositService(tmp_path, simulator)


@pytest.fixture
def clock(time_machine):
    """Stops the clock. `clock.shift(delta)` advances it."""
    time_machine.move_to(datetime.now(UTC).replace(microsecond=0), tick=False)
    return time_machine


@pytest.fixture
def providers(request, card_provider, deposit_service):
    """Applies the overrides of `@pytest.mark.providers(name=value)`."""
    marker = request.node.get_closest_marker("providers")
    values = {
        "card_provider": card_provider,
        "deposit_service": deposit_service,
        "invoice_issuer": StubInvoiceIssuer(),
        "price_source": StubPriceSource(),
    }
    return Providers(**values | (marker.kwargs if marker else {}))


@pytest.fixture
async def app(settings, providers):
    """The API on empty tables."""
    app = create_app(settings, providers)
    async with app.router.lifespan_context(app):
        async with app.state.context.database.open_autocommit_connection() as connection:
            for table in reversed(Base.metadata.sorted_tables):
                await connection.execute(table.delete())
        yield app


@pytest.fixture
def context(app):
    return app.state.context


@pytest.fixture
def create_client(app):
    """Returns a factory of clients, each of which signs as a new wallet."""

    def create_signed_client(target_app=app, client_address="192.0.2.1"):
        transport = ASGITransport(target_app, client=(client_address, 50000))
        return AsyncClient(
            transport=transport, base_url="https://api.twofold.example", auth=WalletAuth()
        )

    return create_signed_client


@pytest.fixture
def client(create_client):
    return create_client()


@pytest.fixture
def other_client(create_client):
    return create_client()


@pytest.fixture
def unsigned_client(create_client):
    client = create_client()
    client.auth = None
    return client


@pytest.fixture
def dev_environment(app, database_url, tmp_path):
    """Gives a dev entry process the database and the fakes' records of `app`, and no simulator."""
    return {
        "DATABASE_URL": database_url,
        "DEV_STATE_DIRECTORY": str(tmp_path),
        "SIMULATOR_URL": f"http://127.0.0.1:{find_free_port()}",
    }
