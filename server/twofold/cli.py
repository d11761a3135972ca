"""The `twofold-server` command: the production entry point."""

import argparse
import sys
from typing import TypeVar

from pydantic import ValidationError

from twofold.app import create_app, serve_app
from twofold.logs import configure_logging
from twofold.migrate import migrate_database
from twofold.providers import build_providers
from twofold.settings import DatabaseSettings, Settings
from twofold.worker import run_worker

SettingsT = TypeVar("SettingsT", bound=DatabaseSettings)


def load_settings(settings_class: type[SettingsT]) -> SettingsT:
    """Reads the environment and `.env`, or exits with one line for each invalid variable."""
    try:
        return settings_class(_env_file=".env")
    except ValidationError as error:
        lines = [f"{str(detail['loc'][0]).upper()}: {detail['msg']}" for detail in error.errors()]
        sys.exit("\n".join(lines))


def main(arguments: list[str] | None = None) -> None:
    parser = argparse.ArgumentParser(prog="twofold-server")
    commands = parser.add_subparsers(dest="command", required=True)
    commands.add_parser("migrate", help="upgrade the database to the current schema")
    commands.add_parser("api", help="serve the HTTP API")
    commands.add_parser("worker", help="refresh prices and poll providers")
    command = parser.parse_args(arguments).command

    configure_logging()
    if command == "migrate":
        migrate_database(load_settings(DatabaseSettings).database_url)
        return
    settings = load_settings(Settings)
    providers = build_providers(settings)
    if command == "api":
        serve_app(create_app(settings, providers), settings)
    else:
        run_worker(settings, providers)
