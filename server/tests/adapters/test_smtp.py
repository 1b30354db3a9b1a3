"""The real SMTP adapter against aiosmtpd on loopback, with a self-signed certificate."""

import asyncio
import ssl
from email import message_from_bytes, policy

import pytest
from aiosmtpd.smtp import SMTP, AuthResult

from dev.certificates import write_certificate
from puddlehop.accounts.email_codes import build_code_email
from puddlehop.adapters.email import (
    MAX_CONNECTION_COUNT,
    Email,
    EmailDeliveryError,
    SmtpEmailSender,
)
from puddlehop.settings import SmtpSettings

HOST = "127.0.0.1"
PASSWORD = "mail-password"
EMAIL = Email(to="nora@example.com", subject="Hello", body="See you at the café")


class Inbox:
    def __init__(self):
        self.recipients = []
        self.messages = []
        self.quit_reply = "221 Bye"
        self.arrivals = asyncio.Semaphore(0)
        # While this is cleared, each delivery hangs.
        self.is_responsive = asyncio.Event()
        self.is_responsive.set()

    async def handle_QUIT(self, _server, _session, _envelope):  # noqa: N802
        return self.quit_reply

    async def handle_DATA(self, _server, _session, envelope):  # noqa: N802  (aiosmtpd's hook name)
        self.arrivals.release()
        await self.is_responsive.wait()
        self.recipients += envelope.rcpt_tos
        self.messages.append(message_from_bytes(envelope.content, policy=policy.default))
        return "250 OK"


def check_password(_server, _session, _envelope, _mechanism, credentials):
    return AuthResult(success=credentials.password == PASSWORD.encode(), handled=False)


@pytest.fixture(scope="module")
def certificate_file(tmp_path_factory):
    return write_certificate(tmp_path_factory.mktemp("smtp"), HOST)


@pytest.fixture
def inbox():
    return Inbox()


@pytest.fixture
async def create_sender(inbox, certificate_file):
    """Start a mail server that offers `server_security`, and return a sender for it."""
    tls_context = ssl.create_default_context(ssl.Purpose.CLIENT_AUTH)
    tls_context.load_cert_chain(certificate_file)
    servers = []

    async def create_sender(server_security="starttls", **overrides):
        server = await asyncio.get_running_loop().create_server(
            lambda: SMTP(
                inbox,
                hostname="localhost",
                enable_SMTPUTF8=True,
                tls_context=tls_context if server_security == "starttls" else None,
                authenticator=check_password,
                auth_require_tls=False,
            ),
            HOST,
            port=0,
            ssl=tls_context if server_security == "tls" else None,
        )
        servers.append(server)
        settings = {
            "smtp_host": HOST,
            "smtp_port": server.sockets[0].getsockname()[1],
            "smtp_username": "puddlehop",
            "smtp_password": PASSWORD,
            "smtp_from": "hello@example.com",
            "smtp_ca_file": certificate_file,
        }
        return SmtpEmailSender(SmtpSettings(**settings | overrides))

    yield create_sender
    for server in servers:
        server.close()


@pytest.mark.parametrize("security", ["starttls", "tls"])
async def test_email_is_delivered(create_sender, inbox, security):
    sender = await create_sender(security, smtp_security=security)

    await sender.send(EMAIL)

    assert inbox.recipients == ["nora@example.com"]
    assert inbox.messages[0]["From"] == "Puddlehop <hello@example.com>"
    assert inbox.messages[0].get_content().strip() == "See you at the café"


async def test_code_email_has_the_code_as_text_and_as_html(create_sender, inbox):
    sender = await create_sender()

    await sender.send(build_code_email("nora@example.com", "042917"))

    parts = inbox.messages[0].iter_parts()
    content_types = [part.get_content_type() for part in parts if "042917" in part.get_content()]
    assert content_types == ["text/plain", "text/html"]


async def test_line_break_in_a_subject_adds_no_header(create_sender, inbox):
    sender = await create_sender()

    await sender.send(Email("nora@example.com", "Hello\r\nBcc: sam@example.com", "Text"))

    assert inbox.recipients == ["nora@example.com"]
    assert inbox.messages[0]["Subject"] == "Hello Bcc: sam@example.com"


async def test_international_domain_is_encoded_as_idna_2008(create_sender, inbox):
    sender = await create_sender()

    await sender.send(Email("nora@straße.example.com", "Hello", "Text"))

    assert inbox.recipients == ["nora@xn--strae-oqa.example.com"]


async def test_international_local_part_is_sent_with_smtputf8(create_sender, inbox):
    sender = await create_sender()

    await sender.send(Email("nöra@example.com", "Hello", "Text"))

    assert inbox.recipients == ["nöra@example.com"]


async def test_accepted_email_counts_as_sent_although_quit_fails(create_sender, inbox):
    sender = await create_sender()
    inbox.quit_reply = "421 Shutting down"

    await sender.send(EMAIL)

    assert len(inbox.messages) == 1


@pytest.fixture
async def saturated_sender(create_sender, inbox):
    """A sender whose connections all wait for the mail server."""
    sender = await create_sender()
    inbox.is_responsive.clear()
    deliveries = asyncio.gather(*(sender.send(EMAIL) for _ in range(MAX_CONNECTION_COUNT)))
    for _ in range(MAX_CONNECTION_COUNT):
        await inbox.arrivals.acquire()
    yield sender
    inbox.is_responsive.set()
    await deliveries


async def test_hanging_mail_server_leaves_the_default_executor_free(saturated_sender):
    assert await asyncio.to_thread(lambda: "ran") == "ran"


async def test_email_fails_when_no_connection_becomes_free(saturated_sender, monkeypatch):
    monkeypatch.setattr("puddlehop.adapters.email.QUEUE_TIMEOUT_SECONDS", 0)

    with pytest.raises(EmailDeliveryError):
        await saturated_sender.send(EMAIL)


@pytest.mark.parametrize(
    "options",
    [
        pytest.param({"smtp_ca_file": None}, id="untrusted certificate"),
        pytest.param({"smtp_host": "localhost"}, id="certificate of another host"),
        pytest.param({"server_security": "none"}, id="no STARTTLS"),
        pytest.param({"smtp_password": "incorrect"}, id="incorrect password"),
    ],
)
async def test_nothing_is_sent_without_a_verified_connection(create_sender, inbox, options):
    sender = await create_sender(**options)

    with pytest.raises(EmailDeliveryError):
        await sender.send(EMAIL)

    assert inbox.messages == []
