from typing import Literal

from coincurve import PublicKey

from twofold.spark.bech32 import Bech32Variant, convert_words_to_bytes, decode_bech32

SparkNetwork = Literal["mainnet", "regtest"]

ADDRESS_PREFIXES: dict[SparkNetwork, str] = {"mainnet": "spark", "regtest": "sparkrt"}
IDENTITY_KEY_LENGTH = 33
# The payload is a protobuf message whose field 1 is the key. A Spark invoice has further fields.
IDENTITY_KEY_HEADER = bytes([0x0A, IDENTITY_KEY_LENGTH])


def decode_spark_address(spark_address: str, network: SparkNetwork) -> bytes:
    """Returns the compressed identity public key in `spark_address`.

    Raises ValueError for a bad checksum, another network, a Spark invoice or an invalid key.
    The message never contains the address.
    """
    prefix, words = decode_bech32(spark_address, Bech32Variant.BECH32M)
    if prefix != ADDRESS_PREFIXES[network]:
        raise ValueError(f"spark_address does not belong to network={network}")
    payload = convert_words_to_bytes(words)
    identity_key = payload[-IDENTITY_KEY_LENGTH:]
    if payload != IDENTITY_KEY_HEADER + identity_key:
        raise ValueError("spark_address must contain only an identity key")
    return PublicKey(identity_key).format()
