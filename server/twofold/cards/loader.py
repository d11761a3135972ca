from twofold.cards.provider import CardProvider
from twofold.settings import Settings


def load_card_provider(settings: Settings) -> CardProvider | None:
    """Calls the class or factory that CARD_PROVIDER names. A wrong one stops the start-up."""
    if settings.card_provider is None:
        return None
    provider = settings.card_provider()
    if not isinstance(provider, CardProvider):
        raise TypeError(f"CARD_PROVIDER returned a {type(provider).__name__}, not a CardProvider")
    return provider
