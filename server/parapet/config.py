"""Settings, read from environment variables."""

import os
from collections.abc import Mapping
from pathlib import Path
from typing import Any
from urllib.parse import urlsplit

from click import ClickException
from sqlalchemy import URL, make_url

REQUIRED_SETTINGS = (
    "DATABASE_URL",
    "SECRET_KEY",
    "PUBLIC_URL",
    "MEDIA_DIRECTORY",
    "SMTP_URL",
    "MAIL_FROM",
)
OPTIONAL_SETTINGS = (
    "IOS_BUNDLE_ID",
    "APPLE_TEAM_ID",
    "ANDROID_PACKAGE",
    "ANDROID_CERT_FINGERPRINTS",
    "APP_STORE_URL",
    "PLAY_STORE_URL",
    "PRIVACY_POLICY_URL",
    "APNS_KEY_FILE",
    "APNS_KEY_ID",
    "APNS_ENVIRONMENT",
    "FCM_SERVICE_ACCOUNT_FILE",
)
# Only create_app's config argument can override these.
INTERNAL_SETTINGS = {
    "REQUIRE_HTTPS": True,
    "BCRYPT_ROUNDS": 12,
    "MAX_WAITING_REQUEST_COUNT": 100,
    "MAX_CONTENT_LENGTH": 4 * 1024 * 1024,
    "JWT_DECODE_LEEWAY": 300,  # Seconds by which the clocks of two servers may differ.
}
MIN_SECRET_KEY_LENGTH = 32
CONNECT_TIMEOUT_SECONDS = 10


class ConfigError(ClickException):
    """An unusable setting. The flask command prints it as one line, without a traceback."""


def build_engine_url(database_url: str) -> URL:
    if not database_url.startswith(("postgresql://", "postgres://")):
        raise ConfigError("DATABASE_URL must start with postgresql://")
    return make_url(database_url).set(drivername="postgresql+psycopg")


def load_config(overrides: Mapping[str, Any]) -> dict[str, Any]:
    """Return Flask's config: the environment's settings, replaced by those in overrides."""
    config: dict[str, Any] = {
        name: os.environ.get(name, "").strip() or None
        for name in REQUIRED_SETTINGS + OPTIONAL_SETTINGS
    }
    config |= {**INTERNAL_SETTINGS, **overrides}
    _validate_config(config)
    return config | {
        "PUBLIC_URL": config["PUBLIC_URL"].rstrip("/"),
        "MEDIA_DIRECTORY": Path(config["MEDIA_DIRECTORY"]).resolve(),
        "SQLALCHEMY_DATABASE_URI": build_engine_url(config["DATABASE_URL"]),
        "SQLALCHEMY_ENGINE_OPTIONS": {
            "pool_pre_ping": True,
            "pool_size": 10,
            "max_overflow": 10,
            "hide_parameters": True,
            "connect_args": {"connect_timeout": CONNECT_TIMEOUT_SECONDS},
        },
    }


def _validate_config(config: Mapping[str, Any]) -> None:
    missing_names = [name for name in REQUIRED_SETTINGS if not config[name]]
    if missing_names:
        raise ConfigError(f"Missing required settings: {', '.join(missing_names)}")
    if len(config["SECRET_KEY"]) < MIN_SECRET_KEY_LENGTH:
        raise ConfigError(f"SECRET_KEY must be at least {MIN_SECRET_KEY_LENGTH} characters long")
    public_url = urlsplit(config["PUBLIC_URL"])
    if config["REQUIRE_HTTPS"] and not (public_url.scheme == "https" and public_url.hostname):
        raise ConfigError(f"PUBLIC_URL must be an https:// URL, got {config['PUBLIC_URL']}")
