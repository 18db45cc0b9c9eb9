import gzip

from fastapi import APIRouter, Request, Response

from rota.auth.dependencies import CurrentUser
from rota.matching.payload import serialize_ranking
from rota.matching.schemas import MatchList
from rota.matching.service import get_visible_ranking
from rota.resources import DatabaseSession
from rota.users.models import Stage

router = APIRouter(tags=["matching"])


@router.get("/matches", response_model=MatchList)
async def list_matches(
    request: Request, user: CurrentUser, session: DatabaseSession, stage: Stage | None = None
) -> Response:
    """`stage` defaults to the user's. Locked matches are counted and never sent."""
    body = serialize_ranking(await get_visible_ranking(session, user, stage))
    headers = {"Vary": "Accept-Encoding"}
    if "gzip" in request.headers.get("Accept-Encoding", ""):
        body = gzip.compress(body, compresslevel=1)
        headers["Content-Encoding"] = "gzip"
    return Response(body, headers=headers, media_type="application/json")
