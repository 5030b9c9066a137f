from typing import Any

from dayfold.analysis.bulk_task import BULK_RANKING_TASK, BulkRankingInput
from dayfold.analysis.message_task import ANALYSIS_TASK, AnalysisInput
from dayfold.briefs.summary_task import BRIEF_SUMMARY_TASK, BriefSummaryInput
from dayfold.drafts.drafting_task import DRAFTING_TASK, DraftInput
from dayfold.drafts.style.profile_task import STYLE_TASK, StyleInput
from dev.emulators.ai import analysis, briefs, drafting, style
from dev.emulators.ai.responder import Responder

RESPONDERS: list[Responder[Any, Any]] = [
    Responder(ANALYSIS_TASK, AnalysisInput, analysis.analyze_message),
    Responder(BULK_RANKING_TASK, BulkRankingInput, analysis.rank_bulk_messages),
    Responder(BRIEF_SUMMARY_TASK, BriefSummaryInput, briefs.summarize_brief),
    Responder(DRAFTING_TASK, DraftInput, drafting.build_draft_answer),
    Responder(STYLE_TASK, StyleInput, style.build_style_answer),
]
RESPONDERS_BY_TASK_NAME = {responder.task.name: responder for responder in RESPONDERS}
