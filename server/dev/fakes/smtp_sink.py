"""A real SMTP server on loopback that keeps messages instead of relaying them."""

from collections.abc import Callable, Iterator
from contextlib import contextmanager
from dataclasses import dataclass, field
from email import message_from_bytes, policy
from email.message import EmailMessage
from typing import Any

from aiosmtpd.controller import Controller
from aiosmtpd.smtp import SMTP, Envelope, Session

from dev.serving import find_free_port

ACCEPTED_REPLY = "250 OK"

MessageCallback = Callable[[EmailMessage], None]


@dataclass
class SmtpSink:
    """An aiosmtpd handler. Set `recipient_reply` to a 4xx or 5xx reply to refuse recipients."""

    url: str
    on_message: MessageCallback | None = None
    recipient_reply: str = ACCEPTED_REPLY
    messages: list[EmailMessage] = field(default_factory=list)

    async def handle_RCPT(  # noqa: N802
        self, _server: SMTP, _session: Session, envelope: Envelope, address: str, _: list[str]
    ) -> str:
        if self.recipient_reply == ACCEPTED_REPLY:
            envelope.rcpt_tos.append(address)
        return self.recipient_reply

    async def handle_DATA(self, _server: SMTP, _session: Session, envelope: Envelope) -> str:  # noqa: N802
        message = message_from_bytes(envelope.original_content, policy=policy.default)
        self.messages.append(message)
        if self.on_message:
            self.on_message(message)
        return ACCEPTED_REPLY


@contextmanager
def run_smtp_sink(
    on_message: MessageCallback | None = None, port: int | None = None, **server_options: Any
) -> Iterator[SmtpSink]:
    """Run the server in a thread, which calls `on_message`. `server_options` go to aiosmtpd."""
    port = port or find_free_port()
    scheme = "smtps" if "ssl_context" in server_options else "smtp"
    sink = SmtpSink(f"{scheme}://127.0.0.1:{port}", on_message)
    controller = Controller(
        sink, hostname="127.0.0.1", port=port, server_hostname="localhost", **server_options
    )
    controller.start()
    try:
        yield sink
    finally:
        controller.stop()
