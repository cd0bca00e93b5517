"""Splits a cleaned post into labelled sections such as "Eligibility: ..."."""

import re
from dataclasses import dataclass, field
from enum import Enum, auto

from dareecha.parsing.folding import compile_pattern, fold_text, split_text


class Label(Enum):
    TITLE = auto()
    ELIGIBILITY = auto()
    CRITERION = auto()
    BENEFITS = auto()
    LOCATION = auto()
    MODE = auto()
    HOW_TO_APPLY = auto()
    CONTACT = auto()
    OTHER = auto()


_LABEL_TERMS = {
    Label.TITLE: r"(?:job |position |course |program(?:me)? )?title|position|post|designation"
    r"|(?:name of (?:the )?post|post name)|role|vacancy|عنوان|آسامی|عہدہ",
    Label.ELIGIBILITY: r"eligibility(?: criteria| requirements)?|eligible|criteria"
    r"|who (?:can|should|may) (?:apply|join|attend|participate)|who is eligible"
    r"|(?:required |minimum |educational )?qualifications?(?: required| (?:and|&) experience)?"
    r"|(?:job )?requirements?|education|taleem|ahliy?at|qabli?yat"
    r"|اہلیت(?: کا معیار)?|(?:تعلیمی )?قابلیت|تعلیم|شرائط",
    Label.CRITERION: r"age(?: limit)?|domicile|experience|gender|umar|tajurba"
    r"|عمر(?: کی حد)?|ڈومیسائل|تجربہ",
    Label.BENEFITS: r"benefits?|perks(?: (?:and|&) benefits)?|(?:monthly )?(?:stipend|salary)"
    r"|salary (?:package|range)|pay|(?:cash )?prizes?|awards?|coverage|funding|what we offer"
    r"|what you(?:'ll| will)? get|tankh(?:w)?ah?|فوائد|مراعات|سہولیات|تنخواہ|وظیفہ|انعام(?:ات)?",
    Label.LOCATION: r"(?:job |work )?locations?|venue|city|district|duty station|where"
    r"|place(?: of (?:posting|work|duty))?|based in|jagah|ma?uqam|maqam"
    r"|ب?مقام|جگہ|شہر|ضلع|جائے تعیناتی",
    Label.MODE: r"(?:work |training |delivery )?mode(?: of \w{1,12})?|format|طریقہ تدریس",
    Label.HOW_TO_APPLY: r"how to (?:apply|register)|to apply|application (?:process|procedure)"
    r"|apply karne ka tar(?:ee|i)qa|(?:درخواست (?:دینے )?|اپلائی کرنے )کا طریقہ(?: کار)?|طریقہ کار",
    Label.CONTACT: r"contact(?: us| no\.?| number| details)?|phone|cell|mobile|e-?mail|whatsapp"
    r"|(?:postal |office )?address|head office|ra+bta|(?:برائے )?رابطہ(?: نمبر)?|فون|پتہ",
    Label.OTHER: r"(?:application )?deadline|(?:last|closing|due) date(?: to apply)?|apply(?: now)?"
    r"|(?:required )?documents(?: required)?|(?:key )?responsibilities|duration|note|about us"
    r"|important dates|آخری تاریخ|نوٹ",
}
_BULLET = r"(?:[•·\-] ?|\d{1,2}[.)] )?"
_LABEL_PATTERNS = {
    label: compile_pattern(rf"{_BULLET}(?:{terms})(?: ?[:?=۔][-:]? ?| ?- | ?-?$)")
    for label, terms in _LABEL_TERMS.items()
}
# These labels are clear without a separator, unless the next word continues a sentence.
_BARE_LABEL = compile_pattern(
    r"(?:eligibility(?: criteria)?|qualification|benefits|location|venue|اہلیت|مقام) "
    r"(?!(?:of|is|are|will|for|and|to|in|criteria|required|includes?|کا|کی|کے|پر|اور)\b)"
)
# Job boards list alternative degrees as "Bachelor | Master", which is one value.
_DEGREE = r"(?:matric|intermediate|bachelor|master|[bm]\.?(?:a|s|sc|ba|com|ed)|m\.?phil|phd|dae)"
_LINE_BOUNDARY = compile_pattern(
    rf"\n| \| (?!{_DEGREE}(?:$|\n| \| ))|(?<!\d)(?<!\bno)[.۔] (?=[^\W\d][\w ]{{1,24}}: )"
)
_UNKNOWN_LABEL = re.compile(r"[^\W\d][^:]{1,40}:(?!//)")
_LIST_ITEM = re.compile(r"[•·\-]|\d{1,2}[.)] ")
_CALL_TO_ACTION = compile_pattern(
    r"https?://|www\.|@|\b(?:last date|deadline|closing date|apply (?:by|before|now|online|at|here)"
    r"|آخری تاریخ)\b|^(?:apply|register|send|contact|call|interested|for more|رابطہ)\b"
)


@dataclass
class Section:
    """A labelled value, or one line of free text when `label` is None."""

    label: Label | None
    heading: str = ""
    lines: list[str] = field(default_factory=list)
    is_block: bool = False

    @property
    def value(self) -> str:
        return "\n".join(self.lines)

    @property
    def text(self) -> str:
        return f"{self.heading} {self.value}".strip()


def split_sections(text: str) -> list[Section]:
    """Return the sections of `text`; a label alone on its line owns the lines below it."""
    sections: list[Section] = []
    open_section: Section | None = None
    for line in split_text(text, _LINE_BOUNDARY):
        if not line:
            open_section = None if open_section and open_section.lines else open_section
            continue
        section = _parse_line(line)
        if open_section and _is_continuation(open_section, section):
            open_section.lines.append(line)
            continue
        sections.append(section)
        open_section = section if section.label else None
    return sections


def filter_sections(sections: list[Section], *labels: Label | None) -> list[Section]:
    return [section for section in sections if section.label in labels and section.lines]


def join_sections(sections: list[Section]) -> str:
    """Join the values of `sections`, keeping headings where a value needs one to be understood."""
    if len(sections) == 1 and sections[0].label is not Label.CRITERION:
        return sections[0].value
    return "\n".join(section.text for section in sections)


def _parse_line(line: str) -> Section:
    folded_line = fold_text(line)
    for label, pattern in _LABEL_PATTERNS.items():
        if match := pattern.match(folded_line):
            value = line[match.end() :].strip()
            heading = line[: match.end()].strip()
            return Section(label, heading, [value] if value else [], is_block=not value)
    if match := _BARE_LABEL.match(folded_line):
        return _parse_line(f"{line[: match.end() - 1]}: {line[match.end() :]}")
    return Section(None, lines=[line])


def _is_continuation(open_section: Section, section: Section) -> bool:
    folded_line = fold_text(section.text)
    is_list_item = _LIST_ITEM.match(folded_line) is not None
    if section.label is not None:
        is_eligibility_block = open_section.label is Label.ELIGIBILITY and open_section.is_block
        is_criterion = section.label in (Label.CRITERION, Label.ELIGIBILITY)
        return is_eligibility_block and is_criterion and not section.is_block
    if open_section.label is Label.HOW_TO_APPLY and open_section.is_block:
        return not open_section.lines or is_list_item or not _UNKNOWN_LABEL.match(folded_line)
    if open_section.label in (Label.ELIGIBILITY, Label.BENEFITS):
        if _CALL_TO_ACTION.search(folded_line):
            return False
        is_plain_line = open_section.is_block and not _UNKNOWN_LABEL.match(folded_line)
        return is_list_item or is_plain_line
    return not open_section.lines or (open_section.is_block and is_list_item)
