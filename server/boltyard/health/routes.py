from typing import Literal

from sqlalchemy import select

from boltyard.core.access import Access
from boltyard.core.database import db
from boltyard.core.errors import ServiceUnavailableError
from boltyard.core.rate_limits import limiter
from boltyard.core.routing import ApiBlueprint
from boltyard.core.schemas import ResponseModel
from boltyard.health import service

blueprint = ApiBlueprint("health", __name__)
# A refused probe would take a healthy process out of the load balancer.
limiter.exempt(blueprint)


class Health(ResponseModel):
    status: Literal["ok"] = "ok"


class Readiness(Health):
    is_redis_available: bool


@blueprint.add_route("GET", "/health", access=Access.PUBLIC)
def get_health() -> Health:
    """Succeeds when the database answers."""
    db.session.execute(select(1))
    return Health()


@blueprint.add_route("GET", "/ready", access=Access.PUBLIC)
def get_readiness() -> Readiness:
    """Succeeds when the database is migrated, also without Redis, which browsing does not need."""
    if service.has_pending_migrations():
        raise ServiceUnavailableError("The database has pending migrations; run `flask db upgrade`")
    return Readiness(is_redis_available=service.is_redis_available())
