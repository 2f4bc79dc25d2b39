"""Applies the request's search, filter and page parameters to a list's query."""

from collections.abc import Callable, Mapping, Sequence
from dataclasses import dataclass, field
from typing import Any

from flask import request, url_for
from sqlalchemy import Select

from parapet.models import db
from parapet.parsing.text import normalize_line, split_search_words
from parapet.web.search import Condition, SearchTerm

PAGE_SIZE = 25
MAX_PAGE_NUMBER = 1_000_000
MAX_SEARCH_LENGTH = 120


@dataclass(frozen=True)
class Page:
    items: Sequence[Any]
    number: int
    has_next: bool
    search_text: str
    filter_name: str | None
    filter_names: list[str]
    other_parameters: Mapping[str, str | None]
    sort_parameters: Mapping[str, str] = field(default_factory=dict)

    @property
    def is_narrowed(self) -> bool:
        return bool(
            self.search_text
            or self.filter_name
            or self.number > 1
            or any(self.other_parameters.values())
        )

    def get_url(self, **changes: Any) -> str:
        """Return the list's URL with the parameters in changes. None removes a parameter."""
        parameters: dict[str, Any] = {
            "search": self.search_text or None,
            "filter": self.filter_name,
        }
        parameters |= {**self.other_parameters, **self.sort_parameters, **changes}
        return url_for(str(request.endpoint), **(request.view_args or {}), **parameters)


def load_page(
    query: Select[Any],
    match_term: Callable[[SearchTerm], Condition],
    filters: Mapping[str, Condition] | None = None,
    other_parameters: Mapping[str, str | None] | None = None,
) -> Page:
    """An item must satisfy match_term for every word of the search. filters is keyed by label.

    The caller has applied other_parameters to query; the page's links keep them.
    """
    query = query.where(*build_search_conditions(match_term))

    filters = filters or {}
    filter_name = request.args.get("filter")
    if filter_name is not None and filter_name in filters:
        query = query.where(filters[filter_name])
    else:
        filter_name = None

    number = _get_page_number()
    # One extra row replaces a count, whose cost would grow with the organisation.
    rows = db.session.scalars(query.offset((number - 1) * PAGE_SIZE).limit(PAGE_SIZE + 1)).all()
    has_next = len(rows) > PAGE_SIZE
    return Page(
        rows[:PAGE_SIZE],
        number,
        has_next,
        _get_search_text(),
        filter_name,
        list(filters),
        other_parameters or {},
    )


def slice_page(items: Sequence[Any], sort_parameters: Mapping[str, str]) -> Page:
    """Return the requested page of items, which the caller has searched and sorted."""
    number = _get_page_number()
    end = number * PAGE_SIZE
    page_items = items[end - PAGE_SIZE : end]
    return Page(
        page_items, number, len(items) > end, _get_search_text(), None, [], {}, sort_parameters
    )


def build_search_conditions(match_term: Callable[[SearchTerm], Condition]) -> list[Condition]:
    return [match_term(SearchTerm(word)) for word in split_search_words(_get_search_text())]


def _get_search_text() -> str:
    return normalize_line(request.args.get("search"))[:MAX_SEARCH_LENGTH]


def _get_page_number() -> int:
    return min(max(request.args.get("page", 1, type=int), 1), MAX_PAGE_NUMBER)
