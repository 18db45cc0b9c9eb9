from rota.careers.labour_market import derive_demand, find_pay
from rota.careers.schemas import Career, Careers, Occupation
from rota.careers.tables import load_programme_occupations, load_study_field_occupations
from rota.catalogue.schemas import CatalogueProgramme
from rota.catalogue.snapshot import Catalogue


def list_occupations(programme: CatalogueProgramme) -> list[Occupation]:
    """Return the programme's own occupations, else those of its study field and type."""
    if occupations := load_programme_occupations().get(programme.external_id):
        return occupations
    if programme.study_field is None:
        return []
    return load_study_field_occupations().get((programme.study_field, programme.type), [])


def get_careers(catalogue: Catalogue, programme: CatalogueProgramme) -> Careers:
    """Return pass-only data: the caller checks the user's access."""
    items = [
        Career(
            **vars(occupation),
            pay=find_pay(catalogue.labour, occupation.isco_code),
            demand=derive_demand(catalogue.labour, occupation.isco_code),
        )
        for occupation in list_occupations(programme)
    ]
    return Careers(items=items, typical_pay=items[0].pay if items else None)
