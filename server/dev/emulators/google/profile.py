from typing import Annotated

from fastapi import APIRouter

from dev.emulators.errors import Json
from dev.emulators.google.api import GMAIL_PREFIX, GMAIL_SCOPE, GOOGLE_API
from dev.emulators.mailbox import Mailbox
from dev.emulators.oauth.vendors import build_google_claims

router = APIRouter()

ProfileMailbox = Annotated[
    Mailbox, GOOGLE_API.require_mailbox("mail.profile", GMAIL_SCOPE, units=1)
]


@router.get("/openidconnect.googleapis.com/v1/userinfo")
async def get_user_info(
    mailbox: Annotated[Mailbox, GOOGLE_API.require_mailbox("user", "openid")],
) -> Json:
    return build_google_claims(mailbox.address)


@router.get(f"{GMAIL_PREFIX}/profile")
async def get_profile(mailbox: ProfileMailbox) -> Json:
    return {
        "emailAddress": mailbox.address,
        "historyId": str(mailbox.sequence),
        "messagesTotal": len(mailbox.messages),
        "threadsTotal": len(mailbox.threads),
    }


@router.get(f"{GMAIL_PREFIX}/settings/sendAs")
async def list_send_as_addresses(mailbox: ProfileMailbox) -> Json:
    primary = {"sendAsEmail": mailbox.address, "isPrimary": True, "isDefault": True}
    aliases = [
        {"sendAsEmail": alias, "verificationStatus": "accepted"} for alias in mailbox.aliases
    ]
    return {"sendAs": [primary, *aliases]}
