from parapet.mail.messages import (
    send_deletion_code,
    send_invitation,
    send_mail,
    send_report_link,
    send_sign_in_code,
)
from parapet.mail.rendering import MailContent, MailLink
from parapet.mail.smtp import Mailer, MailError, SmtpMailer

__all__ = [
    "MailContent",
    "MailError",
    "MailLink",
    "Mailer",
    "SmtpMailer",
    "send_deletion_code",
    "send_invitation",
    "send_mail",
    "send_report_link",
    "send_sign_in_code",
]
