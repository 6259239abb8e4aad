"""Indexes that only the console's searches and figures use."""

from sqlalchemy import Index, Text, literal_column

from longbed.domains.jobs.models import JOB_END_TIME, Job, JobPaymentStatus
from longbed.domains.quotes.models import Quote
from longbed.domains.users.models import User

# SQL literals, because a query uses an expression or partial index only when it repeats the index's text.
STOP_LABELS = literal_column("(((pickup ->> 'label') || ' | ') || (dropoff ->> 'label'))", Text)
IS_PAYMENT_FAILED = Job.payment_status.in_(
    literal_column(f"'{status}'") for status in (JobPaymentStatus.AUTHORIZATION_FAILED, JobPaymentStatus.PAYMENT_FAILED)
)


def define_trigram_index(table_name: str, column_name: str) -> Index:
    return Index(
        f"ix_{table_name}_{column_name}_trigrams",
        Job.metadata.tables[table_name].c[column_name],
        postgresql_using="gin",
        postgresql_ops={column_name: "gin_trgm_ops"},
    )


define_trigram_index(Job.__tablename__, "item_description")
define_trigram_index(User.__tablename__, "display_name")
define_trigram_index(User.__tablename__, "email")
define_trigram_index(User.__tablename__, "phone")
Quote.metadata.tables[Quote.__tablename__].append_constraint(
    Index(
        "ix_quotes_stop_labels_trigrams",
        STOP_LABELS.label("stop_labels"),
        postgresql_using="gin",
        postgresql_ops={"stop_labels": "gin_trgm_ops"},
    )
)
# The included columns let the daily figures read the index alone.
Index(
    "ix_jobs_end_time", JOB_END_TIME, postgresql_include=["delivered_at", "cancelled_at", "charge_cents", "tip_cents"]
)
Index("ix_jobs_payment_failed_created_at", Job.created_at, Job.id, postgresql_where=IS_PAYMENT_FAILED)
