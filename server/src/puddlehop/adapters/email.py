import asyncio
import logging
import smtplib
import ssl
from concurrent.futures import ThreadPoolExecutor
from contextlib import closing, suppress
from dataclasses import dataclass
from datetime import UTC, datetime
from email.headerregistry import Address
from email.message import EmailMessage
from email.utils import make_msgid
from typing import Protocol

from email_validator import validate_email

from puddlehop.errors import ServiceUnavailableError
from puddlehop.settings import SmtpSettings

SENDER_NAME = "Puddlehop"
# For each socket operation. With the queue's timeout, shorter than the app's request timeout.
SMTP_TIMEOUT_SECONDS = 10
MAX_CONNECTION_COUNT = 16
# For a free connection. It bounds the wait while a mail server hangs with all of them.
QUEUE_TIMEOUT_SECONDS = 4

logger = logging.getLogger(__name__)


@dataclass(frozen=True)
class Email:
    to: str
    subject: str
    body: str
    html: str | None = None


class EmailDeliveryError(ServiceUnavailableError):
    code = "email_not_sent"


class EmailSender(Protocol):
    async def send(self, email: Email) -> None:
        """Hand `email` to the mail server, or raise EmailDeliveryError."""


def parse_address(text: str, display_name: str = "") -> Address:
    """Parse exactly one address, and encode an international domain, which smtplib does not."""
    address = validate_email(text, check_deliverability=False)
    return Address(display_name, address.local_part, address.ascii_domain)


class SmtpEmailSender:
    """Sends over TLS only, and verifies the server's certificate and host name."""

    def __init__(self, settings: SmtpSettings) -> None:
        self.settings = settings
        self.sender = parse_address(settings.smtp_from, SENDER_NAME)
        self.tls_context = ssl.create_default_context(cafile=settings.smtp_ca_file)
        # The default executor also hashes codes and stores photos, which a hang would stop.
        self.executor = ThreadPoolExecutor(MAX_CONNECTION_COUNT, thread_name_prefix="smtp")
        self.free_connections = asyncio.Semaphore(MAX_CONNECTION_COUNT)

    async def send(self, email: Email) -> None:
        try:
            await self.run_delivery(self.build_message(email))
        except OSError as error:
            # The error's text can hold the recipient's address.
            smtp_code = getattr(error, "smtp_code", None)
            logger.error("SMTP failed with %s, smtp_code=%s", type(error).__name__, smtp_code)
            raise EmailDeliveryError("the mail server did not accept the email") from None

    async def run_delivery(self, message: EmailMessage) -> None:
        async with asyncio.timeout(QUEUE_TIMEOUT_SECONDS):
            await self.free_connections.acquire()
        try:
            loop = asyncio.get_running_loop()
            await loop.run_in_executor(self.executor, self.deliver_message, message)
        finally:
            self.free_connections.release()

    def build_message(self, email: Email) -> EmailMessage:
        message = EmailMessage()
        message["From"] = self.sender
        message["To"] = parse_address(email.to)
        # A subject can quote users' text, and a header must be one line.
        message["Subject"] = " ".join(email.subject.split())
        message["Date"] = datetime.now(UTC)
        message["Message-ID"] = make_msgid(domain=self.sender.domain)
        message.set_content(email.body, cte="quoted-printable")
        if email.html is not None:
            message.add_alternative(email.html, subtype="html", cte="quoted-printable")
        return message

    def deliver_message(self, message: EmailMessage) -> None:
        [recipient] = message["To"].addresses
        with closing(self.open_connection()) as connection:
            if self.settings.smtp_security == "starttls":
                connection.starttls(context=self.tls_context)
            connection.login(
                self.settings.smtp_username.get_secret_value(),
                self.settings.smtp_password.get_secret_value(),
            )
            connection.send_message(message, to_addrs=[recipient.addr_spec])
            # The server has accepted the email, so reporting a failure would send it twice.
            with suppress(OSError):
                connection.quit()

    def open_connection(self) -> smtplib.SMTP:
        host, port = self.settings.smtp_host, self.settings.smtp_port
        # Without a name for EHLO, smtplib looks this machine's up in DNS, with no timeout.
        local_name = self.sender.domain
        if self.settings.smtp_security == "tls":
            return smtplib.SMTP_SSL(
                host, port, local_name, timeout=SMTP_TIMEOUT_SECONDS, context=self.tls_context
            )
        return smtplib.SMTP(host, port, local_name, timeout=SMTP_TIMEOUT_SECONDS)
