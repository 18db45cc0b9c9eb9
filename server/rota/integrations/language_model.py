from typing import Protocol


class LanguageModel(Protocol): ...


def create_language_model() -> LanguageModel | None:
    return None
