"""A customer is a name that projects share, however each of them spells it."""

from collections import defaultdict
from uuid import UUID

from sqlalchemy import ColumnElement, func, select

from parapet.models import Project, db
from parapet.parsing.text import build_match_key


class Customers:
    """The customers of one organisation."""

    def __init__(self, org_id: UUID) -> None:
        query = (
            select(Project.customer_name)
            .where(Project.org_id == org_id, Project.customer_name != "")
            .group_by(Project.customer_name)
            .order_by(func.count().desc(), Project.customer_name)
        )
        self._spellings_by_key: dict[str, list[str]] = defaultdict(list)
        for name in db.session.scalars(query):
            self._spellings_by_key[build_match_key(name)].append(name)

    def get_names(self) -> list[str]:
        """Return the most frequent spelling of each customer, in alphabetical order."""
        return [spellings[0] for _key, spellings in sorted(self._spellings_by_key.items())]

    def unify_spelling(self, name: str) -> str:
        """Return the known spelling of name. A new name becomes known."""
        return self._spellings_by_key.setdefault(build_match_key(name), [name])[0]

    def build_filter(self, name: str) -> ColumnElement[bool]:
        """Return the condition on Project that selects every spelling of name."""
        return Project.customer_name.in_(self._spellings_by_key.get(build_match_key(name), []))
