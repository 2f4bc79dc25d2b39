"""Decides which stored project, if any, each row of an import describes."""

from collections import defaultdict
from collections.abc import Iterable
from typing import NamedTuple

from parapet.models import Project
from parapet.parsing.text import build_match_key
from parapet.services.imports.plans import RowError


class Identity(NamedTuple):
    name: str
    customer: str
    address: str


def build_identity(name: str, customer_name: str, site_address_label: str) -> Identity:
    return Identity(*map(build_match_key, (name, customer_name, site_address_label)))


class ProjectMatcher:
    """Matches each project to at most one row.

    An equal identity matches first. Among the projects that no row describes exactly, the same
    name and address match, and then the same name with a customer and an address that are equal or
    empty on one side.
    """

    def __init__(self, projects: Iterable[Project], row_identities: set[Identity]) -> None:
        self._exact_matches: dict[Identity, list[Project]] = defaultdict(list)
        # None in a key stands for any customer or address.
        self._loose_matches: dict[tuple[str | None, ...], list[Project]] = defaultdict(list)
        self._stored_names: set[str] = set()
        self._row_numbers_by_match: dict[Identity | Project, int] = {}
        for project in projects:
            identity = build_identity(
                project.name, project.customer_name, project.site_address_label
            )
            self._stored_names.add(identity.name)
            if identity in row_identities:
                self._exact_matches[identity].append(project)
                continue
            for customer in (identity.customer, None):
                for address in (identity.address, None):
                    self._loose_matches[identity.name, customer, address].append(project)

    def has_name(self, identity: Identity) -> bool:
        return identity.name in self._stored_names

    def claim_project(self, identity: Identity, row_number: int) -> Project | None:
        """Return the row's project or None. Raise RowError if it is ambiguous or claimed."""
        projects = self._exact_matches.get(identity) or self._find_loose_matches(identity)
        if len(projects) > 1:
            raise RowError(
                f"It matches {len(projects)} projects. A customer or address must tell them apart."
            )
        project = projects[0] if projects else None
        first_number = self._row_numbers_by_match.setdefault(project or identity, row_number)
        if first_number != row_number:
            raise RowError(f"It's the same project as row {first_number}.")
        return project

    def _find_loose_matches(self, identity: Identity) -> list[Project]:
        name, customer, address = identity
        if address and (projects := self._loose_matches.get((name, None, address))):
            return projects
        customers = (customer, "") if customer else (None,)
        return [
            project
            for customer_key in customers
            for project in self._loose_matches.get(
                (name, customer_key, "" if address else None), ()
            )
        ]
