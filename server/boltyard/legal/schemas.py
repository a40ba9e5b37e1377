from boltyard.core.schemas import ResponseModel


class LegalSection(ResponseModel):
    heading: str
    paragraphs: list[str]


class LegalDocument(ResponseModel):
    title: str
    sections: list[LegalSection]


class LegalDocuments(ResponseModel):
    terms: LegalDocument
    privacy: LegalDocument
    safety: LegalDocument
    contact: LegalDocument
    credits: LegalDocument
    contact_email: str
