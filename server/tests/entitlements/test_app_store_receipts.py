import json
from datetime import timedelta

import pytest
import time_machine
from jwt.utils import base64url_decode, base64url_encode

from dev.fakes.app_store import (
    CERTIFICATE_VALIDITY,
    INTERMEDIATE_OID,
    LEAF_OID,
    FakeAppStore,
    build_transaction,
    create_signer,
)
from rota.clock import get_now
from rota.integrations.purchases import format_epoch_milliseconds

HEADER_INDEX, PAYLOAD_INDEX = 0, 1


def edit_segment(jws, index, changes):
    segments = jws.split(".")
    edited_json = json.dumps(json.loads(base64url_decode(segments[index])) | changes)
    segments[index] = base64url_encode(edited_json.encode()).decode()
    return ".".join(segments)


@pytest.fixture
def transaction(student):
    return build_transaction("pass", student.user.id)


@pytest.fixture
def assert_invalid(student, app_store, submit_receipt, has_pass):
    async def check_refusal(receipt):
        response = await submit_receipt(student, receipt)
        assert (response.status_code, response.json().get("code")) == (422, "receipt_invalid")
        assert not await has_pass(student)

    return check_refusal


async def test_signed_transaction_is_granted(student, transaction, submit_transaction, has_pass):
    await submit_transaction(student, transaction)

    assert await has_pass(student)


async def test_account_token_is_case_insensitive(student, transaction, submit_transaction):
    transaction["appAccountToken"] = str(student.user.id).upper()

    assert (await submit_transaction(student, transaction)).json()["hasPass"]


async def test_chain_under_a_foreign_root_is_invalid(transaction, assert_invalid):
    await assert_invalid(FakeAppStore().sign_payload(transaction))


async def test_foreign_chain_that_lists_the_trusted_root_is_invalid(
    app_store, transaction, assert_invalid
):
    foreign_store = FakeAppStore()
    foreign_store.root = app_store.root

    await assert_invalid(foreign_store.sign_payload(transaction))


async def test_leaf_of_a_foreign_intermediate_is_invalid(app_store, transaction, assert_invalid):
    app_store.leaf = FakeAppStore().leaf

    await assert_invalid(app_store.sign_payload(transaction))


async def test_leaf_issued_directly_by_the_root_is_invalid(app_store, transaction, assert_invalid):
    app_store.leaf = create_signer(app_store.root, LEAF_OID, is_authority=False)

    await assert_invalid(app_store.sign_payload(transaction))


async def test_leaf_without_its_oid_is_invalid(app_store, transaction, assert_invalid):
    app_store.leaf = create_signer(app_store.intermediate, None, is_authority=False)

    await assert_invalid(app_store.sign_payload(transaction))


@pytest.mark.parametrize(
    ("oid", "is_authority"), [(None, True), (INTERMEDIATE_OID, False)], ids=["no OID", "not a CA"]
)
async def test_unqualified_intermediate_is_invalid(
    app_store, transaction, assert_invalid, oid, is_authority
):
    app_store.intermediate = create_signer(app_store.root, oid, is_authority=is_authority)
    app_store.leaf = create_signer(app_store.intermediate, LEAF_OID, is_authority=False)

    await assert_invalid(app_store.sign_payload(transaction))


@pytest.mark.parametrize("certificate_count", [1, 2, 4])
async def test_chain_of_another_length_is_invalid(
    app_store, transaction, assert_invalid, certificate_count
):
    chain = [app_store.leaf, app_store.intermediate, app_store.root, app_store.root]

    await assert_invalid(app_store.sign_payload(transaction, chain[:certificate_count]))


async def test_signature_after_the_certificates_expiry_is_invalid(
    app_store, transaction, assert_invalid
):
    signed_at = get_now() + CERTIFICATE_VALIDITY + timedelta(days=1)
    transaction["signedDate"] = format_epoch_milliseconds(signed_at)

    await assert_invalid(app_store.sign_payload(transaction))


async def test_signature_before_the_certificates_validity_is_invalid(
    app_store, transaction, assert_invalid
):
    signed_at = get_now() - CERTIFICATE_VALIDITY - timedelta(days=1)
    transaction["signedDate"] = format_epoch_milliseconds(signed_at)

    await assert_invalid(app_store.sign_payload(transaction))


async def test_receipt_stays_valid_after_its_certificates_expire(
    app_store, sign_in, submit_receipt
):
    receipt = app_store.sign_payload(build_transaction("suggestions"))

    with time_machine.travel(get_now() + CERTIFICATE_VALIDITY + timedelta(days=1)):
        response = await submit_receipt(await sign_in(), receipt, "suggestions")

    assert response.json()["ownsSuggestions"]


async def test_edited_payload_is_invalid(app_store, assert_invalid):
    receipt = app_store.sign_payload(build_transaction("suggestions"))

    await assert_invalid(edit_segment(receipt, PAYLOAD_INDEX, {"productId": "rota.pass"}))


@pytest.mark.parametrize(
    "changes",
    [{"alg": "HS256"}, {"alg": []}, {"x5c": None}, {"x5c": [1, 2, 3]}, {"x5c": ["AAAA"] * 3}],
    ids=str,
)
async def test_edited_header_is_invalid(app_store, transaction, assert_invalid, changes):
    await assert_invalid(edit_segment(app_store.sign_payload(transaction), HEADER_INDEX, changes))


async def test_unsigned_transaction_is_invalid(app_store, transaction, assert_invalid):
    receipt = edit_segment(app_store.sign_payload(transaction), HEADER_INDEX, {"alg": "none"})

    await assert_invalid(receipt.rpartition(".")[0] + ".")


@pytest.mark.parametrize(
    "receipt",
    [
        "forged",
        "..",
        "e30.e30.",
        "dev:pass:1:1:1",
        base64url_encode(b"[" * 9000).decode() + ".e30.",
    ],
    ids=lambda receipt: receipt[:20],
)
async def test_malformed_receipt_is_invalid(assert_invalid, receipt):
    await assert_invalid(receipt)


@pytest.mark.parametrize(
    "changes",
    [
        {"bundleId": "com.example.other"},
        {"environment": "Sandbox"},
        {"productId": "rota.suggestions"},
        {"productId": "unknown"},
        {"originalTransactionId": None},
        {"originalPurchaseDate": None},
        {"signedDate": None},
        {"signedDate": 10**30},
    ],
    ids=str,
)
async def test_transaction_with_a_wrong_field_is_invalid(
    app_store, transaction, assert_invalid, changes
):
    await assert_invalid(app_store.sign_payload(transaction | changes))


async def test_sandbox_transaction_is_granted_if_enabled(student, stores, submit_transaction):
    stores.accepts_test_purchases = True

    response = await submit_transaction(student, build_transaction("pass", environment="Sandbox"))

    assert response.json()["hasPass"]


@pytest.mark.parametrize("environment", ["Xcode", "LocalTesting"])
async def test_local_environment_is_always_invalid(stores, app_store, assert_invalid, environment):
    stores.accepts_test_purchases = True

    await assert_invalid(app_store.sign_payload(build_transaction("pass", environment=environment)))
