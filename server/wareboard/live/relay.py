"""Relays notifications from PostgreSQL to the Socket.IO clients of this process."""

import threading
import time
from typing import Any
from uuid import UUID

import flask_socketio
import psycopg
from flask import Flask
from pydantic import ValidationError
from socketio.exceptions import ConnectionRefusedError as SocketRefusedError
from sqlalchemy import ARRAY, Boolean, Uuid, any_, bindparam, func, select

from wareboard.authentication import Caller, decode_session_id, find_caller
from wareboard.extensions import db
from wareboard.live.notifications import CHANNEL, DISCONNECT_PAYLOAD, Notification
from wareboard.models import AuthSession
from wareboard.schemas.errors import ErrorCode
from wareboard.schemas.events import SocketAuth
from wareboard.settings import Settings
from wareboard.visibility import is_visible

RECONNECT_DELAY_SECONDS = 1
LISTEN_TIMEOUT_SECONDS = 5
SERVER_OPTIONS: dict[str, Any] = {
    "async_mode": "gevent",
    # Long polling would need sticky sessions.
    "transports": ["websocket"],
    # Turns the Origin check off. It protects cookies, and sockets authenticate by token.
    "cors_allowed_origins": [],
    # Clients send only their token.
    "max_http_buffer_size": 4096,
}

SELECT_ACTIVE_SESSIONS = select(
    AuthSession.id,
    AuthSession.account_id,
    is_visible(
        AuthSession.account_id,
        bindparam("author_id", type_=Uuid()),
        bindparam("is_hidden", type_=Boolean()),
    ).label("can_see_post"),
).where(
    AuthSession.id == any_(bindparam("session_ids", type_=ARRAY(Uuid()))),
    AuthSession.expires_at > func.now(),
)


def authenticate_socket(auth: object) -> Caller:
    try:
        session_id = decode_session_id(SocketAuth.model_validate(auth).token)
    except ValidationError:
        session_id = None
    caller = find_caller(session_id) if session_id else None
    if caller is None:
        raise SocketRefusedError(ErrorCode.UNAUTHORIZED)
    if caller.is_suspended:
        raise SocketRefusedError(ErrorCode.ACCOUNT_SUSPENDED)
    return caller


def get_socket_id() -> str:
    """A client's only room is the one named after its socket id."""
    socket_id: str = flask_socketio.rooms()[0]
    return socket_id


class EventRelay:
    def __init__(self, app: Flask, settings: Settings) -> None:
        self.app = app
        self.database_url = settings.sqlalchemy_url.set(drivername="postgresql")
        self.session_id_by_socket_id: dict[str, UUID] = {}
        self.has_started = False
        self.is_listening = threading.Event()
        self.socketio = flask_socketio.SocketIO(app, **SERVER_OPTIONS)
        self.socketio.on_event("connect", self.handle_connect)
        self.socketio.on_event("disconnect", self.handle_disconnect)

    def handle_connect(self, auth: object = None) -> None:
        # Starting on demand keeps the listener out of Celery workers and CLI commands.
        if not self.has_started:
            self.has_started = True
            self.socketio.start_background_task(self.run_listener)
        if not self.is_listening.wait(LISTEN_TIMEOUT_SECONDS):
            raise SocketRefusedError(ErrorCode.SERVICE_UNAVAILABLE)
        self.session_id_by_socket_id[get_socket_id()] = authenticate_socket(auth).session_id

    def handle_disconnect(self, _reason: str) -> None:
        self.session_id_by_socket_id.pop(get_socket_id(), None)

    def run_listener(self) -> None:
        while True:
            try:
                self.relay_notifications()
            # An uncaught error would end the live updates of this process.
            except Exception:
                self.is_listening.clear()
                self.app.logger.exception("LISTEN %s failed; reconnecting", CHANNEL)
                time.sleep(RECONNECT_DELAY_SECONDS)

    def relay_notifications(self) -> None:
        connection_url = self.database_url.render_as_string(hide_password=False)
        with psycopg.connect(connection_url, autocommit=True, keepalives_idle=30) as connection:
            connection.execute(f"LISTEN {CHANNEL}")
            # Sockets that are already open missed the events since the last listener failed.
            self.disconnect_sockets(list(self.session_id_by_socket_id))
            self.is_listening.set()
            for message in connection.notifies():
                if message.payload == DISCONNECT_PAYLOAD:
                    self.disconnect_sockets(list(self.session_id_by_socket_id))
                elif self.session_id_by_socket_id:
                    self.emit_event(Notification.model_validate_json(message.payload))

    def emit_event(self, notification: Notification) -> None:
        """Emits to the sockets that can see the post, and closes those of revoked sessions."""
        event = notification.event
        session_id_by_socket_id = self.session_id_by_socket_id.copy()
        parameters = {
            "session_ids": list(session_id_by_socket_id.values()),
            "author_id": event.author_id,
            "is_hidden": notification.is_hidden,
        }
        with self.app.app_context():
            rows = db.session.execute(SELECT_ACTIVE_SESSIONS, parameters)
            session_by_id = {row.id: row for row in rows}

        skipped_account_id = event.author_id if notification.skip_author else None
        payload = event.model_dump(mode="json")
        for socket_id, session_id in session_id_by_socket_id.items():
            session = session_by_id.get(session_id)
            if session is None:
                self.disconnect_sockets([socket_id])
            elif session.can_see_post and session.account_id != skipped_account_id:
                self.socketio.emit(notification.name.value, payload, to=socket_id)

    def disconnect_sockets(self, socket_ids: list[str]) -> None:
        with self.app.app_context():
            for socket_id in socket_ids:
                flask_socketio.disconnect(socket_id, namespace="/")
