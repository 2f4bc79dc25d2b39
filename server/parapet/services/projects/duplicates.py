"""Finds projects that were created on a phone although the roof probably had one already."""

import math
from bisect import bisect_left, bisect_right
from collections import defaultdict
from typing import Any
from uuid import UUID

from sqlalchemy import Row, select

from parapet.models import AdminAction, Project, User, db
from parapet.parsing.text import build_match_key
from parapet.services.accounts.admin_log import record_admin_action

NEARBY_DISTANCE_M = 75
# Beyond this, an equal name or address is another branch or town.
MAX_NAMESAKE_DISTANCE_M = 2000
METERS_PER_DEGREE = 111_195
DISMISSAL_ACTION = "duplicate_dismissed"

ProjectRow = Row[*tuple[Any, ...]]


def find_likely_duplicates(org_id: UUID) -> dict[UUID, list[ProjectRow]]:
    """Return the projects (id, name, site_address_label) that each suspect seems to repeat."""
    is_open = (Project.org_id == org_id) & (Project.status != "closed")
    dismissed_ids = select(AdminAction.project_id).filter_by(org_id=org_id, action=DISMISSAL_ACTION)
    suspect_ids = set(
        db.session.scalars(
            select(Project.id).where(
                is_open, Project.field_creator_id.is_not(None), Project.id.not_in(dismissed_ids)
            )
        )
    )
    if not suspect_ids:
        return {}
    query = select(
        Project.id,
        Project.name,
        Project.site_address_label,
        Project.lat,
        Project.lng,
        Project.field_creator_id,
        Project.created_at,
    )
    projects = db.session.execute(query.where(is_open)).all()
    index = _ProjectIndex(list(projects))
    return {
        project.id: originals
        for project in projects
        if project.id in suspect_ids and (originals := index.find_originals(project))
    }


def dismiss_duplicate(admin: User, project: Project) -> None:
    record_admin_action(admin.org, admin, DISMISSAL_ACTION, project=project)
    db.session.commit()


class _ProjectIndex:
    def __init__(self, projects: list[ProjectRow]) -> None:
        self._projects_by_key = defaultdict(list)
        for project in projects:
            for key in _build_keys(project):
                self._projects_by_key[key].append(project)
        self._located_projects = sorted(filter(_has_position, projects), key=_get_latitude)

    def find_originals(self, suspect: ProjectRow) -> list[ProjectRow]:
        namesakes = {
            project
            for key in _build_keys(suspect)
            for project in self._projects_by_key[key]
            if not (_has_position(project) and _has_position(suspect))
            or _calculate_distance_m(project, suspect) <= MAX_NAMESAKE_DISTANCE_M
        }
        originals = [
            project
            for project in namesakes | self._find_nearby(suspect)
            if project.field_creator_id is None
            or (project.created_at, project.id) < (suspect.created_at, suspect.id)
        ]
        return sorted(originals, key=lambda project: (project.name, project.id))

    def _find_nearby(self, suspect: ProjectRow) -> set[ProjectRow]:
        if not _has_position(suspect):
            return set()
        margin = NEARBY_DISTANCE_M / METERS_PER_DEGREE
        start = bisect_left(self._located_projects, suspect.lat - margin, key=_get_latitude)
        end = bisect_right(self._located_projects, suspect.lat + margin, key=_get_latitude)
        return {
            project
            for project in self._located_projects[start:end]
            if _calculate_distance_m(project, suspect) <= NEARBY_DISTANCE_M
        }


def _build_keys(project: ProjectRow) -> set[str]:
    return {build_match_key(project.name), build_match_key(project.site_address_label)} - {""}


def _has_position(project: ProjectRow) -> bool:
    return project.lat is not None and project.lng is not None


def _get_latitude(project: ProjectRow) -> float:
    return project.lat


def _calculate_distance_m(first: ProjectRow, second: ProjectRow) -> float:
    """An equirectangular approximation, which is accurate over a few kilometres."""
    east_degrees = (first.lng - second.lng) * math.cos(math.radians(first.lat))
    return math.hypot(first.lat - second.lat, east_degrees) * METERS_PER_DEGREE
