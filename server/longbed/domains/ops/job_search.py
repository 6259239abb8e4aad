import re
from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import ColumnElement, literal, select, tuple_, union
from sqlalchemy.ext.asyncio import AsyncSession

from longbed.core.clock import get_day_start
from longbed.core.pagination import decode_cursor, encode_cursor
from longbed.core.schemas import Page
from longbed.domains.jobs.models import Job, match_statuses
from longbed.domains.jobs.states import ACTIVE_STATUSES, COMPLETED_STATUSES, JobStatus
from longbed.domains.jobs.views import build_job_summary
from longbed.domains.matching.parties import match_current_party
from longbed.domains.ops.local_days import get_day_end, get_ops_timezone
from longbed.domains.ops.models import IS_PAYMENT_FAILED, STOP_LABELS
from longbed.domains.ops.people import (
    list_matching_user_ids,
    list_person_matches,
    load_people,
    match_any_id,
    match_substring,
)
from longbed.domains.ops.schemas import OpsJobFilter, OpsJobQuery, OpsJobSummary, Person, SearchResults
from longbed.domains.quotes.models import Quote

SEARCH_RESULT_LIMIT = 5
ID_PREFIX_PATTERN = re.compile(r"[0-9a-f]{4,32}")
NEWEST_FIRST = (Job.created_at.desc(), Job.id.desc())

STATUS_FILTERS: dict[OpsJobFilter, ColumnElement[bool]] = {
    OpsJobFilter.SCHEDULED: match_statuses(frozenset({JobStatus.SCHEDULED})),
    OpsJobFilter.SEARCHING: match_statuses(frozenset({JobStatus.SEARCHING})),
    OpsJobFilter.UNMATCHED: match_statuses(frozenset({JobStatus.UNMATCHED})),
    OpsJobFilter.ACTIVE: match_statuses(ACTIVE_STATUSES),
    OpsJobFilter.COMPLETED: match_statuses(COMPLETED_STATUSES),
    OpsJobFilter.CANCELLED: match_statuses(frozenset({JobStatus.CANCELLED})),
    OpsJobFilter.PAYMENT_FAILED: IS_PAYMENT_FAILED,
}


def build_ops_job_summary(job: Job, people: dict[UUID | None, Person]) -> OpsJobSummary:
    return OpsJobSummary(
        **dict(build_job_summary(job)), customer=people[job.customer_id], driver=people.get(job.driver_id)
    )


async def build_ops_job_summaries(session: AsyncSession, jobs: Sequence[Job]) -> list[OpsJobSummary]:
    people = await load_people(session, (user_id for job in jobs for user_id in (job.customer_id, job.driver_id)))
    return [build_ops_job_summary(job, people) for job in jobs]


async def list_filter_conditions(session: AsyncSession, query: OpsJobQuery) -> list[ColumnElement[bool]]:
    conditions = []
    if query.status is not None:
        conditions.append(STATUS_FILTERS[query.status])
    if query.size_tier is not None:
        conditions.append(Job.quote.has(Quote.size_tier == query.size_tier))
    if query.person_id is not None:
        conditions.append(match_current_party(query.person_id))
    if query.booked_from is not None:
        conditions.append(Job.created_at >= get_day_start(query.booked_from, await get_ops_timezone(session)))
    if query.booked_to is not None:
        conditions.append(Job.created_at <= get_day_end(query.booked_to, await get_ops_timezone(session)))
    if query.cursor is not None:
        conditions.append(tuple_(Job.created_at, Job.id) < tuple_(*map(literal, decode_cursor(query.cursor))))
    return conditions


def build_text_matches(text: str, user_ids: Sequence[UUID]) -> list[ColumnElement[bool]]:
    """Return the ways in which a job can match `text`. A job's reference is the start of its id.

    `user_ids` are values, because with a subquery that turns out empty PostgreSQL reads every job in time order.
    """
    matches = [match_substring(Job.item_description, text), Job.quote.has(match_substring(STOP_LABELS, text))]
    if user_ids:
        matches += [match_any_id(Job.customer_id, user_ids), match_any_id(Job.driver_id, user_ids)]
    id_prefix = text.lower().removeprefix("#").replace("-", "")
    if ID_PREFIX_PATTERN.fullmatch(id_prefix):
        matches.append(Job.id.between(UUID(id_prefix.ljust(32, "0")), UUID(id_prefix.ljust(32, "f"))))
    return matches


async def fetch_job_page(
    session: AsyncSession,
    *,
    text_matches: list[ColumnElement[bool]],
    conditions: list[ColumnElement[bool]],
    limit: int,
) -> Page[OpsJobSummary]:
    """Return the newest jobs that meet all `conditions` and, if there are any, one of `text_matches`."""
    row_limit = limit + 1
    if text_matches:
        # Each match takes its own newest rows, so that PostgreSQL reads a common term by time and a rare one by
        # trigram. One OR over all of them scans the table for a rare term.
        subqueries = [
            select(Job.id).where(match, *conditions).order_by(*NEWEST_FIRST).limit(row_limit).correlate(None)
            for match in text_matches
        ]
        conditions = [Job.id.in_(union(*subqueries))]
    rows = (await session.scalars(select(Job).where(*conditions).order_by(*NEWEST_FIRST).limit(row_limit))).all()
    jobs = rows[:limit]
    return Page(
        items=await build_ops_job_summaries(session, jobs),
        next_cursor=encode_cursor(jobs[-1].created_at, jobs[-1].id) if len(rows) > limit else None,
    )


async def search_jobs(session: AsyncSession, query: OpsJobQuery) -> Page[OpsJobSummary]:
    text = " ".join(query.q.split())
    text_matches = build_text_matches(text, await list_matching_user_ids(session, text)) if text else []
    conditions = await list_filter_conditions(session, query)
    return await fetch_job_page(session, text_matches=text_matches, conditions=conditions, limit=query.limit)


async def search_records(session: AsyncSession, *, query_text: str) -> SearchResults:
    text = " ".join(query_text.split())
    if not text:
        return SearchResults(jobs=[], people=[])
    user_ids = await list_matching_user_ids(session, text)
    job_page = await fetch_job_page(
        session, text_matches=build_text_matches(text, user_ids), conditions=[], limit=SEARCH_RESULT_LIMIT
    )
    people = await list_person_matches(session, user_ids=user_ids, limit=SEARCH_RESULT_LIMIT)
    return SearchResults(jobs=job_page.items, people=people)
