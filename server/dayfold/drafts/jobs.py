from dayfold.jobs import Job, Queue

GENERATE_DRAFT = Job("generate_draft")
GENERATE_BACKLOG_DRAFT = Job("generate_backlog_draft", Queue.IMPORT)
PREPARE_FOLLOW_UPS = Job("prepare_follow_ups", Queue.IMPORT)
REFRESH_STYLE_PROFILE = Job("refresh_style_profile", Queue.IMPORT)
