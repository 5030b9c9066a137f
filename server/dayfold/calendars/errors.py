from dayfold.errors import NotFoundError


class EventNotFoundError(NotFoundError):
    code = "event_not_found"
