from ipaddress import IPv4Address, IPv6Network, ip_address

from fastapi import Request

IPV6_SUBSCRIBER_PREFIX_LENGTH = 64


def get_client_address(request: Request) -> str:
    """Returns the IPv4 address, or the IPv6 network, since one subscriber holds a whole /64."""
    try:
        address = ip_address(request.client.host if request.client else "")
    except ValueError:
        return "unknown"
    if isinstance(address, IPv4Address):
        return str(address)
    network = IPv6Network((int(address), IPV6_SUBSCRIBER_PREFIX_LENGTH), strict=False)
    return str(address.ipv4_mapped or network)
