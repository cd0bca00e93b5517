from datetime import date

from hypothesis import given, settings
from hypothesis import strategies as st

from dareecha.flags.text_rules import list_text_flags
from dareecha.opportunities.enums import Category
from dareecha.submissions.inputs import OpportunityUpdate
from tests.parsing.posts import POSTS, TODAY, parse_fields

WORDS = sorted({word for post in POSTS for word in post["text"].split(" ")})
FRAGMENTS = ["Last date: ", "https://", "www.", "[", "\n", "-", "/", " to ", "0", "31", "9999", "@"]
post_texts = st.lists(
    st.sampled_from(WORDS).map("{} ".format) | st.sampled_from(FRAGMENTS) | st.text(max_size=6),
    max_size=40,
).map("".join)


@settings(max_examples=400)
@given(post_texts)
def test_parse_post_proposes_only_valid_values(text):
    fields = parse_fields(text)

    OpportunityUpdate.model_validate({"version": 1, **fields})
    assert fields["deadline"] is None or date.fromisoformat(fields["deadline"]) >= TODAY
    assert (fields["startDate"] or "") <= (fields["endDate"] or "9999")


@settings(max_examples=200)
@given(post_texts)
def test_list_text_flags_returns_bounded_matched_text(text):
    flags = list_text_flags(text, category=Category.GOVERNMENT_PROGRAM)

    assert all(0 < len(flag.matched_text) <= 300 for flag in flags)
