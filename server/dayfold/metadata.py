"""Imports every model module, so that `metadata` describes the whole schema."""

import dayfold.accounts.models
import dayfold.agents.models
import dayfold.auth.models
import dayfold.billing.models
import dayfold.briefs.models
import dayfold.calendars.models
import dayfold.drafts.models
import dayfold.insights.models
import dayfold.mail.models
import dayfold.memory.models
import dayfold.outbox.models
import dayfold.scheduling.models
import dayfold.sync.models
import dayfold.teams.models
import dayfold.triage.models
import dayfold.users.models  # noqa: F401
from dayfold.database import Base

metadata = Base.metadata
