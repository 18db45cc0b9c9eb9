from fastapi import APIRouter, Request, Response

from rota.catalogue import service
from rota.catalogue.payload import build_payload
from rota.catalogue.schemas import CatalogueResponse
from rota.resources import DatabaseSession

router = APIRouter(tags=["catalogue"])


@router.get(
    "/catalogue",
    response_model=CatalogueResponse,
    responses={304: {"description": "If-None-Match holds the current ETag."}},
)
async def get_catalogue(request: Request, session: DatabaseSession) -> Response:
    payload = build_payload(await service.get_catalogue(session))
    headers = {
        "ETag": f'W/"{payload.digest}"',
        "Cache-Control": "public, no-cache",
        "Vary": "Accept-Encoding",
    }
    if payload.digest in request.headers.get("If-None-Match", ""):
        return Response(status_code=304, headers=headers)
    if "gzip" in request.headers.get("Accept-Encoding", ""):
        headers["Content-Encoding"] = "gzip"
        return Response(payload.gzip_body, headers=headers, media_type="application/json")
    return Response(payload.json_body, headers=headers, media_type="application/json")
