from flask_sqlalchemy import SQLAlchemy

from wareboard.models import Base

db = SQLAlchemy(metadata=Base.metadata, session_options={"expire_on_commit": False})
