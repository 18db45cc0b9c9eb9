from fastapi import APIRouter, Request

from rota.auth import codes, service, tokens
from rota.auth.dependencies import AuthSessionId, get_client_ip
from rota.auth.models import CodePurpose
from rota.auth.schemas import CodeRequest, CodeVerification, GoogleSignIn, SessionToken
from rota.resources import AppResources, DatabaseSession
from rota.users.models import User

router = APIRouter(prefix="/auth", tags=["auth"])


async def start_auth_session(
    session: DatabaseSession, resources: AppResources, user: User
) -> SessionToken:
    token = tokens.issue_token(session, resources.settings, user.id)
    await session.commit()
    return SessionToken(token=token, user_id=user.id)


@router.post("/code", status_code=204)
async def request_code(body: CodeRequest, request: Request, resources: AppResources) -> None:
    client_ip = get_client_ip(request)
    await codes.send_code(resources, body.email, CodePurpose.APP, body.language, client_ip)


@router.post("/verify")
async def verify_code(
    body: CodeVerification, session: DatabaseSession, resources: AppResources
) -> SessionToken:
    identity = body.id_token and await service.verify_google_token(resources, body.id_token)
    await codes.consume_code(session, body.email, CodePurpose.APP, body.code)
    if identity:
        user = await service.get_or_link_google_user(session, identity, body.email)
    else:
        user = await service.get_or_create_user(session, body.email)
    return await start_auth_session(session, resources, user)


@router.post("/google")
async def sign_in_with_google(
    body: GoogleSignIn, session: DatabaseSession, resources: AppResources
) -> SessionToken:
    identity = await service.verify_google_token(resources, body.id_token)
    user = await service.get_or_link_google_user(session, identity)
    return await start_auth_session(session, resources, user)


@router.post("/sign-out", status_code=204)
async def sign_out(auth_session_id: AuthSessionId, session: DatabaseSession) -> None:
    await tokens.revoke_token(session, auth_session_id)
    await session.commit()
