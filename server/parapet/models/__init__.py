from parapet.models.accounts import AuthToken, CreditEntry, Org, SignInAttempt, SignInCode, User
from parapet.models.administration import AdminAction, DeletionRequest, ProblemReport
from parapet.models.base import Base, JsonObject, db
from parapet.models.defects import DefectSummary
from parapet.models.jobs import Job
from parapet.models.media import Media, PhotoMove
from parapet.models.mutations import AppliedMutation
from parapet.models.notifications import Device, Notification
from parapet.models.projects import Project, ProjectMember
from parapet.models.reports import (
    AnalysisJob,
    Comment,
    Report,
    ReportOpening,
    ReportSnapshot,
    SnapshotMedia,
)
from parapet.models.restores import Restore
from parapet.models.roofs import Roof

__all__ = [
    "AdminAction",
    "AnalysisJob",
    "AppliedMutation",
    "AuthToken",
    "Base",
    "Comment",
    "CreditEntry",
    "DefectSummary",
    "DeletionRequest",
    "Device",
    "Job",
    "JsonObject",
    "Media",
    "Notification",
    "Org",
    "PhotoMove",
    "ProblemReport",
    "Project",
    "ProjectMember",
    "Report",
    "ReportOpening",
    "ReportSnapshot",
    "Restore",
    "Roof",
    "SignInAttempt",
    "SignInCode",
    "SnapshotMedia",
    "User",
    "db",
]
