"""Infers the category of a post from its title, or else from its body."""

from dareecha.opportunities.enums import Category
from dareecha.parsing.folding import compile_terms, fold_text
from dareecha.parsing.links import remove_links

_ROLE = (
    r"(?:officer|coordinator|manager|assistant|clerk|teacher|lecturer|professor|engineer|driver"
    r"|accountant|analyst|developer|operator|instructor|trainer|mobili[sz]er|supervisor|director"
    r"|nurse|guard|technician|designer|enumerator|specialist|consultant|receptionist|cashier"
    r"|constable|sepoy|executive|associate|worker|(?:store ?)?keeper|salesm[ae]n|vaccinator)"
)
_WEBINAR = compile_terms(r"webinar|seminar|(?:info|information|awareness) session|ویبینار|سیمینار")
_INTERNSHIP = compile_terms(r"intern(?:ship)?s?|internees?|apprenticeships?|انٹرن ?شپ|انٹرنز?")
_VOLUNTEERING = compile_terms(r"volunteer(?:s|ing)?|raza ?kar\w{0,3}|رضا ?کار\w{0,3}")
_SCHOLARSHIP = compile_terms(
    r"scholarships?|fellowships?|bursar(?:y|ies)|financial aid|waz(?:ee|i)fa|wazaif",
    r"exchange program(?:me)?s?",
    r"ا?سکالر ?شپس?|وظائف|تعلیمی وظیفہ|فیلوشپ",
)
_COMPETITION = compile_terms(
    r"competitions?|contests?|hackathons?|olympiad|tournament|championship|quiz|muqabla",
    r"(?:innovation|startup|coding|design|ideas?) challenge|مقابل[ہے]|ٹورنامنٹ",
)
_GOVERNMENT_PROGRAM = compile_terms(
    r"(?:prime minister|chief minister|pm|cm|government|govt)\b[^\n]{0,60}"
    r"\b(?:scheme|program(?:me)?|loans?|card|initiative)",
    r"bisp|ehsaas|benazir income support|kamyab jawan|(?:laptop|loan) scheme",
    r"(?:وزیر ?اعظم|وزیر ?اعلی\S?|حکومت|سرکاری)[^\n]{0,60}(?:ا?سکیم|پروگرام|قرضہ?)",
    r"انکم سپورٹ|احساس پروگرام|لیپ ٹاپ ا?سکیم",
)
_PAY_GRADE = compile_terms(r"bp?s[- ]?\d\d?|(?<=\()b-\d\d?(?=\))")
_VACANCY = compile_terms(
    _PAY_GRADE.pattern,
    r"vacanc(?:y|ies)|vacant|hiring|recruitment|jobs?(?! (?:fair|skills|readiness|search|ready))",
    r"posts? of|naukri(?:yan)?|mulazmat|a+sami(?:yan)?",
    r"آسامی(?:اں|وں)?|ملازمت(?:یں|وں)?|نوکری(?:اں)?|بھرتی(?:اں)?",
)
_TRAINING = compile_terms(
    r"workshops?|trainings?|(?:boot|coding|summer|winter|skills) ?camps?|courses?",
    r"masterclass|classes|summer school|tarbiy?at",
    r"تربیت(?:ی)?|ٹریننگ|ورکشاپ|کورسز?|کلاسز",
)
_STAFF_REQUEST = compile_terms(
    rf"{_ROLE}s?|staff|positions?|required|needed|wanted|zar(?:oo|u)rat|درکار|ضرورت"
)
_TOPIC_ROLE = compile_terms(
    rf"(?:scholarships?|internships?|volunteers?|training|workshop|course) {_ROLE}s?",
    rf"program(?:me)? {_ROLE}s?",
    rf"(?<!volunteer ){_ROLE}s? (?:required|needed|wanted)",
)

# The first matching rule wins: "Interns required" is an internship, "Training Officer" a job.
_TITLE_RULES = (
    (_TOPIC_ROLE, Category.JOB),
    (_WEBINAR, Category.WORKSHOP_TRAINING),
    (_INTERNSHIP, Category.INTERNSHIP),
    (_VOLUNTEERING, Category.VOLUNTEERING),
    (_SCHOLARSHIP, Category.SCHOLARSHIP),
    (_COMPETITION, Category.COMPETITION),
    (_VACANCY, Category.JOB),
    (_TRAINING, Category.WORKSHOP_TRAINING),
    (_GOVERNMENT_PROGRAM, Category.GOVERNMENT_PROGRAM),
    (_STAFF_REQUEST, Category.JOB),
)
_BODY_RULES = tuple(rule for rule in _TITLE_RULES if rule[0] is not _STAFF_REQUEST)


def extract_category(title: str | None, text: str) -> Category | None:
    """Return the category that `title` names, or else the only one that `text` names."""
    folded_title = fold_text(title or "")
    folded_text = remove_links(text)
    for pattern, category in _TITLE_RULES:
        if pattern.search(folded_title):
            is_program_job = pattern is _GOVERNMENT_PROGRAM and _PAY_GRADE.search(folded_text)
            return Category.JOB if is_program_job else category
    categories = {category for pattern, category in _BODY_RULES if pattern.search(folded_text)}
    return categories.pop() if len(categories) == 1 else None
