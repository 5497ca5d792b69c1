from typing import Literal

from pydantic import EmailStr, SecretStr

from pairakeet.settings import Settings


class ProductionSettings(Settings):
    """Adds the addresses of the services that development replaces with stand-ins."""

    redis_url: str

    smtp_host: str
    smtp_port: int = 587
    smtp_security: Literal["starttls", "tls", "none"] = "starttls"
    smtp_username: str = ""
    smtp_password: SecretStr = SecretStr("")
    mail_from: EmailStr

    s3_endpoint_url: str
    s3_region: str = "us-east-1"
    s3_bucket: str
    s3_access_key: str
    s3_secret_key: SecretStr

    push_webhook_url: SecretStr | None = None

    trusted_proxies: str = "127.0.0.1"
    """Comma-separated addresses or networks whose X-Forwarded-For header is believed."""
