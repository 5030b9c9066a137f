"""Graph's JSON formats for users and mail."""

from pydantic import AwareDatetime, Field

from dayfold.integrations.microsoft.odata import GraphModel

USER_FIELDS = "id,displayName,mail,userPrincipalName,proxyAddresses"
MESSAGE_FIELDS = "conversationId,parentFolderId,receivedDateTime,isRead,isDraft"


class User(GraphModel):
    id: str
    user_principal_name: str
    display_name: str = ""
    mail: str | None = None
    proxy_addresses: tuple[str, ...] = ()


class MailFolder(GraphModel):
    id: str


class Message(GraphModel):
    id: str
    conversation_id: str | None = None
    parent_folder_id: str
    received_date_time: AwareDatetime
    is_read: bool = False
    is_draft: bool = False

    @property
    def thread_id(self) -> str:
        return self.conversation_id or self.id


class DeltaEntry(GraphModel):
    """An entry may hold only the properties that changed."""

    id: str
    is_read: bool | None = None
    is_draft: bool = False
    removed: object = Field(default=None, alias="@removed")


class UploadSession(GraphModel):
    upload_url: str
