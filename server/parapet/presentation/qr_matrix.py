from qrcode import QRCode
from qrcode.constants import ERROR_CORRECT_M


def build_qr_matrix(url: str, border_module_count: int = 0) -> list[list[bool]]:
    """Return the rows of url's QR code from the top. True is a dark module."""
    code = QRCode(error_correction=ERROR_CORRECT_M, border=border_module_count)
    code.add_data(url)
    return code.get_matrix()
