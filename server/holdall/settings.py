"""Configuration, read from environment variables of the same names in upper case."""

from pathlib import Path
from typing import Literal

from pydantic import EmailStr, FilePath, HttpUrl, PositiveInt, SecretStr, field_validator
from pydantic_settings import BaseSettings, SettingsConfigDict

MIN_SECRET_LENGTH = 32
MIN_SECRET_DISTINCT_CHARACTERS = 10
LOOPBACK_HOSTS = ("localhost", "127.0.0.1", "[::1]")

# Not the working directory, which can differ between the API, the worker and a command.
SERVER_DIRECTORY = Path(__file__).resolve().parents[1]


class Settings(BaseSettings):
    model_config = SettingsConfigDict(
        env_file=SERVER_DIRECTORY / ".env", extra="ignore", hide_input_in_errors=True
    )

    database_url: str
    secret_key: SecretStr
    public_url: HttpUrl
    media_url: str = (SERVER_DIRECTORY / "media").as_uri()
    broker_url: str | None = None
    log_level: Literal["INFO", "WARNING", "ERROR"] = "INFO"
    web_directory: Path = SERVER_DIRECTORY.parent / "web" / "dist"

    mail_sender: str
    smtp_host: str
    smtp_port: int = 587
    smtp_security: Literal["starttls", "tls", "none"] = "starttls"
    smtp_username: str | None = None
    smtp_password: SecretStr | None = None

    operator_name: str | None = None
    contact_email: EmailStr | None = None
    apple_team_id: str | None = None
    android_certificate_fingerprints: list[str] = []
    app_store_root_certificate: FilePath | None = None
    app_store_accepts_sandbox: bool = False
    google_play_service_account: FilePath | None = None

    codes_per_address_per_hour: PositiveInt = 5
    sign_in_requests_per_client_per_hour: PositiveInt = 60
    requests_per_client_per_minute: PositiveInt = 120
    requests_per_account_per_minute: PositiveInt = 3000

    @field_validator("secret_key")
    @classmethod
    def check_secret_strength(cls, secret_key: SecretStr) -> SecretStr:
        secret = secret_key.get_secret_value()
        if len(secret) < MIN_SECRET_LENGTH or len(set(secret)) < MIN_SECRET_DISTINCT_CHARACTERS:
            raise ValueError(
                f"SECRET_KEY must be a random string of at least {MIN_SECRET_LENGTH} characters, "
                "such as the output of `openssl rand -hex 32`"
            )
        return secret_key

    @field_validator("public_url")
    @classmethod
    def check_public_url(cls, url: HttpUrl) -> HttpUrl:
        if url.path != "/" or (url.scheme != "https" and url.host not in LOOPBACK_HOSTS):
            raise ValueError("PUBLIC_URL must be an https:// origin without a path")
        return url
