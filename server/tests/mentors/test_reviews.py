import pytest

from dev.factories.catalogue import create_programme
from rota.reviews.models import Review
from rota.reviews.service import MAX_LISTED_REVIEWS

CONTENT = {"rating": 5, "body": "The laboratories are well equipped."}


@pytest.fixture
def review_path(programme):
    return f"/programmes/{programme.id}/review"


@pytest.fixture
def get_reviews(pass_holder, programme):
    async def get_body():
        return (await pass_holder.get(f"/programmes/{programme.id}/reviews")).json()

    return get_body


async def test_list_has_no_average_without_reviews(get_reviews):
    assert await get_reviews() == {"averageRating": None, "reviewCount": 0, "items": []}


async def test_saved_review_is_published(mentor, review_path, get_reviews):
    await mentor.put(review_path, json=CONTENT)

    [item] = (await get_reviews())["items"]
    assert item.items() >= (CONTENT | {"authorName": "Mentor"}).items()


async def test_saved_review_is_in_the_mentor_profile(mentor, review_path):
    await mentor.put(review_path, json=CONTENT)

    assert (await mentor.get("/mentor/profile")).json()["review"] == CONTENT


async def test_second_save_edits_the_review(mentor, review, review_path, get_reviews):
    await mentor.put(review_path, json=CONTENT)

    [item] = (await get_reviews())["items"]
    assert (item["id"], item["body"]) == (str(review.id), CONTENT["body"])


async def test_list_averages_the_ratings(review, sign_in_mentor, review_path, get_reviews):
    other_mentor = await sign_in_mentor()

    await other_mentor.put(review_path, json=CONTENT)

    assert (await get_reviews())["averageRating"] == 4.5


async def test_count_includes_reviews_beyond_the_list_limit(session, programme, get_reviews):
    review_count = MAX_LISTED_REVIEWS + 1
    session.add_all(Review(programme_id=programme.id, **CONTENT) for _ in range(review_count))
    await session.commit()

    reviews = await get_reviews()

    assert (len(reviews["items"]), reviews["reviewCount"]) == (MAX_LISTED_REVIEWS, review_count)


@pytest.mark.parametrize(
    "changes", [{"rating": 0}, {"rating": 6}, {"body": "x" * 19}, {"body": "x" * 1001}]
)
async def test_save_rejects_invalid_content(mentor, review_path, changes):
    response = await mentor.put(review_path, json=CONTENT | changes)

    assert response.json()["code"] == "invalid_input"


async def test_save_rejects_a_student(pass_holder, review_path):
    response = await pass_holder.put(review_path, json=CONTENT)

    assert response.json()["code"] == "mentor_required"


async def test_save_rejects_a_mentor_of_another_programme(mentor, run_transaction):
    other_programme = await run_transaction(create_programme)

    response = await mentor.put(f"/programmes/{other_programme.id}/review", json=CONTENT)

    assert response.json()["code"] == "mentor_required"


async def test_save_rejects_a_suspended_mentor(mentor, review_path, apply_suspension):
    await apply_suspension()

    response = await mentor.put(review_path, json=CONTENT)

    assert response.json()["code"] == "mentor_required"


async def test_delete_removes_the_review(mentor, review, review_path, get_reviews):
    await mentor.delete(review_path)

    assert (await get_reviews())["items"] == []


async def test_delete_keeps_another_authors_review(
    review, sign_in_mentor, review_path, get_reviews
):
    other_mentor = await sign_in_mentor()

    await other_mentor.delete(review_path)

    assert (await get_reviews())["reviewCount"] == 1
