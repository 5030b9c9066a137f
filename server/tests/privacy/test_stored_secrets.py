from cryptography.fernet import Fernet
from pydantic import SecretStr

from dayfold.privacy.stored_secrets import reencrypt_secrets
from dayfold.users.service import create_user
from tests.support.generated_rows import insert_row_in_every_table, read_all_rows


async def test_new_key_alone_decrypts_every_secret_after_rotation(context, settings, monkeypatch):
    monkeypatch.setattr("dayfold.privacy.stored_secrets.ROW_BATCH_SIZE", 1)
    for email in ["mia@example.com", "lee@example.org"]:
        await insert_row_in_every_table(context, await create_user(context, email))
    new_key = Fernet.generate_key().decode()
    settings.encryption_keys.insert(0, SecretStr(new_key))

    await reencrypt_secrets(context)

    rows = await read_all_rows(context)
    ciphertexts = [
        *(row.encrypted_access_token for row in rows["oauth_grants"]),
        *(row.encrypted_refresh_token for row in rows["oauth_grants"] + rows["social_identities"]),
    ]
    assert [Fernet(new_key).decrypt(text) for text in ciphertexts] == [b"stored-secret"] * 6
