"""Alembic's configuration for a caller that has a connection and no alembic.ini."""

from alembic.config import Config
from sqlalchemy.orm import Session


def build_alembic_config(database: Session) -> Config:
    config = Config(attributes={"connection": database.connection()})
    config.set_main_option("script_location", "puddlehop:migrations")
    return config
