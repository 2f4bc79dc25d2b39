from dataclasses import replace

from parapet.mail import MailContent, MailLink
from parapet.mail.rendering import build_message
from parapet.models import Org

CONTENT = MailContent(subject="Subject", heading="Heading", paragraphs=["Text"], footnote="Note")


def build_test_message(**changes):
    return build_message(
        replace(CONTENT, **changes),
        Org(name="Summit Roofing"),
        sender="Parapet <parapet@example.com>",
        recipient="dana@example.com",
        public_url="https://parapet.example.com",
    )


def test_user_text_is_escaped_in_the_html_body():
    message = build_test_message(quote="Gap < 2 in & <b>wet</b>")

    assert "Gap &lt; 2 in &amp; &lt;b&gt;wet" in message.get_body("html").get_content()


def test_user_text_is_unchanged_in_the_text_body():
    message = build_test_message(quote="Gap < 2 in & wet\nAsk José")

    assert "> Gap < 2 in & wet\n> Ask José" in message.get_body("plain").get_content()


def test_line_breaks_in_the_subject_become_spaces():
    message = build_test_message(subject="Northgate\r\nBuilding 2")

    assert message["Subject"] == "Northgate Building 2"


def test_link_has_its_own_line_in_the_text_body():
    url = "https://parapet.example.com/r/1"

    message = build_test_message(links=[MailLink("Open the report", url)])

    assert url in message.get_body("plain").get_content().splitlines()


def test_international_domains_need_no_smtputf8():
    message = build_message(
        CONTENT,
        Org(name="Summit Roofing"),
        sender="Dächer <parapet@dächer.example.com>",
        recipient="dana@straße.example.com",
        public_url="https://dächer.example.com",
    )

    assert message["To"] == "dana@xn--strae-oqa.example.com"
    assert message["From"] == "Dächer <parapet@xn--dcher-gra.example.com>"
    assert message["Message-ID"].endswith("@xn--dcher-gra.example.com>")


def test_accented_text_needs_no_8bitmime():
    message = build_test_message(heading="José", footnote="é")

    assert message.as_bytes().isascii()
