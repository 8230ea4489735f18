"""Serializer fields for phone numbers and sign-in codes."""

import re
from typing import Any

from maqadi.accounts.phones import parse_phone
from maqadi.accounts.sign_in import CODE_LENGTH
from maqadi.common.fields import BoundedTextField
from maqadi.common.text import normalize_digits

MAX_TYPED_LENGTH = 40


class PhoneField(BoundedTextField):
    """An Iraqi mobile number in any spelling, parsed to E.164."""

    def __init__(self, **kwargs: Any) -> None:
        super().__init__(max_length=MAX_TYPED_LENGTH, **kwargs)

    def to_internal_value(self, data: Any) -> str:
        return parse_phone(super().to_internal_value(data), field=self.field_name)


class SignInCodeField(BoundedTextField):
    """A one-time code in any digits, with optional spaces or hyphens."""

    def __init__(self, **kwargs: Any) -> None:
        super().__init__(max_length=MAX_TYPED_LENGTH, **kwargs)

    def to_internal_value(self, data: Any) -> str:
        code = re.sub(r"[\s-]", "", normalize_digits(super().to_internal_value(data)))
        if not re.fullmatch(f"[0-9]{{{CODE_LENGTH}}}", code):
            self.fail("invalid")
        return code
