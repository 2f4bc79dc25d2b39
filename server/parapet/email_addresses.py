import unicodedata


def normalize_email(email: str) -> str:
    """Return email as it is stored: lower case, without outer spaces or invisible characters."""
    visible_text = "".join(
        character for character in email if unicodedata.category(character) not in ("Cc", "Cf")
    )
    return unicodedata.normalize("NFKC", visible_text).strip().lower()
