"""Terms that mark a date as the application deadline, and terms that rule it out."""

from dareecha.parsing.folding import compile_terms

APPLICATION = compile_terms(
    r"apply(?:ing)?|applications?|register|registrations?|admissions?|submi(?:t|tted|ssions?)",
    r"send|entries|nominations?|sign ?up|enrol{1,2}(?:ment)?|cvs?|resumes?|forms?",
    r"documents|کاغذات|دستاویزات",
    r"darkh[wa]{1,3}st\w{0,3}|da+khl[ae]y?|ra+bi?ta",
    r"درخواست(?:یں|وں)?|اپلائی|رجسٹریشن|رجسٹر|فارم|داخل[ےہ]|سی وی|نام لکھوا(?:نے|ئیں)|رابطہ",
)
DEADLINE_TERM = compile_terms(
    r"last date|last day (?:to|for)|closing(?: date)?|due date|dead ?line",
    r"a+kh[ie]?ri (?:tar(?:ee|i)kh|date)|آخری تاریخ|لاسٹ ڈیٹ",
)
EXTENSION = compile_terms(r"extended|revised|new(?= last| closing| dead)|read as|توسیع|بڑھا|barha")
HARD_COPY = compile_terms(r"hard ?cop(?:y|ies)|ہارڈ کاپی")
ACTIVITY = compile_terms(
    r"courses?|workshops?|trainings?|(?:boot)?camps?|program(?:me)?s?|internships?|events?",
    r"class(?:es)?|کورس|ورکشاپ|تربیت|ٹریننگ",
)

_OTHER_STAGE = (
    r"(?<!without late )(?<!no )fees?|challan|payments?|pay|dues|hostel|early[- ]bird|round \d",
    r"shortlisted|selected|successful|referees?|results?|repl(?:y|ies)|response|decisions?",
    r"interviews?|(?:tests?|exams?)(?= dates?| will| on| ko|:)|joining|call aa",
    r"queries|questions|appeals?|objections?|withdraw\w{0,3}|correct(?:ions?)?|download\w{0,3}",
    r"roll (?:no|number)|admit cards?|valid|age|years old|born|graduated",
    r"contract(?=(?: \w{1,12})? (?:till|until|up ?to|ends?))|verification|merit lists?",
    r"we (?:will|shall)|be (?:reviewed|processed|evaluated|displayed|issued|informed|notified)",
    r"فیس|چالان|کامیاب|منتخب|نتائج|انٹرویو|غلطی|رول نمبر|عمر",
)
_UNRELIABLE = (
    r"was|were|last year|old|previous(?:ly)?|original(?:ly)?(?= last| closing| dead)|سابقہ",
    r"not(?! later| be extended)|don't(?! miss| forget)|no deadline|tentative|rolling|until filled",
    r"(?:days?|weeks?|months?) (?:after|before|from|of)|mm[-/.]dd",
)
EXCLUSION = compile_terms(*_OTHER_STAGE, *_UNRELIABLE)
