from datetime import datetime
from enum import StrEnum
from typing import Any, ClassVar
from uuid import UUID

from sqladmin import ModelView, expose
from sqladmin.flash import Flash
from sqlalchemy import ColumnElement, Select, func, select, true
from starlette.exceptions import HTTPException
from starlette.requests import Request
from starlette.responses import RedirectResponse, Response

from rota.clock import format_athens_time
from rota.staff.audit import log_action
from rota.staff.context import begin_transaction
from rota.staff.exports import build_csv_response
from rota.staff.models import StaffAction
from rota.text import fold_text

MAX_EXPORT_ROWS = 10_000
MAX_SEARCH_WORDS = 10
NOT_FOUND_MESSAGE = "This record does not exist, or has been deleted."
# lower() depends on the database's locale, so Greek is folded with translate().
UNFOLDED_LETTERS = "ΑΒΓΔΕΖΗΘΙΚΛΜΝΞΟΠΡΣΤΥΦΧΨΩΆΈΉΊΌΎΏΪΫάέήίόύώϊϋΐΰς"

Tabs = dict[str, ColumnElement[bool]]


def format_enum(member: StrEnum) -> str:
    return member.replace("_", " ").capitalize()


class StaffView(ModelView):
    """A read-only view. Every page of it is limited to the rows of `select_rows`."""

    can_create = can_edit = can_delete = can_view_details = False
    # `export_csv` replaces SQLAdmin's export, which is a GET and does not escape formulas.
    can_export = False
    page_size = 25
    column_type_formatters: ClassVar = {
        type(None): lambda _: "",
        bool: lambda value: "Yes" if value else "No",
        datetime: format_athens_time,
        StrEnum: format_enum,
    }

    description: ClassVar[str]
    empty_message: ClassVar[str]
    # The tab whose row count the overview page shows.
    overview_tab: ClassVar[str | None] = None

    def select_rows(self) -> Select[Any]:
        """Return the ordered rows that staff may see."""
        raise NotImplementedError

    def build_tabs(self) -> Tabs:
        """Return the list's filter conditions by label. The first is the default."""
        return {"All": true()}

    def get_selected_tab(self, request: Request) -> str:
        tabs = self.build_tabs()
        label = request.query_params.get("tab", "")
        return label if label in tabs else next(iter(tabs))

    async def count_tab_rows(self, request: Request, label: str) -> int:
        rows = self.select_rows().where(self.build_tabs()[label]).subquery()
        return await self.count(request, select(func.count()).select_from(rows))

    def list_query(self, request: Request) -> Select[Any]:
        return self.select_rows().where(self.build_tabs()[self.get_selected_tab(request)])

    def search_query(self, stmt: Select[Any], term: str) -> Select[Any]:
        """Match every word of `term` in any searchable column, ignoring case and accents."""
        text = func.lower(func.concat_ws(" ", *self.column_searchable_list))
        folded_text = func.translate(text, UNFOLDED_LETTERS, fold_text(UNFOLDED_LETTERS))
        words = fold_text(term).split()[:MAX_SEARCH_WORDS]
        return stmt.where(*(folded_text.contains(word, autoescape=True) for word in words))

    def form_edit_query(self, request: Request) -> Select[Any]:
        try:
            row_id = UUID(request.path_params["pk"])
        except ValueError as error:
            raise HTTPException(404, NOT_FOUND_MESSAGE) from error
        return self.select_rows().where(self.pk_columns[0] == row_id)

    def details_query(self, request: Request) -> Select[Any]:
        return self.form_edit_query(request)

    async def get_object_for_details(self, request: Request) -> Any:
        row = await super().get_object_for_details(request)
        if row is None:
            raise HTTPException(404, NOT_FOUND_MESSAGE)
        return row

    async def after_model_change(
        self,
        data: dict[str, Any],
        model: Any,
        is_created: bool,
        request: Request,
        session: Any = None,
    ) -> None:
        Flash.success(request, f"{self.name} saved.")

    def redirect_to_list(self, request: Request, message: str) -> Response:
        Flash.success(request, message)
        return RedirectResponse(request.url_for("admin:list", identity=self.identity), 303)

    @expose("/export-csv", methods=["POST"])
    async def export_csv(self, request: Request) -> Response:
        query = self.search_query(self.list_query(request), request.query_params.get("search", ""))
        async with begin_transaction(request) as session:
            rows = (await session.scalars(query.limit(MAX_EXPORT_ROWS))).all()
            details = f"{self.name_plural}: {self.get_selected_tab(request)} ({len(rows)})"
            log_action(session, request, StaffAction.EXPORTED_LIST, details)
        names = self.get_list_columns()
        table = [[self.column_labels[name] for name in names]]
        for row in rows:
            table.append([str((await self.get_list_value(row, name))[1]) for name in names])
        return build_csv_response(f"rota-{self.identity}.csv", table)
