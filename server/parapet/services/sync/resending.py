"""Marks the mutations with which a phone puts back what the server lost in a restore."""

from collections.abc import Iterator
from contextlib import contextmanager
from contextvars import ContextVar

_is_resending = ContextVar("is_resending", default=False)


@contextmanager
def mark_resending(is_resent: bool) -> Iterator[None]:
    token = _is_resending.set(is_resent)
    try:
        yield
    finally:
        _is_resending.reset(token)


def is_resending() -> bool:
    return _is_resending.get()
