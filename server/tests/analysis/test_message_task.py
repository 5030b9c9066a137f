import json

import pytest

from dayfold.analysis.message_task import AnalysisAnswer


def parse_answer(**fields):
    defaults = {
        "reason": "Due on Friday",
        "score": 80,
        "needs_reply": True,
        "summary": "Lee asked you for the price list.",
        "facts": [],
        "commitments": [],
        "fulfilled_commitments": [],
        "open_question": None,
        "meeting_request": None,
    }
    return AnalysisAnswer.model_validate_json(json.dumps(defaults | fields))


@pytest.mark.parametrize("due_date", ["Friday", "", "0001-01-01"])
def test_commitment_with_an_invalid_date_is_kept_without_it(due_date):
    commitment = {"text": "Call", "due_date": due_date, "due_time": "3pm", "is_fulfilled": False}

    [actual] = parse_answer(commitments=[commitment]).commitments

    assert (actual.text, actual.due_date, actual.due_time) == ("Call", None, None)


def test_invalid_meeting_request_does_not_discard_the_score():
    answer = parse_answer(meeting_request={"intent": "book", "starts": ["tomorrow at 10"]})

    assert (answer.score, answer.meeting_request) == (80, None)
