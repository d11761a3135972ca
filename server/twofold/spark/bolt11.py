"""Reads the BOLT11 fields that bind an invoice to a request. The signature is not verified."""

import re
from collections import defaultdict
from dataclasses import dataclass

from twofold.spark.address import SparkNetwork
from twofold.spark.bech32 import ALPHABET, Bech32Variant, convert_words_to_bytes, decode_bech32

PREFIX_PATTERN = re.compile(r"ln(bc|bcrt)([0-9]+)([munp]?)")
NETWORKS: dict[str, SparkNetwork] = {"bc": "mainnet", "bcrt": "regtest"}
PICOBITCOIN_PER_UNIT = {"": 10**12, "m": 10**9, "u": 10**6, "n": 10**3, "p": 1}
PICOBITCOIN_PER_MSAT = 10
MSAT_PER_SAT = 1000
TIMESTAMP_WORD_COUNT = 7
SIGNATURE_WORD_COUNT = 104
# A Spark address is embedded as a fallback address or as a route hint with these markers.
SPARK_FALLBACK_VERSION = 31
SPARK_SHORT_CHANNEL_ID = bytes.fromhex("f42400f424000001")

# The 5-bit words of each occurrence of a tag.
FieldsByTag = defaultdict[str, list[list[int]]]


@dataclass(frozen=True)
class InvoiceTerms:
    network: SparkNetwork
    amount_msat: int
    payment_hash: bytes
    description_hash: bytes
    # A Spark wallet may pay an embedded address directly, which bypasses the payment hash.
    embeds_spark_address: bool = False


def decode_invoice_terms(invoice: str) -> InvoiceTerms:
    """Raises ValueError if `invoice` is malformed, has no amount, or lacks or repeats a hash."""
    prefix, words = decode_bech32(invoice, Bech32Variant.BECH32)
    prefix_match = PREFIX_PATTERN.fullmatch(prefix)
    if prefix_match is None:
        raise ValueError(f"invoice prefix={prefix} has no known network and amount")
    currency, amount, multiplier = prefix_match.groups()
    fields = _parse_tagged_fields(words[TIMESTAMP_WORD_COUNT:-SIGNATURE_WORD_COUNT])
    [payment_hash_words] = fields["p"]
    [description_hash_words] = fields["h"]
    return InvoiceTerms(
        network=NETWORKS[currency],
        amount_msat=int(amount) * PICOBITCOIN_PER_UNIT[multiplier] // PICOBITCOIN_PER_MSAT,
        payment_hash=convert_words_to_bytes(payment_hash_words),
        description_hash=convert_words_to_bytes(description_hash_words),
        embeds_spark_address=_has_spark_address(fields),
    )


def _parse_tagged_fields(words: list[int]) -> FieldsByTag:
    fields: FieldsByTag = defaultdict(list)
    while words:
        tag, length_high, length_low, *words = words
        length = length_high << 5 | length_low
        fields[ALPHABET[tag]].append(words[:length])
        words = words[length:]
    return fields


def _has_spark_address(fields: FieldsByTag) -> bool:
    if any(words[:1] == [SPARK_FALLBACK_VERSION] for words in fields["f"]):
        return True
    return any(SPARK_SHORT_CHANNEL_ID in convert_words_to_bytes(words) for words in fields["r"])
