from datetime import UTC, datetime

from flask import Flask

from parapet.catalog import LABELS
from parapet.presentation import formatting
from parapet.presentation.content.common import build_condition_badge
from parapet.presentation.letterhead import get_logo_path, list_contact_lines
from parapet.presentation.report_document import get_report_date, get_report_title
from parapet.report_types import get_report_content
from parapet.services.permissions import has_capability
from parapet.store_links import get_store_links
from parapet.web.authentication import get_signed_in_user
from parapet.web.report_drawings import build_photo_overlay, draw_plan


def format_utc_time(value: datetime) -> str:
    return formatting.format_date_time(value.astimezone(UTC))


def get_initials(name: str) -> str:
    return "".join(word[0] for word in name.split()[:2]).upper()


def register_template_helpers(app: Flask) -> None:
    app.jinja_env.trim_blocks = True
    app.jinja_env.lstrip_blocks = True
    app.jinja_env.globals.update(LABELS=LABELS, get_store_links=get_store_links)
    app.jinja_env.globals.update(build_photo_overlay=build_photo_overlay, draw_plan=draw_plan)
    app.jinja_env.globals.update(
        build_condition_badge=build_condition_badge,
        get_logo_path=get_logo_path,
        list_contact_lines=list_contact_lines,
        get_report_date=get_report_date,
        get_report_title=get_report_title,
        get_signed_in_user=get_signed_in_user,
        has_capability=has_capability,
    )
    app.jinja_env.filters.update(
        count_of=formatting.format_count,
        date=formatting.format_date,
        date_time=format_utc_time,
        initials=get_initials,
        join_parts=formatting.join_parts,
        kind=lambda value: type(value).__name__,
        number=formatting.format_number,
        quantity=formatting.format_quantity,
        report_title=lambda report: get_report_title(
            report.report_type, get_report_content(report)
        ),
    )
