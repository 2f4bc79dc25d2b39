"""Delivers PostgreSQL notifications to the threads that hold long polls."""

import logging
from collections.abc import Iterator
from contextlib import contextmanager
from dataclasses import dataclass, field
from threading import Event, Lock, Thread

import psycopg

from parapet.config import CONNECT_TIMEOUT_SECONDS
from parapet.services.sync.changes import CHANGE_CHANNEL

RECONNECT_DELAY_SECONDS = 1
STOP_CHECK_INTERVAL_SECONDS = 1
KEEPALIVE_IDLE_SECONDS = 30

logger = logging.getLogger(__name__)


class SubscriberLimitError(Exception):
    pass


@dataclass(eq=False)
class Subscription:
    org_id: str
    project_ids: set[str] | None = None  # None stands for all of the organisation's projects.
    change_event: Event = field(default_factory=Event)

    def matches_topic(self, topic: str) -> bool:
        org_id, _, project_id = topic.partition("/")
        return org_id == self.org_id and (
            not project_id or self.project_ids is None or project_id in self.project_ids
        )


class ChangeListener:
    """One LISTEN connection per process, opened by the first subscription."""

    def __init__(self, database_url: str) -> None:
        self._database_url = database_url
        self._subscriptions: set[Subscription] = set()
        self._lock = Lock()
        self._stop_event = Event()
        self._thread: Thread | None = None

    @contextmanager
    def subscribe(self, org_id: str, max_subscription_count: int) -> Iterator[Subscription]:
        subscription = Subscription(org_id)
        with self._lock:
            if len(self._subscriptions) >= max_subscription_count:
                raise SubscriberLimitError
            self._subscriptions.add(subscription)
            if self._thread is None:
                self._thread = Thread(
                    target=self._run_listener, name="change-listener", daemon=True
                )
                self._thread.start()
        try:
            yield subscription
        finally:
            with self._lock:
                self._subscriptions.remove(subscription)

    def get_subscription_count(self) -> int:
        return len(self._subscriptions)

    def stop(self) -> None:
        self._stop_event.set()

    def _run_listener(self) -> None:
        while not self._stop_event.is_set():
            try:
                self._receive_notifications()
            except psycopg.Error as error:
                if not self._stop_event.wait(RECONNECT_DELAY_SECONDS):
                    logger.warning("LISTEN connection failed, reconnecting: %s", error)

    def _receive_notifications(self) -> None:
        with psycopg.connect(
            self._database_url,
            autocommit=True,
            connect_timeout=CONNECT_TIMEOUT_SECONDS,
            keepalives_idle=KEEPALIVE_IDLE_SECONDS,
        ) as connection:
            connection.execute(f"LISTEN {CHANGE_CHANNEL}")
            self._wake_subscribers(None)  # They may have missed a change before LISTEN.
            while not self._stop_event.is_set():
                for notification in connection.notifies(timeout=STOP_CHECK_INTERVAL_SECONDS):
                    self._wake_subscribers(notification.payload)

    def _wake_subscribers(self, topic: str | None) -> None:
        with self._lock:
            for subscription in self._subscriptions:
                if topic is None or subscription.matches_topic(topic):
                    subscription.change_event.set()
