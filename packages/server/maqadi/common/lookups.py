"""A query condition for long lists of ids."""

from collections.abc import Iterable

from django.db.models import BooleanField, F, Func, Q, Value


def build_id_filter(field_name: str, ids: Iterable[int]) -> Q:
    """Match rows whose `field_name` is in `ids`.

    `__in` prepares and escapes one parameter per id; this sends one array literal.
    """
    array = Func(
        Value("{" + ",".join(map(str, ids)) + "}"), template="ANY(%(expressions)s::bigint[])"
    )
    return Q(
        Func(
            F(field_name),
            array,
            arg_joiner=" = ",
            template="(%(expressions)s)",
            output_field=BooleanField(),
        )
    )
