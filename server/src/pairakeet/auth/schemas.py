from typing import Annotated

from pydantic import Field

from pairakeet.schemas import CamelModel, Text
from pairakeet.users.schemas import UserProfile


class SignInRequest(CamelModel):
    code: Annotated[Text, Field(max_length=128)]
    code_verifier: Annotated[str, Field(pattern=r"^[A-Za-z0-9._~-]{43,128}$")]
    redirect_uri: Annotated[Text, Field(max_length=512)]


class SignInResponse(CamelModel):
    token: str
    user: UserProfile
