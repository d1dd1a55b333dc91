"""The development entry point of gunicorn (`app`) and Celery (`celery`)."""

import os
from pathlib import Path

from dev.server.mail import ConsoleMailSender, FileMailSender
from wareboard.app import create_app
from wareboard.jobs.celery_app import get_celery
from wareboard.settings import Settings

code_directory = os.environ.get("CODE_DIRECTORY")
mail_sender = FileMailSender(Path(code_directory)) if code_directory else ConsoleMailSender()
app = create_app(Settings(), mail_sender)
celery = get_celery(app)
