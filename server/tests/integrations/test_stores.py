import pytest

from dev.fakes.app_store import FakeAppStore
from dev.fakes.google_play import FakeGooglePlay
from rota.integrations.stores import Stores, create_stores


@pytest.fixture
def configured_environment(monkeypatch, tmp_path):
    app_store_settings = FakeAppStore().create_settings(tmp_path)
    google_play_settings = FakeGooglePlay().create_settings("http://127.0.0.1", tmp_path)
    for name, value in [*app_store_settings, *google_play_settings]:
        monkeypatch.setenv(name.upper(), str(value))


def test_default_is_no_store_and_no_test_purchase():
    assert create_stores() == Stores(None, None, accepts_test_purchases=False)


def test_environment_configures_both_stores(configured_environment):
    assert create_stores().list_available_stores() == ["app_store", "google_play"]


def test_environment_enables_test_purchases(monkeypatch):
    monkeypatch.setenv("ACCEPT_TEST_PURCHASES", "true")

    assert create_stores().accepts_test_purchases


def test_startup_fails_on_a_root_other_than_apples(configured_environment, monkeypatch):
    monkeypatch.delenv("APP_STORE_ROOT_CERTIFICATE_SHA256")

    with pytest.raises(ValueError, match="SHA-256 digest"):
        create_stores()


@pytest.mark.parametrize(
    "name",
    ["APP_STORE_APP_ID", "APP_STORE_ROOT_CERTIFICATE_PATH", "GOOGLE_PLAY_SERVICE_ACCOUNT_PATH"],
)
def test_startup_error_names_the_missing_setting(configured_environment, monkeypatch, name):
    monkeypatch.delenv(name)

    with pytest.raises(ValueError, match=name):
        create_stores()
