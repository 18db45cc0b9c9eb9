"""The `rota` command. Its only required setting is DATABASE_URL."""

import asyncio
from pathlib import Path
from typing import Annotated, NoReturn

import asyncpg
import typer
from pydantic import ValidationError
from rich.console import Console
from rich.markup import escape
from rich.progress import Progress
from sqlalchemy.exc import DBAPIError, ProgrammingError

from rota.config import DatabaseSettings
from rota.database import create_engine, create_session_factory
from rota.imports import service

app = typer.Typer(add_completion=False, no_args_is_help=True, pretty_exceptions_enable=False)


@app.callback()
def describe_commands() -> None:
    """Administer a Rota server."""


def exit_with_error(message: str) -> NoReturn:
    typer.secho(message, fg=typer.colors.RED, err=True)
    raise typer.Exit(1)


async def import_with_progress(
    settings: DatabaseSettings, paths: list[Path], dry_run: bool, confirm_deactivation: bool
) -> service.ImportReport:
    engine = create_engine(settings)
    console = Console(stderr=True)
    with Progress(console=console, transient=True, disable=not console.is_terminal) as progress:
        task_id = progress.add_task("Importing")

        def show_progress(description: str, completed: int, total: int) -> None:
            progress.update(
                task_id, description=escape(description), completed=completed, total=total
            )
            if progress.disable:
                typer.echo(f"[{completed + 1}/{total}] {description}", err=True)

        try:
            return await service.import_catalogue(
                create_session_factory(engine),
                paths,
                dry_run=dry_run,
                confirm_deactivation=confirm_deactivation,
                on_progress=show_progress,
            )
        finally:
            await engine.dispose()


@app.command()
def import_catalogue(
    paths: Annotated[
        list[Path], typer.Argument(metavar="PATH...", help="CSV files, workbooks or directories.")
    ],
    dry_run: Annotated[
        bool, typer.Option("--dry-run", help="Report the changes without saving them.")
    ] = False,
    confirm_deactivation: Annotated[
        bool,
        typer.Option(
            "--confirm-deactivation", help="Allow a list to deactivate over 10% of its type."
        ),
    ] = False,
) -> None:
    """Import programmes, admission and labour figures and deadlines, all or nothing."""
    try:
        settings = DatabaseSettings()
    except ValidationError as error:
        first_error = error.errors()[0]
        exit_with_error(
            f"Invalid setting {str(first_error['loc'][0]).upper()}: {first_error['msg']}"
        )
    try:
        report = asyncio.run(import_with_progress(settings, paths, dry_run, confirm_deactivation))
    except service.DeactivationError as error:
        exit_with_error(f"{error}.\nReview with --dry-run, then pass --confirm-deactivation.")
    except service.ImportFileError as error:
        exit_with_error(f"{error}.\nNothing was imported.")
    except ProgrammingError as error:
        exit_with_error(f"The database refused a query: {error.orig}.\nRun `alembic upgrade head`.")
    except (OSError, asyncpg.PostgresError, DBAPIError) as error:
        exit_with_error(f"The database at DATABASE_URL failed: {error!r}")
    typer.echo(service.format_report(report))


if __name__ == "__main__":
    app()
