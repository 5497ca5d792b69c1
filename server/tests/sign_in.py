"""Drives the hosted sign-in page as a browser would."""

import re
import secrets
from dataclasses import dataclass, field

import httpx
from authlib.oauth2.rfc7636 import create_s256_code_challenge

REDIRECT_URI = "pairakeet://auth/callback"


def find_code(email_text):
    return re.search(r"\b\d{6}\b", email_text).group()


@dataclass
class SignInFlow:
    client: httpx.AsyncClient
    email: str = "sam@example.com"
    verifier: str = field(default_factory=lambda: secrets.token_urlsafe(32))

    def build_query(self, **overrides):
        query = {
            "response_type": "code",
            "code_challenge": create_s256_code_challenge(self.verifier),
            "code_challenge_method": "S256",
            "redirect_uri": REDIRECT_URI,
            "state": "app-state",
        }
        return {name: value for name, value in (query | overrides).items() if value is not None}

    async def open_page(self, **overrides):
        return await self.client.get("/auth/authorize", params=self.build_query(**overrides))

    async def request_code(self, **overrides):
        return await self.client.post(
            "/auth/authorize", params=self.build_query(**overrides), data={"email": self.email}
        )

    async def submit_code(self, code):
        return await self.client.post(
            "/auth/authorize/verify",
            params=self.build_query(),
            data={"email": self.email, "code": code},
        )

    async def exchange_redirect(self, redirect, **overrides):
        body = {
            "code": httpx.URL(redirect.headers["Location"]).params["code"],
            "codeVerifier": self.verifier,
            "redirectUri": REDIRECT_URI,
        }
        return await self.client.post("/auth/session", json=body | overrides)
