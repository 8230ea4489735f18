"""A log formatter that removes phone numbers and tokens, also from tracebacks."""

import logging
import re

REDACTIONS = [
    (re.compile(r"(?<![\w.-])(?:\+?964|0)7\d{6}(\d{3})\b"), r"[phone]\1"),
    (re.compile(r"\b[0-9a-f]{40}\b"), "[token]"),
]


class RedactingFormatter(logging.Formatter):
    def format(self, record: logging.LogRecord) -> str:
        text = super().format(record)
        for pattern, replacement in REDACTIONS:
            text = pattern.sub(replacement, text)
        return text
