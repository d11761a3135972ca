import pytest

from tests.support.addresses import IDENTITY_KEY_HEX, MAINNET_SPARK_ADDRESS, SPARK_ADDRESS
from twofold.spark.address import decode_spark_address

BECH32_VARIANT = "sparkrt1pgss9hl8n9t387qxx0mmy2mhghayx622asq2qazvg093330mftkj5m7l3c46dq"
SPARK_INVOICE = "sparkrt1pgss9hl8n9t387qxx0mmy2mhghayx622asq2qazvg093330mftkj5m7lzgpqsqgr986c9"
KEY_OFF_CURVE = "sparkrt1pgssyqqqqqqqqqqqqqqqqqqqqqqqqqqqqqqqqqqqqqqqqqqqqqqqqqqql0f2p8"
EXCESS_PADDING = "sparkrt1pgss9hl8n9t387qxx0mmy2mhghayx622asq2qazvg093330mftkj5m7lq97kvvz"


@pytest.mark.parametrize("address", [SPARK_ADDRESS, SPARK_ADDRESS.upper()])
def test_address_decodes_to_its_identity_key(address):
    assert decode_spark_address(address, "regtest").hex() == IDENTITY_KEY_HEX


def test_mainnet_address_is_valid_on_mainnet():
    assert len(decode_spark_address(MAINNET_SPARK_ADDRESS, "mainnet")) == 33


@pytest.mark.parametrize(
    ("address", "expected_message"),
    [
        (MAINNET_SPARK_ADDRESS, "network=regtest"),
        (SPARK_ADDRESS[:-1] + "q", "checksum"),
        (BECH32_VARIANT, "checksum"),
        (SPARK_ADDRESS.capitalize(), "single case"),
        (SPARK_ADDRESS.upper().replace("K", "\N{KELVIN SIGN}"), "ASCII"),
        (SPARK_ADDRESS + "b", "malformed"),
        ("", "malformed"),
        (EXCESS_PADDING, "padding"),
        (SPARK_INVOICE, "only an identity key"),
        (KEY_OFF_CURVE, "public key"),
    ],
)
def test_invalid_address_is_rejected(address, expected_message):
    with pytest.raises(ValueError, match=expected_message):
        decode_spark_address(address, "regtest")
