from typing import Annotated

from pydantic import Field

from dareecha.accounts.schemas import Account
from dareecha.auth.signing import MAX_TOKEN_LENGTH
from dareecha.fields import MAX_URL_LENGTH
from dareecha.schemas import ApiModel, RequestModel


class AuthConfig(ApiModel):
    authorization_endpoint: str
    client_id: str


class AuthorizationCode(RequestModel):
    code: Annotated[str, Field(min_length=1, max_length=4000, repr=False)]
    code_verifier: Annotated[str, Field(min_length=1, max_length=128, repr=False)]
    redirect_uri: Annotated[str, Field(min_length=1, max_length=MAX_URL_LENGTH)]


class CreatedSession(ApiModel):
    """`revocationToken` can end this session and do nothing else."""

    token: str
    revocation_token: str
    user: Account


class SessionRevocation(RequestModel):
    revocation_token: Annotated[str, Field(min_length=1, max_length=MAX_TOKEN_LENGTH, repr=False)]
