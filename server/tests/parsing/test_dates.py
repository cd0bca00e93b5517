import pytest

from tests.parsing.posts import parse_fields


@pytest.mark.parametrize(
    ("text", "expected"),
    [
        ("Merit Scholarship 2026-27\nLast date: 20 February", "2027-02-20"),
        ("Scholarship for 2025 graduates\nLast date: 20 February", "2027-02-20"),
        (
            "Last date without late fee: 20 Jan 2027\nLast date with late fee: 30 Jan 2027",
            "2027-01-20",
        ),
        ("Hard copy must be submitted by 20 Jan 2027", "2027-01-20"),
        ("Apply by 5 PM on 20 January", "2027-01-20"),
        ("Deadline: 20 Jan 2027 (extended to 30 Jan 2027)", "2027-01-30"),
        ("Last date 20th Jan 2027, test date 5th Feb 2027", "2027-01-20"),
        ("Registration: 15 Jan to 30 Jan 2027", "2027-01-30"),
        ("Applications will be accepted from 15 Jan to 30 Jan 2027", "2027-01-30"),
        ("Apply between 15 and 30 January 2027", "2027-01-30"),
        ("Admissions open from 15 Jan to 30 Jan 2027", "2027-01-30"),
        ("Applications should be sent to the HR Department, Quetta by 20 Jan", "2027-01-20"),
        ("Students from Kech can apply till 20 January", "2027-01-20"),
        ("If you are interested, send your CV by 20 Jan", "2027-01-20"),
        ("For more details visit www.example.org, last date 20 Jan", "2027-01-20"),
        ("Last date for the post of Clerk is 20 Jan 2027", "2027-01-20"),
        ("Last date: 20 Jan 2027 (late applications will not be accepted)", "2027-01-20"),
        ("Apply for this contract position by 20 Jan 2027", "2027-01-20"),
        ("No fee, apply by 20 Jan", "2027-01-20"),
        ("Last date: 20 Jan 2027 Venue: Quetta", "2027-01-20"),
        ("Last date: 20 Jan (Pakistan time)", "2027-01-20"),
        ("Registration fee Rs 500, last date 20 January", "2027-01-20"),
    ],
)
def test_parse_post_finds_application_deadline(text, expected):
    assert parse_fields(text)["deadline"] == expected


@pytest.mark.parametrize(
    "text",
    [
        "Pay the challan, last date 20 Jan",
        "Fee deposit - last date 20 Jan",
        "Last date: 20 Jan, for fee payment",
        "For selected students, last date 20 Jan",
        "Registration will not open until 20 Jan",
        "We will send the results by 20 Jan",
        "Last date: 20 Jan\nThe deadline has been extended by one week.",
        "Deadline for queries: 15 Jan 2027\nApply at example.org",
        "Last date to download roll number slip: 20 Jan 2027",
        "Last date of project: 30 June 2027\nSend CV to a@example.org",
        "Applicants must have graduated before 30 June 2027",
        "Applicants should be available till 30 June 2027",
        "Applications are invited for a contract position till 30 June 2027.",
        "Applications are invited for a course from 1 Feb to 30 March 2027.",
        "Register now for the workshop on 5-7 February 2027",
        "Apply now! Offer valid on courses ending 30 June",
        "Registration is open for the summer camp, 1 June to 30 June 2027",
        "Apply with a passport valid until 31 December 2027",
        "Submit your form and get a reply by 20 March 2027",
        "Deadline: 20 Jan 2027, now 30 Jan 2027",
        "Deadline: 20 Jan (Quetta), 25 Jan (Turbat)",
        "Last date for completion of project: 30 June 2027",
        "Last date to collect certificates: 20 Jan 2027",
        "Last date for document verification: 20 Jan 2027",
        "Deadline to accept the offer is 20 Jan 2027",
        "Applications will be reviewed by 20 Feb 2027",
        "We will send offer letters by 1 March 2027",
        "Winter vacation extended till 28 Feb 2027",
        "Deadline: 20/25 January",
        "Last date: 20 Jan for BS and 30 Jan for MS",
        "Deadline: Rolling. Classes 1 March 2027",
        "No deadline, exam on 1 March 2027",
        "Deadline: open until filled, join us on 1 March 2027",
        "Deadline is 10 days after 15 January 2027",
        "Last date is one week before 15 February 2027",
        "درخواست دہندہ کی عمر 30 جون 2027 تک 18 سال ہو",
        "داخلے جاری ہیں، کورس 30 جون 2027 تک جاری رہے گا",
        "Admission open, course 30 june tak chalega",
        "فیس جمع کرانے کی آخری تاریخ 20 جنوری",
    ],
)
def test_parse_post_omits_unrelated_or_ambiguous_deadline(text):
    assert parse_fields(text)["deadline"] is None


@pytest.mark.parametrize(
    "text",
    [
        "Merit Scholarship 2025\nLast date: 20 February",
        "Last date: Friday 20 February",
    ],
)
def test_parse_post_omits_yearless_deadline_of_another_year(text):
    assert parse_fields(text)["deadline"] is None
