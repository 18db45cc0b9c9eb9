import ssl
from dataclasses import replace
from datetime import timedelta
from ipaddress import ip_address

import pytest
from aiosmtpd.smtp import AuthResult
from cryptography import x509
from cryptography.hazmat.primitives import hashes
from cryptography.hazmat.primitives.asymmetric import ec
from cryptography.hazmat.primitives.serialization import Encoding, NoEncryption, PrivateFormat
from pydantic import AnyUrl

from dev.fakes.smtp_sink import run_smtp_sink
from rota.clock import get_now
from rota.errors import InvalidInputError, UnavailableError
from rota.integrations.smtp import Mail, SmtpMailer, is_loopback_host

MAIL = Mail("pupil@example.com", "Ο κωδικός σου", "Γράψε 123456", "<p>Γράψε 123456</p>")


async def send_mail(url, mail=MAIL):
    await SmtpMailer(AnyUrl(url), "Ρότα <rota@example.com>").send_mail(mail)


@pytest.fixture
def sink():
    with run_smtp_sink() as sink:
        yield sink


@pytest.fixture
def certificate_path(tmp_path):
    """A PEM file with a self-signed certificate for 127.0.0.1 and its key."""
    key = ec.generate_private_key(ec.SECP256R1())
    name = x509.Name.from_rfc4514_string("CN=SMTP sink")
    certificate = (
        x509.CertificateBuilder()
        .subject_name(name)
        .issuer_name(name)
        .public_key(key.public_key())
        .serial_number(1)
        .not_valid_before(get_now() - timedelta(days=1))
        .not_valid_after(get_now() + timedelta(days=1))
        .add_extension(
            x509.SubjectAlternativeName([x509.IPAddress(ip_address("127.0.0.1"))]), False
        )
        .sign(key, hashes.SHA256())
    )
    path = tmp_path / "certificate.pem"
    path.write_bytes(
        certificate.public_bytes(Encoding.PEM)
        + key.private_bytes(Encoding.PEM, PrivateFormat.PKCS8, NoEncryption())
    )
    return path


@pytest.fixture
def untrusted_context(certificate_path):
    context = ssl.SSLContext(ssl.PROTOCOL_TLS_SERVER)
    context.load_cert_chain(certificate_path)
    return context


@pytest.fixture
def trusted_context(untrusted_context, certificate_path, monkeypatch):
    monkeypatch.setenv("SSL_CERT_FILE", str(certificate_path))
    return untrusted_context


@pytest.fixture
def remote_host(monkeypatch):
    """Make the mailer apply its rules for a remote host to the sink, which is on loopback."""
    monkeypatch.setattr("rota.integrations.smtp.is_loopback_host", lambda _: False)


async def test_send_delivers_greek_headers(sink):
    await send_mail(sink.url)

    [message] = sink.messages
    assert message["From"] == "Ρότα <rota@example.com>"
    assert message["To"] == MAIL.recipient
    assert message["Subject"] == MAIL.subject


async def test_send_delivers_a_text_and_an_html_part(sink):
    await send_mail(sink.url)

    [message] = sink.messages
    assert message.get_body(["plain"]).get_content().strip() == MAIL.text
    assert message.get_body(["html"]).get_content().strip() == MAIL.html


@pytest.mark.parametrize(
    ("host", "expected"),
    [
        ("localhost", True),
        ("127.0.0.1", True),
        ("::1", True),
        ("192.0.2.1", False),
        ("localhost.example.com", False),
    ],
)
def test_is_loopback_host_classifies_names_and_addresses(host, expected):
    assert is_loopback_host(host) is expected


async def test_a_remote_host_without_starttls_receives_nothing(sink, remote_host):
    with pytest.raises(UnavailableError):
        await send_mail(sink.url)

    assert sink.messages == []


async def test_a_remote_host_receives_mail_over_starttls(trusted_context, remote_host):
    with run_smtp_sink(tls_context=trusted_context, require_starttls=True) as sink:
        await send_mail(sink.url)

    assert len(sink.messages) == 1


async def test_a_host_with_an_untrusted_certificate_receives_nothing(
    untrusted_context, remote_host
):
    with run_smtp_sink(tls_context=untrusted_context) as sink, pytest.raises(UnavailableError):
        await send_mail(sink.url)

    assert sink.messages == []


async def test_the_smtps_scheme_uses_implicit_tls(trusted_context):
    with run_smtp_sink(ssl_context=trusted_context) as sink:
        await send_mail(sink.url)

    assert len(sink.messages) == 1


@pytest.mark.filterwarnings("ignore:Session.login_data:DeprecationWarning:aiosmtpd")
async def test_send_authenticates_with_percent_decoded_credentials(trusted_context, remote_host):
    def check_credentials(_server, _session, _envelope, _mechanism, credentials):
        return AuthResult(success=credentials == (b"rota@example.com", b"p/ss"), handled=False)

    with run_smtp_sink(
        tls_context=trusted_context, authenticator=check_credentials, auth_required=True
    ) as sink:
        await send_mail(sink.url.replace("//", "//rota%40example.com:p%2Fss@"))

    assert len(sink.messages) == 1


async def test_an_unknown_mailbox_is_a_permanent_failure(sink):
    sink.recipient_reply = "550 5.1.1 No such user"

    with pytest.raises(InvalidInputError):
        await send_mail(sink.url)


@pytest.mark.parametrize(
    "reply",
    [
        "451 4.7.1 Try again later",
        "530 Authentication required",
        "554 5.7.1 Relay access denied",
        "550 5.7.1 Unable to relay",
    ],
)
async def test_a_refusal_that_is_not_about_the_mailbox_is_retryable(sink, reply):
    sink.recipient_reply = reply

    with pytest.raises(UnavailableError):
        await send_mail(sink.url)


async def test_a_greek_address_is_a_permanent_failure_without_smtputf8():
    with run_smtp_sink(enable_SMTPUTF8=False) as sink, pytest.raises(InvalidInputError):
        await send_mail(sink.url, replace(MAIL, recipient="μαθητής@example.com"))


@pytest.mark.parametrize("local_part", ["=?utf-8?q?other?=", "=?utf-8?q?=0a?="])
async def test_an_address_that_a_header_would_decode_is_a_permanent_failure(sink, local_part):
    with pytest.raises(InvalidInputError):
        await send_mail(sink.url, replace(MAIL, recipient=f"{local_part}@example.com"))


async def test_a_stopped_server_is_retryable():
    with run_smtp_sink() as sink:
        pass

    with pytest.raises(UnavailableError):
        await send_mail(sink.url)
