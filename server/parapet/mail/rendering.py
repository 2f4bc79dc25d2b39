"""Renders mail content as a multipart message with a text and an HTML body."""

from collections.abc import Sequence
from dataclasses import dataclass
from email import policy
from email.headerregistry import Address
from email.message import EmailMessage
from email.utils import formatdate, make_msgid, parseaddr
from urllib.parse import urlsplit

from email_validator import validate_email
from jinja2 import Environment, PackageLoader, StrictUndefined, select_autoescape

from parapet.mail.report_result import ReportResult
from parapet.models import Org
from parapet.presentation.letterhead import build_letterhead, get_logo_path

# smtplib does not declare 8BITMIME, so bodies are quoted-printable or base64.
MESSAGE_POLICY = policy.default.clone(cte_type="7bit")

templates = Environment(
    loader=PackageLoader("parapet.mail"),
    autoescape=select_autoescape(),
    undefined=StrictUndefined,
    trim_blocks=True,
    lstrip_blocks=True,
)


@dataclass(frozen=True)
class MailLink:
    label: str
    url: str


@dataclass(frozen=True)
class MailContent:
    subject: str
    heading: str
    paragraphs: Sequence[str]
    footnote: str
    code: str | None = None
    quote: str | None = None
    result: ReportResult | None = None
    links: Sequence[MailLink] = ()
    footer_link: MailLink | None = None


def build_message(
    content: MailContent, org: Org, *, sender: str, recipient: str, public_url: str
) -> EmailMessage:
    message = EmailMessage(MESSAGE_POLICY)
    # The subject can contain user text, and a header value must not contain line breaks.
    message["Subject"] = " ".join(content.subject.split())
    message["From"] = _encode_address(sender)
    message["To"] = _encode_address(recipient)
    message["Date"] = formatdate(usegmt=True)
    message["Message-ID"] = make_msgid(domain=_encode_domain(urlsplit(public_url).hostname or ""))
    message["Auto-Submitted"] = "auto-generated"
    context = {
        "content": content,
        "public_url": public_url,
        "org_name": org.name,
        "letterhead": build_letterhead(org),
        "logo_path": get_logo_path(org),
    }
    message.set_content(templates.get_template("message.txt").render(context))
    message.add_alternative(templates.get_template("message.html").render(context), subtype="html")
    return message


def _encode_address(text: str) -> Address:
    name, address = parseaddr(text)
    username, _, domain = address.rpartition("@")
    return Address(name, username, _encode_domain(domain))


def _encode_domain(domain: str) -> str:
    """Return the IDNA 2008 form, which needs no SMTPUTF8. The "idna" codec turns ß into ss."""
    if domain.isascii():
        return domain
    address = f"postmaster@{domain}"
    return validate_email(address, check_deliverability=False, test_environment=True).ascii_domain
