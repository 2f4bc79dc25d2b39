"""What PDFs, pages and e-mails say about the organisation."""

from dataclasses import dataclass
from io import BytesIO

from PIL import Image

from parapet.models import Org
from parapet.presentation.formatting import join_parts


@dataclass(frozen=True)
class Letterhead:
    contact_lines: tuple[str, ...] = ()
    disclaimer: str = ""
    logo: bytes | None = None  # A PNG.

    def fit_logo(self, max_width: float, max_height: float) -> tuple[float, float]:
        """Return the largest size within the limits that keeps the logo's aspect ratio."""
        assert self.logo is not None
        with Image.open(BytesIO(self.logo)) as image:
            scale = min(max_width / image.width, max_height / image.height)
            return image.width * scale, image.height * scale


def build_letterhead(org: Org) -> Letterhead:
    return Letterhead(list_contact_lines(org), org.report_disclaimer, org.logo)


def list_contact_lines(org: Org) -> tuple[str, ...]:
    licence = org.licence_number and f"Licence {org.licence_number}"
    lines = (join_parts([org.address, licence]), join_parts([org.phone, org.email, org.website]))
    return tuple(filter(None, lines))


def get_logo_path(org: Org) -> str | None:
    """Return the logo's URL path. Its query changes with the logo, to bypass caches."""
    return f"/logos/{org.id}.png?v={org.logo_sha256[:12]}" if org.logo_sha256 else None
