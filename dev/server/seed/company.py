"""The demo contractor's logo and contact details."""

from io import BytesIO

from PIL import Image, ImageDraw

from parapet.models import User
from parapet.services.accounts.company import convert_logo, update_company

DETAILS = {
    "phone": "(312) 555-0140",
    "email": "office@summit.example.com",
    "address": "1200 W Kinzie St, Chicago, IL 60642",
    "website": "summit.example.com",
    "licence_number": "104.018822",
    "report_disclaimer": (
        "Prepared for the named customer only. Findings rest on a visual survey without test "
        "cuts, and quantities are to be confirmed before work starts."
    ),
}


def seed_company(admin: User) -> None:
    image, output = Image.new("RGB", (1800, 1800), "#14532d"), BytesIO()
    ImageDraw.Draw(image).polygon([(900, 480), (1320, 1260), (480, 1260)], fill="white")
    image.save(output, "PNG")
    update_company(admin, DETAILS, convert_logo(output.getvalue()))
