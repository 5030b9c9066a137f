"""Recipient sets, as they are stored and returned by the API."""

from dayfold.mail.addresses import Participant
from dayfold.schemas import ApiModel


class Recipients(ApiModel):
    to: list[Participant]
    cc: list[Participant]


class ReplyOptions(ApiModel):
    """Both positions of the reply-all switch. `replyAll` is null when it would add nobody."""

    reply: Recipients
    reply_all: Recipients | None
