import os
from pathlib import Path
from uuid import uuid4

from sqlalchemy.ext.asyncio import AsyncSession

from rota.catalogue.models import (
    CutoffCategory,
    CutoffScore,
    Programme,
    ProgrammeType,
    VocationalKind,
)
from rota.catalogue.service import bump_catalogue_version

REPOSITORY_DIRECTORY = Path(__file__).parents[3]
SAMPLE_DIRECTORY = REPOSITORY_DIRECTORY / "dev" / "sample_catalogue"
SHARED_DIRECTORY = REPOSITORY_DIRECTORY.parent / "shared" / "data" / "catalogue"

DEFAULTS_BY_TYPE = {
    ProgrammeType.DEPARTMENT: {"exam_fields": [2, 4], "duration_years": 4},
    ProgrammeType.MASTERS: {"semester_count": 3, "duration_years": 1.5, "languages": ["english"]},
    ProgrammeType.VOCATIONAL_INSTITUTE: {"kind": VocationalKind.SPECIALITY},
}


def get_catalogue_directory() -> Path:
    """Return CATALOGUE_DIRECTORY, else the full data beside the repository, else the sample."""
    if configured_directory := os.environ.get("CATALOGUE_DIRECTORY"):
        return REPOSITORY_DIRECTORY / configured_directory
    return SHARED_DIRECTORY if SHARED_DIRECTORY.is_dir() else SAMPLE_DIRECTORY


async def create_programme(
    session: AsyncSession,
    *,
    study_field: str | None = None,
    cutoffs: dict[int, int] | None = None,
    **overrides: object,
) -> Programme:
    """Add a programme, by default a department. `cutoffs` maps a year to its ΓΕΛ score."""
    programme_type = ProgrammeType(overrides.pop("type", ProgrammeType.DEPARTMENT))
    defaults = {
        "external_id": f"test-{uuid4().hex[:8]}",
        "type": programme_type,
        "name": "Δοκιμαστικό Τμήμα",
        "institution": "Δοκιμαστικό Πανεπιστήμιο",
        "city": "Αθήνα",
        "source_year": 2026,
        "study_field_override": study_field,
    }
    programme = Programme(**defaults | DEFAULTS_BY_TYPE[programme_type] | overrides)
    session.add(programme)
    await session.flush()
    session.add_all(
        CutoffScore(
            programme_id=programme.id, year=year, category=CutoffCategory.GEL_GENERAL, score=score
        )
        for year, score in (cutoffs or {}).items()
    )
    await bump_catalogue_version(session)
    await session.refresh(programme)
    return programme
