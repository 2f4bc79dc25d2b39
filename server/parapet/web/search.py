"""Search conditions that ignore case, accents, apostrophes, periods and dashes."""

import re
from collections import defaultdict
from collections.abc import Mapping
from typing import Any

from sqlalchemy import ColumnElement, SQLColumnExpression, or_, select

from parapet.catalog import LABELS
from parapet.models import Project, Report, User
from parapet.models.accounts import FORMER_USER_NAME
from parapet.parsing.text import APOSTROPHES, DASHES, MARKS, PLAIN_LETTERS, fold_text
from parapet.web.authentication import get_signed_in_user

Column = SQLColumnExpression[Any]
Condition = ColumnElement[bool]

PROJECT_SEARCH_COLUMNS = (Project.name, Project.customer_name, Project.site_address_label)
# Latin, Greek and Cyrillic, with the extended blocks that hold Vietnamese letters.
FOLDED_CODE_POINTS = [*range(0x21, 0x530), *range(0x1E00, 0x2000)]
IGNORED_PATTERN = f"[{MARKS}{APOSTROPHES}.{DASHES}]*"
# A pair of letters that one character can stand for, as in "ss" for "ß", or a single character.
TOKEN = re.compile("|".join([*(text for text in PLAIN_LETTERS.values() if len(text) > 1), "."]))


def _group_variants() -> dict[str, set[str]]:
    variants = defaultdict(set)
    for character in map(chr, FOLDED_CODE_POINTS):
        folded_text = fold_text(character)
        variants[folded_text].add(character)
        variants[folded_text[:1]].add(character)  # A search can end in the middle of a pair.
    return dict(variants)


VARIANTS_BY_TOKEN = _group_variants()


class SearchTerm:
    """One folded search word, as a regular expression that lists the variants of each letter.

    Unlike ILIKE with unaccent, it needs no extension and works in every database locale.
    """

    def __init__(self, word: str) -> None:
        self._pattern = IGNORED_PATTERN.join(map(_build_token_pattern, TOKEN.findall(word)))

    def match_text(self, *columns: Column) -> Condition:
        return or_(*(column.regexp_match(self._pattern) for column in columns))

    def match_label(self, column: Column, labels: Mapping[str, str]) -> Condition:
        """Match an enum column by the label of its value."""
        return column.in_([key for key, label in labels.items() if re.search(self._pattern, label)])

    def match_user(self, user_id_column: Column) -> Condition:
        is_match = self.match_text(User.name, User.email) | self.match_label(
            User.status, {"deleted": FORMER_USER_NAME}
        )
        org_id = get_signed_in_user().org_id
        return user_id_column.in_(select(User.id).where(User.org_id == org_id, is_match))

    def match_project(self, project_id_column: Column) -> Condition:
        is_match = self.match_text(*PROJECT_SEARCH_COLUMNS)
        return project_id_column.in_(
            select(Project.id).where(Project.org_id == get_signed_in_user().org_id, is_match)
        )


def match_project(term: SearchTerm) -> Condition:
    return term.match_text(*PROJECT_SEARCH_COLUMNS)


def match_report(term: SearchTerm, record: Column = Report.content) -> Condition:
    return (
        term.match_project(Report.project_id)
        | term.match_user(Report.author_id)
        | term.match_label(Report.report_type, LABELS["reportType"])
        | term.match_label(record["inspectionPurpose"].astext, LABELS["inspectionPurpose"])
        | term.match_text(record["name"].astext)
    )


def _build_token_pattern(token: str) -> str:
    characters = VARIANTS_BY_TOKEN.get(token) or {token, token.upper()}
    character_class = f"[{re.escape(''.join(sorted(characters)))}]"
    if len(token) == 1:
        return character_class
    return f"(?:{character_class}|{IGNORED_PATTERN.join(map(_build_token_pattern, token))})"
