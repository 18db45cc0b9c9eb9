from typing import Annotated
from uuid import UUID

from fastapi import Depends, Request
from fastapi.security import HTTPAuthorizationCredentials, HTTPBearer

from rota.auth.tokens import decode_auth_session_id, get_session_user
from rota.errors import UnauthorizedError
from rota.resources import AppResources, DatabaseSession
from rota.users.models import User

Credentials = Annotated[HTTPAuthorizationCredentials | None, Depends(HTTPBearer(auto_error=False))]


def get_client_ip(request: Request) -> str:
    return request.client.host if request.client else ""


async def get_auth_session_id(credentials: Credentials, resources: AppResources) -> UUID:
    if credentials is None:
        raise UnauthorizedError("unauthorized", "The Authorization header has no bearer token.")
    return decode_auth_session_id(resources.settings, credentials.credentials)


AuthSessionId = Annotated[UUID, Depends(get_auth_session_id)]


async def get_current_user(auth_session_id: AuthSessionId, session: DatabaseSession) -> User:
    return await get_session_user(session, auth_session_id)


CurrentUser = Annotated[User, Depends(get_current_user)]
