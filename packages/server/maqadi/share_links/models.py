"""Links with which a rider's family follows one trip."""

from django.conf import settings
from django.db import models
from django.utils.crypto import get_random_string

from maqadi.accounts.models import User
from maqadi.common.clock import get_current_time
from maqadi.trips.models import Trip

TOKEN_LENGTH = 21


def generate_token() -> str:
    """Return letters and digits only: messengers cut trailing punctuation off a link."""
    return get_random_string(TOKEN_LENGTH)


class ShareLink(models.Model):
    """Valid until it is revoked or its trip ends, so it stores no expiry."""

    token = models.CharField(max_length=TOKEN_LENGTH, unique=True, default=generate_token)
    trip = models.ForeignKey(Trip, models.CASCADE, related_name="share_links")
    rider = models.ForeignKey(User, models.CASCADE, related_name="share_links")
    created_at = models.DateTimeField(default=get_current_time)
    revoked_at = models.DateTimeField(null=True)

    class Meta:
        constraints = [
            models.UniqueConstraint(
                name="share_link_one_per_rider_and_trip",
                fields=["trip", "rider"],
                condition=models.Q(revoked_at=None),
            ),
        ]

    @property
    def url(self) -> str:
        # Browsers send a fragment to no server, so the token reaches no log and no referrer.
        return f"{settings.PUBLIC_URL}/t#{self.token}"

    @property
    def socket_group(self) -> str:
        return f"share_link.{self.id}"
