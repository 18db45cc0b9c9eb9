"""Settings read from environment variables. Each optional integration declares its own."""

from pathlib import Path
from typing import Annotated

from pydantic import AnyUrl, BeforeValidator, Field, PostgresDsn, SecretStr, UrlConstraints
from pydantic_settings import BaseSettings, NoDecode, SettingsConfigDict


def split_comma_separated(value: object) -> object:
    if isinstance(value, str):
        return [item.strip() for item in value.split(",") if item.strip()]
    return value


CommaSeparated = Annotated[list[str], NoDecode, BeforeValidator(split_comma_separated)]


class EnvironmentSettings(BaseSettings):
    model_config = SettingsConfigDict(env_ignore_empty=True, hide_input_in_errors=True)


class DatabaseSettings(EnvironmentSettings):
    """The subset of the settings that migrations and the command line need."""

    database_url: PostgresDsn
    database_pool_size: int = Field(default=15, ge=2)


class Settings(DatabaseSettings):
    jwt_secret: SecretStr = Field(min_length=32)
    smtp_url: Annotated[
        AnyUrl, UrlConstraints(allowed_schemes=["smtp", "smtps"], host_required=True)
    ]
    mail_from: str
    upload_directory: Path = Path("uploads")
    staff_emails: CommaSeparated = Field(default_factory=list)
