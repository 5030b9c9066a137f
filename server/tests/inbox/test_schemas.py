import pytest

from dayfold.inbox.schemas import ThreadRow
from dayfold.mail.schemas import MessageResponse


@pytest.mark.parametrize("model", [ThreadRow, MessageResponse])
def test_documented_schema_names_the_sender_as_the_response_does(model):
    documented_names = model.model_json_schema(mode="validation")["properties"]

    assert "from" in documented_names
