"""Staff search that matches any spelling of a name and any part of a phone number."""

import re

from django.db.models import Q
from rest_framework import serializers

from maqadi.common.fields import BoundedTextField
from maqadi.common.text import normalize_search_text

MAX_SEARCH_LENGTH = 80
TYPED_PHONE_PATTERN = re.compile(r"[+(\s]*[0-9][0-9\s().-]*")
DIALING_PREFIX_PATTERN = re.compile(r"^(00964|964)?0?")


class SearchQuerySerializer(serializers.Serializer[None]):
    search = BoundedTextField(MAX_SEARCH_LENGTH, allow_blank=True, default="")


def build_text_filter(field_name: str, search: str) -> Q:
    """Match rows whose normalized `field_name` contains every word of `search`.

    A compound name is written both as "عبد الله" and as "عبدالله", so "عبد" is its own word.
    """
    words = normalize_search_text(search).replace("عبدال", "عبد ال").split()
    return Q(*((f"{field_name}__contains", word) for word in words))


def build_user_filter(search: str, prefix: str = "") -> Q:
    """Match users by phone when `search` is a number, and by name otherwise."""
    normalized_search = normalize_search_text(search)
    if not TYPED_PHONE_PATTERN.fullmatch(normalized_search):
        return build_text_filter(f"{prefix}search_text", search)
    digits = re.sub(r"\D", "", normalized_search)
    national_digits = DIALING_PREFIX_PATTERN.sub("", digits)
    # The digits are either the start of the number as it is dialed, or any part of it.
    return Q((f"{prefix}phone__startswith", f"+964{national_digits}")) | Q(
        (f"{prefix}phone__contains", digits)
    )
