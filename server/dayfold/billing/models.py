from datetime import datetime
from uuid import UUID

from sqlalchemy import UniqueConstraint
from sqlalchemy.orm import Mapped, mapped_column

from dayfold.database import Record, define_foreign_key
from dayfold.integrations.app_stores.protocol import BillingPeriod, SubscriptionStatus, Tier


class Subscription(Record):
    """A store purchase that is bound to one user. A user who has several gets the highest tier."""

    __tablename__ = "subscriptions"
    __table_args__ = (UniqueConstraint("store", "purchase_id"),)

    user_id: Mapped[UUID] = define_foreign_key("users.id")
    store: Mapped[str]
    purchase_id: Mapped[str]
    tier: Mapped[Tier]
    period: Mapped[BillingPeriod]
    status: Mapped[SubscriptionStatus]
    # This alone decides access: a past-due subscription has it only during the grace period.
    access_expires_at: Mapped[datetime | None]
    # Play can keep reporting a purchase as active after a plan change has replaced it.
    is_replaced: Mapped[bool] = mapped_column(default=False)
    refresh_due_at: Mapped[datetime | None] = mapped_column(index=True)
    verified_at: Mapped[datetime]
