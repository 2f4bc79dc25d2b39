from markupsafe import Markup
from reportlab.graphics.barcode.qr import QrCodeWidget

QUIET_ZONE_MODULE_COUNT = 4


def render_qr_code(url: str) -> Markup:
    """Return an inline SVG whose user unit is one module."""
    code = QrCodeWidget(url).qr
    code.make()
    size = code.getModuleCount() + 2 * QUIET_ZONE_MODULE_COUNT
    path = "".join(
        f"M{x} {y}h1v1h-1z"
        for y, row in enumerate(code.modules, start=QUIET_ZONE_MODULE_COUNT)
        for x, is_dark in enumerate(row, start=QUIET_ZONE_MODULE_COUNT)
        if is_dark
    )
    return Markup(
        '<svg viewBox="0 0 {size} {size}" role="img" aria-label="QR code of this link">'
        '<path d="{path}"/></svg>'
    ).format(size=size, path=path)
