from parapet.errors import ApiError
from parapet.models import JsonObject


def require_current_rev(base_rev: int, record_key: str, stored_record: JsonObject) -> None:
    """Raise rev_conflict, carrying stored_record under record_key, unless base_rev is its rev."""
    if base_rev != stored_record["rev"]:
        raise ApiError(
            "rev_conflict",
            f"{record_key}.rev must be {stored_record['rev']}, got {base_rev}",
            extra={record_key: stored_record},
        )
