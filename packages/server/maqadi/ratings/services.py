"""Giving, skipping and erasing ratings."""

from collections.abc import Sequence
from functools import partial
from typing import IO
from uuid import uuid4

from django.core.files.base import ContentFile
from django.core.files.storage import default_storage
from django.db import transaction

from maqadi.accounts.models import User
from maqadi.accounts.services import lock_authenticated_user
from maqadi.bookings.models import Subscription
from maqadi.common.topics import Topic
from maqadi.ratings.errors import AlreadyRatedError, RatingNotAllowedError
from maqadi.ratings.models import Rating, RatingSkip
from maqadi.ratings.photos import encode_photo
from maqadi.ratings.selectors import filter_ratable_subscriptions
from maqadi.realtime.services import publish_change, publish_staff_change


def rate_subscription(
    subscription: Subscription,
    *,
    punctuality: int,
    conduct: int,
    cleanliness: int,
    comment: str = "",
    photo: IO[bytes] | None = None,
) -> Rating:
    """Store the only rating of `subscription`. The photo is encoded and stored outside the lock."""
    rating = Rating(
        subscription=subscription,
        line=subscription.line,
        driver_id=subscription.line.driver_id,
        punctuality=punctuality,
        conduct=conduct,
        cleanliness=cleanliness,
        comment=comment,
    )
    try:
        if photo is not None:
            _store_photo(rating, photo)
        _insert_rating(rating)
    except Exception:
        _delete_files([rating.photo.name, rating.thumbnail.name])
        raise
    return rating


@transaction.atomic
def skip_rating(subscription: Subscription) -> None:
    """Withdraw the offer to rate `subscription`."""
    _check_ratable(subscription)
    RatingSkip.objects.get_or_create(subscription=subscription)
    publish_change([subscription.rider_id], Topic.RATINGS)


def erase_rider_feedback(rider: User) -> None:
    """Remove `rider`'s comments and photos. The stars stay in the averages."""
    ratings = Rating.objects.filter(subscription__rider=rider)
    file_names = [name for names in ratings.values_list("photo", "thumbnail") for name in names]
    ratings.update(comment="", photo="", thumbnail="")
    transaction.on_commit(partial(_delete_files, file_names))
    publish_staff_change(Topic.RATINGS)


def _store_photo(rating: Rating, photo: IO[bytes]) -> None:
    encoded_photo = encode_photo(photo)
    file_name = f"{uuid4().hex}.jpg"
    rating.photo.save(file_name, ContentFile(encoded_photo.full_size), save=False)
    rating.thumbnail.save(file_name, ContentFile(encoded_photo.thumbnail), save=False)


@transaction.atomic
def _insert_rating(rating: Rating) -> None:
    subscription = rating.subscription
    lock_authenticated_user(subscription.rider)
    _check_ratable(subscription)
    if Rating.objects.filter(subscription=subscription).exists():
        raise AlreadyRatedError(f"Subscription {subscription.id} already has a rating.")
    rating.save()
    publish_change([subscription.rider_id], Topic.RATINGS)
    publish_staff_change(Topic.RATINGS)


def _check_ratable(subscription: Subscription) -> None:
    if not filter_ratable_subscriptions(subscription.rider).filter(id=subscription.id).exists():
        raise RatingNotAllowedError(f"Subscription {subscription.id} has not started and ended.")


def _delete_files(file_names: Sequence[str | None]) -> None:
    for file_name in filter(None, file_names):
        default_storage.delete(file_name)
