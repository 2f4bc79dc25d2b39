from parapet.models import AdminAction, Org, Project, User, db


def record_admin_action(
    org: Org,
    actor: User | None,
    action: str,
    *,
    target_user: User | None = None,
    project: Project | None = None,
    detail: str = "",
) -> None:
    """Add a log entry to the transaction. actor is None for a command that the operator ran.

    detail must hold no user's name or address, because account deletion does not erase it.
    """
    db.session.add(
        AdminAction(
            org_id=org.id,
            actor=actor,
            action=action,
            target_user=target_user,
            project=project,
            detail=detail,
        )
    )
