import pytest

from dev.emulators.mailbox import Folder
from tests.support.home import list_items, list_subjects
from tests.support.messages import build_message

TEXT = "The café in Łódź opens on Friday. 来週の会議について. Hauptstraße 5"


@pytest.fixture
async def message(gmail):
    await gmail.receive_message(build_message(subject="Unrelated"))
    return await gmail.receive_message(
        build_message(
            sender="Zoë Müller <z.mueller@acme.example>",
            subject="Contract <renewal>",
            text=TEXT,
            attachments={"Terms-2027.pdf": b"%PDF"},
        )
    )


@pytest.mark.parametrize(
    "query",
    ["RENEW", "zoe muller", "@acme", "z.mueller@acme.example", "cafe lodz", "会議", "terms"],
)
async def test_message_is_found_by_any_part_without_case_or_accents(client, message, query):
    assert await list_subjects(client, "/search", q=query) == ["Contract <renewal>"]


@pytest.mark.parametrize(
    ("text", "query"), [("Ver\u00adsicherung", "versicherung"), ("שָׁלוֹם", "שלום"), ("محمّد", "محمد")]
)
async def test_soft_hyphens_and_vowel_marks_do_not_divide_a_word(client, gmail, text, query):
    await gmail.receive_message(build_message(subject="Letter", text=text))

    assert await list_subjects(client, "/search", q=query) == ["Letter"]


@pytest.mark.parametrize("query", ["", "'&|!():*\\", "\x00", "x" * 5000, "renewal zebra", "議会"])
async def test_any_text_is_a_valid_query(client, message, query):
    assert await list_subjects(client, "/search", q=query) == []


async def test_matches_are_text_segments(client, message):
    [result] = await list_items(client, "/search", q="renew")

    assert result["subjectSegments"] == [
        {"text": "Contract <", "isMatch": False},
        {"text": "renewal", "isMatch": True},
        {"text": ">", "isMatch": False},
    ]


async def test_excerpt_surrounds_a_match_deep_in_the_body(client, gmail):
    await gmail.receive_message(build_message(text="Some introduction. " * 50 + "Invoice due."))

    [result] = await list_items(client, "/search", q="invoice")

    texts = [segment["text"] for segment in result["excerptSegments"]]
    assert texts == ["…Some introduction. ", "Invoice", " due."]


async def test_archived_and_sent_mail_is_found(client, gmail, message):
    await client.post("/messages/archive", json={"messageIds": [str(message.id)]})
    sent = build_message(sender="mia@example.com", to="kim@example.org", subject="Old contract")
    await gmail.receive_message(sent, folder=Folder.SENT)

    actual = await list_subjects(client, "/search", q="contract")

    assert sorted(actual) == ["Contract <renewal>", "Old contract"]


async def test_pages_cover_every_match_once(client, gmail):
    for number in range(32):
        gmail.mailbox.add_message(
            build_message(subject=f"Issue {number}", headers={"Precedence": "bulk"})
        )
    await gmail.sync()

    first_page = (await client.get("/search", params={"q": "issue"})).json()
    rest = await list_items(client, "/search", q="issue", cursor=first_page["nextCursor"])

    assert len({result["id"] for result in first_page["items"] + rest}) == 32
    assert len(rest) == 2


async def test_matching_people_are_listed(client, message):
    response = await client.get("/search", params={"q": "zoe"})

    assert response.json()["people"] == [
        {"name": "Zoë Müller", "address": "z.mueller@acme.example"}
    ]


async def test_search_says_how_far_back_it_reaches(client, gmail):
    response = await client.get("/search")

    assert response.json()["searchableSince"] == "2026-12-13T08:00:00Z"


async def test_another_users_mail_is_not_found(sign_in, message):
    other_client = await sign_in("noah@example.com")

    response = await other_client.get("/search", params={"q": "zoe"})

    assert (response.json()["items"], response.json()["people"]) == ([], [])


async def test_suggestions_begin_with_the_people_whom_the_user_writes_to(client, gmail, clock):
    sent = build_message(sender="mia@example.com", to="kim@example.org")
    await gmail.receive_message(sent, folder=Folder.SENT)
    clock.advance(hours=1)
    await gmail.receive_message(build_message(sender="kit@example.org"))
    await gmail.receive_message(build_message(sender="Kiosk <noreply@kiosk.example>"))

    response = await client.get("/recipients/suggestions", params={"q": "Ki"})

    assert [person["address"] for person in response.json()] == [
        "kim@example.org",
        "kit@example.org",
    ]
