"""camelCase keys for outgoing JSON.

djangorestframework-camel-case converts every key of every row with a regular expression. This
module asks it once for each distinct key.
"""

from functools import lru_cache
from typing import Any

from djangorestframework_camel_case.util import camelize
from rest_framework.renderers import JSONRenderer


@lru_cache(maxsize=4096)
def camelize_key(key: str) -> str:
    (camel_key,) = camelize({key: None})
    return str(camel_key)


def camelize_keys(data: Any) -> Any:
    """Return a copy of `data` in which the keys of all nested dictionaries are camelCase."""
    if isinstance(data, dict):
        return {camelize_key(key): camelize_keys(value) for key, value in data.items()}
    if isinstance(data, list):
        return [camelize_keys(item) for item in data]
    return data


class CamelCaseRenderer(JSONRenderer):
    def render(self, data: Any, *args: Any, **kwargs: Any) -> bytes:
        return super().render(camelize_keys(data), *args, **kwargs)
