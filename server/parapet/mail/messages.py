"""The account e-mails. Each function raises MailError if the message is not accepted."""

from flask import current_app

from parapet.catalog import LABELS
from parapet.mail.rendering import MailContent, MailLink, build_message
from parapet.mail.report_result import load_report_result
from parapet.models import Report, User
from parapet.presentation.notification_text import REPORT_NOUNS
from parapet.services.accounts.profile import is_only_admin
from parapet.services.permissions import has_capability
from parapet.store_links import get_store_links

CODE_FOOTNOTE = "Never share this code. If you didn't ask for it, you can ignore this e-mail."


def send_mail(user: User, content: MailContent) -> None:
    if user.email is None:
        raise ValueError(f"user {user.id} has no e-mail address")
    message = build_message(
        content,
        user.org,
        sender=current_app.config["MAIL_FROM"],
        recipient=user.email,
        public_url=current_app.config["PUBLIC_URL"],
    )
    current_app.extensions["mailer"].send(message)


def send_sign_in_code(user: User, code: str) -> None:
    content = MailContent(
        subject=f"{code} is your Parapet code",
        heading="Your sign-in code",
        paragraphs=["Enter this code in Parapet. It works once and expires in 10 minutes."],
        code=code,
        footnote=CODE_FOOTNOTE,
    )
    send_mail(user, content)


def send_deletion_code(user: User, code: str) -> None:
    paragraphs = ["Enter this code to delete your account for good. It expires in 10 minutes."]
    # The page cannot say this: anyone may enter the address there.
    if is_only_admin(user):
        paragraphs.append(
            f"You're the only admin of {user.org.name}. Without you, nobody can manage its users "
            "and projects, so make someone else an admin in the console first."
        )
    content = MailContent(
        subject=f"{code} is your code to delete your Parapet account",
        heading="Delete your account",
        paragraphs=paragraphs,
        code=code,
        footnote=CODE_FOOTNOTE,
    )
    send_mail(user, content)


def send_invitation(user: User, inviter: User | None) -> None:
    introduction = f"{inviter.name} added you" if inviter else "You've been added"
    links = [MailLink(label, url) for label, url in get_store_links().items()]
    if has_capability(user, "administer"):
        console_url = f"{current_app.config['PUBLIC_URL']}/console"
        links.insert(0, MailLink("Open the admin console", console_url))
    else:
        links.append(MailLink("Open in your browser", f"{current_app.config['PUBLIC_URL']}/"))
    content = MailContent(
        subject=f"You're invited to {user.org.name} on Parapet",
        heading=f"Welcome, {user.name}",
        paragraphs=[
            f"{introduction} to {user.org.name} on Parapet, the app for roof inspections, daily "
            f"reports and takeoffs. Your role is {LABELS['role'][user.role]}.",
            f"Sign in with {user.email}. We'll e-mail you a code, so you don't need a password.",
        ],
        links=links,
        footnote="If you weren't expecting this, you can ignore this e-mail.",
    )
    send_mail(user, content)


def send_report_link(user: User, sender: User, report: Report, message: str) -> None:
    event = f"{sender.display_name} of {user.org.name} sent you {REPORT_NOUNS[report.report_type]}"
    content = MailContent(
        subject=f"{report.project.name}: {event}",
        heading=report.project.name,
        paragraphs=[f"{event}."],
        quote=message or None,
        result=load_report_result(user, report.id),
        links=[MailLink("Open the report", f"{current_app.config['PUBLIC_URL']}/r/{report.id}")],
        footnote=(
            f"It opens in your browser. Sign in with {user.email}, and we'll e-mail you a code. "
            "You need no password and no app."
        ),
    )
    send_mail(user, content)
