from rota.errors import ApiError
from rota.integrations.smtp import Mail


class RecordingMailer:
    """Keeps sent mail in memory, or raises `error` if it is set."""

    def __init__(self) -> None:
        self.sent: list[Mail] = []
        self.error: ApiError | None = None

    async def send_mail(self, mail: Mail) -> None:
        if self.error:
            raise self.error
        self.sent.append(mail)
