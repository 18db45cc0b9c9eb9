from datetime import UTC, datetime

import pytest
from pydantic import ValidationError

from rota.integrations.turn import create_ice_provider


def set_environment(monkeypatch, urls, secret):
    monkeypatch.setenv("TURN_URLS", urls)
    monkeypatch.setenv("TURN_SECRET", secret)


def test_configuration_matches_the_coturn_test_vector(monkeypatch):
    set_environment(monkeypatch, "turn:example.com:3478, turns:example.com:5349", "test-secret")
    expires_at = datetime.fromtimestamp(2_000_000_000, UTC)

    configuration = create_ice_provider().create_configuration("user-1", expires_at)

    assert configuration.model_dump() == {
        "iceServers": [
            {
                "urls": ["turn:example.com:3478", "turns:example.com:5349"],
                "username": "2000000000:user-1",
                "credential": "FXPyjRcJk/zHUH7+9P1uNeJZykQ=",
            }
        ],
        "iceTransportPolicy": "relay",
    }


def test_provider_is_absent_without_settings(monkeypatch):
    set_environment(monkeypatch, "", "")

    assert create_ice_provider() is None


@pytest.mark.parametrize(("urls", "secret"), [("turn:example.com", ""), ("", "secret")])
def test_settings_reject_a_partial_configuration(monkeypatch, urls, secret):
    set_environment(monkeypatch, urls, secret)

    with pytest.raises(ValidationError, match="must be set together"):
        create_ice_provider()


def test_settings_reject_a_url_that_cannot_relay(monkeypatch):
    set_environment(monkeypatch, "stun:example.com", "secret")

    with pytest.raises(ValidationError, match="scheme turn or turns"):
        create_ice_provider()
