import pytest

from tests.support.orchestra import ORCHESTRA_URL, StubOrchestra
from twofold.deposits.orchestra import OrchestraDepositService


@pytest.fixture
def orchestra(respx_mock):
    return StubOrchestra(respx_mock)


@pytest.fixture
def orchestra_service(orchestra):
    return OrchestraDepositService(ORCHESTRA_URL, "fn_test")
