from dev.emulators.headers import ThreadingHeaders


class ThreadIndex:
    """Finds the thread of a message in the mailbox of `owner_address`."""

    def __init__(self, owner_address: str) -> None:
        self._owner_address = owner_address
        self._thread_ids: dict[str, str] = {}

    def find_thread_id(self, headers: ThreadingHeaders) -> str | None:
        """Match by references. A reply that has none matches by subject and correspondent."""
        keys = headers.references
        if not keys and headers.has_reply_prefix:
            keys = self._list_subject_keys(headers)
        return next((self._thread_ids[key] for key in keys if key in self._thread_ids), None)

    def add_message(self, headers: ThreadingHeaders, thread_id: str) -> None:
        # References are indexed too, so that replies to an absent parent share a thread.
        for message_id in filter(None, [headers.message_id, *headers.references]):
            self._thread_ids.setdefault(message_id, thread_id)
        for key in self._list_subject_keys(headers):
            self._thread_ids[key] = thread_id

    def _list_subject_keys(self, headers: ThreadingHeaders) -> list[str]:
        return [
            f"{address} {headers.base_subject}"
            for address in headers.participants
            if address != self._owner_address
        ]
