from functools import cache

from rota.data.files import read_table
from rota.questionnaire.schemas import QuestionItem
from rota.users.models import Language


@cache
def load_items(language: Language) -> list[QuestionItem]:
    """Return the items in the order that the app asks them."""
    return [
        QuestionItem(id=row["id"], text=row[f"text_{language}"], dimension=row["dimension"])
        for row in read_table("question_items.csv")
    ]
