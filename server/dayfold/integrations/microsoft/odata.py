"""Paging, literals and preferences that all Graph requests share."""

from datetime import UTC, datetime
from typing import Generic, Unpack

from pydantic import Field, model_validator

from dayfold.integrations.provider_api import Model, ProviderApi, RequestOptions, WireModel


class GraphModel(WireModel):
    """Graph sends null for an unset property, which here takes the field's default."""

    @model_validator(mode="before")
    @classmethod
    def remove_nulls(cls, data: object) -> object:
        if not isinstance(data, dict):
            return data
        return {name: value for name, value in data.items() if value is not None}


class Page(GraphModel, Generic[Model]):
    value: tuple[Model, ...]
    next_link: str | None = Field(default=None, alias="@odata.nextLink")
    delta_link: str | None = Field(default=None, alias="@odata.deltaLink")


async def list_all_items(
    api: ProviderApi, page_model: type[Page[Model]], path: str, **options: Unpack[RequestOptions]
) -> list[Model]:
    page = await api.fetch(page_model, "GET", path, **options)
    items = list(page.value)
    while page.next_link is not None:
        page = await api.fetch(page_model, "GET", page.next_link)
        items.extend(page.value)
    return items


def build_prefer_header(*preferences: str) -> dict[str, str]:
    """Without immutable IDs, moving an item to another folder changes its ID."""
    return {"Prefer": ", ".join(['IdType="ImmutableId"', *preferences])}


def format_timestamp(timestamp: datetime) -> str:
    return timestamp.astimezone(UTC).strftime("%Y-%m-%dT%H:%M:%SZ")


def quote_string(text: str) -> str:
    return "'" + text.replace("'", "''") + "'"
