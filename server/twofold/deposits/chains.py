"""The chains that the server offers. None needs a memo, which the app has no field for."""

import re
from dataclasses import dataclass

EVM_ADDRESS = re.compile(r"0x[0-9a-fA-F]{40}")
SOLANA_ADDRESS = re.compile(r"[1-9A-HJ-NP-Za-km-z]{43,44}")
TRON_ADDRESS = re.compile(r"T[1-9A-HJ-NP-Za-km-z]{33}")


@dataclass(frozen=True)
class Chain:
    display_name: str
    address_pattern: re.Pattern[str]


# In the order that the app lists them. Stored deposits refer to these keys.
CHAINS = {
    "tron": Chain("Tron", TRON_ADDRESS),
    "ethereum": Chain("Ethereum", EVM_ADDRESS),
    "solana": Chain("Solana", SOLANA_ADDRESS),
    "base": Chain("Base", EVM_ADDRESS),
    "bsc": Chain("BNB Smart Chain", EVM_ADDRESS),
    "polygon": Chain("Polygon", EVM_ADDRESS),
    "arbitrum": Chain("Arbitrum", EVM_ADDRESS),
    "optimism": Chain("Optimism", EVM_ADDRESS),
    "avalanche": Chain("Avalanche", EVM_ADDRESS),
}
