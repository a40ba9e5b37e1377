from boltyard.core.access import Access
from boltyard.core.routing import ApiBlueprint
from boltyard.legal import service
from boltyard.legal.schemas import LegalDocuments

blueprint = ApiBlueprint("legal", __name__)


@blueprint.add_route("GET", "/legal", access=Access.PUBLIC)
def get_legal_documents() -> LegalDocuments:
    """The terms, privacy policy, safety tips, contact details and credits, as plain text."""
    return service.load_documents()
