"""The production entry point of gunicorn (`app`), the Flask CLI (`app`) and Celery (`celery`)."""

from pydantic import ValidationError

from wareboard.app import create_app
from wareboard.jobs.celery_app import get_celery
from wareboard.mail import SmtpMailSender
from wareboard.settings import Settings, SmtpSettings

try:
    settings = Settings()
    mail_sender = SmtpMailSender(SmtpSettings())
except ValidationError as error:
    problems = [
        f"  {'.'.join(map(str, detail['loc'])).upper()} {detail['msg']}"
        for detail in error.errors()
    ]
    raise SystemExit("\n".join(["Invalid environment variables:", *problems])) from None

app = create_app(settings, mail_sender)
mail_sender.init_app(app)
celery = get_celery(app)
