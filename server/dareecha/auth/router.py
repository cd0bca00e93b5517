from fastapi import APIRouter

from dareecha.auth.dependencies import CurrentUserSession
from dareecha.auth.provider import ProviderClient, fetch_identity, fetch_provider_metadata
from dareecha.auth.revocation import decode_revocation_token, revoke_session
from dareecha.auth.schemas import AuthConfig, AuthorizationCode, CreatedSession, SessionRevocation
from dareecha.auth.service import sign_in_user
from dareecha.database import DatabaseSession
from dareecha.settings import AppSettings

router = APIRouter(tags=["auth"])


@router.get("/auth/config")
async def get_auth_config(client: ProviderClient, settings: AppSettings) -> AuthConfig:
    metadata = await fetch_provider_metadata(client, settings=settings)
    return AuthConfig(
        authorization_endpoint=metadata.authorization_endpoint, client_id=settings.oidc_client_id
    )


@router.post("/auth/session")
async def create_session(
    session: DatabaseSession, client: ProviderClient, settings: AppSettings, body: AuthorizationCode
) -> CreatedSession:
    identity = await fetch_identity(client, settings=settings, authorization=body)
    return await sign_in_user(session, settings=settings, subject=identity.subject)


@router.delete("/auth/session", status_code=204)
async def delete_session(session: DatabaseSession, user_session: CurrentUserSession) -> None:
    await revoke_session(session, session_id=user_session.id)


@router.post("/auth/session/revoke", status_code=204)
async def revoke_session_by_token(
    session: DatabaseSession, settings: AppSettings, body: SessionRevocation
) -> None:
    session_id = decode_revocation_token(body.revocation_token, settings=settings)
    await revoke_session(session, session_id=session_id)
