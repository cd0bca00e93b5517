"""Replacements for one value of a valid request."""

import base64
import json
import re

from hypothesis import strategies as st

EDGE_CASE_TEXTS = [
    *("", " ", "\x00", "\ud800", "\u200b", "\n", "%", "\\", "'", "{title}", "<b>", ":*", "İ", "²"),
    *("۱۲۳۴", "\ufdfa" * 25, "😀" * 20, "a" * 2700, "9" * 19, "https://[", "https://xn--"),
]
EDGE_CASE_INTEGERS = [-1, 0, 2**31, 2**63 - 1, 2**63, 10**40]
EDGE_CASE_TIMES = [
    *("0001-01-01T00:00:00+23:59", "9999-12-31T23:59:59-23:59", "2030-01-01T00:00:00+23:59"),
    *("2030-01-01T00:00:00", "0001-01-01", "9999-12-31", "2030-02-30"),
]

texts = st.sampled_from(EDGE_CASE_TEXTS) | st.text(max_size=40)
integers = st.sampled_from(EDGE_CASE_INTEGERS) | st.integers(0, 2200)
times = st.sampled_from(EDGE_CASE_TIMES) | st.dates().map(str)
json_values = st.recursive(
    st.none() | st.booleans() | integers | st.floats() | texts,
    lambda items: st.lists(items, max_size=3) | st.dictionaries(texts, items, max_size=2),
    max_leaves=3,
)


def build_replacements(value, *, row_ids):
    """Prefer values of the same kind as `value`, which pass validation most often."""
    if isinstance(value, bool):
        similar_values = st.booleans()
    elif isinstance(value, int):
        similar_values = integers
    elif isinstance(value, dict):
        similar_values = st.builds(lambda key: value | {key: True}, texts)
    elif isinstance(value, list):
        similar_values = st.integers(0, 30).map(lambda count: value * count)
    elif re.fullmatch(r"[0-9a-f-]{36}", value):
        similar_values = st.sampled_from(row_ids) | st.uuids().map(str)
    elif re.match(r"\d{4}-\d\d-\d\d", value):
        similar_values = times
    else:
        similar_values = texts | texts.map(lambda text: f"{value[:-1]}{text}{value[-1]}")
    return st.integers(0, 3).flatmap(lambda choice: json_values if choice == 3 else similar_values)


def list_json_paths(value, path=()):
    """Return (path, value) for `value` and for everything nested in it."""
    items = enumerate(value) if isinstance(value, list) else ()
    items = value.items() if isinstance(value, dict) else items
    nested_paths = [entry for key, item in items for entry in list_json_paths(item, (*path, key))]
    return [(path, value), *nested_paths]


def replace_at_path(value, path, replacement):
    if not path:
        return replacement
    result = value.copy()
    result[path[0]] = replace_at_path(value[path[0]], path[1:], replacement)
    return result


def decode_sort_key(cursor):
    return json.loads(base64.urlsafe_b64decode(f"{cursor}=="))


def encode_sort_key(sort_key):
    return base64.urlsafe_b64encode(json.dumps(sort_key).encode()).decode()
