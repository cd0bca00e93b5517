"""Matches organizations by name and city."""

from sqlalchemy import ColumnElement, and_, false, or_

from dareecha.locations.catalog import CITIES, list_location_names
from dareecha.organizations.models import Organization
from dareecha.search.tokens import split_query_tokens, split_tokens, stem_token

_TOKENS_BY_CITY = {slug: split_tokens(" ".join(list_location_names(slug))) for slug in CITIES}


def _build_token_condition(token: str) -> ColumnElement[bool]:
    # The stemmer writes a final "y" as "i", which would not be a prefix of "academy".
    stem = stem_token(token).removesuffix("i") if token.endswith("ies") else stem_token(token)
    name_conditions = [
        (" " + Organization.name_key).contains(f" {prefix}", autoescape=True)
        for prefix in sorted({token, stem})
    ]
    city_slugs = [slug for slug, tokens in _TOKENS_BY_CITY.items() if token in tokens]
    return or_(*name_conditions, Organization.city.in_(city_slugs))


def build_search_condition(text: str) -> ColumnElement[bool]:
    """Require each word of `text`, or its stem, to start a word of the name or to name the city."""
    tokens = split_query_tokens(text)
    return and_(*map(_build_token_condition, tokens)) if tokens else false()
