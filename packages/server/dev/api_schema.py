"""The operations of the committed OpenAPI file."""

import re
from functools import cache
from typing import NamedTuple

import yaml
from django.conf import settings

SCHEMA_PATH = settings.BASE_DIRECTORY / "openapi.yaml"


class Operation(NamedTuple):
    method: str
    path: str

    @property
    def path_parameters(self) -> list[str]:
        return re.findall(r"{(\w+)}", self.path)


@cache
def load_operations() -> dict[str, Operation]:
    """Return the operations by operationId."""
    paths = yaml.safe_load(SCHEMA_PATH.read_text())["paths"]
    return {
        definition["operationId"]: Operation(method.upper(), path)
        for path, definitions in paths.items()
        for method, definition in definitions.items()
    }
