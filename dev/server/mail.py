"""Fake mail senders."""

import sys
from pathlib import Path


class ConsoleMailSender:
    def send_sign_in_code(self, email: str, code: str) -> None:
        # Celery redirects sys.stdout to its logger.
        print(f"Sign-in code for {email}: {code}", file=sys.__stdout__, flush=True)


class FileMailSender:
    """Writes the latest code of each address to a file in `directory` named after the address."""

    def __init__(self, directory: Path) -> None:
        self.directory = directory

    def send_sign_in_code(self, email: str, code: str) -> None:
        self.directory.mkdir(parents=True, exist_ok=True)
        file_name = email.replace("/", "%2F")
        # The rename is atomic, so a reader never sees a partial file.
        temporary_path = self.directory / f"{file_name}.tmp"
        temporary_path.write_text(code)
        temporary_path.replace(self.directory / file_name)
