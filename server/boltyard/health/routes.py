from typing import Literal

from sqlalchemy import select

from boltyard.core.access import Access
from boltyard.core.database import db
from boltyard.core.routing import ApiBlueprint
from boltyard.core.schemas import ResponseModel

blueprint = ApiBlueprint("health", __name__)


class Health(ResponseModel):
    status: Literal["ok"] = "ok"


@blueprint.add_route("GET", "/health", access=Access.PUBLIC)
def get_health() -> Health:
    """Succeeds when the database answers."""
    db.session.execute(select(1))
    return Health()
