"""The API's default permission."""

from typing import TYPE_CHECKING

from rest_framework.permissions import BasePermission
from rest_framework.request import Request

from maqadi.accounts.models import User

if TYPE_CHECKING:
    from rest_framework.views import APIView


class HasAllowedRole(BasePermission):
    """Permits only the roles in the view's `allowed_roles`; a view without them denies all."""

    def has_permission(self, request: Request, view: "APIView") -> bool:
        allowed_roles = getattr(view, "allowed_roles", ())
        return isinstance(request.user, User) and request.user.role in allowed_roles
