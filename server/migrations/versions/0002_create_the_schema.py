"""Create the schema."""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects import postgresql

revision = "0002"
down_revision = "0001"


def upgrade() -> None:
    op.create_table(
        "sign_in_codes",
        sa.Column("email", sa.Text(), nullable=False),
        sa.Column("code_hash", sa.Text(), nullable=False),
        sa.Column("attempt_count", sa.Integer(), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.PrimaryKeyConstraint("email", name=op.f("pk_sign_in_codes")),
    )
    op.create_table(
        "teams",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("policies", postgresql.JSONB(), nullable=False),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_teams")),
    )
    op.create_table(
        "users",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("email", sa.Text(), nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("timezone", sa.Text(), nullable=False),
        sa.Column("work_start", sa.Time(), nullable=False),
        sa.Column("work_end", sa.Time(), nullable=False),
        sa.Column("working_days", postgresql.ARRAY(sa.SmallInteger()), nullable=False),
        sa.Column("brief_hour", sa.Integer(), nullable=False),
        sa.Column("holiday_region", sa.Text(), nullable=True),
        sa.Column(
            "theme",
            sa.Enum("light", "dark", "system", name="theme", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column("team_id", sa.Uuid(), nullable=True),
        sa.Column(
            "role",
            sa.Enum(
                "owner", "admin", "member", "individual", name="role", native_enum=False, length=32
            ),
            nullable=False,
        ),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("deleted_at", sa.DateTime(timezone=True), nullable=True),
        sa.ForeignKeyConstraint(
            ["team_id"], ["teams.id"], name=op.f("fk_users_team_id"), ondelete="SET NULL"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_users")),
        sa.UniqueConstraint("email", name=op.f("uq_users_email")),
    )
    op.create_index(op.f("ix_users_team_id"), "users", ["team_id"], unique=False)
    op.create_table(
        "agent_settings",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column(
            "agent_key",
            sa.Enum(
                "triage",
                "drafting",
                "scheduler",
                "followUp",
                "focusProtector",
                name="agentkey",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("enabled", sa.Boolean(), nullable=False),
        sa.Column("config", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_agent_settings_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_agent_settings")),
        sa.UniqueConstraint(
            "user_id", "agent_key", name=op.f("uq_agent_settings_user_id_agent_key")
        ),
    )
    op.create_index(op.f("ix_agent_settings_user_id"), "agent_settings", ["user_id"], unique=False)
    op.create_table(
        "briefs",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("date", sa.Date(), nullable=False),
        sa.Column("generated_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("waiting_count", sa.Integer(), nullable=False),
        sa.Column("summary", sa.Text(), nullable=True),
        sa.Column("summary_due_at", sa.DateTime(timezone=True), nullable=True),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_briefs_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_briefs")),
        sa.UniqueConstraint("user_id", "date", name=op.f("uq_briefs_user_id_date")),
    )
    op.create_index(
        "ix_briefs_summary_due_at",
        "briefs",
        ["summary_due_at"],
        unique=False,
        postgresql_where=sa.text("summary_due_at IS NOT NULL"),
    )
    op.create_index(op.f("ix_briefs_user_id"), "briefs", ["user_id"], unique=False)
    op.create_table(
        "draft_generations",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=True),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_draft_generations_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_draft_generations")),
    )
    op.create_index(
        op.f("ix_draft_generations_user_id_created_at"),
        "draft_generations",
        ["user_id", "created_at"],
        unique=False,
    )
    op.create_table(
        "idempotency_records",
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("key", sa.Text(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["user_id"],
            ["users.id"],
            name=op.f("fk_idempotency_records_user_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("user_id", "key", name=op.f("pk_idempotency_records")),
    )
    op.create_index(
        op.f("ix_idempotency_records_created_at"),
        "idempotency_records",
        ["created_at"],
        unique=False,
    )
    op.create_table(
        "mail_accounts",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column(
            "provider",
            sa.Enum("gmail", "outlook", name="provider", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column("provider_user_id", sa.Text(), nullable=False),
        sa.Column("address", sa.Text(), nullable=False),
        sa.Column("aliases", postgresql.ARRAY(sa.Text()), nullable=False),
        sa.Column("receive_only_aliases", postgresql.ARRAY(sa.Text()), nullable=False),
        sa.Column("label", sa.Text(), nullable=False),
        sa.Column("color_index", sa.Integer(), nullable=False),
        sa.Column(
            "status",
            sa.Enum(
                "connected",
                "expired",
                "revoked",
                "error",
                name="accountstatus",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("is_preferred", sa.Boolean(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("ai_consent_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("ai_consent_service", sa.Text(), nullable=False),
        sa.Column("last_sync_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("sync_cursor", sa.Text(), nullable=True),
        sa.Column("sync_lease_id", sa.Uuid(), nullable=True),
        sa.Column("sync_lease_expires_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("is_sync_requested", sa.Boolean(), nullable=False),
        sa.Column("sync_retry_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("import_cursor", sa.Text(), nullable=True),
        sa.Column("import_total_count", sa.Integer(), nullable=False),
        sa.Column("imported_count", sa.Integer(), nullable=False),
        sa.Column("import_completed_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("calendar_synced_at", sa.DateTime(timezone=True), nullable=True),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_mail_accounts_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_mail_accounts")),
        sa.UniqueConstraint(
            "provider",
            "provider_user_id",
            "user_id",
            name=op.f("uq_mail_accounts_provider_provider_user_id_user_id"),
        ),
    )
    op.create_index(op.f("ix_mail_accounts_user_id"), "mail_accounts", ["user_id"], unique=False)
    op.create_table(
        "sender_rules",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column(
            "kind",
            sa.Enum("high", "low", "private", name="senderrulekind", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column("pattern", sa.Text(), nullable=False),
        sa.Column("ascii_pattern", sa.Text(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_sender_rules_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_sender_rules")),
        sa.UniqueConstraint(
            "user_id", "pattern", "kind", name=op.f("uq_sender_rules_user_id_pattern_kind")
        ),
    )
    op.create_index(op.f("ix_sender_rules_user_id"), "sender_rules", ["user_id"], unique=False)
    op.create_table(
        "social_identities",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column(
            "provider",
            sa.Enum(
                "apple",
                "google",
                "microsoft",
                name="identityprovidername",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("subject", sa.Text(), nullable=False),
        sa.Column("encrypted_refresh_token", sa.Text(), nullable=True),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_social_identities_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_social_identities")),
        sa.UniqueConstraint(
            "provider", "subject", name=op.f("uq_social_identities_provider_subject")
        ),
    )
    op.create_index(
        op.f("ix_social_identities_user_id"), "social_identities", ["user_id"], unique=False
    )
    op.create_table(
        "style_profiles",
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("summary", sa.Text(), nullable=True),
        sa.Column("sample_count", sa.Integer(), nullable=False),
        sa.Column("sample_ids", postgresql.ARRAY(sa.Uuid()), nullable=False),
        sa.Column("new_sample_count", sa.Integer(), nullable=False),
        sa.Column("refresh_due_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("updated_at", sa.DateTime(timezone=True), nullable=True),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_style_profiles_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("user_id", name=op.f("pk_style_profiles")),
    )
    op.create_index(
        op.f("ix_style_profiles_refresh_due_at"), "style_profiles", ["refresh_due_at"], unique=False
    )
    op.create_table(
        "subscriptions",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("store", sa.Text(), nullable=False),
        sa.Column("purchase_id", sa.Text(), nullable=False),
        sa.Column(
            "tier",
            sa.Enum("none", "starter", "worklife", name="tier", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column(
            "period",
            sa.Enum("month", "year", name="billingperiod", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column(
            "status",
            sa.Enum(
                "active",
                "trial",
                "past_due",
                "cancelled",
                "expired",
                name="subscriptionstatus",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("access_expires_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("is_replaced", sa.Boolean(), nullable=False),
        sa.Column("refresh_due_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("verified_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_subscriptions_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_subscriptions")),
        sa.UniqueConstraint(
            "store", "purchase_id", name=op.f("uq_subscriptions_store_purchase_id")
        ),
    )
    op.create_index(
        op.f("ix_subscriptions_refresh_due_at"), "subscriptions", ["refresh_due_at"], unique=False
    )
    op.create_index(op.f("ix_subscriptions_user_id"), "subscriptions", ["user_id"], unique=False)
    op.create_table(
        "team_invitations",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("team_id", sa.Uuid(), nullable=False),
        sa.Column("inviter_id", sa.Uuid(), nullable=True),
        sa.Column("email", sa.Text(), nullable=False),
        sa.Column("invited_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["inviter_id"],
            ["users.id"],
            name=op.f("fk_team_invitations_inviter_id"),
            ondelete="SET NULL",
        ),
        sa.ForeignKeyConstraint(
            ["team_id"], ["teams.id"], name=op.f("fk_team_invitations_team_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_team_invitations")),
        sa.UniqueConstraint("team_id", "email", name=op.f("uq_team_invitations_team_id_email")),
    )
    op.create_index(op.f("ix_team_invitations_email"), "team_invitations", ["email"], unique=False)
    op.create_index(
        op.f("ix_team_invitations_inviter_id"), "team_invitations", ["inviter_id"], unique=False
    )
    op.create_table(
        "time_saved_entries",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column(
            "action_type",
            sa.Enum(
                "triage",
                "draft",
                "schedule",
                "brief",
                name="actiontype",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("source_id", sa.Uuid(), nullable=False),
        sa.Column("minutes", sa.Double(), nullable=False),
        sa.Column("occurred_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["user_id"],
            ["users.id"],
            name=op.f("fk_time_saved_entries_user_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_time_saved_entries")),
        sa.UniqueConstraint(
            "action_type", "source_id", name=op.f("uq_time_saved_entries_action_type_source_id")
        ),
    )
    op.create_index(
        op.f("ix_time_saved_entries_user_id_occurred_at"),
        "time_saved_entries",
        ["user_id", "occurred_at"],
        unique=False,
        postgresql_include=["action_type", "minutes"],
    )
    op.create_table(
        "user_sessions",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_user_sessions_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_user_sessions")),
    )
    op.create_index(op.f("ix_user_sessions_user_id"), "user_sessions", ["user_id"], unique=False)
    op.create_table(
        "calendar_events",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("account_id", sa.Uuid(), nullable=False),
        sa.Column("calendar_id", sa.Text(), nullable=False),
        sa.Column("provider_event_id", sa.Text(), nullable=False),
        sa.Column("ical_uid", sa.Text(), nullable=False),
        sa.Column("title", sa.Text(), nullable=False),
        sa.Column("location", sa.Text(), nullable=False),
        sa.Column("start", sa.DateTime(timezone=True), nullable=False),
        sa.Column("end", sa.DateTime(timezone=True), nullable=False),
        sa.Column("is_all_day", sa.Boolean(), nullable=False),
        sa.Column(
            "kind",
            sa.Enum("meeting", "focus", "personal", name="eventkind", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column("attendees", postgresql.JSONB(), nullable=False),
        sa.Column("is_organizer", sa.Boolean(), nullable=False),
        sa.Column("is_busy", sa.Boolean(), nullable=False),
        sa.Column("join_url", sa.Text(), nullable=True),
        sa.ForeignKeyConstraint(
            ["account_id"],
            ["mail_accounts.id"],
            name=op.f("fk_calendar_events_account_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_calendar_events_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_calendar_events")),
        sa.UniqueConstraint(
            "account_id",
            "calendar_id",
            "provider_event_id",
            name=op.f("uq_calendar_events_account_id_calendar_id_provider_event_id"),
        ),
    )
    op.create_index(
        op.f("ix_calendar_events_account_id"), "calendar_events", ["account_id"], unique=False
    )
    op.create_index(
        op.f("ix_calendar_events_user_id_end"), "calendar_events", ["user_id", "end"], unique=False
    )
    op.create_table(
        "oauth_grants",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("account_id", sa.Uuid(), nullable=False),
        sa.Column("scopes", postgresql.ARRAY(sa.Text()), nullable=False),
        sa.Column("encrypted_refresh_token", sa.Text(), nullable=False),
        sa.Column("encrypted_access_token", sa.Text(), nullable=False),
        sa.Column("access_token_expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["account_id"],
            ["mail_accounts.id"],
            name=op.f("fk_oauth_grants_account_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_oauth_grants")),
        sa.UniqueConstraint("account_id", name=op.f("uq_oauth_grants_account_id")),
    )
    op.create_table(
        "outbox_entries",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("account_id", sa.Uuid(), nullable=False),
        sa.Column(
            "kind",
            sa.Enum(
                "send_draft",
                "delete_draft",
                "update_message",
                "apply_proposal",
                name="outboxkind",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("subject_id", sa.Uuid(), nullable=False),
        sa.Column("send_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("revision", sa.Integer(), nullable=False),
        sa.Column("attempt_count", sa.Integer(), nullable=False),
        sa.Column("lease_id", sa.Uuid(), nullable=True),
        sa.Column("lease_expires_at", sa.DateTime(timezone=True), nullable=True),
        sa.ForeignKeyConstraint(
            ["account_id"],
            ["mail_accounts.id"],
            name=op.f("fk_outbox_entries_account_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_outbox_entries")),
        sa.UniqueConstraint("kind", "subject_id", name=op.f("uq_outbox_entries_kind_subject_id")),
    )
    op.create_index(
        op.f("ix_outbox_entries_account_id"), "outbox_entries", ["account_id"], unique=False
    )
    op.create_index(op.f("ix_outbox_entries_send_at"), "outbox_entries", ["send_at"], unique=False)
    op.create_table(
        "pending_downloads",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("account_id", sa.Uuid(), nullable=False),
        sa.Column("provider_message_id", sa.Text(), nullable=False),
        sa.Column("sequence_number", sa.BigInteger(), sa.Identity(always=False), nullable=False),
        sa.Column("is_import", sa.Boolean(), nullable=False),
        sa.Column("attempt_count", sa.Integer(), nullable=False),
        sa.Column("retry_at", sa.DateTime(timezone=True), nullable=True),
        sa.ForeignKeyConstraint(
            ["account_id"],
            ["mail_accounts.id"],
            name=op.f("fk_pending_downloads_account_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_pending_downloads")),
        sa.UniqueConstraint(
            "account_id",
            "provider_message_id",
            name=op.f("uq_pending_downloads_account_id_provider_message_id"),
        ),
    )
    op.create_index(
        op.f("ix_pending_downloads_account_id_sequence_number"),
        "pending_downloads",
        ["account_id", "sequence_number"],
        unique=False,
    )
    op.create_table(
        "threads",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("account_id", sa.Uuid(), nullable=False),
        sa.Column("provider_thread_id", sa.Text(), nullable=False),
        sa.Column("subject", sa.Text(), nullable=False),
        sa.Column("snoozed_until", sa.DateTime(timezone=True), nullable=True),
        sa.Column("woken_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("cleared_snooze_end", sa.DateTime(timezone=True), nullable=True),
        sa.Column("home_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("display_message_id", sa.Uuid(), nullable=True),
        sa.Column("latest_message_id", sa.Uuid(), nullable=True),
        sa.Column("archivable_message_ids", postgresql.ARRAY(sa.Uuid()), nullable=False),
        sa.Column("message_count", sa.Integer(), nullable=False),
        sa.Column("is_read", sa.Boolean(), nullable=False),
        sa.Column("needs_reply", sa.Boolean(), nullable=False),
        sa.Column(
            "priority",
            sa.Enum("high", "normal", "low", name="priority", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column("priority_score", sa.SmallInteger(), nullable=True),
        sa.Column("reason", sa.Text(), nullable=True),
        sa.Column(
            "analysis_status",
            sa.Enum(
                "pending",
                "done",
                "failed",
                "skipped",
                name="analysisstatus",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.ForeignKeyConstraint(
            ["account_id"],
            ["mail_accounts.id"],
            name=op.f("fk_threads_account_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_threads_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_threads")),
        sa.UniqueConstraint(
            "account_id",
            "provider_thread_id",
            name=op.f("uq_threads_account_id_provider_thread_id"),
        ),
    )
    op.create_index(op.f("ix_threads_account_id"), "threads", ["account_id"], unique=False)
    op.create_index(
        "ix_threads_home",
        "threads",
        ["account_id", "priority", "home_at", "id"],
        unique=False,
        postgresql_where=sa.text("home_at IS NOT NULL"),
    )
    op.create_index(
        "ix_threads_snoozed",
        "threads",
        ["user_id", "snoozed_until"],
        unique=False,
        postgresql_where=sa.text("snoozed_until IS NOT NULL"),
    )
    op.create_index(op.f("ix_threads_user_id"), "threads", ["user_id"], unique=False)
    op.create_table(
        "brief_matters",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("brief_id", sa.Uuid(), nullable=False),
        sa.Column("thread_id", sa.Uuid(), nullable=False),
        sa.Column("sort_index", sa.Integer(), nullable=False),
        sa.Column("title", sa.Text(), nullable=True),
        sa.ForeignKeyConstraint(
            ["brief_id"], ["briefs.id"], name=op.f("fk_brief_matters_brief_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(
            ["thread_id"],
            ["threads.id"],
            name=op.f("fk_brief_matters_thread_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_brief_matters")),
    )
    op.create_index(op.f("ix_brief_matters_brief_id"), "brief_matters", ["brief_id"], unique=False)
    op.create_index(
        op.f("ix_brief_matters_thread_id"), "brief_matters", ["thread_id"], unique=False
    )
    op.create_table(
        "messages",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("account_id", sa.Uuid(), nullable=False),
        sa.Column("thread_id", sa.Uuid(), nullable=False),
        sa.Column("provider_message_id", sa.Text(), nullable=False),
        sa.Column("received_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("is_outgoing", sa.Boolean(), nullable=False),
        sa.Column("sender_name", sa.Text(), nullable=False),
        sa.Column("sender_address", sa.Text(), nullable=False),
        sa.Column("to", postgresql.JSONB(), nullable=False),
        sa.Column("cc", postgresql.JSONB(), nullable=False),
        sa.Column("reply_to", postgresql.JSONB(), nullable=False),
        sa.Column("participant_addresses", postgresql.ARRAY(sa.Text()), nullable=False),
        sa.Column("internet_message_id", sa.Text(), nullable=True),
        sa.Column("reference_ids", postgresql.ARRAY(sa.Text()), nullable=False),
        sa.Column("subject", sa.Text(), nullable=False),
        sa.Column("snippet", sa.Text(), nullable=False),
        sa.Column("text", sa.Text(), nullable=False),
        sa.Column("quoted_text", sa.Text(), nullable=False),
        sa.Column("html", sa.Text(), nullable=True),
        sa.Column("has_remote_images", sa.Boolean(), nullable=False),
        sa.Column("attachments", postgresql.JSONB(), nullable=False),
        sa.Column(
            "category",
            sa.Enum(
                "personal",
                "bulk",
                "auto_reply",
                "bounce",
                name="messagecategory",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column(
            "notice",
            sa.Enum(
                "unparsable",
                "too_large",
                "too_complex",
                "truncated",
                name="messagenotice",
                native_enum=False,
                length=32,
            ),
            nullable=True,
        ),
        sa.Column("search_vector", postgresql.TSVECTOR(), nullable=True),
        sa.Column(
            "state",
            sa.Enum(
                "new", "actioned", "archived", name="messagestate", native_enum=False, length=32
            ),
            nullable=False,
        ),
        sa.Column("is_read", sa.Boolean(), nullable=False),
        sa.Column("is_archive_pending", sa.Boolean(), nullable=False),
        sa.Column("is_read_pending", sa.Boolean(), nullable=False),
        sa.Column(
            "priority",
            sa.Enum("high", "normal", "low", name="priority", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column("priority_score", sa.SmallInteger(), nullable=True),
        sa.Column("reason", sa.Text(), nullable=True),
        sa.Column("needs_reply", sa.Boolean(), nullable=False),
        sa.Column(
            "analysis_status",
            sa.Enum(
                "pending",
                "done",
                "failed",
                "skipped",
                name="analysisstatus",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("analysis_attempt_count", sa.Integer(), nullable=False),
        sa.Column("analysis_due_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("is_analysis_backlog", sa.Boolean(), nullable=False),
        sa.ForeignKeyConstraint(
            ["account_id"],
            ["mail_accounts.id"],
            name=op.f("fk_messages_account_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["thread_id"], ["threads.id"], name=op.f("fk_messages_thread_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_messages_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_messages")),
        sa.UniqueConstraint(
            "account_id",
            "provider_message_id",
            name=op.f("uq_messages_account_id_provider_message_id"),
        ),
    )
    op.create_index(op.f("ix_messages_account_id"), "messages", ["account_id"], unique=False)
    op.create_index(
        "ix_messages_analysis_due_at",
        "messages",
        ["analysis_due_at"],
        unique=False,
        postgresql_where=sa.text("analysis_due_at IS NOT NULL"),
    )
    op.create_index(
        "ix_messages_outgoing",
        "messages",
        ["user_id", "received_at"],
        unique=False,
        postgresql_where=sa.text("is_outgoing"),
    )
    op.create_index(op.f("ix_messages_thread_id"), "messages", ["thread_id"], unique=False)
    op.create_index(op.f("ix_messages_user_id"), "messages", ["user_id"], unique=False)
    op.create_index(
        op.f("ix_messages_user_id_participant_addresses"),
        "messages",
        ["user_id", "participant_addresses"],
        unique=False,
        postgresql_using="gin",
    )
    op.create_index(
        op.f("ix_messages_user_id_received_at_id"),
        "messages",
        ["user_id", "received_at", "id"],
        unique=False,
    )
    op.create_index(
        op.f("ix_messages_user_id_search_vector"),
        "messages",
        ["user_id", "search_vector"],
        unique=False,
        postgresql_using="gin",
    )
    op.create_index(
        op.f("ix_messages_user_id_sender_address"),
        "messages",
        ["user_id", "sender_address"],
        unique=False,
    )
    op.create_table(
        "contacts",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("account_id", sa.Uuid(), nullable=False),
        sa.Column("latest_message_id", sa.Uuid(), nullable=False),
        sa.Column("latest_message_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("address", sa.Text(), nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("sent_count", sa.Integer(), nullable=False),
        sa.Column("search_vector", postgresql.TSVECTOR(), nullable=False),
        sa.ForeignKeyConstraint(
            ["account_id"],
            ["mail_accounts.id"],
            name=op.f("fk_contacts_account_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["latest_message_id"],
            ["messages.id"],
            name=op.f("fk_contacts_latest_message_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_contacts_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_contacts")),
        sa.UniqueConstraint("account_id", "address", name=op.f("uq_contacts_account_id_address")),
    )
    op.create_index(op.f("ix_contacts_account_id"), "contacts", ["account_id"], unique=False)
    op.create_index(
        op.f("ix_contacts_latest_message_id"), "contacts", ["latest_message_id"], unique=False
    )
    op.create_index(op.f("ix_contacts_user_id"), "contacts", ["user_id"], unique=False)
    op.create_index(
        op.f("ix_contacts_user_id_search_vector"),
        "contacts",
        ["user_id", "search_vector"],
        unique=False,
        postgresql_using="gin",
    )
    op.create_table(
        "drafts",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("account_id", sa.Uuid(), nullable=False),
        sa.Column("thread_id", sa.Uuid(), nullable=True),
        sa.Column("source_message_id", sa.Uuid(), nullable=True),
        sa.Column("source_sender_address", sa.Text(), nullable=True),
        sa.Column("sequence_number", sa.BigInteger(), sa.Identity(always=False), nullable=False),
        sa.Column(
            "kind",
            sa.Enum(
                "reply",
                "follow_up",
                "forward",
                "new",
                name="draftkind",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column(
            "status",
            sa.Enum(
                "generating",
                "unavailable",
                "proposed",
                "edited",
                "approved",
                "sending",
                "held",
                "failed",
                "unknown",
                "sent",
                "discarded",
                "withdrawn",
                name="draftstatus",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("updated_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("from_address", sa.Text(), nullable=False),
        sa.Column("to", postgresql.JSONB(), nullable=False),
        sa.Column("cc", postgresql.JSONB(), nullable=False),
        sa.Column("reply_options", postgresql.JSONB(), nullable=True),
        sa.Column("subject", sa.Text(), nullable=False),
        sa.Column("body", sa.Text(), nullable=False),
        sa.Column("forwarded_text", sa.Text(), nullable=True),
        sa.Column("attachments", postgresql.JSONB(), nullable=False),
        sa.Column("generation_id", sa.Uuid(), nullable=True),
        sa.Column("generation_expires_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("is_background", sa.Boolean(), nullable=False),
        sa.Column("scheduling_note", sa.Text(), nullable=True),
        sa.Column("model_version", sa.Text(), nullable=True),
        sa.Column("confidence", sa.Integer(), nullable=True),
        sa.Column(
            "tone",
            sa.Enum("personal", "generic", name="drafttone", native_enum=False, length=32),
            nullable=True,
        ),
        sa.Column("approved_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("send_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("is_auto_send", sa.Boolean(), nullable=False),
        sa.Column(
            "status_before_approval",
            sa.Enum(
                "generating",
                "unavailable",
                "proposed",
                "edited",
                "approved",
                "sending",
                "held",
                "failed",
                "unknown",
                "sent",
                "discarded",
                "withdrawn",
                name="draftstatus",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("last_seen_message_id", sa.Uuid(), nullable=True),
        sa.Column("is_hold_overridden", sa.Boolean(), nullable=False),
        sa.Column(
            "hold_reason",
            sa.Enum(
                "thread_changed",
                "approval_expired",
                name="holdreason",
                native_enum=False,
                length=32,
            ),
            nullable=True,
        ),
        sa.Column(
            "failure_reason",
            sa.Enum(
                "account_unavailable",
                "provider_unavailable",
                "provider_rejected",
                "message_too_large",
                "original_missing",
                name="sendfailurereason",
                native_enum=False,
                length=32,
            ),
            nullable=True,
        ),
        sa.Column("provider_draft", postgresql.JSONB(), nullable=True),
        sa.Column("first_send_attempt_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("last_send_attempt_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("sent_at", sa.DateTime(timezone=True), nullable=True),
        sa.ForeignKeyConstraint(
            ["account_id"],
            ["mail_accounts.id"],
            name=op.f("fk_drafts_account_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["source_message_id"],
            ["messages.id"],
            name=op.f("fk_drafts_source_message_id"),
            ondelete="SET NULL",
        ),
        sa.ForeignKeyConstraint(
            ["thread_id"], ["threads.id"], name=op.f("fk_drafts_thread_id"), ondelete="SET NULL"
        ),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_drafts_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_drafts")),
    )
    op.create_index(op.f("ix_drafts_account_id"), "drafts", ["account_id"], unique=False)
    op.create_index(
        op.f("ix_drafts_source_message_id"), "drafts", ["source_message_id"], unique=False
    )
    op.create_index("ix_drafts_status_user_id", "drafts", ["status", "user_id"], unique=False)
    op.create_index(op.f("ix_drafts_thread_id"), "drafts", ["thread_id"], unique=False)
    op.create_index(op.f("ix_drafts_user_id"), "drafts", ["user_id"], unique=False)
    op.create_index(
        "uq_drafts_generating_thread_id",
        "drafts",
        ["thread_id"],
        unique=True,
        postgresql_where=sa.text("status = 'generating'"),
    )
    op.create_table(
        "memory_items",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column(
            "kind",
            sa.Enum(
                "person",
                "thread",
                "commitment",
                "question",
                name="memorykind",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("content", sa.Text(), nullable=False),
        sa.Column("person_name", sa.Text(), nullable=False),
        sa.Column("person_address", sa.Text(), nullable=False),
        sa.Column(
            "direction",
            sa.Enum(
                "owed_by_user",
                "owed_to_user",
                name="commitmentdirection",
                native_enum=False,
                length=32,
            ),
            nullable=True,
        ),
        sa.Column("due_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("completed_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("thread_id", sa.Uuid(), nullable=False),
        sa.Column("source_message_id", sa.Uuid(), nullable=False),
        sa.Column("source_subject", sa.Text(), nullable=False),
        sa.Column("source_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("fingerprint", postgresql.ARRAY(sa.Text()), nullable=False),
        sa.Column("is_edited", sa.Boolean(), nullable=False),
        sa.Column("is_deleted", sa.Boolean(), nullable=False),
        sa.ForeignKeyConstraint(
            ["source_message_id"],
            ["messages.id"],
            name=op.f("fk_memory_items_source_message_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["thread_id"],
            ["threads.id"],
            name=op.f("fk_memory_items_thread_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_memory_items_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_memory_items")),
    )
    op.create_index(
        "ix_memory_items_awaited",
        "memory_items",
        ["user_id", "source_at"],
        unique=False,
        postgresql_where=sa.text(
            "completed_at IS NULL AND NOT is_deleted AND kind IN ('commitment', 'question')"
        ),
    )
    op.create_index(
        "ix_memory_items_open",
        "memory_items",
        ["user_id", "kind", "due_at", "source_at"],
        unique=False,
        postgresql_where=sa.text("completed_at IS NULL AND NOT is_deleted"),
    )
    op.create_index(
        "ix_memory_items_person",
        "memory_items",
        ["user_id", "person_address", "kind", "source_at"],
        unique=False,
    )
    op.create_index(
        op.f("ix_memory_items_source_message_id"),
        "memory_items",
        ["source_message_id"],
        unique=False,
    )
    op.create_index(op.f("ix_memory_items_thread_id"), "memory_items", ["thread_id"], unique=False)
    op.create_index(op.f("ix_memory_items_user_id"), "memory_items", ["user_id"], unique=False)
    op.create_table(
        "style_samples",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("message_id", sa.Uuid(), nullable=True),
        sa.Column("text", sa.Text(), nullable=False),
        sa.Column("recipient_addresses", postgresql.ARRAY(sa.Text()), nullable=False),
        sa.Column("written_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["message_id"],
            ["messages.id"],
            name=op.f("fk_style_samples_message_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_style_samples_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_style_samples")),
        sa.UniqueConstraint("message_id", name=op.f("uq_style_samples_message_id")),
    )
    op.create_index(op.f("ix_style_samples_user_id"), "style_samples", ["user_id"], unique=False)
    op.create_table(
        "proposals",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("account_id", sa.Uuid(), nullable=False),
        sa.Column(
            "type",
            sa.Enum("book", "move", "protect", name="proposaltype", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column(
            "origin",
            sa.Enum(
                "search",
                "offer",
                "mail",
                "conflict",
                "focus_goal",
                "commitment",
                name="proposalorigin",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column(
            "status",
            sa.Enum(
                "pending",
                "accepted",
                "declined",
                "expired",
                "failed",
                name="proposalstatus",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("is_listed", sa.Boolean(), nullable=False),
        sa.Column("title", sa.Text(), nullable=False),
        sa.Column("attendees", postgresql.JSONB(), nullable=False),
        sa.Column("new_start", sa.DateTime(timezone=True), nullable=False),
        sa.Column("new_end", sa.DateTime(timezone=True), nullable=False),
        sa.Column(
            "rationale",
            sa.Enum(
                "longest_free_stretch",
                "fills_gap",
                "follows_meeting",
                "precedes_meeting",
                "lightest_day",
                "keeps_morning_free",
                "keeps_afternoon_free",
                "requested_time",
                "next_free_time",
                "before_due_date",
                "calendars_free",
                name="rationale",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("are_attendees_free", sa.Boolean(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("event_id", sa.Uuid(), nullable=True),
        sa.Column("previous_start", sa.DateTime(timezone=True), nullable=True),
        sa.Column("previous_end", sa.DateTime(timezone=True), nullable=True),
        sa.Column("conflicting_event_title", sa.Text(), nullable=True),
        sa.Column("thread_id", sa.Uuid(), nullable=True),
        sa.Column("message_id", sa.Uuid(), nullable=True),
        sa.Column("commitment_id", sa.Uuid(), nullable=True),
        sa.Column("due_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("taken_start", sa.DateTime(timezone=True), nullable=True),
        sa.Column("reply_draft_id", sa.Uuid(), nullable=True),
        sa.Column("apply_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("applied_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column(
            "failure_reason",
            sa.Enum(
                "slot_taken",
                "event_changed",
                "start_passed",
                "calendar_unavailable",
                name="proposalfailurereason",
                native_enum=False,
                length=32,
            ),
            nullable=True,
        ),
        sa.ForeignKeyConstraint(
            ["account_id"],
            ["mail_accounts.id"],
            name=op.f("fk_proposals_account_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["commitment_id"],
            ["memory_items.id"],
            name=op.f("fk_proposals_commitment_id"),
            ondelete="SET NULL",
        ),
        sa.ForeignKeyConstraint(
            ["event_id"],
            ["calendar_events.id"],
            name=op.f("fk_proposals_event_id"),
            ondelete="SET NULL",
        ),
        sa.ForeignKeyConstraint(
            ["message_id"],
            ["messages.id"],
            name=op.f("fk_proposals_message_id"),
            ondelete="SET NULL",
        ),
        sa.ForeignKeyConstraint(
            ["reply_draft_id"],
            ["drafts.id"],
            name=op.f("fk_proposals_reply_draft_id"),
            ondelete="SET NULL",
        ),
        sa.ForeignKeyConstraint(
            ["thread_id"], ["threads.id"], name=op.f("fk_proposals_thread_id"), ondelete="SET NULL"
        ),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_proposals_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_proposals")),
    )
    op.create_index(op.f("ix_proposals_account_id"), "proposals", ["account_id"], unique=False)
    op.create_index(
        op.f("ix_proposals_commitment_id"), "proposals", ["commitment_id"], unique=False
    )
    op.create_index(op.f("ix_proposals_event_id"), "proposals", ["event_id"], unique=False)
    op.create_index(
        "ix_proposals_listed",
        "proposals",
        ["user_id"],
        unique=False,
        postgresql_where=sa.text("is_listed"),
    )
    op.create_index(op.f("ix_proposals_message_id"), "proposals", ["message_id"], unique=False)
    op.create_index(
        op.f("ix_proposals_reply_draft_id"), "proposals", ["reply_draft_id"], unique=False
    )
    op.create_index(
        op.f("ix_proposals_status_new_start"), "proposals", ["status", "new_start"], unique=False
    )
    op.create_index(op.f("ix_proposals_thread_id"), "proposals", ["thread_id"], unique=False)
    op.create_index(
        op.f("ix_proposals_user_id_new_start"), "proposals", ["user_id", "new_start"], unique=False
    )


def downgrade() -> None:
    op.drop_index(op.f("ix_proposals_user_id_new_start"), table_name="proposals")
    op.drop_index(op.f("ix_proposals_thread_id"), table_name="proposals")
    op.drop_index(op.f("ix_proposals_status_new_start"), table_name="proposals")
    op.drop_index(op.f("ix_proposals_reply_draft_id"), table_name="proposals")
    op.drop_index(op.f("ix_proposals_message_id"), table_name="proposals")
    op.drop_index(
        "ix_proposals_listed", table_name="proposals", postgresql_where=sa.text("is_listed")
    )
    op.drop_index(op.f("ix_proposals_event_id"), table_name="proposals")
    op.drop_index(op.f("ix_proposals_commitment_id"), table_name="proposals")
    op.drop_index(op.f("ix_proposals_account_id"), table_name="proposals")
    op.drop_table("proposals")
    op.drop_index(op.f("ix_style_samples_user_id"), table_name="style_samples")
    op.drop_table("style_samples")
    op.drop_index(op.f("ix_memory_items_user_id"), table_name="memory_items")
    op.drop_index(op.f("ix_memory_items_thread_id"), table_name="memory_items")
    op.drop_index(op.f("ix_memory_items_source_message_id"), table_name="memory_items")
    op.drop_index("ix_memory_items_person", table_name="memory_items")
    op.drop_index(
        "ix_memory_items_open",
        table_name="memory_items",
        postgresql_where=sa.text("completed_at IS NULL AND NOT is_deleted"),
    )
    op.drop_index(
        "ix_memory_items_awaited",
        table_name="memory_items",
        postgresql_where=sa.text(
            "completed_at IS NULL AND NOT is_deleted AND kind IN ('commitment', 'question')"
        ),
    )
    op.drop_table("memory_items")
    op.drop_index(
        "uq_drafts_generating_thread_id",
        table_name="drafts",
        postgresql_where=sa.text("status = 'generating'"),
    )
    op.drop_index(op.f("ix_drafts_user_id"), table_name="drafts")
    op.drop_index(op.f("ix_drafts_thread_id"), table_name="drafts")
    op.drop_index("ix_drafts_status_user_id", table_name="drafts")
    op.drop_index(op.f("ix_drafts_source_message_id"), table_name="drafts")
    op.drop_index(op.f("ix_drafts_account_id"), table_name="drafts")
    op.drop_table("drafts")
    op.drop_index(
        op.f("ix_contacts_user_id_search_vector"), table_name="contacts", postgresql_using="gin"
    )
    op.drop_index(op.f("ix_contacts_user_id"), table_name="contacts")
    op.drop_index(op.f("ix_contacts_latest_message_id"), table_name="contacts")
    op.drop_index(op.f("ix_contacts_account_id"), table_name="contacts")
    op.drop_table("contacts")
    op.drop_index(op.f("ix_messages_user_id_sender_address"), table_name="messages")
    op.drop_index(
        op.f("ix_messages_user_id_search_vector"), table_name="messages", postgresql_using="gin"
    )
    op.drop_index(op.f("ix_messages_user_id_received_at_id"), table_name="messages")
    op.drop_index(
        op.f("ix_messages_user_id_participant_addresses"),
        table_name="messages",
        postgresql_using="gin",
    )
    op.drop_index(op.f("ix_messages_user_id"), table_name="messages")
    op.drop_index(op.f("ix_messages_thread_id"), table_name="messages")
    op.drop_index(
        "ix_messages_outgoing", table_name="messages", postgresql_where=sa.text("is_outgoing")
    )
    op.drop_index(
        "ix_messages_analysis_due_at",
        table_name="messages",
        postgresql_where=sa.text("analysis_due_at IS NOT NULL"),
    )
    op.drop_index(op.f("ix_messages_account_id"), table_name="messages")
    op.drop_table("messages")
    op.drop_index(op.f("ix_brief_matters_thread_id"), table_name="brief_matters")
    op.drop_index(op.f("ix_brief_matters_brief_id"), table_name="brief_matters")
    op.drop_table("brief_matters")
    op.drop_index(op.f("ix_threads_user_id"), table_name="threads")
    op.drop_index(
        "ix_threads_snoozed",
        table_name="threads",
        postgresql_where=sa.text("snoozed_until IS NOT NULL"),
    )
    op.drop_index(
        "ix_threads_home", table_name="threads", postgresql_where=sa.text("home_at IS NOT NULL")
    )
    op.drop_index(op.f("ix_threads_account_id"), table_name="threads")
    op.drop_table("threads")
    op.drop_index(
        op.f("ix_pending_downloads_account_id_sequence_number"), table_name="pending_downloads"
    )
    op.drop_table("pending_downloads")
    op.drop_index(op.f("ix_outbox_entries_send_at"), table_name="outbox_entries")
    op.drop_index(op.f("ix_outbox_entries_account_id"), table_name="outbox_entries")
    op.drop_table("outbox_entries")
    op.drop_table("oauth_grants")
    op.drop_index(op.f("ix_calendar_events_user_id_end"), table_name="calendar_events")
    op.drop_index(op.f("ix_calendar_events_account_id"), table_name="calendar_events")
    op.drop_table("calendar_events")
    op.drop_index(op.f("ix_user_sessions_user_id"), table_name="user_sessions")
    op.drop_table("user_sessions")
    op.drop_index(
        op.f("ix_time_saved_entries_user_id_occurred_at"),
        table_name="time_saved_entries",
        postgresql_include=["action_type", "minutes"],
    )
    op.drop_table("time_saved_entries")
    op.drop_index(op.f("ix_team_invitations_inviter_id"), table_name="team_invitations")
    op.drop_index(op.f("ix_team_invitations_email"), table_name="team_invitations")
    op.drop_table("team_invitations")
    op.drop_index(op.f("ix_subscriptions_user_id"), table_name="subscriptions")
    op.drop_index(op.f("ix_subscriptions_refresh_due_at"), table_name="subscriptions")
    op.drop_table("subscriptions")
    op.drop_index(op.f("ix_style_profiles_refresh_due_at"), table_name="style_profiles")
    op.drop_table("style_profiles")
    op.drop_index(op.f("ix_social_identities_user_id"), table_name="social_identities")
    op.drop_table("social_identities")
    op.drop_index(op.f("ix_sender_rules_user_id"), table_name="sender_rules")
    op.drop_table("sender_rules")
    op.drop_index(op.f("ix_mail_accounts_user_id"), table_name="mail_accounts")
    op.drop_table("mail_accounts")
    op.drop_index(op.f("ix_idempotency_records_created_at"), table_name="idempotency_records")
    op.drop_table("idempotency_records")
    op.drop_index(op.f("ix_draft_generations_user_id_created_at"), table_name="draft_generations")
    op.drop_table("draft_generations")
    op.drop_index(op.f("ix_briefs_user_id"), table_name="briefs")
    op.drop_index(
        "ix_briefs_summary_due_at",
        table_name="briefs",
        postgresql_where=sa.text("summary_due_at IS NOT NULL"),
    )
    op.drop_table("briefs")
    op.drop_index(op.f("ix_agent_settings_user_id"), table_name="agent_settings")
    op.drop_table("agent_settings")
    op.drop_index(op.f("ix_users_team_id"), table_name="users")
    op.drop_table("users")
    op.drop_table("teams")
    op.drop_table("sign_in_codes")
