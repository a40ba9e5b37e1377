"""Creation and removal of an environment's database and Redis keys."""

from redis import Redis
from sqlalchemy import Engine, NullPool, create_engine, text

from boltyard.core.settings import Settings


def create_maintenance_engine(settings: Settings) -> Engine:
    url = settings.sqlalchemy_url.set(database="postgres")
    return create_engine(url, isolation_level="AUTOCOMMIT", poolclass=NullPool)


def quote_database_name(engine: Engine, settings: Settings) -> str:
    return engine.dialect.identifier_preparer.quote(str(settings.sqlalchemy_url.database))


def create_database_if_absent(settings: Settings) -> None:
    engine = create_maintenance_engine(settings)
    with engine.connect() as connection:
        exists = connection.scalar(
            text("SELECT true FROM pg_database WHERE datname = :name"),
            {"name": settings.sqlalchemy_url.database},
        )
        if not exists:
            name = quote_database_name(engine, settings)
            connection.execute(text(f"CREATE DATABASE {name} TEMPLATE template0 ENCODING 'UTF8'"))


def drop_database(settings: Settings) -> None:
    engine = create_maintenance_engine(settings)
    with engine.connect() as connection:
        name = quote_database_name(engine, settings)
        connection.execute(text(f"DROP DATABASE IF EXISTS {name} WITH (FORCE)"))


def delete_redis_keys(settings: Settings) -> None:
    with Redis.from_url(settings.redis_url) as redis:
        for key in redis.scan_iter(f"{settings.redis_key_prefix}*", count=1000):
            redis.delete(key)
