"""Delivery of sign-in codes."""

import smtplib
import ssl
from typing import Protocol

from flask import Flask, current_app
from flask_mail import Connection, Mail, Message

from wareboard.settings import SmtpSettings

SMTP_TIMEOUT_SECONDS = 10
CODE_LIFETIME_MINUTES = 10


class RecipientRejectedError(Exception):
    """The mail server refused the address permanently, so a retry cannot succeed."""


class MailSender(Protocol):
    def send_sign_in_code(self, email: str, code: str) -> None:
        """Raises RecipientRejectedError, or OSError for a failure that is worth a retry."""


def get_mail_sender() -> MailSender:
    mail_sender: MailSender = current_app.extensions["mail_sender"]
    return mail_sender


class VerifiedConnection(Connection):
    """Adds what Flask-Mail's connection lacks: a timeout and certificate verification."""

    def __init__(self, mail: Mail, settings: SmtpSettings) -> None:
        super().__init__(mail)
        self.settings = settings

    def configure_host(self) -> smtplib.SMTP:
        settings = self.settings
        address = (settings.smtp_host, settings.smtp_port)
        tls_context = ssl.create_default_context()
        host: smtplib.SMTP
        if settings.smtp_security == "tls":
            host = smtplib.SMTP_SSL(*address, timeout=SMTP_TIMEOUT_SECONDS, context=tls_context)
        else:
            host = smtplib.SMTP(*address, timeout=SMTP_TIMEOUT_SECONDS)
        if settings.smtp_security == "starttls":
            host.starttls(context=tls_context)
        if settings.smtp_username and settings.smtp_password:
            host.login(settings.smtp_username, settings.smtp_password.get_secret_value())
        return host


class SmtpMailSender:
    def __init__(self, settings: SmtpSettings) -> None:
        self.settings = settings
        self.mail = Mail()

    def init_app(self, app: Flask) -> None:
        self.mail.init_app(app)

    def send_sign_in_code(self, email: str, code: str) -> None:
        message = Message(
            subject="Your Wareboard sign-in code",
            sender=self.settings.smtp_sender,
            recipients=[email],
            body=(
                f"Your Wareboard sign-in code is {code}\n\n"
                f"It works once, within {CODE_LIFETIME_MINUTES} minutes.\n"
                "If you didn't ask for it, you can ignore this email.\n"
            ),
        )
        try:
            with VerifiedConnection(self.mail, self.settings) as connection:
                connection.send(message)
        except smtplib.SMTPRecipientsRefused as error:
            ((status, _reply),) = error.recipients.values()
            if status >= 500:
                raise RecipientRejectedError(f"RCPT TO returned {status}") from error
            raise
