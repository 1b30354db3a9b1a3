"""Rendering of the server's HTML pages. A template extends `base.html`."""

from dataclasses import dataclass
from http import HTTPStatus
from typing import Annotated

from fastapi import Depends, Request
from fastapi.responses import HTMLResponse
from jinja2 import Environment, PackageLoader, StrictUndefined

from puddlehop.dependencies import PublicUrl
from puddlehop.links import labels
from puddlehop.links.paths import LinkKind, build_link_path, build_scheme_url
from puddlehop.settings import LinkSettings

PAGE_HEADERS = {
    "Content-Security-Policy": (
        "default-src 'none'; img-src 'self'; style-src 'self'; form-action 'self';"
        " base-uri 'none'; frame-ancestors 'none'"
    ),
    # A path can hold an invite code.
    "Referrer-Policy": "no-referrer",
    "X-Content-Type-Options": "nosniff",
}

TEMPLATES = Environment(
    loader=PackageLoader("puddlehop.links"),
    autoescape=True,
    undefined=StrictUndefined,
    trim_blocks=True,
    lstrip_blocks=True,
)
TEMPLATES.globals.update(
    labels=labels,
    LinkKind=LinkKind,
    build_link_path=build_link_path,
    build_scheme_url=build_scheme_url,
)


async def get_link_settings(request: Request) -> LinkSettings:
    settings: LinkSettings = request.app.state.settings
    return settings


AppLinkSettings = Annotated[LinkSettings, Depends(get_link_settings)]


@dataclass(frozen=True)
class PageRenderer:
    settings: LinkSettings
    public_url: str

    def render_page(
        self, template_name: str, status_code: int = HTTPStatus.OK, **variables: object
    ) -> HTMLResponse:
        html = TEMPLATES.get_template(template_name).render(
            public_url=self.public_url,
            contact_email=self.settings.contact_email,
            app_store_url=self.settings.app_store_url,
            play_store_url=self.settings.play_store_url,
            **variables,
        )
        return HTMLResponse(html, status_code, PAGE_HEADERS)


async def get_page_renderer(settings: AppLinkSettings, public_url: PublicUrl) -> PageRenderer:
    return PageRenderer(settings, public_url)


Renderer = Annotated[PageRenderer, Depends(get_page_renderer)]
