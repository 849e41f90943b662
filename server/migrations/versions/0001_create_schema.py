"""Create the schema."""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects import postgresql

revision: str = "0001"
down_revision: str | None = None


def upgrade() -> None:
    op.create_table(
        "opt_outs",
        sa.Column("recipient_hash", sa.Text(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.PrimaryKeyConstraint("recipient_hash", name=op.f("pk_opt_outs")),
    )
    op.create_table(
        "outbound_messages",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("sequence_number", sa.BigInteger(), sa.Identity(always=False), nullable=False),
        sa.Column(
            "channel",
            sa.Enum("sms", "slack", "discord", name="channeltype", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column("handle", sa.Text(), nullable=False),
        sa.Column("recipient_hash", sa.Text(), nullable=False),
        sa.Column("text", sa.Text(), nullable=False),
        sa.Column("supersede_key", sa.Text(), nullable=True),
        sa.Column("reference_id", sa.Uuid(), nullable=True),
        sa.Column("bypasses_opt_out", sa.Boolean(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column(
            "status",
            sa.Enum(
                "pending",
                "sent",
                "failed",
                "dropped",
                name="deliverystatus",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column(
            "failure",
            sa.Enum(
                "opted_out",
                "unreachable",
                "country_not_supported",
                name="deliveryfailure",
                native_enum=False,
                length=32,
            ),
            nullable=True,
        ),
        sa.Column("attempt_count", sa.Integer(), nullable=False),
        sa.Column("next_attempt_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("provider_message_id", sa.Text(), nullable=True),
        sa.Column("failure_report_count", sa.Integer(), nullable=False),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_outbound_messages")),
    )
    op.create_index(
        op.f("ix_outbound_messages_created_at"),
        "outbound_messages",
        ["created_at"],
        unique=False,
        postgresql_where="handle <> ''",
    )
    op.create_index(
        op.f("ix_outbound_messages_provider_message_id"),
        "outbound_messages",
        ["provider_message_id"],
        unique=False,
    )
    op.create_index(
        op.f("ix_outbound_messages_recipient_hash"),
        "outbound_messages",
        ["recipient_hash"],
        unique=False,
        postgresql_where="status = 'pending'",
    )
    op.create_index(
        op.f("ix_outbound_messages_recipient_hash_sequence_number"),
        "outbound_messages",
        ["recipient_hash", "sequence_number"],
        unique=False,
    )
    op.create_index(
        op.f("ix_outbound_messages_reference_id"),
        "outbound_messages",
        ["reference_id"],
        unique=False,
    )
    op.create_table(
        "slack_installations",
        sa.Column("team_id", sa.Text(), nullable=False),
        sa.Column("encrypted_bot_token", sa.LargeBinary(), nullable=False),
        sa.Column("installed_at", sa.DateTime(timezone=True), nullable=False),
        sa.PrimaryKeyConstraint("team_id", name=op.f("pk_slack_installations")),
    )
    op.create_table(
        "users",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("display_name", sa.Text(), nullable=False),
        sa.Column("phone", sa.Text(), nullable=True),
        sa.Column("email", sa.Text(), nullable=True),
        sa.Column("photo_id", sa.Uuid(), nullable=True),
        sa.Column("default_profile_id", sa.Uuid(), nullable=True),
        sa.Column("holiday_region", sa.Text(), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("deletion_requested_at", sa.DateTime(timezone=True), nullable=True),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_users")),
        sa.UniqueConstraint("email", name=op.f("uq_users_email")),
        sa.UniqueConstraint("phone", name=op.f("uq_users_phone")),
        sa.UniqueConstraint("photo_id", name=op.f("uq_users_photo_id")),
    )
    op.create_table(
        "verification_codes",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("destination_hash", sa.Text(), nullable=False),
        sa.Column("code_hash", sa.Text(), nullable=False),
        sa.Column("attempt_count", sa.Integer(), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_verification_codes")),
    )
    op.create_index(
        op.f("ix_verification_codes_destination_hash"),
        "verification_codes",
        ["destination_hash"],
        unique=False,
    )
    op.create_table(
        "auth_sessions",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_auth_sessions_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_auth_sessions")),
    )
    op.create_index(op.f("ix_auth_sessions_user_id"), "auth_sessions", ["user_id"], unique=False)
    op.create_table(
        "blocks",
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("blocked_user_id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["blocked_user_id"],
            ["users.id"],
            name=op.f("fk_blocks_blocked_user_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_blocks_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("user_id", "blocked_user_id", name=op.f("pk_blocks")),
    )
    op.create_index(op.f("ix_blocks_blocked_user_id"), "blocks", ["blocked_user_id"], unique=False)
    op.create_table(
        "calendar_connections",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column(
            "provider",
            sa.Enum("google", "outlook", name="calendarprovidertype", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column("account_id", sa.Text(), nullable=False),
        sa.Column("account_label", sa.Text(), nullable=False),
        sa.Column("calendars", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column("included", sa.Boolean(), nullable=False),
        sa.Column("device_time_zone", sa.Text(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("encrypted_refresh_token", sa.LargeBinary(), nullable=False),
        sa.Column("encrypted_access_token", sa.LargeBinary(), nullable=False),
        sa.Column("access_token_expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("needs_reauth", sa.Boolean(), nullable=False),
        sa.Column("last_sync_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("synced_until", sa.DateTime(timezone=True), nullable=True),
        sa.Column("required_until", sa.DateTime(timezone=True), nullable=True),
        sa.Column(
            "sync_state",
            sa.Enum(
                "running", "succeeded", "failed", name="syncstate", native_enum=False, length=32
            ),
            nullable=True,
        ),
        sa.Column("sync_started_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("started_sync_number", sa.Integer(), nullable=False),
        sa.Column("stored_sync_number", sa.Integer(), nullable=False),
        sa.ForeignKeyConstraint(
            ["user_id"],
            ["users.id"],
            name=op.f("fk_calendar_connections_user_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_calendar_connections")),
        sa.UniqueConstraint(
            "provider",
            "account_id",
            "user_id",
            name=op.f("uq_calendar_connections_provider_account_id_user_id"),
        ),
    )
    op.create_index(
        op.f("ix_calendar_connections_user_id"), "calendar_connections", ["user_id"], unique=False
    )
    op.create_table(
        "channel_links",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column(
            "type",
            sa.Enum("sms", "slack", "discord", name="channeltype", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column("external_handle", sa.Text(), nullable=False),
        sa.Column("label", sa.Text(), nullable=False),
        sa.Column("connected_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_channel_links_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_channel_links")),
        sa.UniqueConstraint(
            "type", "external_handle", name=op.f("uq_channel_links_type_external_handle")
        ),
        sa.UniqueConstraint("user_id", "type", name=op.f("uq_channel_links_user_id_type")),
    )
    op.create_table(
        "goals",
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("month", sa.Date(), nullable=False),
        sa.Column(
            "metric",
            sa.Enum("count", "hours", name="goalmetric", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column("target", sa.Integer(), nullable=False),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_goals_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("user_id", "month", name=op.f("pk_goals")),
    )
    op.create_table(
        "oauth_attempts",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("purpose", sa.Text(), nullable=False),
        sa.Column("state_hash", sa.Text(), nullable=False),
        sa.Column("encrypted_code_verifier", sa.LargeBinary(), nullable=False),
        sa.Column("return_url", sa.Text(), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_oauth_attempts_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_oauth_attempts")),
        sa.UniqueConstraint("state_hash", name=op.f("uq_oauth_attempts_state_hash")),
    )
    op.create_index(op.f("ix_oauth_attempts_user_id"), "oauth_attempts", ["user_id"], unique=False)
    op.create_table(
        "profiles",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("time_zone", sa.Text(), nullable=False),
        sa.Column("windows", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column("min_notice_hours", sa.Integer(), nullable=False),
        sa.Column("buffer_minutes", sa.Integer(), nullable=False),
        sa.Column("max_per_day", sa.Integer(), nullable=False),
        sa.Column("skips_holidays", sa.Boolean(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_profiles_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_profiles")),
    )
    op.create_index(op.f("ix_profiles_user_id"), "profiles", ["user_id"], unique=False)
    op.create_table(
        "request_drafts",
        sa.Column(
            "channel",
            sa.Enum("sms", "slack", "discord", name="channeltype", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column("handle", sa.Text(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("parts", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column("updated_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_request_drafts_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("channel", "handle", name=op.f("pk_request_drafts")),
    )
    op.create_index(op.f("ix_request_drafts_user_id"), "request_drafts", ["user_id"], unique=False)
    op.create_table(
        "saved_contacts",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column(
            "channel",
            sa.Enum("sms", "slack", "discord", name="channeltype", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column("handle", sa.Text(), nullable=False),
        sa.Column("last_used_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_saved_contacts_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_saved_contacts")),
        sa.UniqueConstraint(
            "user_id", "channel", "handle", name=op.f("uq_saved_contacts_user_id_channel_handle")
        ),
    )
    op.create_index(op.f("ix_saved_contacts_handle"), "saved_contacts", ["handle"], unique=False)
    op.create_table(
        "busy_blocks",
        sa.Column("calendar_connection_id", sa.Uuid(), nullable=False),
        sa.Column("start", sa.DateTime(timezone=True), nullable=False),
        sa.Column("end", sa.DateTime(timezone=True), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.ForeignKeyConstraint(
            ["calendar_connection_id"],
            ["calendar_connections.id"],
            name=op.f("fk_busy_blocks_calendar_connection_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_busy_blocks_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("calendar_connection_id", "start", name=op.f("pk_busy_blocks")),
    )
    op.create_index(op.f("ix_busy_blocks_user_id"), "busy_blocks", ["user_id"], unique=False)
    op.create_table(
        "scheduling_requests",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("organizer_id", sa.Uuid(), nullable=True),
        sa.Column("profile_id", sa.Uuid(), nullable=True),
        sa.Column("title", sa.Text(), nullable=False),
        sa.Column("location", sa.Text(), nullable=True),
        sa.Column("note", sa.Text(), nullable=True),
        sa.Column("duration_minutes", sa.Integer(), nullable=False),
        sa.Column("range_start", sa.Date(), nullable=False),
        sa.Column("range_end", sa.Date(), nullable=False),
        sa.Column("time_zone", sa.Text(), nullable=False),
        sa.Column("earliest_start_time", sa.Time(), nullable=True),
        sa.Column("latest_start_time", sa.Time(), nullable=True),
        sa.Column("weekdays", sa.ARRAY(sa.SmallInteger()), nullable=True),
        sa.Column("is_any_time", sa.Boolean(), nullable=False),
        sa.Column("is_implied_filter_dropped", sa.Boolean(), nullable=False),
        sa.Column("ignores_usual_hours", sa.Boolean(), nullable=False),
        sa.Column(
            "source_channel",
            sa.Enum(
                "app", "sms", "slack", "discord", name="sourcechannel", native_enum=False, length=32
            ),
            nullable=False,
        ),
        sa.Column(
            "reply_channel",
            sa.Enum("sms", "slack", "discord", name="channeltype", native_enum=False, length=32),
            nullable=True,
        ),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column(
            "status",
            sa.Enum(
                "searching",
                "open",
                "scheduled",
                "expired",
                "cancelled",
                "failed",
                name="requeststatus",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column(
            "failure_reason",
            sa.Enum(
                "no_free_time", "timed_out", name="failurereason", native_enum=False, length=32
            ),
            nullable=True,
        ),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("ends_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("are_handles_erased", sa.Boolean(), nullable=False),
        sa.Column("search_id", sa.Uuid(), nullable=False),
        sa.Column("search_attempt_count", sa.Integer(), nullable=False),
        sa.Column("search_enqueued_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("searched_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("options_version", sa.Integer(), nullable=False),
        sa.Column("options_changed_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("is_tally_sent", sa.Boolean(), nullable=False),
        sa.Column("is_passed_notice_sent", sa.Boolean(), nullable=False),
        sa.Column("chosen_slot_id", sa.Uuid(), nullable=True),
        sa.Column("scheduled_start", sa.DateTime(timezone=True), nullable=True),
        sa.Column("scheduled_end", sa.DateTime(timezone=True), nullable=True),
        sa.Column("event_sequence", sa.Integer(), nullable=False),
        sa.ForeignKeyConstraint(
            ["organizer_id"],
            ["users.id"],
            name=op.f("fk_scheduling_requests_organizer_id"),
            ondelete="SET NULL",
        ),
        sa.ForeignKeyConstraint(
            ["profile_id"],
            ["profiles.id"],
            name=op.f("fk_scheduling_requests_profile_id"),
            ondelete="SET NULL",
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_scheduling_requests")),
    )
    op.create_index(
        op.f("ix_scheduling_requests_ends_at"),
        "scheduling_requests",
        ["ends_at"],
        unique=False,
        postgresql_where="NOT are_handles_erased",
    )
    op.create_index(
        op.f("ix_scheduling_requests_ends_at_id"),
        "scheduling_requests",
        ["ends_at", "id"],
        unique=False,
        postgresql_include=["status"],
    )
    op.create_index(
        op.f("ix_scheduling_requests_organizer_id"),
        "scheduling_requests",
        ["organizer_id"],
        unique=False,
    )
    op.create_index(
        op.f("ix_scheduling_requests_profile_id"),
        "scheduling_requests",
        ["profile_id"],
        unique=False,
    )
    op.create_index(
        op.f("ix_scheduling_requests_status_ends_at"),
        "scheduling_requests",
        ["status", "ends_at"],
        unique=False,
    )
    op.create_table(
        "candidate_slots",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("request_id", sa.Uuid(), nullable=False),
        sa.Column("start", sa.DateTime(timezone=True), nullable=False),
        sa.Column("end", sa.DateTime(timezone=True), nullable=False),
        sa.Column("option_number", sa.Integer(), nullable=False),
        sa.Column("rank", sa.Integer(), nullable=False),
        sa.Column("score", sa.Double(), nullable=False),
        sa.Column("states", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column("unavailable_ids_at_search", sa.ARRAY(sa.Uuid()), nullable=False),
        sa.Column("busy_ids_at_search", sa.ARRAY(sa.Uuid()), nullable=False),
        sa.ForeignKeyConstraint(
            ["request_id"],
            ["scheduling_requests.id"],
            name=op.f("fk_candidate_slots_request_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_candidate_slots")),
    )
    op.create_index(
        op.f("ix_candidate_slots_request_id"), "candidate_slots", ["request_id"], unique=False
    )
    op.create_table(
        "inbound_messages",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("sequence_number", sa.BigInteger(), sa.Identity(always=False), nullable=False),
        sa.Column(
            "channel",
            sa.Enum("sms", "slack", "discord", name="channeltype", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column("from_handle", sa.Text(), nullable=False),
        sa.Column("provider_message_id", sa.Text(), nullable=False),
        sa.Column("text", sa.Text(), nullable=False),
        sa.Column("received_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("handled_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("failed_attempt_count", sa.Integer(), nullable=False),
        sa.Column("parsed_request_id", sa.Uuid(), nullable=True),
        sa.Column("error", sa.Text(), nullable=True),
        sa.ForeignKeyConstraint(
            ["parsed_request_id"],
            ["scheduling_requests.id"],
            name=op.f("fk_inbound_messages_parsed_request_id"),
            ondelete="SET NULL",
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_inbound_messages")),
        sa.UniqueConstraint(
            "channel",
            "provider_message_id",
            name=op.f("uq_inbound_messages_channel_provider_message_id"),
        ),
    )
    op.create_index(
        op.f("ix_inbound_messages_channel_from_handle_received_at"),
        "inbound_messages",
        ["channel", "from_handle", "received_at"],
        unique=False,
    )
    op.create_index(
        op.f("ix_inbound_messages_parsed_request_id"),
        "inbound_messages",
        ["parsed_request_id"],
        unique=False,
    )
    op.create_index(
        op.f("ix_inbound_messages_received_at"), "inbound_messages", ["received_at"], unique=False
    )
    op.create_index(
        op.f("ix_inbound_messages_sequence_number"),
        "inbound_messages",
        ["sequence_number"],
        unique=False,
        postgresql_where="handled_at IS NULL",
    )
    op.create_table(
        "participants",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("request_id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=True),
        sa.Column("position", sa.Integer(), nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column(
            "channel",
            sa.Enum("sms", "slack", "discord", name="channeltype", native_enum=False, length=32),
            nullable=True,
        ),
        sa.Column("handle", sa.Text(), nullable=True),
        sa.Column("time_zone", sa.Text(), nullable=True),
        sa.Column("token", sa.Text(), nullable=False),
        sa.Column("letter", sa.Text(), nullable=False),
        sa.Column(
            "status",
            sa.Enum(
                "invited",
                "responded",
                "declined",
                name="participantstatus",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("attends", sa.Boolean(), nullable=False),
        sa.Column("has_dropped_out", sa.Boolean(), nullable=False),
        sa.Column(
            "calendar_state",
            sa.Enum(
                "connected",
                "not_connected",
                "not_checked",
                name="calendarstate",
                native_enum=False,
                length=32,
            ),
            nullable=True,
        ),
        sa.Column("invited_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("options_version", sa.Integer(), nullable=False),
        sa.Column("options_message_id", sa.Uuid(), nullable=True),
        sa.Column("is_reminded", sa.Boolean(), nullable=False),
        sa.ForeignKeyConstraint(
            ["options_message_id"],
            ["outbound_messages.id"],
            name=op.f("fk_participants_options_message_id"),
            ondelete="SET NULL",
        ),
        sa.ForeignKeyConstraint(
            ["request_id"],
            ["scheduling_requests.id"],
            name=op.f("fk_participants_request_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_participants_user_id"), ondelete="SET NULL"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_participants")),
        sa.UniqueConstraint(
            "request_id", "user_id", name=op.f("uq_participants_request_id_user_id")
        ),
        sa.UniqueConstraint("token", name=op.f("uq_participants_token")),
    )
    op.create_index(
        op.f("ix_participants_channel_handle"),
        "participants",
        ["channel", "handle"],
        unique=False,
        postgresql_where="user_id IS NULL AND handle IS NOT NULL",
    )
    op.create_index(
        op.f("ix_participants_options_message_id"),
        "participants",
        ["options_message_id"],
        unique=False,
    )
    op.create_index(
        op.f("ix_participants_user_id"),
        "participants",
        ["user_id"],
        unique=False,
        postgresql_include=["request_id", "position", "invited_at", "attends"],
    )
    op.create_table(
        "pending_questions",
        sa.Column(
            "channel",
            sa.Enum("sms", "slack", "discord", name="channeltype", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column("handle", sa.Text(), nullable=False),
        sa.Column("prompt", sa.Text(), nullable=False),
        sa.Column("deferred_text", sa.Text(), nullable=False),
        sa.Column("deferred_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("request_id", sa.Uuid(), nullable=True),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["request_id"],
            ["scheduling_requests.id"],
            name=op.f("fk_pending_questions_request_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("channel", "handle", name=op.f("pk_pending_questions")),
    )
    op.create_index(
        op.f("ix_pending_questions_request_id"), "pending_questions", ["request_id"], unique=False
    )
    op.create_table(
        "slot_responses",
        sa.Column("participant_id", sa.Uuid(), nullable=False),
        sa.Column("start", sa.DateTime(timezone=True), nullable=False),
        sa.Column("end", sa.DateTime(timezone=True), nullable=False),
        sa.Column("is_available", sa.Boolean(), nullable=False),
        sa.ForeignKeyConstraint(
            ["participant_id"],
            ["participants.id"],
            name=op.f("fk_slot_responses_participant_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("participant_id", "start", "end", name=op.f("pk_slot_responses")),
    )
