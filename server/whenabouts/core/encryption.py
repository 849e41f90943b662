"""Encryption of provider tokens, and keyed hashes of values that must not be readable."""

import hmac

from cryptography.fernet import Fernet, MultiFernet

from whenabouts.core.settings import Settings


class Cipher:
    def __init__(self, settings: Settings) -> None:
        self._fernet = MultiFernet(
            [Fernet(key.get_secret_value()) for key in settings.encryption_keys]
        )
        self._hash_key = settings.secret_key.get_secret_value().encode()

    def encrypt(self, plaintext: str) -> bytes:
        return self._fernet.encrypt(plaintext.encode())

    def decrypt(self, ciphertext: bytes) -> str:
        return self._fernet.decrypt(ciphertext).decode()

    def rotate(self, ciphertext: bytes) -> bytes:
        """Re-encrypt with the first key, or raise `InvalidToken` if no key decrypts it."""
        return self._fernet.rotate(ciphertext)

    def compute_hash(self, value: str) -> str:
        """Hash with a key, since codes and phone numbers are few enough to enumerate."""
        return hmac.new(self._hash_key, value.encode(), "sha256").hexdigest()
