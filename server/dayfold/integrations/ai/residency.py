from dayfold.integrations.ai.errors import AiResidencyError
from dayfold.integrations.ai.settings import AiSettings

EU_HOSTS = frozenset(
    {
        "api.eu.mistral.ai",
        "api.openai-compat.model-serving.eu01.onstackit.cloud",
        "api.scaleway.ai",
        "oai.endpoints.kepler.ai.cloud.ovh.net",
        "openai.inference.de-txl.ionos.com",
    }
)


def require_eu_residency(settings: AiSettings) -> None:
    """Raise AiResidencyError unless base_url is HTTPS on an allowlisted or attested EU host."""
    url = settings.base_url
    if url.scheme != "https":
        raise AiResidencyError(f"The AI base_url must use https, got {url.scheme}")
    attested_host = (settings.attested_eu_host or "").strip().lower()
    if url.host not in EU_HOSTS and url.host != attested_host:
        raise AiResidencyError(
            f"The AI base_url host {url.host} is not a known EU host. Use one of "
            f"{', '.join(sorted(EU_HOSTS))}, or set attested_eu_host to the host "
            "after verifying that the deployment processes data only in the EU."
        )
