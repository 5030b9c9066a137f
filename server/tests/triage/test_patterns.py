import pytest

from dayfold.triage.errors import InvalidSenderPatternError
from dayfold.triage.models import SenderRule
from dayfold.triage.patterns import parse_pattern
from dayfold.triage.private_senders import PrivateSenderFilter


def build_filter(text):
    pattern = parse_pattern(text)
    rule = SenderRule(pattern=pattern.unicode_form, ascii_pattern=pattern.ascii_form)
    return PrivateSenderFilter([rule])


@pytest.mark.parametrize(
    ("text", "expected"),
    [
        (" Lee@Example.ORG ", "lee@example.org"),
        ('"Park, Lee" <lee@example.org>;', "lee@example.org"),
        ("mailto:lee@example.org", "lee@example.org"),
        ("@Clinic.example", "clinic.example"),
        ("*@clinic.example", "clinic.example"),
        ("*.clinic.example", "clinic.example"),
        ("https://www.clinic.example/contact", "clinic.example"),
        ("xn--mller-kva.example", "müller.example"),
    ],
)
def test_typed_input_is_normalized(text, expected):
    assert parse_pattern(text).unicode_form == expected


@pytest.mark.parametrize(
    "text", ["", "lee", "lee@", "com", "@@example.org", "lee@example.org, kim@example.org"]
)
def test_input_that_is_not_one_address_or_domain_is_rejected(text):
    with pytest.raises(InvalidSenderPatternError):
        parse_pattern(text)


@pytest.mark.parametrize(
    ("pattern", "address", "expected"),
    [
        ("clinic.example", "ada@clinic.example", True),
        ("clinic.example", "ada@mail.clinic.example", True),
        ("clinic.example", "ada@myclinic.example", False),
        ("ada@clinic.example", "Ada+results@clinic.example", True),
        ("ada@clinic.example", "nada@clinic.example", False),
        ("ada.lind@gmail.com", "adalind+lab@googlemail.com", True),
        ("adalind@gmail.com", "ada.lind@gmail.com", True),
        ("ada.lind@clinic.example", "adalind@clinic.example", False),
        ("müller.example", "jan@xn--mller-kva.example", True),
    ],
)
def test_pattern_matches_only_its_addresses(pattern, address, expected):
    assert build_filter(pattern).is_private([address]) is expected


@pytest.mark.parametrize(
    "text",
    [
        "From: Dr Ada <ADA@clinic.example>",
        "To: 'ada@clinic.example'",
        "[mailto:ada@clinic.example]",
        "It came from ada@clinic.example.",
        "差出人はada@clinic.exampleです",
    ],
)
def test_private_address_is_found_in_text(text):
    assert build_filter("ada@clinic.example").is_private_text(text) is True
