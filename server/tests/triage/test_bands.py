import pytest

from dayfold.triage.bands import get_priority


@pytest.mark.parametrize(
    ("score", "expected"),
    [(70, "high"), (69, "normal"), (30, "normal"), (29, "low"), (0, "low"), (None, "normal")],
)
def test_score_maps_to_its_band(score, expected):
    assert get_priority(score) == expected
