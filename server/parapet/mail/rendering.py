"""Renders mail content as a multipart message with a text and an HTML body."""

from collections.abc import Sequence
from dataclasses import dataclass
from email.message import EmailMessage
from email.utils import formatdate, make_msgid
from urllib.parse import urlsplit

from jinja2 import Environment, PackageLoader, StrictUndefined, select_autoescape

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
    links: Sequence[MailLink] = ()


def build_message(
    content: MailContent, *, sender: str, recipient: str, public_url: str
) -> EmailMessage:
    message = EmailMessage()
    # The subject can contain user text, and a header value must not contain line breaks.
    message["Subject"] = " ".join(content.subject.split())
    message["From"] = sender
    message["To"] = recipient
    message["Date"] = formatdate(usegmt=True)
    message["Message-ID"] = make_msgid(domain=urlsplit(public_url).hostname)
    message["Auto-Submitted"] = "auto-generated"
    context = {"content": content, "public_url": public_url}
    message.set_content(templates.get_template("message.txt").render(context))
    message.add_alternative(templates.get_template("message.html").render(context), subtype="html")
    return message
