"""The body of `GET /catalogue`, serialized and compressed once per catalogue version."""

import gzip
import hashlib
from dataclasses import dataclass
from functools import lru_cache

from pydantic import TypeAdapter

from rota.catalogue.schemas import CatalogueResponse
from rota.catalogue.snapshot import Catalogue
from rota.study_fields.tables import load_study_fields


@dataclass(frozen=True)
class CataloguePayload:
    json_body: bytes
    gzip_body: bytes
    # A hash of the body, which also depends on the tables in rota/data and not only on the version.
    digest: str


@lru_cache(maxsize=1)
def build_payload(catalogue: Catalogue) -> CataloguePayload:
    response = CatalogueResponse(
        programmes=list(catalogue.programmes), study_fields=list(load_study_fields().values())
    )
    json_body = TypeAdapter(CatalogueResponse).dump_json(response)
    return CataloguePayload(
        json_body=json_body,
        gzip_body=gzip.compress(json_body, compresslevel=6),
        digest=hashlib.sha256(json_body).hexdigest(),
    )
