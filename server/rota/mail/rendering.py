"""Renders `templates/<name>.<language>.jinja`.

A template sets `subject`, optionally sets `highlight` (a paragraph to display large), and its
body is plain text with blank lines between paragraphs. `layout.html` wraps the same paragraphs.
"""

from collections.abc import Mapping

from jinja2 import Environment, PackageLoader, StrictUndefined, select_autoescape

from rota.clock import format_athens_time
from rota.integrations.smtp import Mail
from rota.users.models import Language

ENVIRONMENT = Environment(
    loader=PackageLoader("rota.mail"),
    autoescape=select_autoescape(["html"]),
    undefined=StrictUndefined,
    trim_blocks=True,
    auto_reload=False,
)
ENVIRONMENT.filters["athens_time"] = format_athens_time


def sanitize_subject(subject: str) -> str:
    # "=?" starts an RFC 2047 encoded word, which can decode to a line break.
    return " ".join(subject.split()).replace("=?", "= ?")


def render_mail(
    recipient: str, template_name: str, language: Language, context: Mapping[str, object]
) -> Mail:
    template = ENVIRONMENT.get_template(f"{template_name}.{language}.jinja")
    module = template.make_module(dict(context))
    text = str(module).strip()
    html = ENVIRONMENT.get_template("layout.html").render(
        language=language, paragraphs=text.split("\n\n"), highlight=vars(module).get("highlight")
    )
    return Mail(recipient, sanitize_subject(vars(module)["subject"]), text, html)
