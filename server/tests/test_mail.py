"""The mail job and the SMTP sender, against a real SMTP server on loopback."""

import logging
import smtplib
import ssl
from datetime import timedelta

import pytest
import trustme
from aiosmtpd.smtp import AuthResult
from sqlalchemy import func, select, update

from tests.support import request_code, run_concurrently, run_job, verify_code
from wareboard import mail
from wareboard.jobs.sign_in_mail import RETRY_DELAY, send_pending_codes
from wareboard.models import SignInCode
from wareboard.settings import SmtpSettings

EMAIL = "ada@example.com"


@pytest.fixture
def smtp_settings(app, smtp_port, monkeypatch):
    settings = SmtpSettings(
        smtp_host="127.0.0.1",
        smtp_port=smtp_port,
        smtp_sender="Wareboard <hello@example.com>",
        smtp_security="none",
    )
    sender = mail.SmtpMailSender(settings)
    sender.init_app(app)
    monkeypatch.setitem(app.extensions, "mail_sender", sender)
    return settings


@pytest.fixture(autouse=True)
def pending_request(anonymous, smtp_settings):
    request_code(anonymous, EMAIL)


@pytest.fixture
def certificate_authority():
    return trustme.CA()


@pytest.fixture
def tls_context(certificate_authority):
    context = ssl.create_default_context(ssl.Purpose.CLIENT_AUTH)
    certificate_authority.issue_cert("127.0.0.1").configure_cert(context)
    return context


@pytest.fixture
def trusted_tls_context(tls_context, certificate_authority, monkeypatch):
    with certificate_authority.cert_pem.tempfile() as path:
        monkeypatch.setenv("SSL_CERT_FILE", path)
        yield tls_context


def skip_retry_delay(database):
    database.execute(update(SignInCode).values(send_after=SignInCode.send_after - RETRY_DELAY))


def test_message_has_the_configured_sender_and_the_requested_recipient(app, start_smtp_server):
    inbox = start_smtp_server()

    run_job(app, send_pending_codes)

    message = inbox.messages.get_nowait()
    assert (message["From"], message["To"]) == ("Wareboard <hello@example.com>", EMAIL)


def test_concurrent_jobs_send_one_message(app, start_smtp_server):
    inbox = start_smtp_server()

    run_concurrently(lambda _: run_job(app, send_pending_codes), range(5))

    assert inbox.messages.qsize() == 1


def test_code_is_delivered_after_an_outage(app, anonymous, database, start_smtp_server):
    with pytest.raises(ConnectionRefusedError):
        run_job(app, send_pending_codes)
    inbox = start_smtp_server()
    skip_retry_delay(database)

    run_job(app, send_pending_codes)

    assert verify_code(anonymous, EMAIL, inbox.wait_for_code()).status_code == 200


def test_temporary_recipient_failure_schedules_a_retry(app, database, start_smtp_server):
    start_smtp_server().recipient_reply = "450 Try again later"

    with pytest.raises(smtplib.SMTPRecipientsRefused):
        run_job(app, send_pending_codes)

    assert database.scalar(select(SignInCode.send_after <= func.now() + RETRY_DELAY))


def test_retry_delay_is_a_tenth_of_the_age_of_an_old_request(app, database):
    database.execute(update(SignInCode).values(requested_at=func.now() - timedelta(hours=1)))

    with pytest.raises(ConnectionRefusedError):
        run_job(app, send_pending_codes)

    delay = database.scalar(select(SignInCode.send_after - func.now()))
    assert timedelta(minutes=5) < delay < timedelta(minutes=7)


def test_permanent_recipient_failure_is_not_retried(app, database, start_smtp_server):
    start_smtp_server().recipient_reply = "550 No such user"

    run_job(app, send_pending_codes)

    assert database.scalars(select(SignInCode.send_after)).all() == [None]


def test_stalled_server_times_out(app, start_smtp_server, monkeypatch):
    monkeypatch.setattr(mail, "SMTP_TIMEOUT_SECONDS", 0.2)
    start_smtp_server().is_stalled = True

    with pytest.raises(smtplib.SMTPServerDisconnected):
        run_job(app, send_pending_codes)


def test_code_is_not_logged(app, start_smtp_server, caplog):
    inbox = start_smtp_server()
    caplog.set_level(logging.DEBUG)

    run_job(app, send_pending_codes)

    app_log = [record.getMessage() for record in caplog.records if record.name != "mail.log"]
    assert inbox.wait_for_code() not in "\n".join(app_log)


def test_sender_authenticates_over_starttls(
    app, smtp_settings, start_smtp_server, trusted_tls_context
):
    credentials = {"smtp_security": "starttls", "smtp_username": "user", "smtp_password": "secret"}
    app.extensions["mail_sender"].settings = SmtpSettings(**dict(smtp_settings) | credentials)
    inbox = start_smtp_server(
        tls_context=trusted_tls_context,
        auth_required=True,
        authenticator=lambda *arguments: AuthResult(success=arguments[-1] == (b"user", b"secret")),
    )

    run_job(app, send_pending_codes)

    assert inbox.messages.qsize() == 1


def test_sender_supports_implicit_tls(app, smtp_settings, start_smtp_server, trusted_tls_context):
    smtp_settings.smtp_security = "tls"
    inbox = start_smtp_server(ssl_context=trusted_tls_context)

    run_job(app, send_pending_codes)

    assert inbox.messages.qsize() == 1


def test_sender_refuses_an_untrusted_certificate(
    app, smtp_settings, start_smtp_server, tls_context
):
    smtp_settings.smtp_security = "starttls"
    start_smtp_server(tls_context=tls_context)

    with pytest.raises(ssl.SSLCertVerificationError):
        run_job(app, send_pending_codes)
