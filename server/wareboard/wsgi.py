"""The production entry point of gunicorn (`app`), the Flask CLI (`app`) and Celery (`celery`)."""

import sys

from pydantic import ValidationError

from wareboard.app import create_app
from wareboard.jobs.celery_app import get_celery
from wareboard.mail import SmtpMailSender
from wareboard.settings import Settings, SmtpSettings

# gunicorn stops if a worker exits with this code. After code 1, it restarts the worker.
APP_LOAD_ERROR_EXIT_CODE = 4

try:
    settings = Settings()
    mail_sender = SmtpMailSender(SmtpSettings())
except ValidationError as error:
    print("Invalid environment variables:", file=sys.stderr)
    for detail in error.errors():
        variable_name = ".".join(map(str, detail["loc"])).upper()
        print(f"  {variable_name} {detail['msg']}", file=sys.stderr)
    sys.exit(APP_LOAD_ERROR_EXIT_CODE)

app = create_app(settings, mail_sender)
mail_sender.init_app(app)
celery = get_celery(app)
