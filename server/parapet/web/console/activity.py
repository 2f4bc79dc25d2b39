import re

from flask import Blueprint, g, render_template
from sqlalchemy import select
from sqlalchemy.orm import selectinload

from parapet.catalog import LABELS
from parapet.models import AdminAction
from parapet.web.paging import load_page
from parapet.web.search import Condition, SearchTerm

DESCRIPTION_FORMATS = {
    "org_created": "Created the organisation",
    "org_suspended": "Suspended the organisation",
    "org_reactivated": "Reactivated the organisation",
    "company_edited": "Edited the company details",
    "time_zone_changed": "Changed the default time zone to {detail}",
    "user_invited": "Invited {user} as {role}",
    "user_renamed": "Changed the name of {user}",
    "role_changed": "Changed the role of {user} to {role}",
    "invitation_corrected": "Corrected the address of {user}",
    "invitation_withdrawn": "Withdrew an invitation",
    "all_projects_granted": "Gave {user} all projects",
    "all_projects_revoked": "Limited {user} to assigned projects",
    "user_disabled": "Disabled {user}",
    "user_enabled": "Re-enabled {user}",
    "project_created": "Created the project {project}",
    "project_edited": "Edited the project {project}",
    "duplicate_dismissed": "Marked {project} as not a duplicate",
    "member_added": "Added {user} to {project}",
    "member_removed": "Removed {user} from {project}",
    "report_types_changed": "Set the reports that {user} reads in {project}: {detail}",
    "report_sent": "Sent a report in {project} to {user}",
    "credits_added": "Added credits: {detail}",
    "report_reopened": "Reopened a report in {project}: “{detail}”",
    "problem_resolved": "Resolved a problem reported by {user}",
    "problem_reopened": "Reopened a problem reported by {user}",
}
SEARCH_LABELS = {action: re.sub(r"{\w+}", "", text) for action, text in DESCRIPTION_FORMATS.items()}

blueprint = Blueprint("activity", __name__, url_prefix="/activity")


def describe_action(entry: AdminAction) -> str:
    return DESCRIPTION_FORMATS[entry.action].format(
        user=entry.target_user and entry.target_user.display_name,
        project=entry.project and entry.project.name,
        role=LABELS["role"].get(entry.detail),
        detail=entry.detail,
    )


def match_action(term: SearchTerm) -> Condition:
    return (
        term.match_label(AdminAction.action, SEARCH_LABELS)
        | term.match_text(AdminAction.detail)
        | term.match_user(AdminAction.actor_id)
        | term.match_user(AdminAction.target_user_id)
        | term.match_project(AdminAction.project_id)
    )


@blueprint.get("")
def list_actions() -> str:
    query = (
        select(AdminAction)
        .filter_by(org_id=g.admin.org_id)
        .options(
            selectinload(AdminAction.actor),
            selectinload(AdminAction.target_user),
            selectinload(AdminAction.project),
        )
        .order_by(AdminAction.created_at.desc(), AdminAction.id)
    )
    page = load_page(query, match_action)
    return render_template("console/activity.html", page=page, describe_action=describe_action)
