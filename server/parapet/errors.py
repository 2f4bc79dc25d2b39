"""The failures that services raise and the API reports."""

from typing import Any

STATUS_BY_ERROR_CODE = {
    "malformed_json": 400,
    "invalid_code": 401,
    "invalid_password": 401,
    "token_invalid": 401,
    "token_expired": 401,
    "user_disabled": 401,
    "account_deleted": 401,
    "org_suspended": 401,
    "insufficient_credits": 402,
    "forbidden": 403,
    "email_unverified": 403,
    "not_found": 404,
    "unknown_email": 404,
    "method_not_allowed": 405,
    "rev_conflict": 409,
    "report_locked": 409,
    "duplicate_daily_report": 409,
    "duplicate_roof": 409,
    "invalid_state": 409,
    "epoch_changed": 409,
    "already_analyzed": 409,
    "wrong_offset": 409,
    "checksum_mismatch": 409,
    "payload_too_large": 413,
    "unsupported_media": 415,
    "validation_failed": 422,
    "update_required": 426,
    "rate_limited": 429,
    "internal_error": 500,
    "unavailable": 503,
}


class ApiError(Exception):
    """A refused request. fields maps a dotted path to its messages; extra is added to the body."""

    def __init__(
        self,
        code: str,
        message: str,
        *,
        fields: dict[str, list[str]] | None = None,
        extra: dict[str, Any] | None = None,
        retry_after_seconds: int | None = None,
    ) -> None:
        super().__init__(message)
        self.code = code
        self.status = STATUS_BY_ERROR_CODE[code]
        self.message = message
        self.fields = fields
        self.extra = extra or {}
        self.retry_after_seconds = retry_after_seconds

    def build_body(self) -> dict[str, Any]:
        details: dict[str, Any] = {"code": self.code, "message": self.message}
        if self.fields:
            details["fields"] = self.fields
        return {"error": details, **self.extra}


class NotFoundError(ApiError):
    """Raised alike for a record that does not exist and for one that the caller may not see."""

    def __init__(self, resource_name: str) -> None:
        super().__init__("not_found", f"{resource_name} not found")


class InvalidFieldsError(ApiError):
    def __init__(self, fields: dict[str, list[str]]) -> None:
        path, messages = next(iter(fields.items()))
        super().__init__("validation_failed", f"{path} {messages[0]}", fields=fields)


class InvalidFieldError(InvalidFieldsError):
    def __init__(self, path: str, message: str) -> None:
        super().__init__({path: [message]})
