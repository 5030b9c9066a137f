from dayfold.errors import ForbiddenError


class AutoSendForbiddenError(ForbiddenError):
    code = "auto_send_forbidden"
