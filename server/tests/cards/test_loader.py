from unittest.mock import create_autospec

import pytest
from pydantic import ValidationError

from twofold.cards.loader import load_card_provider
from twofold.cards.provider import CardProvider
from twofold.settings import Settings

ADAPTER = create_autospec(CardProvider, instance=True)


def create_adapter():
    return ADAPTER


def test_no_adapter_is_loaded_by_default(settings):
    assert load_card_provider(settings) is None


@pytest.mark.settings(card_provider=f"{__name__}:create_adapter")
def test_named_factory_builds_the_adapter(settings):
    assert load_card_provider(settings) is ADAPTER


@pytest.mark.settings(card_provider="builtins:dict")
def test_object_without_the_interface_is_rejected(settings):
    with pytest.raises(TypeError, match="CARD_PROVIDER returned a dict"):
        load_card_provider(settings)


def test_unknown_import_path_is_an_invalid_setting(settings):
    with pytest.raises(ValidationError, match="card_provider"):
        Settings(**dict(settings) | {"card_provider": "missing_package:Adapter"})
