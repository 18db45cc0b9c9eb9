"""A seeded Schemathesis run. FUZZ_EXAMPLES and FUZZ_SEED select a longer or a different one."""

import asyncio
import json
import os
import subprocess
import sys

import pytest

from dev.factories.deadlines import build_due_at
from dev.fakes.google_play import FakeGooglePlay
from dev.serving import serve_app
from rota.integrations.google_play import GooglePlayClient

MAX_EXAMPLES = os.environ.get("FUZZ_EXAMPLES", "10")
SEED = os.environ.get("FUZZ_SEED", "1")
# Both revoke the run's token, and neither has a parameter or a body.
EXCLUDED_OPERATION_IDS = ("sign_out", "delete_account")


def build_config(ids):
    """Return a schemathesis.toml that mixes in values which random data never produces."""
    value_by_parameter = {f"path.{name}": value for name, value in ids.items()} | {
        "body.slotId": ids["bookable_slot_id"],
        "body.bookingId": ids["booking_id"],
        "body.reviewId": ids["review_id"],
        "body.programmeId": ids["programme_id"],
        "body.programmeIds[*]": ids["programme_id"],
        "body.ids[*]": ids["reminder_id"],
        "body.startsAt": build_due_at(9).isoformat(),
        "body.idToken": "dev:pupil@example.com",
    }
    return "phases.coverage.unexpected-methods = []\n" + "".join(
        f"dictionaries.known{index}.values = {json.dumps([value])}\n"
        f'parameters."{parameter}" = {{ dictionary = "known{index}", probability = 0.7 }}\n'
        for index, (parameter, value) in enumerate(value_by_parameter.items())
    )


@pytest.fixture(autouse=True)
async def configure_google_play(resources, configure_fakes, tmp_path):
    fake = FakeGooglePlay()
    async with serve_app(fake.app) as base_url:
        client = GooglePlayClient(fake.create_settings(base_url, tmp_path))
        resources.integrations.stores.google_play = client
        yield


async def test_generated_requests_get_a_documented_response_and_no_5xx(
    account, server_url, tmp_path
):
    (tmp_path / "schemathesis.toml").write_text(build_config(account.ids))
    options = [
        f"--header=Authorization: Bearer {account.client.token}",
        "--checks=not_a_server_error,response_schema_conformance",
        "--phases=coverage,fuzzing",
        f"--max-examples={MAX_EXAMPLES}",
        f"--seed={SEED}",
        "--generation-database=none",
        "--generation-with-security-parameters=false",
        "--suppress-health-check=all",
        *(f"--exclude-operation-id={operation_id}" for operation_id in EXCLUDED_OPERATION_IDS),
    ]

    result = await asyncio.to_thread(
        subprocess.run,
        [sys.executable, "-m", "schemathesis.cli", "run", f"{server_url}/openapi.json", *options],
        cwd=tmp_path,
    )

    assert result.returncode == 0
