"""The account e-mails. Each function raises `MailError` if the message is not accepted."""

from typing import TYPE_CHECKING

from flask import current_app

from parapet.mail.rendering import MailContent, build_message

if TYPE_CHECKING:
    from parapet.models import User


def send_mail(user: "User", content: MailContent) -> None:
    if user.email is None:
        raise ValueError(f"user {user.id} has no e-mail address")
    message = build_message(
        content,
        sender=current_app.config["MAIL_FROM"],
        recipient=user.email,
        public_url=current_app.config["PUBLIC_URL"],
    )
    current_app.extensions["mailer"].send(message)


def send_sign_in_code(user: "User", code: str) -> None:
    content = MailContent(
        subject=f"{code} is your Parapet code",
        heading="Your sign-in code",
        paragraphs=["Enter this code in Parapet. It works once and expires in 10 minutes."],
        code=code,
        footnote="If you didn't ask for a code, you can ignore this e-mail. Never share it.",
    )
    send_mail(user, content)
