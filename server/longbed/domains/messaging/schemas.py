from datetime import datetime
from typing import Literal, Self
from uuid import UUID

from pydantic import Field, model_validator

from longbed.core.schemas import ApiModel, RequestModel
from longbed.domains.messaging.models import SupportTopic, ThreadStatus
from longbed.domains.photos.schemas import PhotoResponse
from longbed.domains.photos.service import MAX_PHOTOS_PER_PURPOSE
from longbed.domains.quotes.models import SizeTier

MAX_MESSAGE_LENGTH = 2000


class SendMessageRequest(RequestModel):
    # The idempotency key: a repeat returns the first message.
    id: UUID
    body: str = Field(max_length=MAX_MESSAGE_LENGTH)
    photo_ids: list[UUID] = Field(default=[], max_length=MAX_PHOTOS_PER_PURPOSE)

    @model_validator(mode="after")
    def validate_content(self) -> Self:
        if not self.body and not self.photo_ids:
            raise ValueError("body and photoIds are both empty")
        return self


class SendJobMessageRequest(SendMessageRequest):
    # The chat's counterpartId when the message was written. The send is refused if the counterpart has changed since.
    recipient_id: UUID | None = None


class MessageSendEvent(SendJobMessageRequest):
    """Sends to a job's chat or to a support thread. Repeat it until message.ack arrives."""

    type: Literal["message.send"]
    channel: Literal["job", "support"]
    # The job's id or the support thread's id.
    channel_id: UUID


class CreateSupportThreadRequest(SendMessageRequest):
    """`id` becomes the id of both the thread and its first message."""

    topic: Literal["general", "payment", "driving", "damage", "passenger"]
    job_id: UUID | None = None


class CreateOpsThreadRequest(SendMessageRequest):
    """Starts a support thread with the job's customer or driver."""

    job_id: UUID
    user_id: UUID


class MarkReadRequest(RequestModel):
    # The newest message on screen. Later messages stay unread.
    last_message_id: UUID


class AssignThreadRequest(RequestModel):
    assignee_id: UUID | None


class MessageResponse(ApiModel):
    id: UUID
    thread_id: UUID
    sender_id: UUID
    sender_first_name: str
    body: str
    photos: list[PhotoResponse]
    sent_at: datetime


class MessageNewEvent(ApiModel):
    type: Literal["message.new"] = "message.new"
    channel: Literal["job", "support"]
    # The job's id or the support thread's id.
    channel_id: UUID
    message: MessageResponse


class MessageAckEvent(ApiModel):
    """The message.send with this id is stored."""

    type: Literal["message.ack"] = "message.ack"
    id: UUID


class ThreadUpdatedEvent(ApiModel):
    """A support thread's status or assignee changed."""

    type: Literal["thread.updated"] = "thread.updated"
    thread_id: UUID


class JobChatResponse(ApiModel):
    viewer_role: Literal["customer", "driver"]
    # Both are None while the job has no driver.
    counterpart_id: UUID | None
    counterpart_first_name: str | None
    item_description: str
    is_open: bool


class UnreadCounts(ApiModel):
    """Unread messages by job id and by support thread id. Zero counts are left out."""

    jobs: dict[UUID, int]
    support_threads: dict[UUID, int]


class SupportThreadSummary(ApiModel):
    id: UUID
    topic: SupportTopic
    status: ThreadStatus
    job_id: UUID | None
    last_message_preview: str
    last_message_at: datetime
    status_changed_at: datetime
    created_at: datetime


class ThreadJob(ApiModel):
    id: UUID
    item_description: str
    size_tier: SizeTier
    created_at: datetime
    photos: list[PhotoResponse]


class SupportThreadResponse(SupportThreadSummary):
    agent_first_name: str | None
    job: ThreadJob | None


class ThreadParticipant(ApiModel):
    id: UUID
    display_name: str
    email: str | None
    phone: str | None


class OpsThreadSummary(SupportThreadSummary):
    user: ThreadParticipant
    assignee: ThreadParticipant | None


class OpsThreadResponse(OpsThreadSummary):
    job: ThreadJob | None


class OpsJobChat(ApiModel):
    """The chat between a job's customer and one of its drivers, oldest message first."""

    driver: ThreadParticipant
    messages: list[MessageResponse]
