"""Applies the request's search, filter and page parameters to a list's query."""

from collections.abc import Callable, Mapping, Sequence
from dataclasses import dataclass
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
        parameters = {"search": self.search_text or None, "filter": self.filter_name}
        return url_for(str(request.endpoint), **{**parameters, **self.other_parameters, **changes})


def load_page(
    query: Select[Any],
    match_term: Callable[[SearchTerm], Condition],
    filters: Mapping[str, Condition] | None = None,
    other_parameters: Mapping[str, str | None] | None = None,
) -> Page:
    """An item must satisfy match_term for every word of the search. filters is keyed by label.

    The caller has applied other_parameters to query; the page's links keep them.
    """
    search_text = normalize_line(request.args.get("search"))[:MAX_SEARCH_LENGTH]
    for word in split_search_words(search_text):
        query = query.where(match_term(SearchTerm(word)))

    filters = filters or {}
    filter_name = request.args.get("filter")
    if filter_name is not None and filter_name in filters:
        query = query.where(filters[filter_name])
    else:
        filter_name = None

    number = min(max(request.args.get("page", 1, type=int), 1), MAX_PAGE_NUMBER)
    # One extra row replaces a count, whose cost would grow with the organisation.
    rows = db.session.scalars(query.offset((number - 1) * PAGE_SIZE).limit(PAGE_SIZE + 1)).all()
    has_next = len(rows) > PAGE_SIZE
    return Page(
        rows[:PAGE_SIZE],
        number,
        has_next,
        search_text,
        filter_name,
        list(filters),
        other_parameters or {},
    )
