import pytest

from dev.processes import find_free_port
from dev.sample_requests import SAMPLE_USERNAME, create_sample_requests
from twofold.prices.service import refresh_prices


@pytest.fixture
async def samples(client, context):
    await refresh_prices(context)
    return await create_sample_requests(client, SAMPLE_USERNAME)


@pytest.fixture
def dev_environment(app, database_url, tmp_path):
    """Gives a dev entry process the database and the fakes' records of `app`, and no simulator."""
    return {
        "DATABASE_URL": database_url,
        "DEV_STATE_DIRECTORY": str(tmp_path),
        "SIMULATOR_URL": f"http://127.0.0.1:{find_free_port()}",
    }
