from google.protobuf.internal import containers as _containers
from google.protobuf import descriptor as _descriptor
from google.protobuf import message as _message
from collections.abc import Iterable as _Iterable, Mapping as _Mapping
from typing import ClassVar as _ClassVar, Optional as _Optional, Union as _Union

DESCRIPTOR: _descriptor.FileDescriptor

class ProtectedChallenge(_message.Message):
    __slots__ = ("version", "challenge", "server_hmac")
    VERSION_FIELD_NUMBER: _ClassVar[int]
    CHALLENGE_FIELD_NUMBER: _ClassVar[int]
    SERVER_HMAC_FIELD_NUMBER: _ClassVar[int]
    version: int
    challenge: bytes
    server_hmac: bytes
    def __init__(self, version: _Optional[int] = ..., challenge: _Optional[bytes] = ..., server_hmac: _Optional[bytes] = ...) -> None: ...

class GetChallengeRequest(_message.Message):
    __slots__ = ("public_key",)
    PUBLIC_KEY_FIELD_NUMBER: _ClassVar[int]
    public_key: bytes
    def __init__(self, public_key: _Optional[bytes] = ...) -> None: ...

class GetChallengeResponse(_message.Message):
    __slots__ = ("protected_challenge",)
    PROTECTED_CHALLENGE_FIELD_NUMBER: _ClassVar[int]
    protected_challenge: ProtectedChallenge
    def __init__(self, protected_challenge: _Optional[_Union[ProtectedChallenge, _Mapping]] = ...) -> None: ...

class VerifyChallengeRequest(_message.Message):
    __slots__ = ("protected_challenge", "signature", "public_key")
    PROTECTED_CHALLENGE_FIELD_NUMBER: _ClassVar[int]
    SIGNATURE_FIELD_NUMBER: _ClassVar[int]
    PUBLIC_KEY_FIELD_NUMBER: _ClassVar[int]
    protected_challenge: ProtectedChallenge
    signature: bytes
    public_key: bytes
    def __init__(self, protected_challenge: _Optional[_Union[ProtectedChallenge, _Mapping]] = ..., signature: _Optional[bytes] = ..., public_key: _Optional[bytes] = ...) -> None: ...

class VerifyChallengeResponse(_message.Message):
    __slots__ = ("session_token", "expiration_timestamp")
    SESSION_TOKEN_FIELD_NUMBER: _ClassVar[int]
    EXPIRATION_TIMESTAMP_FIELD_NUMBER: _ClassVar[int]
    session_token: str
    expiration_timestamp: int
    def __init__(self, session_token: _Optional[str] = ..., expiration_timestamp: _Optional[int] = ...) -> None: ...

class SecretShare(_message.Message):
    __slots__ = ("secret_share", "proofs")
    SECRET_SHARE_FIELD_NUMBER: _ClassVar[int]
    PROOFS_FIELD_NUMBER: _ClassVar[int]
    secret_share: bytes
    proofs: _containers.RepeatedScalarFieldContainer[bytes]
    def __init__(self, secret_share: _Optional[bytes] = ..., proofs: _Optional[_Iterable[bytes]] = ...) -> None: ...

class StorePreimageSharesRequest(_message.Message):
    __slots__ = ("payment_hash", "encrypted_preimage_shares", "threshold", "invoice_string", "user_identity_public_key")
    class EncryptedPreimageSharesEntry(_message.Message):
        __slots__ = ("key", "value")
        KEY_FIELD_NUMBER: _ClassVar[int]
        VALUE_FIELD_NUMBER: _ClassVar[int]
        key: str
        value: bytes
        def __init__(self, key: _Optional[str] = ..., value: _Optional[bytes] = ...) -> None: ...
    PAYMENT_HASH_FIELD_NUMBER: _ClassVar[int]
    ENCRYPTED_PREIMAGE_SHARES_FIELD_NUMBER: _ClassVar[int]
    THRESHOLD_FIELD_NUMBER: _ClassVar[int]
    INVOICE_STRING_FIELD_NUMBER: _ClassVar[int]
    USER_IDENTITY_PUBLIC_KEY_FIELD_NUMBER: _ClassVar[int]
    payment_hash: bytes
    encrypted_preimage_shares: _containers.ScalarMap[str, bytes]
    threshold: int
    invoice_string: str
    user_identity_public_key: bytes
    def __init__(self, payment_hash: _Optional[bytes] = ..., encrypted_preimage_shares: _Optional[_Mapping[str, bytes]] = ..., threshold: _Optional[int] = ..., invoice_string: _Optional[str] = ..., user_identity_public_key: _Optional[bytes] = ...) -> None: ...
