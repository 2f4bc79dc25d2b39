"""Applies many mutations. Each succeeds or fails by itself."""

from collections import defaultdict
from collections.abc import Callable, Sequence
from typing import Any
from uuid import UUID

from sqlalchemy import select, union_all

from parapet.errors import ApiError
from parapet.models import JsonObject, User, db
from parapet.services.sync.new_photos import group_new_photos, push_new_photos
from parapet.services.sync.pull import PAGE_ROW_COUNTS
from parapet.services.sync.push import PushResult, push_mutation
from parapet.services.sync.resending import mark_resending


def push_batch(
    user: User,
    mutations: list[JsonObject],
    load_mutation: Callable[[JsonObject], dict[str, Any]],
    convert_error: Callable[[Exception], ApiError],
) -> JsonObject:
    """Return the body of POST /sync/batch.

    load_mutation returns the arguments of push_mutation. convert_error describes the failure of
    one mutation, or raises if the whole request has to fail.
    """

    def push_group(group: list[JsonObject]) -> Sequence[PushResult | ApiError]:
        try:
            if len(group) == 1:
                with mark_resending(group[0].get("isResent") is True):
                    return [push_mutation(user, **load_mutation(group[0]))]
            if results := push_new_photos(user, [load_mutation(mutation) for mutation in group]):
                return results
        except Exception as error:
            api_error = convert_error(error)
            if len(group) == 1:
                db.session.rollback()
                return [api_error]
        db.session.rollback()
        return [outcome for mutation in group for outcome in push_group([mutation])]

    outcomes = [outcome for group in group_new_photos(mutations) for outcome in push_group(group)]
    return {
        "results": [
            {"status": outcome.status, "body": outcome.build_body()}
            if isinstance(outcome, ApiError)
            else _describe_success(outcome, mutation[outcome.record_key])
            for mutation, outcome in zip(mutations, outcomes, strict=True)
        ],
        "coveredRanges": _get_covered_ranges(
            [outcome for outcome in outcomes if isinstance(outcome, PushResult)]
        ),
    }


def _describe_success(result: PushResult, sent_record: JsonObject) -> JsonObject:
    """Leave out the lists that were stored as sent, which are most of a large report."""
    unchanged_keys = [
        key
        for key, value in result.record.items()
        if isinstance(value, list) and value and value == sent_record.get(key)
    ]
    record = {key: value for key, value in result.record.items() if key not in unchanged_keys}
    return {
        "status": 200,
        "body": {"appliedRev": result.applied_rev, result.record_key: record},
        "unchangedKeys": unchanged_keys,
    }


def _get_covered_ranges(results: list[PushResult]) -> list[JsonObject]:
    """Return, per project, a range of change_sequence whose pull would hold only these results."""
    rows_by_project_id: dict[UUID, set[tuple[UUID, int]]] = defaultdict(set)
    for result in results:
        if result.change:
            project_id, row_id, change_sequence = result.change
            rows_by_project_id[project_id].add((row_id, change_sequence))

    ranges = []
    for project_id, rows in rows_by_project_id.items():
        sequences = [change_sequence for _row_id, change_sequence in rows]
        start, end = min(sequences) - 1, max(sequences)
        if _get_changed_rows(project_id, start, end, len(rows) + 1) <= rows:
            ranges.append({"projectId": str(project_id), "start": start, "end": end})
    return ranges


def _get_changed_rows(project_id: UUID, start: int, end: int, limit: int) -> set[tuple[Any, ...]]:
    queries = [
        select(model.id, model.change_sequence).where(
            model.project_id == project_id, model.change_sequence.between(start + 1, end)
        )
        for model in PAGE_ROW_COUNTS
    ]
    return set(map(tuple, db.session.execute(union_all(*queries).limit(limit))))
