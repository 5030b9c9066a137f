import pytest

from dayfold.mail.addresses import parse_address_list


@pytest.mark.parametrize(
    ("text", "expected"),
    [
        (
            '"Größer, Jan" <jan@example.org>; kim@example.org',
            [("Größer, Jan", "jan@example.org"), ("", "kim@example.org")],
        ),
        (" Kim@Example.ORG ,\nkim@example.org, ", [("", "kim@example.org")]),
        (
            "Team: lee@example.org, Kim <kim@example.org>;",
            [("", "lee@example.org"), ("Kim", "kim@example.org")],
        ),
        ("=?utf-8?Q?M=C3=BCller,_Eva?= <eva@example.org>", [("Müller, Eva", "eva@example.org")]),
        ("lee@example.org (Lee Park)", [("Lee Park", "lee@example.org")]),
        (
            "Größer, Jan <jan@example.org>; Lund, Kim (Sales) <kim@example.org>",
            [("Größer, Jan", "jan@example.org"), ("Lund, Kim (Sales)", "kim@example.org")],
        ),
        (
            "lee.example.org, Kim <kim@example.org>",
            [("", "lee.example.org"), ("Kim", "kim@example.org")],
        ),
        ("undisclosed-recipients:;", []),
    ],
)
def test_address_list_gives_names_and_lower_case_addresses(text, expected):
    actual = parse_address_list(text)

    assert [(participant.name, participant.address) for participant in actual] == expected


@pytest.mark.parametrize("entry", ["lee at example", "(lee@example.org)"])
def test_invalid_entry_is_returned_for_the_caller_to_name(entry):
    actual = parse_address_list(f"kim@example.org, {entry}")

    assert actual[1].address == entry
