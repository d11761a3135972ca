import re
from pathlib import Path
from unittest.mock import patch

import pytest

from twofold.cli import load_settings, main
from twofold.providers import Providers
from twofold.settings import Settings
from twofold.spark.spark_invoice_issuer import SparkInvoiceIssuer

ENV_EXAMPLE = (Path(__file__).parent.parent / ".env.example").read_text()


@pytest.fixture(autouse=True)
def env_file(tmp_path, monkeypatch):
    """The path of `.env`, which is the only source of settings."""
    monkeypatch.chdir(tmp_path)
    for name in Settings.model_fields:
        monkeypatch.delenv(name.upper(), raising=False)
    return tmp_path / ".env"


@pytest.fixture
def example_settings(env_file):
    env_file.write_text(ENV_EXAMPLE)


@pytest.fixture
def uvicorn_call(example_settings):
    """The arguments with which the `api` command starts uvicorn."""
    with patch("uvicorn.run") as run_server:
        main(["api"])
    return run_server.call_args


def test_env_example_lists_every_setting():
    names = re.findall(r"^(?:# )?([A-Z_]+)=", ENV_EXAMPLE, re.MULTILINE)

    assert sorted(names) == sorted(name.upper() for name in Settings.model_fields)


def test_missing_settings_are_named():
    with pytest.raises(SystemExit) as exit_info:
        main(["api"])

    assert str(exit_info.value).splitlines() == [
        "DATABASE_URL: Field required",
        "PUBLIC_URL: Field required",
        "LIGHTNING_ADDRESS_DOMAIN: Field required",
        "CELERY_BROKER_URL: Field required",
    ]


@pytest.mark.usefixtures("example_settings")
@pytest.mark.parametrize(
    ("name", "value"),
    [
        ("DATABASE_URL", "mysql://user:secret@database.example/twofold"),
        ("PUBLIC_URL", "http://twofold.example"),
        ("LIGHTNING_ADDRESS_DOMAIN", "https://twofold.example"),
        ("TRUSTED_PROXIES", "*"),
        ("PRICE_CURRENCIES", "USD,EURO"),
    ],
)
def test_invalid_setting_is_named_without_its_value(monkeypatch, name, value):
    monkeypatch.setenv(name, value)

    with pytest.raises(SystemExit, match=f"^{name}: ") as exit_info:
        load_settings(Settings)

    assert value not in str(exit_info.value)


@pytest.mark.usefixtures("example_settings")
def test_list_setting_is_normalized(monkeypatch):
    monkeypatch.setenv("PRICE_CURRENCIES", "usd, EUR")

    assert load_settings(Settings).price_currencies == ["USD", "EUR"]


def test_migrate_needs_only_the_database_url(env_file):
    env_file.write_text("DATABASE_URL=postgresql://database.example/twofold")

    with patch("twofold.cli.migrate_database") as migrate_database:
        main(["migrate"])

    migrate_database.assert_called_once_with("postgresql://database.example/twofold")


def test_api_listens_on_loopback_with_no_access_log(uvicorn_call):
    options = uvicorn_call.kwargs

    assert (options["host"], options["port"], options["access_log"]) == ("127.0.0.1", 8000, False)


def test_api_forbids_caching_of_every_response(uvicorn_call):
    assert ("Cache-Control", "no-store") in uvicorn_call.kwargs["headers"]


def test_api_has_no_fallback_for_an_unconfigured_provider(uvicorn_call):
    providers = uvicorn_call.args[0].state.context.providers

    assert isinstance(providers.invoice_issuer, SparkInvoiceIssuer)
    assert providers == Providers(invoice_issuer=providers.invoice_issuer)


@pytest.mark.usefixtures("example_settings")
def test_worker_starts_with_a_scheduler():
    with (
        patch("celery.Celery.Worker") as worker_class,
        patch("twofold.worker.EmbeddedService") as scheduler_class,
    ):
        main(["worker"])

    worker_class.return_value.start.assert_called_once()
    scheduler_class.return_value.start.assert_called_once()
