from typing import Annotated

from pydantic import StringConstraints

# Pydantic matches the pattern before it converts to lower case.
Username = Annotated[
    str, StringConstraints(strip_whitespace=True, pattern=r"^[A-Za-z0-9._]{3,32}$", to_lower=True)
]

# Names that a payer could mistake for the operator of the domain.
RESERVED_USERNAMES = frozenset(
    {
        "abuse",
        "admin",
        "administrator",
        "billing",
        "help",
        "hostmaster",
        "info",
        "noreply",
        "official",
        "postmaster",
        "root",
        "security",
        "support",
        "twofold",
        "twofoldsupport",
        "webmaster",
    }
)


def is_reserved_username(username: str) -> bool:
    """Ignores punctuation, so that `support_` and `no.reply` are reserved too."""
    return username.replace(".", "").replace("_", "") in RESERVED_USERNAMES
