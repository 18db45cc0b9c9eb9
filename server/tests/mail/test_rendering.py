from datetime import UTC, datetime

from rota.clock import format_athens_time, get_now
from rota.mail.rendering import ENVIRONMENT, render_mail
from rota.users.models import Language


def list_template_names(language):
    suffix = f".{language}.jinja"
    return {name.removesuffix(suffix) for name in ENVIRONMENT.list_templates() if suffix in name}


def test_every_template_exists_in_both_languages():
    assert list_template_names(Language.GREEK) == list_template_names(Language.ENGLISH)


def test_markup_in_a_value_is_escaped_only_in_the_html_part():
    context = {"code": "<b>1</b>", "lifetime_minutes": 10}

    mail = render_mail("pupil@example.com", "sign_in_code", Language.GREEK, context)

    assert "<b>1</b>" in mail.text
    assert "&lt;b&gt;1&lt;/b&gt;" in mail.html


def test_a_subject_holds_no_line_break_or_encoded_word():
    context = {"title": "a\r\n=?utf-8?q?=0A?=", "relative_day": "Today", "due_at": get_now()}

    mail = render_mail("pupil@example.com", "deadline_reminder", Language.ENGLISH, context)

    assert "a = ?utf-8?q?=0A?=" in mail.subject


def test_times_are_formatted_in_athens_time():
    assert format_athens_time(datetime(2027, 6, 1, 21, 30, tzinfo=UTC)) == "02/06/2027, 00:30"
