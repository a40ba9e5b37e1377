from functools import partial
from types import SimpleNamespace

import pytest

from boltyard.accounts.models import Role
from tests.concurrency import run_concurrently
from tests.factories.accounts import UserFactory
from tests.moderation.steps import apply_action, post_action
from tests.reviews.steps import get_rating, post_review, write_review


@pytest.fixture
def create_clients(create_client):
    return lambda count, **fields: list(
        map(create_client, UserFactory.create_batch(count, **fields))
    )


def bind_review(client, listing, stars):
    """Threads must not share the test's database session, which `listing` belongs to."""
    return partial(post_review, client, SimpleNamespace(id=listing.id), stars)


def list_statuses(responses):
    return sorted(response.status_code for response in responses)


def test_concurrent_reviews_all_count(app, create_clients, listing):
    clients = create_clients(10)
    actions = [bind_review(client, listing, index % 5 + 1) for index, client in enumerate(clients)]

    run_concurrently(app, actions)

    assert get_rating(listing) == (30, 10)


def test_concurrent_reviews_by_one_user_count_once(app, create_client, user, listing):
    actions = [bind_review(create_client(user), listing, 3) for _ in range(6)]

    responses = run_concurrently(app, actions)

    assert list_statuses(responses) == [201, 409, 409, 409, 409, 409]
    assert get_rating(listing) == (3, 1)


def test_concurrent_deletions_of_one_review_subtract_once(app, create_client, user, listing):
    review = write_review(create_client(user), listing)
    actions = [partial(create_client(user).delete, f"/reviews/{review['id']}") for _ in range(4)]

    responses = run_concurrently(app, actions)

    assert (list_statuses(responses), get_rating(listing)) == ([204, 404, 404, 404], (0, 0))


def test_concurrent_hides_of_one_review_subtract_once(app, create_clients, client, listing):
    review = write_review(client, listing)
    moderators = create_clients(4, role=Role.MODERATOR)
    actions = [partial(post_action, each, "hide", "review", review["id"]) for each in moderators]

    responses = run_concurrently(app, actions)

    assert (list_statuses(responses), get_rating(listing)) == ([204, 409, 409, 409], (0, 0))


def test_mixed_writes_leave_the_rating_of_the_visible_reviews(app, create_clients, listing):
    authors, moderators = create_clients(4), create_clients(4, role=Role.MODERATOR)
    ids = [write_review(author, listing, stars=4)["id"] for author in authors]
    apply_action(moderators[0], "hide", "review", ids[0])
    apply_action(moderators[0], "hide", "review", ids[1])
    action_types = ["restore", "restore", "hide", "hide"]
    actions = [
        *(
            partial(post_action, moderator, action_type, "review", review_id)
            for moderator, action_type, review_id in zip(moderators, action_types, ids, strict=True)
        ),
        *(partial(authors[index].delete, f"/reviews/{ids[index]}") for index in (1, 2)),
        *(bind_review(client, listing, 2) for client in create_clients(3)),
    ]

    responses = run_concurrently(app, actions)

    visible_reviews = authors[0].get(f"/listings/{listing.id}/reviews").json["items"]
    stars = [review["stars"] for review in visible_reviews]
    assert set(list_statuses(responses)) <= {201, 204, 404, 409}
    assert get_rating(listing) == (sum(stars), len(stars))
