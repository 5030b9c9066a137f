import pytest

from dayfold.integrations.ai.errors import AiResidencyError
from dayfold.integrations.ai.residency import require_eu_residency
from dayfold.integrations.ai.settings import AiSettings


def is_accepted(base_url, attested_eu_host=None):
    settings = AiSettings(
        base_url=base_url,
        api_key="key",
        model="small",
        service_name="Example",
        attested_eu_host=attested_eu_host,
    )
    try:
        require_eu_residency(settings)
    except AiResidencyError:
        return False
    return True


@pytest.mark.parametrize(
    ("base_url", "expected"),
    [
        ("https://api.eu.mistral.ai/v1", True),
        ("https://API.Scaleway.ai/v1", True),
        ("https://api.mistral.ai/v1", False),
        ("http://api.eu.mistral.ai/v1", False),
        ("https://api.eu.mistral.ai.other.example/v1", False),
        ("https://api.eu.mistral.ai@other.example/v1", False),
    ],
)
def test_only_https_on_an_exact_eu_host_is_accepted(base_url, expected):
    assert is_accepted(base_url) is expected


@pytest.mark.parametrize(("host", "expected"), [("llm.example", True), ("other.example", False)])
def test_attestation_covers_only_its_host(host, expected):
    assert is_accepted(f"https://{host}/v1", attested_eu_host="LLM.example") is expected
