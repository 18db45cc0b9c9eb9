from typing import Annotated
from uuid import UUID

from pydantic import AfterValidator, BeforeValidator, EmailStr, Field, StringConstraints

from rota.schemas import ApiModel
from rota.users.models import Language


def remove_whitespace(value: object) -> object:
    return "".join(value.split()) if isinstance(value, str) else value


Email = Annotated[EmailStr, AfterValidator(str.lower)]
Code = Annotated[str, StringConstraints(pattern=r"^[0-9]{6}$"), BeforeValidator(remove_whitespace)]
IdToken = Annotated[str, StringConstraints(min_length=1, max_length=8192)]


class CodeRequest(ApiModel):
    email: Email
    language: Language = Language.GREEK


class CodeVerification(ApiModel):
    email: Email
    code: Code
    id_token: IdToken | None = Field(
        default=None,
        description="A Google ID token that got `email_code_required`; its account is linked.",
    )


class GoogleSignIn(ApiModel):
    id_token: IdToken


class SessionToken(ApiModel):
    token: str
    user_id: UUID
