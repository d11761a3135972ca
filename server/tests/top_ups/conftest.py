from unittest.mock import AsyncMock

import pytest


@pytest.fixture
def get_deposit(deposit_service):
    """Records the polls that reach the provider."""
    deposit_service.get_deposit = AsyncMock(wraps=deposit_service.get_deposit)
    return deposit_service.get_deposit
