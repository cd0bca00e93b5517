"""Recognizes dates that stand next to deadline wording but are not the application deadline."""

from dareecha.parsing.folding import compile_pattern, compile_terms

APPLICATION = compile_terms(
    r"apply|applications?|register|registrations?|admissions?|submi(?:t|tted|ssions?)|entries",
    r"nominations?|sign ?up|enrol{1,2}(?:ment)?|cvs?|resumes?|forms?|darkh[wa]{1,3}st\w{0,3}",
    r"da+khl[ae]y?",
    r"درخواست(?:یں|وں)?|اپلائی|رجسٹریشن|رجسٹر|فارم|داخل[ےہ]|سی وی",
)
_FEE_TERM = r"fees?|challan|payment|فیس|چالان"
_FEE = compile_terms(rf"(?<!without late )(?:{_FEE_TERM})")
_FEE_SUBMISSION = compile_terms(
    rf"(?:{_FEE_TERM}) submission|submi\w{{1,5}} (?:of )?(?:the )?(?:{_FEE_TERM})",
    rf"(?:admission|registration|application) (?:{_FEE_TERM})",
)
# "Fee Rs 500, last date 20 Jan" states a price, and the date is not about it.
_PRICE = compile_pattern(rf"(?:{_FEE_TERM})(?: is|:)? (?:rs\.? ?|pkr ?)?\d[\d,]{{1,8}}(?:/-)?, ")
_SECONDARY_STAGE = compile_terms(
    r"early[- ]bird|(?:shortlisted|selected) (?:candidates|applicants)|with (?:late|double) fee",
    r"(?:date|deadline) (?:for|of|to) (?:the )?"
    r"(?:queries|questions|appeals?|objections?|download\w{0,3}|contract|project(?= ?:))",
    r"roll (?:no\.?|number) slips?|admit cards?|رول نمبر",
)
_INDEFINITE = compile_pattern(
    r"\b(?:days?|weeks?|months?) (?:after|before|from|of) (?:the )?$|\buntil filled\b"
)
_VALIDITY_PERIOD = compile_pattern(
    r"\b(?:(?:valid|contract(?: \w{1,12})?) (?:till|until|up ?to)"
    r"|(?:a reply|a response|a decision|hear back) by) (?:the )?$"
)
_SUPERSEDED_AFTER = compile_pattern(r" (?:سے بڑھا|کی بجائے|کے بجائے|se barha)")
_MONTH_FIRST_AFTER = compile_pattern(r" ?\(?mm[-/.]dd")
_ACTIVITY = compile_terms(
    r"courses?|workshops?|trainings?|(?:boot)?camps?|program(?:me)?s?|internships?|events?",
    r"کورس|ورکشاپ|تربیت|ٹریننگ",
)
_ACCEPTANCE = compile_terms(r"open|accepted|received")


def is_excluded_date(before: str, after: str) -> bool:
    """Return whether the date between the folded `before` and `after` fills no field."""
    return bool(
        _is_fee_date(_PRICE.sub("", before))
        or any(cue.search(before) for cue in (_SECONDARY_STAGE, _INDEFINITE, _VALIDITY_PERIOD))
        or any(cue.match(after) for cue in (_SUPERSEDED_AFTER, _MONTH_FIRST_AFTER))
    )


def is_activity_subject(before: str) -> bool:
    """Return whether `before` ends with the activity, as in "register for the workshop on"."""
    clause = _ACCEPTANCE.split(APPLICATION.split(before)[-1])[-1]
    return _ACTIVITY.search(clause) is not None


def _is_fee_date(before: str) -> bool:
    return bool(_FEE.search(before)) and not APPLICATION.search(_FEE_SUBMISSION.sub("", before))
