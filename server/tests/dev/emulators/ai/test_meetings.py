import pytest

from dayfold.analysis.message_task import MessageExcerpt
from dev.emulators.ai.analysis import analyze_message
from dev.evaluate_analysis import Example, build_input

TUESDAY = "Tuesday 2027-01-12 08:00"
OFFER = MessageExcerpt(
    sender="<mia@example.com>",
    is_from_user=True,
    date=TUESDAY,
    subject="Re: Demo",
    text="1. Wednesday 13 January, 09:00–09:30\n2. Thursday 14 January, 14:00–14:30",
    attachments=[],
)


def extract_meeting_request(text, earlier_messages=()):
    analysis_input = build_input(Example(text=text, subject="Re: Demo"))
    analysis_input.message.date = TUESDAY
    analysis_input.earlier_messages = list(earlier_messages)
    request = analyze_message(analysis_input).meeting_request
    return {name: value for name, value in request.model_dump(mode="json").items() if value}


@pytest.mark.parametrize(
    ("text", "expected"),
    [
        ("Can we meet?", {}),
        ("Can we meet on Thursday at 2pm?", {"starts": ["2027-01-14T14:00:00"]}),
        (
            "Are you free next week for 45 minutes?",
            {"duration_minutes": 45, "first_date": "2027-01-18", "last_date": "2027-01-22"},
        ),
    ],
)
def test_request_to_meet_is_extracted(text, expected):
    assert extract_meeting_request(text) == {"intent": "book", "title": "Demo"} | expected


def test_request_to_move_has_the_new_time():
    text = "Can we move the design review from today at 14:00 to tomorrow at 10:30?"

    assert extract_meeting_request(text) == {
        "intent": "move",
        "title": "Design review",
        "starts": ["2027-01-13T10:30:00"],
    }


@pytest.mark.parametrize("text", ["The second works.", "Thursday suits me.", "2pm, please."])
def test_picking_an_offered_slot_gives_its_start(text):
    assert extract_meeting_request(text, [OFFER])["starts"] == ["2027-01-14T14:00:00"]
