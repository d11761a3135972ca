"""`command.check` raises if the schema of the database differs from the models."""

from alembic import command

from dev.databases import create_temporary_database
from twofold.migrate import build_alembic_config


def test_migrations_match_the_models(database_url):
    command.check(build_alembic_config(database_url))


def test_migrations_can_be_reverted_and_reapplied():
    with create_temporary_database("twofold_test") as database_url:
        config = build_alembic_config(database_url)

        command.downgrade(config, "base")
        command.upgrade(config, "head")

        command.check(config)
