from typing import Literal

Subject = Literal[
    "greek_language",
    "ancient_greek",
    "history",
    "latin",
    "mathematics",
    "physics",
    "chemistry",
    "biology",
    "informatics",
    "economics",
    # Special subjects.
    "english",
    "french",
    "german",
    "italian",
    "spanish",
    "foreign_language",
    "translation_language_1",
    "translation_language_2",
    "freehand_drawing",
    "technical_drawing",
    "athletics",
    "music_performance",
    "music_theory",
]
