"""Bech32 (BIP-173) and Bech32m (BIP-350) decoding, without the 90-character limit."""

from collections.abc import Sequence
from enum import IntEnum

ALPHABET = "qpzry9x8gf2tvdw0s3jn54khce6mua7l"
CHECKSUM_WORD_COUNT = 6
GENERATORS = (0x3B6A57B2, 0x26508E6D, 0x1EA119FA, 0x3D4233DD, 0x2A1462B3)


class Bech32Variant(IntEnum):
    """The checksum constant of each encoding."""

    BECH32 = 1
    BECH32M = 0x2BC830A3


def decode_bech32(text: str, variant: Bech32Variant) -> tuple[str, list[int]]:
    """Returns the prefix and the 5-bit data words of `text`, or raises ValueError."""
    if not text.isascii() or text not in (text.lower(), text.upper()):
        raise ValueError("bech32 string must be ASCII in a single case")
    prefix, _, data = text.lower().rpartition("1")
    words = [ALPHABET.find(character) for character in data]
    if not prefix or len(words) < CHECKSUM_WORD_COUNT or -1 in words:
        raise ValueError("bech32 string is malformed")
    if _calculate_checksum(prefix, words) != variant:
        raise ValueError(f"checksum is not valid {variant.name}")
    return prefix, words[:-CHECKSUM_WORD_COUNT]


def convert_words_to_bytes(words: Sequence[int]) -> bytes:
    """Regroups 5-bit `words` into bytes. The padding must be 0 to 4 zero bits."""
    value = 0
    for word in words:
        value = value << 5 | word
    byte_count, padding_bit_count = divmod(len(words) * 5, 8)
    if padding_bit_count >= 5 or value % (1 << padding_bit_count):
        raise ValueError("bech32 padding is invalid")
    return (value >> padding_bit_count).to_bytes(byte_count)


def _calculate_checksum(prefix: str, words: Sequence[int]) -> int:
    codes = prefix.encode()
    checksum = 1
    for value in (*(code >> 5 for code in codes), 0, *(code & 31 for code in codes), *words):
        top_bits = checksum >> 25
        checksum = (checksum & 0x1FFFFFF) << 5 ^ value
        for index, generator in enumerate(GENERATORS):
            if top_bits >> index & 1:
                checksum ^= generator
    return checksum
