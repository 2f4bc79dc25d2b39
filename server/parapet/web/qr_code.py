from markupsafe import Markup

from parapet.presentation.qr_matrix import build_qr_matrix

QUIET_ZONE_MODULE_COUNT = 4


def render_qr_code(url: str) -> Markup:
    """Return an inline SVG whose user unit is one module."""
    matrix = build_qr_matrix(url, QUIET_ZONE_MODULE_COUNT)
    path = "".join(
        f"M{x} {y}h1v1h-1z"
        for y, row in enumerate(matrix)
        for x, is_dark in enumerate(row)
        if is_dark
    )
    return Markup(
        '<svg viewBox="0 0 {size} {size}" role="img" aria-label="QR code of this link">'
        '<path d="{path}"/></svg>'
    ).format(size=len(matrix), path=path)
