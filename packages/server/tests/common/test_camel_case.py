from djangorestframework_camel_case.util import camelize
from hypothesis import given
from hypothesis import strategies as st

from maqadi.common.camel_case import camelize_keys

keys = st.text("ab1_", max_size=8)
json_values = st.recursive(
    st.none() | st.booleans() | st.integers() | keys,
    lambda children: st.lists(children) | st.dictionaries(keys, children),
    max_leaves=10,
)


def test_nested_keys_change_and_values_do_not():
    data = {"ride_days": [{"skipped_directions": ["to_dest"]}]}

    assert camelize_keys(data) == {"rideDays": [{"skippedDirections": ["to_dest"]}]}


@given(json_values)
def test_keys_match_those_of_the_library_that_names_the_schema_fields(data):
    assert camelize_keys(data) == camelize(data)
