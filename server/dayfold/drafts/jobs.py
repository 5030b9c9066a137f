from dayfold.jobs import Job

GENERATE_DRAFT = Job("drafts.generate_draft")
PREPARE_FOLLOW_UPS = Job("drafts.prepare_follow_ups")
REFRESH_STYLE_PROFILE = Job("drafts.refresh_style_profile")
