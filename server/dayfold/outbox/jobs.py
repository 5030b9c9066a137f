from dayfold.jobs import Job, Queue

ENTRY_TIMEOUT_SECONDS = 60

PROCESS_ENTRY = Job("process_outbox_entry", Queue.OUTBOX, ENTRY_TIMEOUT_SECONDS)
# Archive and read changes can come by the hundred, so they stay off the queue that sends.
PROCESS_MESSAGE_UPDATE = Job("process_message_update", Queue.IMPORT, ENTRY_TIMEOUT_SECONDS)
