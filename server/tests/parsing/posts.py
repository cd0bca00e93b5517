"""Model-labelled posts and the fields expected from them on 10 January 2027."""

import json
from datetime import date
from pathlib import Path

from dareecha.parsing.service import parse_post

TODAY = date(2027, 1, 10)
POSTS = [
    post
    for path in sorted((Path(__file__).parent / "fixtures").glob("*.json"))
    for post in json.loads(path.read_text(encoding="utf-8"))
]


def get_post_name(post):
    return post["name"]


def parse_fields(text, today=TODAY):
    return parse_post(text, today=today).model_dump(mode="json", by_alias=True)
