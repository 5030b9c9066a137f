from dayfold.errors import InvalidRequestError, NotFoundError


class ThreadNotFoundError(NotFoundError):
    code = "thread_not_found"


class MessageNotFoundError(NotFoundError):
    code = "message_not_found"


class AttachmentNotFoundError(NotFoundError):
    code = "attachment_not_found"


class InvalidSnoozeTimeError(InvalidRequestError):
    code = "invalid_snooze_time"


class InvalidCursorError(InvalidRequestError):
    code = "invalid_cursor"
