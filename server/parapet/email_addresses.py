import re
import unicodedata

PLAIN_QUOTES = str.maketrans("‘’ʼ´′“”", "'''''\"\"")
NAME_AND_ADDRESS = re.compile(r"(.*)[<(\[]([^<>()\[\]]*@[^<>()\[\]]*)[>)\]]")
QUOTED_ADDRESS = re.compile(r"""^(["'])(.*)\1$""")
MAILTO_LINK = re.compile(r"^mailto: ?([^?]*).*")


def normalize_email(text: str) -> str:
    """Return the address in text, such as "Name <address>", in the form in which it is stored.

    The result is not validated. Text with several addresses stays whole, so it matches no user.
    """
    visible_text = "".join(
        character
        for character in " ".join(text.translate(PLAIN_QUOTES).split())
        if unicodedata.category(character) not in ("Cc", "Cf")
    )
    line = unicodedata.normalize("NFKC", visible_text).lower().strip().rstrip(" .,;")
    match = NAME_AND_ADDRESS.fullmatch(line)
    name, address = match.groups() if match else ("", line)
    address = MAILTO_LINK.sub(r"\1", QUOTED_ADDRESS.sub(r"\2", address.strip()))
    return line if "@" in name.replace(address, "") else address
