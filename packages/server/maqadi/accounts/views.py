"""The base class of views for signed-in users."""

from typing import Any, ClassVar, cast

import pghistory
from django.http import HttpRequest
from django.http.response import HttpResponseBase
from rest_framework.permissions import SAFE_METHODS
from rest_framework.request import Request

from maqadi.accounts.errors import ProfileIncompleteError
from maqadi.accounts.models import Role, User
from maqadi.common.clock import get_current_time
from maqadi.common.views import BaseView

ALL_ROLES = tuple(Role)


class RoleView(BaseView):
    """A view for the roles in `allowed_roles`. Staff writes name their user in the history."""

    allowed_roles: ClassVar[tuple[Role, ...]] = ()
    requires_profile: ClassVar[bool] = True

    @property
    def user(self) -> User:
        return cast(User, self.request.user)

    def dispatch(self, request: HttpRequest, *args: Any, **kwargs: Any) -> HttpResponseBase:
        if request.method in SAFE_METHODS or Role.STAFF not in self.allowed_roles:
            return super().dispatch(request, *args, **kwargs)
        with pghistory.context():
            return super().dispatch(request, *args, **kwargs)

    def initial(self, request: Request, *args: Any, **kwargs: Any) -> None:
        super().initial(request, *args, **kwargs)
        if self.requires_profile and not self.user.is_profile_complete:
            raise ProfileIncompleteError(f"user {self.user.id} has no full_name")
        # Adds to the context that `dispatch` opened, and does nothing without one.
        pghistory.context(user=str(self.user.id), at=get_current_time().isoformat())
