from typing import Annotated

from fastapi import Depends, params
from fastapi.security import HTTPAuthorizationCredentials, HTTPBearer

from dayfold.auth.sessions import authenticate_token
from dayfold.dependencies import RequestContext
from dayfold.errors import UnauthorizedError
from dayfold.rate_limits import RateLimit, enforce_rate_limit
from dayfold.users.models import User

bearer_scheme = HTTPBearer(auto_error=False)


async def _get_bearer_token(
    credentials: Annotated[HTTPAuthorizationCredentials | None, Depends(bearer_scheme)],
) -> str:
    if credentials is None:
        raise UnauthorizedError("The Authorization header must hold a bearer token")
    return credentials.credentials


BearerToken = Annotated[str, Depends(_get_bearer_token)]


async def get_current_user(token: BearerToken, context: RequestContext) -> User:
    return await authenticate_token(context, token)


CurrentUser = Annotated[User, Depends(get_current_user)]


def limit_user_rate(limit: RateLimit) -> params.Depends:
    """Return a route dependency that enforces `limit` for the signed-in user."""

    async def enforce_limit(user: CurrentUser, context: RequestContext) -> None:
        await enforce_rate_limit(context, limit, str(user.id))

    return params.Depends(enforce_limit)
