"""The terms, privacy policy and other fixed texts, for the app and for public pages."""

import tomllib
from pathlib import Path

from boltyard.core.settings import get_settings
from boltyard.legal.schemas import LegalDocuments

DOCUMENTS_PATH = Path(__file__).with_name("documents.toml")


def insert_operator_details(paragraph: str) -> str:
    settings = get_settings()
    return paragraph.format(
        operator_name=settings.operator_name,
        contact_email=settings.contact_email,
        public_url=settings.public_url,
    )


def load_documents() -> LegalDocuments:
    documents = tomllib.loads(DOCUMENTS_PATH.read_text("utf-8"))
    for document in documents.values():
        for section in document["sections"]:
            section["paragraphs"] = list(map(insert_operator_details, section["paragraphs"]))
    return LegalDocuments(**documents, contact_email=get_settings().contact_email)
