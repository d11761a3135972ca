"""Reads the BOLT11 fields that bind an invoice to a request. The signature is not verified."""

import re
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


@dataclass(frozen=True)
class InvoiceTerms:
    network: SparkNetwork
    amount_msat: int
    payment_hash: bytes
    description_hash: bytes


def decode_invoice_terms(invoice: str) -> InvoiceTerms:
    """Raises ValueError if `invoice` is malformed or has no amount. An absent hash is empty."""
    prefix, words = decode_bech32(invoice, Bech32Variant.BECH32)
    prefix_match = PREFIX_PATTERN.fullmatch(prefix)
    if prefix_match is None:
        raise ValueError(f"invoice prefix={prefix} has no known network and amount")
    currency, amount, multiplier = prefix_match.groups()
    fields = _parse_tagged_fields(words[TIMESTAMP_WORD_COUNT:-SIGNATURE_WORD_COUNT])
    return InvoiceTerms(
        network=NETWORKS[currency],
        amount_msat=int(amount) * PICOBITCOIN_PER_UNIT[multiplier] // PICOBITCOIN_PER_MSAT,
        payment_hash=convert_words_to_bytes(fields.get("p", [])),
        description_hash=convert_words_to_bytes(fields.get("h", [])),
    )


def _parse_tagged_fields(words: list[int]) -> dict[str, list[int]]:
    fields: dict[str, list[int]] = {}
    while words:
        tag, length_high, length_low, *words = words
        length = length_high << 5 | length_low
        fields.setdefault(ALPHABET[tag], words[:length])
        words = words[length:]
    return fields
