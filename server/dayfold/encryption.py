"""Encryption of stored secrets with rotatable keys."""

from cryptography.fernet import Fernet, MultiFernet

from dayfold.settings import Settings


def _create_cipher(settings: Settings) -> MultiFernet:
    return MultiFernet(Fernet(key.get_secret_value()) for key in settings.encryption_keys)


def encrypt_text(settings: Settings, text: str) -> str:
    return _create_cipher(settings).encrypt(text.encode()).decode()


def decrypt_text(settings: Settings, ciphertext: str) -> str:
    return _create_cipher(settings).decrypt(ciphertext).decode()


def reencrypt_text(settings: Settings, ciphertext: str) -> str:
    """Return `ciphertext` encrypted with the first of `settings.encryption_keys`."""
    return _create_cipher(settings).rotate(ciphertext).decode()
