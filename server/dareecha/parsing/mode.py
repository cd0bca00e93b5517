"""Detects whether an opportunity takes place online, on site or both."""

from dareecha.opportunities.enums import Mode
from dareecha.parsing.folding import compile_terms, fold_text
from dareecha.parsing.labels import Label, Section, filter_sections
from dareecha.parsing.links import remove_links

_ONLINE = r"(?:on-?line|virtual|remote|آن ?لائن)"
_ONSITE = r"(?:on[- ]?site|in[- ]person|physical|face[- ]to[- ]face|on[- ]campus|بالمشافہ)"
_ACTIVITY = (
    r"(?:class(?:es)?|courses?|sessions?|workshops?|trainings?|bootcamps?|internships?|jobs?|work"
    r"|events?|program(?:me)?s?|competitions?|contests?|positions?|roles?|seminars?"
    r"|کلاسز|کلاسیں|کورسز?|تربیت|ٹریننگ|ورکشاپ|ملازمت|کام|مقابلہ)"
)
_GAP = r"(?: (?!appl|regist|form|for\b|portal|test|اپلائی|درخواست|رجسٹریشن|فارم)[\w-]{1,20}){0,3}"
_NOT_APPLYING = r"(?<!apply )(?<!register )(?<!submit )(?<!submitted )(?<!not )(?<!no )"
_BOTH = rf"{_ONLINE} ?(?:and|&|\+|/) ?{_ONSITE}|{_ONSITE} ?(?:and|&|\+|/) ?{_ONLINE}"
_VENUE_AND_ONLINE = compile_terms(rf"(?<!zoom )(?:and|&|\+) {_ONLINE}(?=$|\n)")
_LABELLED_PATTERNS = {
    Mode.HYBRID: compile_terms(r"hybrid|blended|ہائبرڈ", _BOTH),
    Mode.ONLINE: compile_terms(rf"{_ONLINE}(?! areas?)|zoom|google meet|زوم"),
    Mode.ONSITE: compile_terms(_ONSITE),
}
_TEXT_PATTERNS = {
    Mode.HYBRID: compile_terms(
        rf"hybrid(?: mode| format| {_ACTIVITY}|(?=[,.)\n]|$))|ہائبرڈ|(?:{_BOTH}) {_ACTIVITY}"
    ),
    Mode.ONLINE: compile_terms(
        rf"^[^\n]{{0,120}}?{_NOT_APPLYING}(?:on-?line|آن ?لائن){_GAP} {_ACTIVITY}",
        rf"{_NOT_APPLYING}(?<!of ){_ONLINE} {_ACTIVITY}(?! (?:experience|portal))",
        rf"(?:held|conducted|delivered|fully|100%|{_ACTIVITY} (?:is|are|will be)) {_ONLINE}",
        rf"(?:^|(?<=[\n(])){_ONLINE}(?=[,)\n]|$)",
        r"webinar|(?:on|via|over) (?:zoom|google meet)|(?:work|earn\b[^\n]{0,20}) from home",
        r"ghar b[ae]i?the|گھر بیٹھے|ویبینار",
    ),
    Mode.ONSITE: compile_terms(
        rf"{_NOT_APPLYING}{_ONSITE} {_ACTIVITY}",
        rf"(?:held|conducted|delivered|fully|{_ACTIVITY} (?:is|are|will be)) {_ONSITE}",
        rf"(?:^|(?<=[\n(])){_ONSITE}(?=[,)\n]|$)",
        rf"(?:^|(?<=\n)|(?<=[,.] )){_ONSITE} (?:at|in)",
    ),
}


def extract_mode(text: str, sections: list[Section]) -> Mode | None:
    """Return the mode of the activity itself; applying online or in person does not count."""
    labelled_sections = filter_sections(sections, Label.MODE, Label.LOCATION)
    labelled_text = fold_text("\n".join(section.value for section in labelled_sections))
    modes = {mode for mode, pattern in _LABELLED_PATTERNS.items() if pattern.search(labelled_text)}
    if Mode.ONLINE in modes and _VENUE_AND_ONLINE.search(labelled_text):
        return Mode.HYBRID
    if not modes:
        folded_text = remove_links(text)
        modes = {mode for mode, pattern in _TEXT_PATTERNS.items() if pattern.search(folded_text)}
    if Mode.HYBRID in modes:
        return Mode.HYBRID
    return modes.pop() if len(modes) == 1 else None
