"""The application factory."""

from pathlib import Path

from apiflask import APIFlask
from flask import Response
from flask_cors import CORS
from flask_migrate import Migrate
from pydantic_core import from_json
from werkzeug.middleware.proxy_fix import ProxyFix

from wareboard.account.routes import blueprint as account_blueprint
from wareboard.auth.routes import blueprint as auth_blueprint
from wareboard.blocks.routes import blueprint as blocks_blueprint
from wareboard.cli import accounts_cli
from wareboard.comments.routes import blueprint as comments_blueprint
from wareboard.errors import register_error_handlers
from wareboard.extensions import db
from wareboard.health.routes import blueprint as health_blueprint
from wareboard.jobs.celery_app import init_celery
from wareboard.json_codec import PydanticJsonProvider
from wareboard.likes.routes import blueprint as likes_blueprint
from wareboard.live.relay import EventRelay
from wareboard.mail import MailSender
from wareboard.media.routes import blueprint as media_blueprint
from wareboard.moderation.routes import blueprint as moderation_blueprint
from wareboard.openapi import configure_openapi
from wareboard.posts.routes import blueprint as posts_blueprint
from wareboard.reports.routes import blueprint as reports_blueprint
from wareboard.saves.routes import blueprint as saves_blueprint
from wareboard.settings import Settings

MAX_JSON_BODY_BYTES = 256 * 1024
MIGRATIONS_DIRECTORY = Path(__file__).parent.parent / "migrations"
BLUEPRINTS = (
    account_blueprint,
    auth_blueprint,
    blocks_blueprint,
    comments_blueprint,
    health_blueprint,
    likes_blueprint,
    media_blueprint,
    moderation_blueprint,
    posts_blueprint,
    reports_blueprint,
    saves_blueprint,
)


def create_app(settings: Settings, mail_sender: MailSender) -> APIFlask:
    app = APIFlask(
        "wareboard", title="Wareboard API", version="1.0.0", spec_path=None, docs_path=None
    )
    app.config["MAX_CONTENT_LENGTH"] = MAX_JSON_BODY_BYTES
    app.json = PydanticJsonProvider(app)
    app.extensions["settings"] = settings
    app.extensions["mail_sender"] = mail_sender
    app.extensions["event_relay"] = EventRelay(app, settings)
    init_database(app, settings)
    init_celery(app, settings)

    for blueprint in BLUEPRINTS:
        app.register_blueprint(blueprint)
    configure_openapi(app)
    register_error_handlers(app)
    app.after_request(add_security_headers)
    app.cli.add_command(accounts_cli)

    if settings.cors_origins:
        CORS(app, origins=settings.cors_origins, expose_headers=["Retry-After"], max_age=3600)
    if settings.trusted_proxy_count:
        # Flask's documented way to add middleware assigns to a method.
        app.wsgi_app = ProxyFix(app.wsgi_app, x_for=settings.trusted_proxy_count)  # type: ignore[method-assign]
    return app


def init_database(app: APIFlask, settings: Settings) -> None:
    app.config["SQLALCHEMY_DATABASE_URI"] = settings.sqlalchemy_url
    app.config["SQLALCHEMY_ENGINE_OPTIONS"] = {
        "pool_size": settings.database_pool_size,
        "max_overflow": 0,
        "pool_pre_ping": True,
        # Keeps addresses and members' text out of logged errors.
        "hide_parameters": True,
        "json_deserializer": from_json,
        # JIT compilation takes longer than the queries that it would speed up.
        "connect_args": {"options": "-c jit=off"},
    }
    db.init_app(app)
    Migrate(app, db, directory=str(MIGRATIONS_DIRECTORY))


def add_security_headers(response: Response) -> Response:
    response.headers["X-Content-Type-Options"] = "nosniff"
    response.headers.setdefault("Cache-Control", "no-store")
    return response
