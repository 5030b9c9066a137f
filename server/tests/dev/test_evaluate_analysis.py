import pytest

from dev.emulators.ai.prepared import PreparedAnswer
from dev.evaluate_analysis import Example, evaluate_examples, get_expected_outcomes, main


@pytest.mark.parametrize(
    ("line", "expected"),
    [
        ('{"text": "", "label": "Yes"}', {"needs_reply": True}),
        ('{"body": "", "label": "notify"}', {"needs_reply": False}),
        ('{"body": "", "categories": {"1.4": 2}}', {"meeting_request": True}),
        (
            '{"text": "", "event_types": ["Request_Data"]}',
            {"needs_reply": True, "meeting_request": False},
        ),
    ],
)
def test_each_label_format_maps_to_answer_fields(line, expected):
    assert get_expected_outcomes(Example.model_validate_json(line)) == expected


async def test_report_compares_answers_with_labels(integrations, emulators):
    emulators.ai.prepared_answers.append(PreparedAnswer("positive", analysis={"needs_reply": True}))
    examples = [
        Example(text="positive", label="Yes"),
        Example(text="positive", label="No"),
        Example(text="negative", label="No"),
    ]

    report = await evaluate_examples(integrations.ai, examples)

    assert report == ["needs_reply: precision 50% (1/2), recall 100% (1/1), accuracy 67% (2/3)"]


def test_command_refuses_the_emulator(monkeypatch, capsys):
    monkeypatch.setattr("sys.argv", ["evaluate_analysis", "examples.jsonl"])
    monkeypatch.setenv("AI__BASE_URL", "http://emulators.example/ai/v1")
    for name in ("AI__API_KEY", "AI__MODEL", "AI__SERVICE_NAME"):
        monkeypatch.setenv(name, "emulator")

    with pytest.raises(SystemExit):
        main()

    assert "must use https" in capsys.readouterr().err
