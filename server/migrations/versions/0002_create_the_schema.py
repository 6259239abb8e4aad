"""Create the schema."""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects import postgresql

revision = "0002"
down_revision = "0001"


def upgrade() -> None:
    op.create_table(
        "map_imports",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("imported_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("extract_name", sa.Text(), nullable=False),
        sa.Column("fingerprint", sa.Text(), nullable=False),
        sa.Column("duration_s", sa.Double(), nullable=False),
        sa.Column("statistics", postgresql.JSONB(), nullable=False),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_map_imports")),
    )
    op.create_table(
        "sign_in_codes",
        sa.Column("identifier_hash", sa.Text(), nullable=False),
        sa.Column("code_hash", sa.Text(), nullable=False),
        sa.Column("attempt_count", sa.Integer(), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.PrimaryKeyConstraint("identifier_hash", name=op.f("pk_sign_in_codes")),
    )
    op.create_table(
        "durable_tasks",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("arguments", postgresql.ARRAY(sa.Text()), nullable=False),
        sa.Column("attempt_count", sa.Integer(), nullable=False),
        sa.Column("next_attempt_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_durable_tasks")),
    )
    op.create_index(op.f("ix_durable_tasks_next_attempt_at"), "durable_tasks", ["next_attempt_at"], unique=False)
    op.create_table(
        "sms_outbox",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("phone", sa.Text(), nullable=False),
        sa.Column("body", sa.Text(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("sent_at", sa.DateTime(timezone=True), nullable=True),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_sms_outbox")),
    )
    op.create_table(
        "users",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("email", sa.Text(), nullable=True),
        sa.Column("phone", sa.Text(), nullable=True),
        sa.Column("display_name", sa.Text(), nullable=False),
        sa.Column(
            "roles",
            postgresql.ARRAY(sa.Enum("customer", "driver", "ops", name="role", native_enum=False, length=40)),
            nullable=False,
        ),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("deleted_at", sa.DateTime(timezone=True), nullable=True),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_users")),
    )
    op.create_index(
        "ix_users_display_name_trigrams",
        "users",
        ["display_name"],
        unique=False,
        postgresql_using="gin",
        postgresql_ops={"display_name": "gin_trgm_ops"},
    )
    op.create_index(
        "ix_users_email_trigrams",
        "users",
        ["email"],
        unique=False,
        postgresql_using="gin",
        postgresql_ops={"email": "gin_trgm_ops"},
    )
    op.create_index(
        "ix_users_phone_trigrams",
        "users",
        ["phone"],
        unique=False,
        postgresql_using="gin",
        postgresql_ops={"phone": "gin_trgm_ops"},
    )
    op.create_index("uq_users_email", "users", ["email"], unique=True, postgresql_where=sa.text("email IS NOT NULL"))
    op.create_index("uq_users_phone", "users", ["phone"], unique=True, postgresql_where=sa.text("phone IS NOT NULL"))
    op.create_table(
        "audit_entries",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("actor_id", sa.Uuid(), nullable=False),
        sa.Column("action", sa.Text(), nullable=False),
        sa.Column("target_type", sa.Text(), nullable=False),
        sa.Column("target_id", sa.Uuid(), nullable=False),
        sa.Column("reason", sa.Text(), nullable=True),
        sa.Column("details", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(["actor_id"], ["users.id"], name=op.f("fk_audit_entries_actor_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_audit_entries")),
    )
    op.create_index("ix_audit_entries_created_at", "audit_entries", ["created_at", "id"], unique=False)
    op.create_index(op.f("ix_audit_entries_target_id"), "audit_entries", ["target_id"], unique=False)
    op.create_table(
        "auth_sessions",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], name=op.f("fk_auth_sessions_user_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_auth_sessions")),
    )
    op.create_index(op.f("ix_auth_sessions_user_id"), "auth_sessions", ["user_id"], unique=False)
    op.create_table(
        "driver_presences",
        sa.Column("driver_id", sa.Uuid(), nullable=False),
        sa.Column("is_online", sa.Boolean(), nullable=False),
        sa.Column("auth_session_id", sa.Uuid(), nullable=False),
        sa.Column("lat", sa.Double(), nullable=False),
        sa.Column("lng", sa.Double(), nullable=False),
        sa.Column("heading", sa.Double(), nullable=True),
        sa.Column("recorded_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("last_seen_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(["driver_id"], ["users.id"], name=op.f("fk_driver_presences_driver_id")),
        sa.PrimaryKeyConstraint("driver_id", name=op.f("pk_driver_presences")),
    )
    op.create_table(
        "indexed_addresses",
        sa.Column("map_import_id", sa.Uuid(), nullable=False),
        sa.Column("street_id", sa.Integer(), nullable=False),
        sa.Column("number", sa.Integer(), nullable=False),
        sa.Column("row_index", sa.Integer(), nullable=False),
        sa.Column("house_number", sa.Text(), nullable=False),
        sa.Column("postcode", sa.Text(), nullable=True),
        sa.Column("lat", sa.Double(), nullable=False),
        sa.Column("lng", sa.Double(), nullable=False),
        sa.ForeignKeyConstraint(
            ["map_import_id"], ["map_imports.id"], name=op.f("fk_indexed_addresses_map_import_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("map_import_id", "street_id", "number", "row_index", name=op.f("pk_indexed_addresses")),
    )
    op.create_index(
        "ix_indexed_addresses_position",
        "indexed_addresses",
        [sa.literal_column("point(lng, lat)")],
        unique=False,
        postgresql_using="gist",
    )
    op.create_table(
        "intersections",
        sa.Column("map_import_id", sa.Uuid(), nullable=False),
        sa.Column("first_street_id", sa.Integer(), nullable=False),
        sa.Column("second_street_id", sa.Integer(), nullable=False),
        sa.Column("lat", sa.Double(), nullable=False),
        sa.Column("lng", sa.Double(), nullable=False),
        sa.ForeignKeyConstraint(
            ["map_import_id"], ["map_imports.id"], name=op.f("fk_intersections_map_import_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("map_import_id", "first_street_id", "second_street_id", name=op.f("pk_intersections")),
    )
    op.create_table(
        "payment_methods",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("gateway_reference", sa.Text(), nullable=False),
        sa.Column("brand", sa.Text(), nullable=False),
        sa.Column("last_four", sa.Text(), nullable=False),
        sa.Column("expiry_month", sa.Integer(), nullable=False),
        sa.Column("expiry_year", sa.Integer(), nullable=False),
        sa.Column("is_default", sa.Boolean(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("removed_at", sa.DateTime(timezone=True), nullable=True),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], name=op.f("fk_payment_methods_user_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_payment_methods")),
        sa.UniqueConstraint("user_id", "gateway_reference", name=op.f("uq_payment_methods_user_id_gateway_reference")),
    )
    op.create_table(
        "payout_accounts",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("driver_id", sa.Uuid(), nullable=False),
        sa.Column("gateway_reference", sa.Text(), nullable=False),
        sa.Column("bank_name", sa.Text(), nullable=False),
        sa.Column("last_four", sa.Text(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("replaced_at", sa.DateTime(timezone=True), nullable=True),
        sa.ForeignKeyConstraint(["driver_id"], ["users.id"], name=op.f("fk_payout_accounts_driver_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_payout_accounts")),
    )
    op.create_index(
        "uq_payout_accounts_current_driver_id",
        "payout_accounts",
        ["driver_id"],
        unique=True,
        postgresql_where=sa.text("replaced_at IS NULL"),
    )
    op.create_table(
        "saved_addresses",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("stop", postgresql.JSONB(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], name=op.f("fk_saved_addresses_user_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_saved_addresses")),
    )
    op.create_index(op.f("ix_saved_addresses_user_id"), "saved_addresses", ["user_id"], unique=False)
    op.create_table(
        "service_areas",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("polygon", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column("timezone", sa.Text(), nullable=False),
        sa.Column("is_active", sa.Boolean(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("map_import_id", sa.Uuid(), nullable=True),
        sa.Column("previous_map_import_id", sa.Uuid(), nullable=True),
        sa.Column("revision", sa.Uuid(), nullable=False),
        sa.ForeignKeyConstraint(["map_import_id"], ["map_imports.id"], name=op.f("fk_service_areas_map_import_id")),
        sa.ForeignKeyConstraint(
            ["previous_map_import_id"], ["map_imports.id"], name=op.f("fk_service_areas_previous_map_import_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_service_areas")),
        sa.UniqueConstraint("name", name=op.f("uq_service_areas_name")),
    )
    op.create_table(
        "driver_profiles",
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("service_area_id", sa.Uuid(), nullable=False),
        sa.Column(
            "status",
            sa.Enum(
                "submitted", "approved", "rejected", "suspended", name="driverstatus", native_enum=False, length=40
            ),
            nullable=False,
        ),
        sa.Column("status_reason", sa.Text(), nullable=True),
        sa.Column(
            "suspension_cause",
            sa.Enum("insurance", "ops", name="suspensioncause", native_enum=False, length=40),
            nullable=True,
        ),
        sa.Column("legal_name", sa.Text(), nullable=False),
        sa.Column("date_of_birth", sa.Date(), nullable=True),
        sa.Column("truck_make", sa.Text(), nullable=False),
        sa.Column("truck_model", sa.Text(), nullable=False),
        sa.Column("truck_year", sa.Integer(), nullable=False),
        sa.Column("plate", sa.Text(), nullable=False),
        sa.Column("truck_photo_id", sa.Uuid(), nullable=True),
        sa.Column("insurance_photo_id", sa.Uuid(), nullable=True),
        sa.Column("insurance_expires_on", sa.Date(), nullable=False),
        sa.Column("last_reminder_days", sa.Integer(), nullable=True),
        sa.Column("renewal_photo_id", sa.Uuid(), nullable=True),
        sa.Column("renewal_expires_on", sa.Date(), nullable=True),
        sa.Column("renewal_submitted_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("renewal_refusal_reason", sa.Text(), nullable=True),
        sa.Column(
            "background_check",
            sa.Enum("pending", "clear", "failed", name="backgroundcheck", native_enum=False, length=40),
            nullable=False,
        ),
        sa.Column("rating_average", sa.Numeric(precision=3, scale=2), nullable=True),
        sa.Column("rating_count", sa.Integer(), nullable=False),
        sa.Column("submitted_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["service_area_id"], ["service_areas.id"], name=op.f("fk_driver_profiles_service_area_id")
        ),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], name=op.f("fk_driver_profiles_user_id")),
        sa.PrimaryKeyConstraint("user_id", name=op.f("pk_driver_profiles")),
    )
    op.create_index(
        "ix_driver_profiles_status_submitted_at", "driver_profiles", ["status", "submitted_at", "user_id"], unique=False
    )
    op.create_table(
        "payouts",
        sa.Column("driver_id", sa.Uuid(), nullable=False),
        sa.Column("period_end", sa.Date(), nullable=False),
        sa.Column("amount_cents", sa.Integer(), nullable=False),
        sa.Column(
            "status",
            sa.Enum("pending", "sent", "failed", name="payoutstatus", native_enum=False, length=40),
            nullable=False,
        ),
        sa.Column("account_id", sa.Uuid(), nullable=True),
        sa.Column("attempt_id", sa.Uuid(), nullable=False),
        sa.Column("sent_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("retry_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("retry_count", sa.Integer(), nullable=False),
        sa.CheckConstraint("amount_cents > 0", name=op.f("ck_payouts_amount_is_positive")),
        sa.ForeignKeyConstraint(["account_id"], ["payout_accounts.id"], name=op.f("fk_payouts_account_id")),
        sa.ForeignKeyConstraint(["driver_id"], ["users.id"], name=op.f("fk_payouts_driver_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_payouts")),
        sa.UniqueConstraint("driver_id", "period_end", name=op.f("uq_payouts_driver_id_period_end")),
    )
    op.create_index("ix_payouts_created_at", "payouts", ["created_at", "id"], unique=False)
    op.create_index(
        "ix_payouts_retry_at", "payouts", ["retry_at"], unique=False, postgresql_where=sa.text("retry_at IS NOT NULL")
    )
    op.create_index("ix_payouts_status_created_at", "payouts", ["status", "created_at", "id"], unique=False)
    op.create_table(
        "quotes",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("customer_id", sa.Uuid(), nullable=False),
        sa.Column("service_area_id", sa.Uuid(), nullable=False),
        sa.Column("timezone", sa.Text(), nullable=False),
        sa.Column("pickup", postgresql.JSONB(), nullable=False),
        sa.Column("dropoff", postgresql.JSONB(), nullable=False),
        sa.Column("distance_km", sa.Numeric(precision=6, scale=2), nullable=False),
        sa.Column("duration_min", sa.Integer(), nullable=False),
        sa.Column("polyline", sa.Text(), nullable=False),
        sa.Column(
            "size_tier",
            sa.Enum("small", "medium", "large", "extra_large", name="sizetier", native_enum=False, length=40),
            nullable=False,
        ),
        sa.Column("price_cents", sa.Integer(), nullable=False),
        sa.Column("breakdown", postgresql.JSONB(), nullable=False),
        sa.Column("scheduled_for", sa.DateTime(timezone=True), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(["customer_id"], ["users.id"], name=op.f("fk_quotes_customer_id")),
        sa.ForeignKeyConstraint(["service_area_id"], ["service_areas.id"], name=op.f("fk_quotes_service_area_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_quotes")),
    )
    op.create_index(op.f("ix_quotes_customer_id"), "quotes", ["customer_id"], unique=False)
    op.create_index(
        "ix_quotes_stop_labels_trigrams",
        "quotes",
        [sa.literal_column("(((pickup ->> 'label') || ' | ') || (dropoff ->> 'label'))").label("stop_labels")],
        unique=False,
        postgresql_using="gin",
        postgresql_ops={"stop_labels": "gin_trgm_ops"},
    )
    op.create_table(
        "jobs",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("quote_id", sa.Uuid(), nullable=False),
        sa.Column("customer_id", sa.Uuid(), nullable=False),
        sa.Column("driver_id", sa.Uuid(), nullable=True),
        sa.Column(
            "status",
            sa.Enum(
                "scheduled",
                "searching",
                "unmatched",
                "assigned",
                "en_route_pickup",
                "loaded",
                "delivered",
                "paid",
                "cancelled",
                name="jobstatus",
                native_enum=False,
                length=40,
            ),
            nullable=False,
        ),
        sa.Column("version", sa.Integer(), nullable=False),
        sa.Column("item_description", sa.Text(), nullable=False),
        sa.Column("note", sa.Text(), nullable=True),
        sa.Column("has_lifting_help", sa.Boolean(), nullable=False),
        sa.Column("fare_cents", sa.Integer(), nullable=False),
        sa.Column("driver_share_cents", sa.Integer(), nullable=False),
        sa.Column("tip_cents", sa.Integer(), nullable=False),
        sa.Column("charge_cents", sa.Integer(), nullable=True),
        sa.Column("refunded_cents", sa.Integer(), server_default="0", nullable=False),
        sa.Column("written_off_cents", sa.Integer(), server_default="0", nullable=False),
        sa.Column(
            "payment_status",
            sa.Enum(
                "authorized",
                "renewal_due",
                "authorization_failed",
                "capture_pending",
                "payment_failed",
                "captured",
                "not_charged",
                "written_off",
                name="jobpaymentstatus",
                native_enum=False,
                length=40,
            ),
            nullable=False,
        ),
        sa.Column("deadline_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("first_eta_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column(
            "cancellation_cause",
            sa.Enum(
                "customer",
                "no_driver",
                "payment",
                "cannot_pick_up",
                "ops",
                name="cancellationcause",
                native_enum=False,
                length=40,
            ),
            nullable=True,
        ),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("status_changed_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("assigned_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("loaded_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("delivered_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("cancelled_at", sa.DateTime(timezone=True), nullable=True),
        sa.ForeignKeyConstraint(["customer_id"], ["users.id"], name=op.f("fk_jobs_customer_id")),
        sa.ForeignKeyConstraint(["driver_id"], ["users.id"], name=op.f("fk_jobs_driver_id")),
        sa.ForeignKeyConstraint(["quote_id"], ["quotes.id"], name=op.f("fk_jobs_quote_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_jobs")),
        sa.UniqueConstraint("quote_id", name=op.f("uq_jobs_quote_id")),
    )
    op.create_index("ix_jobs_created_at", "jobs", ["created_at", "id"], unique=False)
    op.create_index("ix_jobs_customer_id_created_at", "jobs", ["customer_id", "created_at", "id"], unique=False)
    op.create_index("ix_jobs_driver_id_created_at", "jobs", ["driver_id", "created_at", "id"], unique=False)
    op.create_index(
        "ix_jobs_end_time",
        "jobs",
        [sa.literal_column("coalesce(delivered_at, cancelled_at)")],
        unique=False,
        postgresql_include=["delivered_at", "cancelled_at", "charge_cents", "tip_cents"],
    )
    op.create_index(
        "ix_jobs_item_description_trigrams",
        "jobs",
        ["item_description"],
        unique=False,
        postgresql_using="gin",
        postgresql_ops={"item_description": "gin_trgm_ops"},
    )
    op.create_index(
        "ix_jobs_open_customer_id",
        "jobs",
        ["customer_id"],
        unique=False,
        postgresql_where=sa.text(
            "status IN ('assigned', 'en_route_pickup', 'loaded', 'scheduled', 'searching', 'unmatched')"
        ),
    )
    op.create_index(
        "ix_jobs_payment_failed_created_at",
        "jobs",
        ["created_at", "id"],
        unique=False,
        postgresql_where=sa.text("payment_status IN ('authorization_failed', 'payment_failed')"),
    )
    op.create_index("ix_jobs_status_created_at", "jobs", ["status", "created_at", "id"], unique=False)
    op.create_index(
        "uq_jobs_active_driver_id",
        "jobs",
        ["driver_id"],
        unique=True,
        postgresql_where=sa.text("status IN ('assigned', 'en_route_pickup', 'loaded')"),
    )
    op.create_table(
        "job_events",
        sa.Column("id", sa.BigInteger(), nullable=False),
        sa.Column("job_id", sa.Uuid(), nullable=False),
        sa.Column(
            "action",
            sa.Enum(
                "book",
                "start_search",
                "time_out_search",
                "keep_waiting",
                "accept",
                "depart",
                "withdraw",
                "replace_driver",
                "start",
                "complete",
                "capture",
                "cancel",
                "ops_complete",
                "ops_cancel",
                "late_step",
                name="jobaction",
                native_enum=False,
                length=40,
            ),
            nullable=False,
        ),
        sa.Column(
            "from_status",
            sa.Enum(
                "scheduled",
                "searching",
                "unmatched",
                "assigned",
                "en_route_pickup",
                "loaded",
                "delivered",
                "paid",
                "cancelled",
                name="jobstatus",
                native_enum=False,
                length=40,
            ),
            nullable=True,
        ),
        sa.Column(
            "to_status",
            sa.Enum(
                "scheduled",
                "searching",
                "unmatched",
                "assigned",
                "en_route_pickup",
                "loaded",
                "delivered",
                "paid",
                "cancelled",
                name="jobstatus",
                native_enum=False,
                length=40,
            ),
            nullable=False,
        ),
        sa.Column("actor_id", sa.Uuid(), nullable=True),
        sa.Column("reason", sa.Text(), nullable=True),
        sa.Column("distance_from_stop_m", sa.Integer(), nullable=True),
        sa.Column("device_time", sa.DateTime(timezone=True), nullable=True),
        sa.Column("support_thread_id", sa.Uuid(), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(["actor_id"], ["users.id"], name=op.f("fk_job_events_actor_id")),
        sa.ForeignKeyConstraint(["job_id"], ["jobs.id"], name=op.f("fk_job_events_job_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_job_events")),
    )
    op.create_index(op.f("ix_job_events_job_id"), "job_events", ["job_id"], unique=False)
    op.create_table(
        "job_progress",
        sa.Column("job_id", sa.Uuid(), nullable=False),
        sa.Column("stop_lat", sa.Double(), nullable=False),
        sa.Column("stop_lng", sa.Double(), nullable=False),
        sa.Column("arrived_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("is_arrival_notified", sa.Boolean(), nullable=False),
        sa.Column("eta_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("polyline", sa.Text(), nullable=True),
        sa.Column("eta_computed_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(["job_id"], ["jobs.id"], name=op.f("fk_job_progress_job_id")),
        sa.PrimaryKeyConstraint("job_id", name=op.f("pk_job_progress")),
    )
    op.create_table(
        "ledger_entries",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("driver_id", sa.Uuid(), nullable=False),
        sa.Column("job_id", sa.Uuid(), nullable=False),
        sa.Column(
            "kind",
            sa.Enum(
                "fare_share", "tip", "cancellation_share", "adjustment", name="ledgerkind", native_enum=False, length=40
            ),
            nullable=False,
        ),
        sa.Column("amount_cents", sa.Integer(), nullable=False),
        sa.Column("reason", sa.Text(), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("payout_id", sa.Uuid(), nullable=True),
        sa.ForeignKeyConstraint(["driver_id"], ["users.id"], name=op.f("fk_ledger_entries_driver_id")),
        sa.ForeignKeyConstraint(["job_id"], ["jobs.id"], name=op.f("fk_ledger_entries_job_id")),
        sa.ForeignKeyConstraint(["payout_id"], ["payouts.id"], name=op.f("fk_ledger_entries_payout_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_ledger_entries")),
    )
    op.create_index(
        "ix_ledger_entries_driver_id_created_at", "ledger_entries", ["driver_id", "created_at", "id"], unique=False
    )
    op.create_index(op.f("ix_ledger_entries_job_id"), "ledger_entries", ["job_id"], unique=False)
    op.create_index(op.f("ix_ledger_entries_payout_id"), "ledger_entries", ["payout_id"], unique=False)
    op.create_index(
        "ix_ledger_entries_unclaimed_driver_id",
        "ledger_entries",
        ["driver_id"],
        unique=False,
        postgresql_where=sa.text("payout_id IS NULL"),
    )
    op.create_index(
        "uq_ledger_entries_job_id_kind",
        "ledger_entries",
        ["job_id", "kind"],
        unique=True,
        postgresql_where=sa.text("kind != 'adjustment'"),
    )
    op.create_table(
        "location_pings",
        sa.Column("id", sa.BigInteger(), nullable=False),
        sa.Column("job_id", sa.Uuid(), nullable=False),
        sa.Column("driver_id", sa.Uuid(), nullable=False),
        sa.Column("lat", sa.Double(), nullable=False),
        sa.Column("lng", sa.Double(), nullable=False),
        sa.Column("heading", sa.Double(), nullable=True),
        sa.Column("recorded_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(["driver_id"], ["users.id"], name=op.f("fk_location_pings_driver_id")),
        sa.ForeignKeyConstraint(["job_id"], ["jobs.id"], name=op.f("fk_location_pings_job_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_location_pings")),
    )
    op.create_index(op.f("ix_location_pings_driver_id"), "location_pings", ["driver_id"], unique=False)
    op.create_index(
        "ix_location_pings_recorded_at", "location_pings", ["recorded_at"], unique=False, postgresql_using="brin"
    )
    op.create_index("uq_location_pings_job_id_recorded_at", "location_pings", ["job_id", "recorded_at"], unique=True)
    op.create_table(
        "offers",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("job_id", sa.Uuid(), nullable=False),
        sa.Column("driver_id", sa.Uuid(), nullable=False),
        sa.Column(
            "status",
            sa.Enum(
                "pending",
                "accepted",
                "declined",
                "expired",
                "cancelled",
                name="offerstatus",
                native_enum=False,
                length=40,
            ),
            nullable=False,
        ),
        sa.Column("pickup_distance_m", sa.Integer(), nullable=False),
        sa.Column("sent_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("closed_at", sa.DateTime(timezone=True), nullable=True),
        sa.ForeignKeyConstraint(["driver_id"], ["users.id"], name=op.f("fk_offers_driver_id")),
        sa.ForeignKeyConstraint(["job_id"], ["jobs.id"], name=op.f("fk_offers_job_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_offers")),
    )
    op.create_index(op.f("ix_offers_driver_id"), "offers", ["driver_id"], unique=False)
    op.create_index(op.f("ix_offers_job_id"), "offers", ["job_id"], unique=False)
    op.create_index(
        "uq_offers_pending_driver_id",
        "offers",
        ["driver_id"],
        unique=True,
        postgresql_where=sa.text("status = 'pending'"),
    )
    op.create_index(
        "uq_offers_pending_job_id", "offers", ["job_id"], unique=True, postgresql_where=sa.text("status = 'pending'")
    )
    op.create_table(
        "payments",
        sa.Column("quote_id", sa.Uuid(), nullable=False),
        sa.Column("job_id", sa.Uuid(), nullable=True),
        sa.Column("method_id", sa.Uuid(), nullable=False),
        sa.Column(
            "purpose", sa.Enum("charge", "tip", name="paymentpurpose", native_enum=False, length=40), nullable=False
        ),
        sa.Column(
            "status",
            sa.Enum(
                "authorizing",
                "authorized",
                "declined",
                "capturing",
                "captured",
                "voiding",
                "voided",
                name="paymentstatus",
                native_enum=False,
                length=40,
            ),
            nullable=False,
        ),
        sa.Column("amount_cents", sa.Integer(), nullable=False),
        sa.Column("capture_cents", sa.Integer(), nullable=False),
        sa.Column("authorization_reference", sa.Text(), nullable=True),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column(
            "decline_reason",
            sa.Enum(
                "declined",
                "insufficient_funds",
                "invalid_token",
                "invalid_account",
                "authorization_closed",
                "amount_too_large",
                name="declinereason",
                native_enum=False,
                length=40,
            ),
            nullable=True,
        ),
        sa.Column("captured_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("retry_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("retry_count", sa.Integer(), nullable=False),
        sa.CheckConstraint(
            "capture_cents BETWEEN 0 AND amount_cents", name=op.f("ck_payments_capture_within_authorization")
        ),
        sa.ForeignKeyConstraint(["job_id"], ["jobs.id"], name=op.f("fk_payments_job_id")),
        sa.ForeignKeyConstraint(["method_id"], ["payment_methods.id"], name=op.f("fk_payments_method_id")),
        sa.ForeignKeyConstraint(["quote_id"], ["quotes.id"], name=op.f("fk_payments_quote_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_payments")),
    )
    op.create_index(op.f("ix_payments_job_id"), "payments", ["job_id"], unique=False)
    op.create_index(op.f("ix_payments_method_id"), "payments", ["method_id"], unique=False)
    op.create_index(op.f("ix_payments_quote_id"), "payments", ["quote_id"], unique=False)
    op.create_index(
        "ix_payments_retry_at", "payments", ["retry_at"], unique=False, postgresql_where=sa.text("retry_at IS NOT NULL")
    )
    op.create_index(
        "uq_payments_open_quote_id_purpose",
        "payments",
        ["quote_id", "purpose"],
        unique=True,
        postgresql_where=sa.text("status IN ('authorizing', 'authorized', 'capturing')"),
    )
    op.create_table(
        "photos",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("owner_id", sa.Uuid(), nullable=False),
        sa.Column(
            "purpose",
            sa.Enum(
                "item",
                "pickup",
                "delivery",
                "truck",
                "insurance",
                "message",
                name="photopurpose",
                native_enum=False,
                length=40,
            ),
            nullable=False,
        ),
        sa.Column("job_id", sa.Uuid(), nullable=True),
        sa.Column("attached_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("taken_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("lat", sa.Double(), nullable=True),
        sa.Column("lng", sa.Double(), nullable=True),
        sa.Column("distance_from_stop_m", sa.Integer(), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(["job_id"], ["jobs.id"], name=op.f("fk_photos_job_id")),
        sa.ForeignKeyConstraint(["owner_id"], ["users.id"], name=op.f("fk_photos_owner_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_photos")),
    )
    op.create_index(op.f("ix_photos_attached_at"), "photos", ["attached_at"], unique=False)
    op.create_index(op.f("ix_photos_job_id"), "photos", ["job_id"], unique=False)
    op.create_index(op.f("ix_photos_owner_id"), "photos", ["owner_id"], unique=False)
    op.create_table(
        "ratings",
        sa.Column("job_id", sa.Uuid(), nullable=False),
        sa.Column("driver_id", sa.Uuid(), nullable=False),
        sa.Column("stars", sa.Integer(), nullable=False),
        sa.Column("comment", sa.Text(), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.CheckConstraint("stars BETWEEN 1 AND 5", name=op.f("ck_ratings_stars_in_range")),
        sa.ForeignKeyConstraint(["driver_id"], ["users.id"], name=op.f("fk_ratings_driver_id")),
        sa.ForeignKeyConstraint(["job_id"], ["jobs.id"], name=op.f("fk_ratings_job_id")),
        sa.PrimaryKeyConstraint("job_id", name=op.f("pk_ratings")),
    )
    op.create_index(op.f("ix_ratings_driver_id"), "ratings", ["driver_id"], unique=False)
    op.create_table(
        "threads",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("job_id", sa.Uuid(), nullable=True),
        sa.Column("driver_id", sa.Uuid(), nullable=True),
        sa.Column(
            "topic",
            sa.Enum(
                "general",
                "payment",
                "driving",
                "damage",
                "passenger",
                "cannot_pick_up",
                "late_step",
                name="supporttopic",
                native_enum=False,
                length=40,
            ),
            nullable=True,
        ),
        sa.Column(
            "status",
            sa.Enum("waiting", "answered", "closed", name="threadstatus", native_enum=False, length=40),
            nullable=True,
        ),
        sa.Column("assignee_id", sa.Uuid(), nullable=True),
        sa.Column("last_message_preview", sa.Text(), nullable=False),
        sa.Column("last_message_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("status_changed_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(["assignee_id"], ["users.id"], name=op.f("fk_threads_assignee_id")),
        sa.ForeignKeyConstraint(["driver_id"], ["users.id"], name=op.f("fk_threads_driver_id")),
        sa.ForeignKeyConstraint(["job_id"], ["jobs.id"], name=op.f("fk_threads_job_id")),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], name=op.f("fk_threads_user_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_threads")),
    )
    op.create_index(op.f("ix_threads_assignee_id"), "threads", ["assignee_id"], unique=False)
    op.create_index(op.f("ix_threads_driver_id"), "threads", ["driver_id"], unique=False)
    op.create_index(
        "ix_threads_status_status_changed_at", "threads", ["status", "status_changed_at", "id"], unique=False
    )
    op.create_index("ix_threads_user_id_last_message_at", "threads", ["user_id", "last_message_at", "id"], unique=False)
    op.create_index("uq_threads_job_id_driver_id", "threads", ["job_id", "driver_id"], unique=True)
    op.create_table(
        "tracking_links",
        sa.Column("job_id", sa.Uuid(), nullable=False),
        sa.Column("token", sa.Text(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(["job_id"], ["jobs.id"], name=op.f("fk_tracking_links_job_id")),
        sa.PrimaryKeyConstraint("job_id", name=op.f("pk_tracking_links")),
        sa.UniqueConstraint("token", name=op.f("uq_tracking_links_token")),
    )
    op.create_table(
        "messages",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("thread_id", sa.Uuid(), nullable=False),
        sa.Column("sender_id", sa.Uuid(), nullable=False),
        sa.Column("recipient_id", sa.Uuid(), nullable=True),
        sa.Column("body", sa.Text(), nullable=False),
        sa.Column("photo_ids", postgresql.ARRAY(sa.Uuid()), nullable=False),
        sa.Column("sent_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("read_at", sa.DateTime(timezone=True), nullable=True),
        sa.ForeignKeyConstraint(["recipient_id"], ["users.id"], name=op.f("fk_messages_recipient_id")),
        sa.ForeignKeyConstraint(["sender_id"], ["users.id"], name=op.f("fk_messages_sender_id")),
        sa.ForeignKeyConstraint(["thread_id"], ["threads.id"], name=op.f("fk_messages_thread_id"), ondelete="CASCADE"),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_messages")),
    )
    op.create_index(op.f("ix_messages_sender_id"), "messages", ["sender_id"], unique=False)
    op.create_index("ix_messages_thread_id_sent_at", "messages", ["thread_id", "sent_at", "id"], unique=False)
    op.create_index(
        "ix_messages_unread_recipient_id",
        "messages",
        ["recipient_id"],
        unique=False,
        postgresql_where=sa.text("read_at IS NULL"),
    )
    op.create_table(
        "refunds",
        sa.Column("request_id", sa.Uuid(), nullable=False),
        sa.Column("job_id", sa.Uuid(), nullable=False),
        sa.Column("payment_id", sa.Uuid(), nullable=False),
        sa.Column(
            "status",
            sa.Enum("pending", "succeeded", "failed", name="refundstatus", native_enum=False, length=40),
            nullable=False,
        ),
        sa.Column("amount_cents", sa.Integer(), nullable=False),
        sa.Column("reason", sa.Text(), nullable=False),
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("retry_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("retry_count", sa.Integer(), nullable=False),
        sa.CheckConstraint("amount_cents > 0", name=op.f("ck_refunds_amount_is_positive")),
        sa.ForeignKeyConstraint(["job_id"], ["jobs.id"], name=op.f("fk_refunds_job_id")),
        sa.ForeignKeyConstraint(["payment_id"], ["payments.id"], name=op.f("fk_refunds_payment_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_refunds")),
        sa.UniqueConstraint("request_id", "payment_id", name=op.f("uq_refunds_request_id_payment_id")),
    )
    op.create_index(op.f("ix_refunds_job_id"), "refunds", ["job_id"], unique=False)
    op.create_index(
        "ix_refunds_retry_at", "refunds", ["retry_at"], unique=False, postgresql_where=sa.text("retry_at IS NOT NULL")
    )


def downgrade() -> None:
    op.drop_index("ix_refunds_retry_at", table_name="refunds", postgresql_where=sa.text("retry_at IS NOT NULL"))
    op.drop_index(op.f("ix_refunds_job_id"), table_name="refunds")
    op.drop_table("refunds")
    op.drop_index("ix_messages_unread_recipient_id", table_name="messages", postgresql_where=sa.text("read_at IS NULL"))
    op.drop_index("ix_messages_thread_id_sent_at", table_name="messages")
    op.drop_index(op.f("ix_messages_sender_id"), table_name="messages")
    op.drop_table("messages")
    op.drop_table("tracking_links")
    op.drop_index("uq_threads_job_id_driver_id", table_name="threads")
    op.drop_index("ix_threads_user_id_last_message_at", table_name="threads")
    op.drop_index("ix_threads_status_status_changed_at", table_name="threads")
    op.drop_index(op.f("ix_threads_driver_id"), table_name="threads")
    op.drop_index(op.f("ix_threads_assignee_id"), table_name="threads")
    op.drop_table("threads")
    op.drop_index(op.f("ix_ratings_driver_id"), table_name="ratings")
    op.drop_table("ratings")
    op.drop_index(op.f("ix_photos_owner_id"), table_name="photos")
    op.drop_index(op.f("ix_photos_job_id"), table_name="photos")
    op.drop_index(op.f("ix_photos_attached_at"), table_name="photos")
    op.drop_table("photos")
    op.drop_index(
        "uq_payments_open_quote_id_purpose",
        table_name="payments",
        postgresql_where=sa.text("status IN ('authorizing', 'authorized', 'capturing')"),
    )
    op.drop_index("ix_payments_retry_at", table_name="payments", postgresql_where=sa.text("retry_at IS NOT NULL"))
    op.drop_index(op.f("ix_payments_quote_id"), table_name="payments")
    op.drop_index(op.f("ix_payments_method_id"), table_name="payments")
    op.drop_index(op.f("ix_payments_job_id"), table_name="payments")
    op.drop_table("payments")
    op.drop_index("uq_offers_pending_job_id", table_name="offers", postgresql_where=sa.text("status = 'pending'"))
    op.drop_index("uq_offers_pending_driver_id", table_name="offers", postgresql_where=sa.text("status = 'pending'"))
    op.drop_index(op.f("ix_offers_job_id"), table_name="offers")
    op.drop_index(op.f("ix_offers_driver_id"), table_name="offers")
    op.drop_table("offers")
    op.drop_index("uq_location_pings_job_id_recorded_at", table_name="location_pings")
    op.drop_index("ix_location_pings_recorded_at", table_name="location_pings", postgresql_using="brin")
    op.drop_index(op.f("ix_location_pings_driver_id"), table_name="location_pings")
    op.drop_table("location_pings")
    op.drop_index(
        "uq_ledger_entries_job_id_kind", table_name="ledger_entries", postgresql_where=sa.text("kind != 'adjustment'")
    )
    op.drop_index(
        "ix_ledger_entries_unclaimed_driver_id",
        table_name="ledger_entries",
        postgresql_where=sa.text("payout_id IS NULL"),
    )
    op.drop_index(op.f("ix_ledger_entries_payout_id"), table_name="ledger_entries")
    op.drop_index(op.f("ix_ledger_entries_job_id"), table_name="ledger_entries")
    op.drop_index("ix_ledger_entries_driver_id_created_at", table_name="ledger_entries")
    op.drop_table("ledger_entries")
    op.drop_table("job_progress")
    op.drop_index(op.f("ix_job_events_job_id"), table_name="job_events")
    op.drop_table("job_events")
    op.drop_index(
        "uq_jobs_active_driver_id",
        table_name="jobs",
        postgresql_where=sa.text("status IN ('assigned', 'en_route_pickup', 'loaded')"),
    )
    op.drop_index("ix_jobs_status_created_at", table_name="jobs")
    op.drop_index(
        "ix_jobs_payment_failed_created_at",
        table_name="jobs",
        postgresql_where=sa.text("payment_status IN ('authorization_failed', 'payment_failed')"),
    )
    op.drop_index(
        "ix_jobs_open_customer_id",
        table_name="jobs",
        postgresql_where=sa.text(
            "status IN ('assigned', 'en_route_pickup', 'loaded', 'scheduled', 'searching', 'unmatched')"
        ),
    )
    op.drop_index(
        "ix_jobs_item_description_trigrams",
        table_name="jobs",
        postgresql_using="gin",
        postgresql_ops={"item_description": "gin_trgm_ops"},
    )
    op.drop_index("ix_jobs_end_time", table_name="jobs")
    op.drop_index("ix_jobs_driver_id_created_at", table_name="jobs")
    op.drop_index("ix_jobs_customer_id_created_at", table_name="jobs")
    op.drop_index("ix_jobs_created_at", table_name="jobs")
    op.drop_table("jobs")
    op.drop_index(
        "ix_quotes_stop_labels_trigrams",
        table_name="quotes",
        postgresql_using="gin",
        postgresql_ops={"stop_labels": "gin_trgm_ops"},
    )
    op.drop_index(op.f("ix_quotes_customer_id"), table_name="quotes")
    op.drop_table("quotes")
    op.drop_index("ix_payouts_status_created_at", table_name="payouts")
    op.drop_index("ix_payouts_retry_at", table_name="payouts", postgresql_where=sa.text("retry_at IS NOT NULL"))
    op.drop_index("ix_payouts_created_at", table_name="payouts")
    op.drop_table("payouts")
    op.drop_index("ix_driver_profiles_status_submitted_at", table_name="driver_profiles")
    op.drop_table("driver_profiles")
    op.drop_table("service_areas")
    op.drop_index(op.f("ix_saved_addresses_user_id"), table_name="saved_addresses")
    op.drop_table("saved_addresses")
    op.drop_index(
        "uq_payout_accounts_current_driver_id",
        table_name="payout_accounts",
        postgresql_where=sa.text("replaced_at IS NULL"),
    )
    op.drop_table("payout_accounts")
    op.drop_table("payment_methods")
    op.drop_table("intersections")
    op.drop_index("ix_indexed_addresses_position", table_name="indexed_addresses", postgresql_using="gist")
    op.drop_table("indexed_addresses")
    op.drop_table("driver_presences")
    op.drop_index(op.f("ix_auth_sessions_user_id"), table_name="auth_sessions")
    op.drop_table("auth_sessions")
    op.drop_index(op.f("ix_audit_entries_target_id"), table_name="audit_entries")
    op.drop_index("ix_audit_entries_created_at", table_name="audit_entries")
    op.drop_table("audit_entries")
    op.drop_index("uq_users_phone", table_name="users", postgresql_where=sa.text("phone IS NOT NULL"))
    op.drop_index("uq_users_email", table_name="users", postgresql_where=sa.text("email IS NOT NULL"))
    op.drop_index(
        "ix_users_phone_trigrams", table_name="users", postgresql_using="gin", postgresql_ops={"phone": "gin_trgm_ops"}
    )
    op.drop_index(
        "ix_users_email_trigrams", table_name="users", postgresql_using="gin", postgresql_ops={"email": "gin_trgm_ops"}
    )
    op.drop_index(
        "ix_users_display_name_trigrams",
        table_name="users",
        postgresql_using="gin",
        postgresql_ops={"display_name": "gin_trgm_ops"},
    )
    op.drop_table("users")
    op.drop_table("sms_outbox")
    op.drop_index(op.f("ix_durable_tasks_next_attempt_at"), table_name="durable_tasks")
    op.drop_table("durable_tasks")
    op.drop_table("sign_in_codes")
    op.drop_table("map_imports")
