import pytest

from dareecha.flags.title_similarity import is_near_identical_title


@pytest.mark.parametrize(
    ("title", "other_title"),
    [
        ("Field Officer required", "URGENT: field officers 🔥"),
        ("Coast Scholarship 2027", "Coast Scholership"),
        ("Junior Clerk (BS-11), Zhob", "Zhob Junior Clerk BS 11"),
        ("سولر پینل کی تربیت", "سولر پينل كي تربيت"),
    ],
)
def test_is_near_identical_title_accepts_rewording(title, other_title):
    assert is_near_identical_title(title, other_title)


@pytest.mark.parametrize(
    ("title", "other_title"),
    [
        ("Junior Clerk", "Senior Clerk"),
        ("Male Nurse", "Female Nurse"),
        ("Assistant (BS-15)", "Assistant (BS-16)"),
        ("Lecturer in Physics", "Lecturer"),
        ("Graduate Scholarship", "Undergraduate Scholarship"),
    ],
)
def test_is_near_identical_title_rejects_different_opportunity(title, other_title):
    assert not is_near_identical_title(title, other_title)
