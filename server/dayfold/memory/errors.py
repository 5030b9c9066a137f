from dayfold.errors import NotFoundError


class MemoryItemNotFoundError(NotFoundError):
    code = "memory_item_not_found"
