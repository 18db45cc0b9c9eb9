from typing import Any, ClassVar

from sqlalchemy import Select, select
from starlette.requests import Request

from rota.catalogue.models import Programme
from rota.catalogue.service import bump_catalogue_version
from rota.staff.audit import log_action
from rota.staff.forms import StudyFieldForm, format_study_field
from rota.staff.models import StaffAction
from rota.staff.views.base import StaffView, Tabs
from rota.study_fields.tables import load_programme_fields


def describe_study_field(programme: Programme, override: str | None) -> str:
    if override:
        return f"{format_study_field(override)}, set by staff"
    code = load_programme_fields().get(programme.external_id)
    return format_study_field(code) if code else "None"


class ProgrammeView(StaffView, model=Programme):
    name = "Programme"
    icon = "ti ti-school"
    description = "A programme's study field decides who is matched with it, and its careers."
    empty_message = "Programmes come from catalogue imports."
    overview_tab = "Without a study field"
    can_edit = True
    form = StudyFieldForm
    edit_template = "programme.html"
    column_labels: ClassVar = {
        "name": "Programme",
        "external_id": "Code",
        "institution": "Institution",
        "city": "City",
        "type": "Type",
        "study_field": "Study field",
        "default_study_field": "Default study field",
    }
    column_list = ("name", "external_id", "institution", "type", "study_field")
    column_details_list = (
        "name",
        "external_id",
        "institution",
        "city",
        "type",
        "default_study_field",
    )
    column_formatters: ClassVar = {
        "study_field": lambda row, _: describe_study_field(row, row.study_field_override)
    }
    column_formatters_detail: ClassVar = {
        "default_study_field": lambda row, _: describe_study_field(row, override=None)
    }
    column_searchable_list = (
        Programme.external_id,
        Programme.name,
        Programme.name_en,
        Programme.institution,
        Programme.city,
    )

    def select_rows(self) -> Select[Any]:
        return select(Programme).order_by(Programme.external_id)

    def build_tabs(self) -> Tabs:
        has_override = Programme.study_field_override.is_not(None)
        has_default = Programme.external_id.in_(load_programme_fields().keys())
        return {
            "Active": Programme.is_active.is_(True),
            "Without a study field": Programme.is_active & ~has_override & ~has_default,
            "Set by staff": has_override,
            "Inactive": Programme.is_active.is_(False),
        }

    async def on_model_change(
        self,
        data: dict[str, Any],
        model: Programme,
        is_created: bool,
        request: Request,
        session: Any = None,
    ) -> None:
        previous_field = describe_study_field(model, model.study_field_override)
        model.study_field_override = data["study_field_override"] or None
        new_field = describe_study_field(model, model.study_field_override)
        if new_field == previous_field:
            return
        details = f"{model}: {previous_field} → {new_field}"
        log_action(session, request, StaffAction.CHANGED_STUDY_FIELD, details)
        # An import locks programmes before the version; the same order prevents a deadlock.
        await session.flush()
        await bump_catalogue_version(session)
