"""The terms and the privacy policy: one file each, served as JSON for the app and as a page."""

import tomllib
from datetime import date
from enum import StrEnum
from functools import cache
from importlib.resources import files

from fastapi import APIRouter
from fastapi.responses import HTMLResponse

from puddlehop.links.rendering import AppLinkSettings, Renderer
from puddlehop.schemas import ApiModel


class LegalDocumentName(StrEnum):
    TERMS = "terms"
    PRIVACY = "privacy"


class LegalSection(ApiModel):
    heading: str
    paragraphs: list[str]


class LegalDocument(ApiModel):
    title: str
    updated_on: date
    contact_email: str
    sections: list[LegalSection]


router = APIRouter(tags=["legal"])


@cache
def load_legal_document(name: LegalDocumentName, contact_email: str) -> LegalDocument:
    source = files("puddlehop.links").joinpath(f"documents/{name}.toml").read_text("utf-8")
    content = tomllib.loads(source.replace("{contact_email}", contact_email))
    return LegalDocument.model_validate(content | {"contact_email": contact_email})


@router.get("/legal/{document}")
async def get_legal_document(
    document: LegalDocumentName, settings: AppLinkSettings
) -> LegalDocument:
    return load_legal_document(document, settings.contact_email)


@router.get("/terms", include_in_schema=False)
async def get_terms_page(renderer: Renderer) -> HTMLResponse:
    document = load_legal_document(LegalDocumentName.TERMS, renderer.settings.contact_email)
    return renderer.render_page("legal.html", document=document)


@router.get("/privacy", include_in_schema=False)
async def get_privacy_page(renderer: Renderer) -> HTMLResponse:
    document = load_legal_document(LegalDocumentName.PRIVACY, renderer.settings.contact_email)
    return renderer.render_page("legal.html", document=document)
