"""Stand-ins for SMTP and push. They append to files, which the API and the worker share."""

import json
from dataclasses import asdict
from email.message import EmailMessage
from pathlib import Path
from typing import Any

from parapet.clock import get_now
from parapet.push import PushMessage, PushResult, PushStatus
from parapet.schemas.fields import format_timestamp


class MessageLog:
    def __init__(self, path: Path) -> None:
        path.parent.mkdir(parents=True, exist_ok=True)
        path.touch()
        self._path = path

    def append_entry(self, entry: dict[str, Any]) -> None:
        line = json.dumps(entry | {"sentAt": format_timestamp(get_now())}) + "\n"
        with self._path.open("ab", buffering=0) as file:  # One write, so lines never interleave.
            file.write(line.encode())

    def get_entries(self, filters: dict[str, str]) -> list[dict[str, Any]]:
        """Return the entries that have every value in filters, newest first."""
        complete_lines = self._path.read_text().split("\n")[:-1]
        entries = map(json.loads, reversed(complete_lines))
        return [entry for entry in entries if filters.items() <= entry.items()]


class Mailbox(MessageLog):
    def send(self, message: EmailMessage) -> None:
        parts = {part.get_content_type(): part for part in message.walk()}
        self.append_entry(
            {
                "to": str(message["To"]),
                "subject": str(message["Subject"]),
                "text": parts["text/plain"].get_content(),
                "html": parts["text/html"].get_content(),
            }
        )


class PushLog(MessageLog):
    def send(self, platform: str, token: str, message: PushMessage) -> PushResult:
        self.append_entry({"platform": platform, "token": token, **asdict(message)})
        return PushResult(PushStatus.DELIVERED)
