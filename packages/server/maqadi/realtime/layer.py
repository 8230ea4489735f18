"""Events on the channel layer, and the encoding of socket messages."""

import json
from collections.abc import Mapping
from typing import Any, NotRequired, TypedDict

import orjson
from channels.layers import BaseChannelLayer, channel_layers
from channels_redis.serializers import BaseMessageSerializer, registry
from rest_framework.utils.encoders import JSONEncoder

from maqadi.common.camel_case import camelize_keys

Message = Mapping[str, Any]


class GroupEvent(TypedDict):
    """One event for a group. Consumers forward `text`, or close with `close_code`."""

    text: NotRequired[str]
    close_code: NotRequired[int]
    # Never forwarded: input for a consumer that overrides `handle_group_event`.
    data: NotRequired[dict[str, Any]]


class OrjsonSerializer(BaseMessageSerializer):  # type: ignore[misc]
    """Costs less CPU per broadcast than the layer's default, msgpack."""

    as_bytes = staticmethod(orjson.dumps)
    from_bytes = staticmethod(orjson.loads)


registry.register_serializer("orjson", OrjsonSerializer)


def get_layer() -> BaseChannelLayer:
    return channel_layers["default"]


def encode_message(message: Message) -> str:
    return json.dumps(
        camelize_keys(dict(message)), cls=JSONEncoder, ensure_ascii=False, separators=(",", ":")
    )
