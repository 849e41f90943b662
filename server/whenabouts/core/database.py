"""The declarative base and the session factory."""

import enum
import uuid
from datetime import datetime
from typing import Any, ClassVar

from sqlalchemy import URL, DateTime, Enum, MetaData, Text, create_engine, make_url
from sqlalchemy.orm import DeclarativeBase, Mapped, Session, mapped_column, sessionmaker

from whenabouts.core.settings import Settings

# The default `random_page_cost` of 4 assumes spinning disks, and makes PostgreSQL scan every
# user's requests instead of looking up one user's.
CONNECTION_OPTIONS = "-c timezone=UTC -c random_page_cost=1.1"


def _list_enum_values(enum_class: type[enum.Enum]) -> list[str]:
    return [member.value for member in enum_class]


class Base(DeclarativeBase):
    metadata = MetaData(
        naming_convention={
            "pk": "pk_%(table_name)s",
            "fk": "fk_%(table_name)s_%(column_0_name)s",
            "ix": "ix_%(table_name)s_%(column_0_N_name)s",
            "uq": "uq_%(table_name)s_%(column_0_N_name)s",
            "ck": "ck_%(table_name)s_%(constraint_name)s",
        }
    )
    type_annotation_map: ClassVar[dict[Any, Any]] = {
        str: Text,
        datetime: DateTime(timezone=True),
        # Stored as text, so that a new enum member needs no migration.
        enum.StrEnum: Enum(
            enum.StrEnum, native_enum=False, length=32, values_callable=_list_enum_values
        ),
    }


class Entity(Base):
    """A table whose primary key is a UUID."""

    __abstract__ = True

    id: Mapped[uuid.UUID] = mapped_column(primary_key=True, default=uuid.uuid4, sort_order=-1)


def build_engine_url(database_url: str) -> URL:
    """Select the psycopg driver for a plain `postgresql://` address."""
    return make_url(database_url).set(drivername="postgresql+psycopg")


def create_session_factory(settings: Settings) -> sessionmaker[Session]:
    engine = create_engine(
        build_engine_url(settings.database_url),
        pool_size=settings.max_concurrent_transactions,
        # For writes that commit separately while their request's transaction is open.
        max_overflow=2 * settings.max_concurrent_transactions,
        pool_pre_ping=True,
        hide_parameters=True,
        connect_args={"options": CONNECTION_OPTIONS, "connect_timeout": 5},
    )
    return sessionmaker(engine, expire_on_commit=False)
