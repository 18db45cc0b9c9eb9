"""The in-memory catalogue."""

from collections.abc import Mapping
from dataclasses import dataclass
from uuid import UUID

from rota.catalogue.labour import Labour
from rota.catalogue.schemas import (
    CatalogueProgramme,
)
from rota.errors import NotFoundError
from rota.study_fields.tables import load_programme_fields


@dataclass(frozen=True, eq=False)
class Catalogue:
    """The active programmes, by `external_id`. All requests share it: never modify its content.

    It hashes by identity, so `functools.lru_cache(maxsize=1)` caches a value per version.
    """

    version: UUID | None
    programmes: tuple[CatalogueProgramme, ...]
    programmes_by_id: Mapping[UUID, CatalogueProgramme]
    labour: Labour

    def get_programme(self, programme_id: UUID) -> CatalogueProgramme:
        programme = self.programmes_by_id.get(programme_id)
        if programme is None:
            raise NotFoundError("programme_not_found", f"No programme has id {programme_id}.")
        return programme


def get_study_field(external_id: str, study_field_override: str | None) -> str | None:
    return study_field_override or load_programme_fields().get(external_id)
