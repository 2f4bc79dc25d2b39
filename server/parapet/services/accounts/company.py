"""An organisation's logo and contact details."""

import hashlib
from collections.abc import Mapping
from io import BytesIO
from pathlib import Path
from tempfile import NamedTemporaryFile

from parapet.models import User, db
from parapet.services.accounts.admin_log import record_admin_action
from parapet.services.media.images import inspect_uploaded_image, open_upright_image

MAX_LOGO_SIDE_PX = 600


def convert_logo(content: bytes) -> bytes:
    """Return an upload as a small PNG on white, or raise the ApiError of a refused photo."""
    output = BytesIO()
    with NamedTemporaryFile() as file:
        path = Path(file.name)
        path.write_bytes(content)
        inspect_uploaded_image(path)
        open_upright_image(path, MAX_LOGO_SIDE_PX).save(output, "PNG")
    return output.getvalue()


def update_company(admin: User, details: Mapping[str, str], logo: bytes | None) -> None:
    """details is keyed by Org's column names. The caller has locked the organisation."""
    org = admin.org
    values = {**details, "logo": logo, "logo_sha256": logo and hashlib.sha256(logo).hexdigest()}
    changes = {name: value for name, value in values.items() if getattr(org, name) != value}
    for name, value in changes.items():
        setattr(org, name, value)
    if changes:
        record_admin_action(org, admin, "company_edited")
    db.session.commit()
