"""Writes rota/data/study_field_profiles.csv: `python -m scripts.calibrate_profiles DIRECTORY`."""

import csv
import gzip
from dataclasses import asdict
from pathlib import Path
from typing import Annotated

import numpy as np
import typer

from rota.data.files import DATA_DIRECTORY
from rota.study_fields.schemas import Dimension
from rota.study_fields.tables import load_study_fields
from scripts.profile_fitting import (
    Evaluation,
    build_profile,
    compute_min_top_five_share,
    evaluate_match_scores,
    fit_profiles,
)

FOLD_COUNT = 5
TARGETS = Evaluation(first_rate=6.3, top_five_rate=27, min_top_five_share=1, median_score_range=20)

# Model-labelled. Each tier of dimensions outweighs the next, and the last outweighs the unlisted
# ones. An unconstrained fit gives implausible reasons: `people` above `numbers` for engineers.
LEADING_DIMENSIONS = {
    "0112": "people creative",
    "0113": "people creative",
    "0222": "creative people science",
    "0232": "creative people science",
    "0311": "business numbers > science",
    "0314": "people science creative",
    "0411": "numbers business science",
    "0412": "business numbers",
    "0413": "business > people numbers",
    "0531": "science practical",
    "0533": "science numbers practical",
    "0613": "numbers science practical",
    "0711": "practical science numbers",
    "0713": "practical science numbers",
    "0714": "practical science numbers",
    "0715": "practical science numbers",
    "0732": "practical science numbers",
    "0811": "practical science",
    "0912": "science people practical",
    "0913": "people science practical",
    "1014": "people practical",
    "1032": "people practical business",
}

# Model-labelled. O*NET's occupations for these study fields differ from what their Greek programmes
# teach, so they take the mean rating of the listed fields.
ONET_SOURCE_FIELDS = {
    "0322": "0322 0222",  # Closer to the humanities than to clerical work.
    "0415": "0415 0923",  # Service to people as well as clerical work.
    "0612": "0612 0613 0714",  # Network engineering, not web design.
    "0721": "0721 0512 0531",  # Food science, not food factory work.
    "0722": "0722 0531 0533",  # Materials science, not machine operation.
    "0724": "0724 0532",  # Mining engineering, not extraction work.
    "0731": "0731 0213 0712",  # An engineering degree with entrance exams in drawing.
    "0821": "0821 0511 0811",  # Forest science, not logging.
    "0831": "0831 0511 0811",  # Fish biology, not fishing.
    "0914": "0914 0912",  # Biomedical science as well as technicians' training.
    "1013": "1013 0214",  # Cooking and baking, not hotel management.
    "1021": "0912 0913 1022",  # Public health, not sanitation work.
    "1031": "1014 1032 1041",  # O*NET's ratings for 1031 put `practical` last.
}


def read_dimension_table(path: Path) -> tuple[list[str], np.ndarray]:
    """Return the `isced_field` column and the six dimension columns."""
    open_file = gzip.open if path.suffix == ".gz" else open
    with open_file(path, "rt", encoding="utf-8", newline="") as file:
        rows = list(csv.DictReader(file))
    values = [[float(row[dimension]) for dimension in Dimension] for row in rows]
    return [row["isced_field"] for row in rows], np.array(values)


def load_onet_profiles(path: Path) -> dict[str, np.ndarray]:
    codes, ratings = read_dimension_table(path)
    # Centring removes what all occupations share: O*NET rates nearly every one high on `numbers`.
    centred_ratings = dict(zip(codes, ratings - ratings.mean(axis=0), strict=True))
    profiles = {}
    for code in load_study_fields():
        source_codes = ONET_SOURCE_FIELDS.get(code, code).split()
        profiles[code] = build_profile(np.mean([centred_ratings[key] for key in source_codes], 0))
    return profiles


def parse_dimension_tiers(code: str) -> list[int]:
    """Return the tier index of each dimension, where tier 0 has the largest weights."""
    tiers = LEADING_DIMENSIONS.get(code, "").split(">")
    indexes = {name: index for index, tier in enumerate(tiers) for name in tier.split()}
    return [indexes.get(dimension, len(tiers)) for dimension in Dimension]


def cross_validate(
    scores: np.ndarray, labels: np.ndarray, priors: np.ndarray, tiers: np.ndarray
) -> Evaluation:
    """Score every respondent with profiles that were fitted without that respondent's fold."""
    folds = np.random.default_rng(seed=1).integers(FOLD_COUNT, size=len(labels))
    match_scores = np.empty((len(labels), len(priors)))
    for fold in range(FOLD_COUNT):
        is_held_out = folds == fold
        profiles = fit_profiles(scores[~is_held_out], labels[~is_held_out], priors, tiers)
        match_scores[is_held_out] = 100 * scores[is_held_out] @ profiles.T
    return evaluate_match_scores(match_scores, labels)


def check_targets(evaluation: Evaluation) -> None:
    for name, target in asdict(TARGETS).items():
        value = getattr(evaluation, name)
        print(f"{name}: {value:.2f} (target {target})")
        if value < target:
            raise SystemExit(f"{name} is below its target, so no profile was written.")


def print_leading_weights(profiles: dict[str, np.ndarray]) -> None:
    for code, profile in profiles.items():
        weights = sorted(zip(profile, Dimension, strict=True), reverse=True)[:3]
        summary = ", ".join(f"{dimension} {weight:.2f}" for weight, dimension in weights)
        print(f"{code} {load_study_fields()[code].name.en}: {summary}")


def write_profiles(profiles: dict[str, np.ndarray], path: Path) -> None:
    with path.open("w", encoding="utf-8", newline="") as file:
        writer = csv.writer(file, lineterminator="\n")
        writer.writerow(["isced_field", *Dimension])
        for code, profile in profiles.items():
            writer.writerow([code, *(f"{weight:.3f}" for weight in profile)])


def calibrate_profiles(
    reference_directory: Annotated[Path, typer.Argument(exists=True, file_okay=False)],
) -> None:
    """Calibrate on interest_responses.csv.gz and onet_field_interests.csv."""
    profiles = load_onet_profiles(reference_directory / "onet_field_interests.csv")
    own_codes, scores = read_dimension_table(reference_directory / "interest_responses.csv.gz")
    codes, labels = np.unique(own_codes, return_inverse=True)
    priors = np.array([profiles[code] for code in codes])
    tiers = np.array([parse_dimension_tiers(code) for code in codes])

    print(f"Cross-validation on {len(labels)} respondents of {len(codes)} study fields")
    check_targets(cross_validate(scores, labels, priors, tiers))
    profiles.update(zip(codes, fit_profiles(scores, labels, priors, tiers), strict=True))
    share = compute_min_top_five_share(scores @ np.array(list(profiles.values())).T)
    print(f"min_top_five_share among all {len(profiles)} study fields, not held out: {share:.2f}")
    print_leading_weights(profiles)
    write_profiles(profiles, DATA_DIRECTORY / "study_field_profiles.csv")


if __name__ == "__main__":
    typer.run(calibrate_profiles)
