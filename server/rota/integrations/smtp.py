"""Sends e-mail over SMTP."""

import logging
from dataclasses import dataclass
from email.message import EmailMessage
from email.utils import formatdate, make_msgid, parseaddr
from ipaddress import ip_address
from typing import Protocol
from urllib.parse import unquote

import aiosmtplib
from pydantic import AnyUrl

from rota.errors import InvalidInputError, UnavailableError

logger = logging.getLogger(__name__)

TIMEOUT_SECONDS = 10
MAILBOX_ERROR_CODES = {501, 550, 551, 553}
# Enhanced status 5.7.x is a policy refusal such as "relay denied", which the operator can fix.
POLICY_STATUS_PREFIX = "5.7."


@dataclass(frozen=True)
class Mail:
    recipient: str
    subject: str
    text: str
    html: str


class Mailer(Protocol):
    async def send_mail(self, mail: Mail) -> None:
        """Raise UnavailableError if a retry can succeed, and InvalidInputError if it cannot."""


def is_loopback_host(host: str) -> bool:
    try:
        return ip_address(host).is_loopback
    except ValueError:
        return host == "localhost"


def is_recipient_rejected(error: Exception, recipient: str) -> bool:
    if isinstance(error, aiosmtplib.SMTPRecipientsRefused):
        return all(
            refusal.code in MAILBOX_ERROR_CODES
            and not refusal.message.startswith(POLICY_STATUS_PREFIX)
            for refusal in error.recipients
        )
    return isinstance(error, aiosmtplib.SMTPNotSupported) and not recipient.isascii()


class SmtpMailer:
    """`smtps://` uses implicit TLS. `smtp://` requires STARTTLS unless the host is loopback."""

    def __init__(self, url: AnyUrl, sender: str) -> None:
        self._url = url
        self._sender = sender

    async def send_mail(self, mail: Mail) -> None:
        if "=?" in mail.recipient:
            # The header parser would decode the word, and so deliver to another address.
            raise InvalidInputError("email_rejected", "The recipient contains a MIME encoded word.")
        host = str(self._url.host).strip("[]")
        use_tls = self._url.scheme == "smtps"
        try:
            await aiosmtplib.send(
                self._build_message(mail),
                hostname=host,
                port=self._url.port,
                username=self._url.username and unquote(self._url.username),
                password=self._url.password and unquote(self._url.password),
                use_tls=use_tls,
                start_tls=not use_tls and not is_loopback_host(host),
                timeout=TIMEOUT_SECONDS,
            )
        except (aiosmtplib.SMTPException, OSError) as error:
            if is_recipient_rejected(error, mail.recipient):
                raise InvalidInputError(
                    "email_rejected", "The SMTP server rejected the recipient."
                ) from error
            logger.error("SMTP delivery through %s failed: %s", host, type(error).__name__)
            raise UnavailableError("mail_unavailable", "The SMTP server is unavailable.") from error

    def _build_message(self, mail: Mail) -> EmailMessage:
        message = EmailMessage()
        message["From"] = self._sender
        message["To"] = mail.recipient
        message["Subject"] = mail.subject
        message["Date"] = formatdate()
        message["Message-ID"] = make_msgid(domain=parseaddr(self._sender)[1].rpartition("@")[2])
        message.set_content(mail.text)
        message.add_alternative(mail.html, subtype="html")
        return message
