"""Search conditions that ignore case, accents and the style of quotes and dashes."""

import re
import unicodedata
from collections import defaultdict
from collections.abc import Mapping
from typing import Any

from flask import g
from sqlalchemy import ColumnElement, SQLColumnExpression, or_, select

from parapet.models import Project, User
from parapet.models.accounts import FORMER_USER_NAME

Column = SQLColumnExpression[Any]
Condition = ColumnElement[bool]

LATIN_CHARACTERS = [chr(code_point) for code_point in range(0x21, 0x250)]
PLAIN_PUNCTUATION = {"‘": "'", "’": "'", "“": '"', "”": '"', "–": "-", "—": "-"}


def _fold_character(character: str) -> str:
    return PLAIN_PUNCTUATION.get(character) or unicodedata.normalize("NFD", character)[0].lower()


def _group_variants() -> dict[str, set[str]]:
    variants = defaultdict(set)
    for character in [*LATIN_CHARACTERS, *PLAIN_PUNCTUATION]:
        variants[_fold_character(character)].add(character)
    return dict(variants)


VARIANTS_BY_CHARACTER = _group_variants()


class SearchTerm:
    """One word of a search, as a regular expression that lists the variants of each character.

    Unlike ILIKE with unaccent, it needs no extension and works in every database locale.
    """

    def __init__(self, word: str) -> None:
        self._pattern = "".join(map(_build_character_pattern, word))

    def match_text(self, *columns: Column) -> Condition:
        return or_(*(column.regexp_match(self._pattern) for column in columns))

    def match_label(self, column: Column, labels: Mapping[str, str]) -> Condition:
        """Match an enum column by the label of its value."""
        return column.in_([key for key, label in labels.items() if re.search(self._pattern, label)])

    def match_user(self, user_id_column: Column) -> Condition:
        is_match = self.match_text(User.name, User.email) | self.match_label(
            User.status, {"deleted": FORMER_USER_NAME}
        )
        return user_id_column.in_(select(User.id).where(User.org_id == g.admin.org_id, is_match))

    def match_project(self, project_id_column: Column) -> Condition:
        is_match = self.match_text(Project.name, Project.site_address_label)
        return project_id_column.in_(
            select(Project.id).where(Project.org_id == g.admin.org_id, is_match)
        )


def _build_character_pattern(character: str) -> str:
    variants = VARIANTS_BY_CHARACTER.get(_fold_character(character), set())
    alternatives = sorted(variants | {character, character.lower(), character.upper()})
    return f"(?:{'|'.join(map(re.escape, alternatives))})"
