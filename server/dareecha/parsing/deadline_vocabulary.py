"""The allowlist of words that may stand in the clause of an application deadline.

Any other word, such as "fee", "shortlisted" or "was", may change what the date refers to.
"""

import re

from dareecha.parsing.folding import compile_terms, fold_text

APPLICATION = compile_terms(
    r"apply(?:ing)?|applications?|register|registrations?|admissions?|submi(?:t|tted|ssions?)",
    r"send|entries|nominations?|sign ?up|enrol{1,2}(?:ment)?|cvs?|resumes?|forms?",
    r"darkh[wa]{1,3}st\w{0,3}|da+khl[ae]y?|ra+bi?ta",
    r"درخواست(?:یں|وں)?|اپلائی|رجسٹریشن|رجسٹر|فارم|داخل[ےہ]|سی وی|نام لکھوا(?:نے|ئیں)|رابطہ",
)
DEADLINE_TERM = compile_terms(
    r"last date|last day (?:to|for)|closing(?: date)?|due date|dead ?line",
    r"a+kh[ie]?ri (?:tar(?:ee|i)kh|date)|آخری تاریخ|لاسٹ ڈیٹ",
)
EXTENSION = compile_terms(r"extended|revised|new(?= last| closing| dead)|read as|توسیع|بڑھا|barha")
HARD_COPY = compile_terms(r"hard ?cop(?:y|ies)|ہارڈ کاپی")

_NEUTRAL_WORD_GROUPS = (
    "a an the this our your their us it its all any of for to at in on or by via through from",
    "is are be has have been can may must shall should will now so please kindly note update",
    "interested eligible candidates applicants students you team final expected important date",
    "online email emailed mail sent share drop fill filled complete completed receipt",
    "receive received receiving accepted invited reach open opens remain close closes due end ends",
    "submitting before till until up upto latest later than between w e f",
    "link portal website here below office undersigned address hours during post courier hand",
    "scholarship job essay essays poster posters photos proposals documents hurry contact only",
    "updated detailed prescribed duly attested required best one two three five",
    "yourself yourselves name names themselves within positively strictly encouraged",
    "requested advised need needs out upload mailed delivered",
    "if and qualified persons more further details information visit pakistan local",
    "am pm p m pkt pst cob eod business midnight noon sharp time",
    "monday tuesday wednesday thursday friday saturday sunday",
    "ki ka ke k se tak tk pehle hai hain he jari jama karne karwane karane krne karwanay krwane",
    "kar karein karen karain karo karwayen karwain karwaein sakte di gayi gai bhejein bhejen apni",
    "apna apne umeedwar khwahishmand jaldi karwa kara dein den lein len bhej rahe rahega",
    "rahegi gi ga",
    "کی کا کے کو سے تک پر میں پہلے قبل ہے ہیں جاری جمع وصول کرنے کرانے کروانے دینے بھیجنے کر کریں",
    "کرائیں کروائیں کرا کروا بھیجیں ارسال سکتے سکتی جا جائیں گی گے دی گئی مقرر اپنی اپنا اپنے لیے",
    "خواہشمند خواہش مند اہل امیدوار امیدواران طلبہ طلباء طالبات و خواتین افراد حضرات مورخہ دفتر",
    "ہذا آن لائن نوٹ برائے بروز پیر منگل بدھ جمعرات جمعہ ہفتہ اتوار شام رات بجے اسکالرشپ",
    "جلدی مستحق رہے رہیں گا دیں لیں مکمل مضامین مضمون تحریر تحریریں تصاویر بذریعہ ڈاک ای میل",
)
_NEUTRAL_WORDS = frozenset(fold_text(" ".join(_NEUTRAL_WORD_GROUPS)).split())
_NEUTRAL_PHRASE = compile_terms(
    r"not? later than|(?:will )?not be extended|without late fee|instead of",
    r"no late applications",
    *(term.pattern for term in (DEADLINE_TERM, APPLICATION, EXTENSION, HARD_COPY)),
)
_WORD = re.compile(r"[^\W\d_]+")


def is_deadline_wording(text: str) -> bool:
    """Return whether every word of the folded `text` is on the allowlist."""
    return _NEUTRAL_WORDS.issuperset(_WORD.findall(_NEUTRAL_PHRASE.sub(" ", text)))
