from tests.support.home import list_items, list_subjects
from tests.support.messages import build_message


async def test_thread_lists_its_messages_oldest_first_without_quoted_history(client, gmail):
    first = await gmail.receive_message(build_message(subject="Demo", text="It is on Tuesday."))
    text = "Wednesday, sorry.\n\nOn Monday, Lee wrote:\n> It is on Tuesday."
    await gmail.receive_message(
        build_message(subject="Re: Demo", text=text, in_reply_to=first.internet_message_id)
    )

    thread = (await client.get(f"/threads/{first.thread_id}")).json()

    texts = [message["text"] for message in thread["messages"]]
    assert texts == ["It is on Tuesday.", "Wednesday, sorry."]


async def test_offline_threads_equal_the_single_thread_response(client, gmail):
    message = await gmail.receive_message(build_message(attachments={"a.pdf": b"%PDF"}))
    expected = (await client.get(f"/threads/{message.thread_id}")).json()

    assert await list_items(client, "/threads/offline") == [expected]


async def test_offline_thread_with_oversized_html_has_only_its_text(client, gmail):
    image = f'<img src="data:image/png;base64,{"A" * 400_000}">'
    await gmail.receive_message(build_message(html=f"<table><tr><td>Sale{image}</td></tr></table>"))

    [thread] = await list_items(client, "/threads/offline")

    assert (thread["messages"][0]["text"], thread["messages"][0]["html"]) == ("Sale", None)


async def test_person_threads_are_those_in_which_the_person_took_part(client, gmail, clock):
    await gmail.receive_message(build_message(sender="kim@example.org", subject="From Kim"))
    clock.advance(hours=1)
    await gmail.receive_message(build_message(cc="kim@example.org", subject="Copied"))
    await gmail.receive_message(build_message(subject="Unrelated"))

    actual = await list_subjects(client, "/people/Kim@Example.org/threads")

    assert actual == ["Copied", "From Kim"]
