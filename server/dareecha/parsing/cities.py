"""Finds the town in which an opportunity takes place."""

import re

from dareecha.locations.catalog import ALL_BALOCHISTAN, CITIES, DISTRICTS, OUTSIDE_BALOCHISTAN, City
from dareecha.parsing.contacts import EMAIL_ADDRESS
from dareecha.parsing.folding import compile_pattern, compile_terms, fold_text, split_sentences
from dareecha.parsing.labels import Label, Section, filter_sections
from dareecha.parsing.links import remove_links

_MAX_CONTEXT_LENGTH = 24
# Town names that are also ordinary words, personal names or brands.
_AMBIGUOUS_NAME = compile_pattern(
    r"hub|sui|mach|bell?a|winder|ziy?arat|chaman|bolan|bori|bekar|kachi|ketch|sevi|tump|z[ae]hri"
    r"|sh(?:e|i|ee)rani|musa ?kha?[ei]l|حب|سوئی|بیلہ|زیارت|چمن|زہری|شیرانی|تربت|کچھی"
)
_LOCATION_CONTEXT_BEFORE = compile_pattern(
    r"(?:^|[,:(/\n-]|\b(?:in|at|and|district|tehsil|college|university of|ضلع|تحصیل|کالج)) ?$"
)
_LOCATION_CONTEXT_AFTER = compile_pattern(
    r"$| ?[,.;:!()/\n۔-]| (?:district|city|balochistan|for|from|on|and|with|\d+|کے)\b"
)
_LOCATIVE_AFTER = compile_pattern(r" (?:میں|mein|district)\b")
_NOT_A_TOWN_AFTER = compile_pattern(r" (?:road|rd|division|gladiators|روڈ|ڈویژن)\b")
_DISTRICT_SEPARATOR = compile_pattern(r"(?:, ?| \(| )(?:district |ضلع )?")
_NOT_A_LOCATION = compile_terms(
    r"domiciled?|head office|p\.? ?o\.? box|(?:test|exam) cent(?:er|re)s?|ڈومیسائل",
    r"speakers?|chief guest|مہمان خصوصی",
)
_HASHTAG = re.compile(r"#\w+")
_PROVINCE_WIDE = compile_terms(
    r"(?:across|throughout|all over|anywhere in) balochistan",
    r"all(?: (?:the )?districts)?(?: of| in)? balochistan",
    r"بلوچستان بھر|پورے بلوچستان|بلوچستان کے تمام اضلاع|p(?:oo|u)re balochistan",
)
_OUTSIDE_CITY = compile_terms(
    r"karachi|lahore|islamabad|rawalpindi|peshawar|multan|faisalabad|hyderabad|sukkur|gilgit",
    r"کراچی|لاہور|اسلام آباد|راولپنڈی|پشاور|ملتان|فیصل آباد|حیدرآباد|سکھر",
)


def _fold_name(name: str) -> str:
    return re.sub(r"[ .\-\u0670]", "", fold_text(name))


def _build_name_pattern(name: str) -> str:
    words = re.split(r"[ .]+", fold_text(name).replace("\u0670", ""))
    return "\u0670?[ .-]{0,2}".join(map(re.escape, words))


def _list_city_names(city: City) -> list[str]:
    """Return the names of `city`, with its district's Urdu name if it is the district's seat."""
    names = [city.name, city.name_urdu, *city.aliases]
    district = DISTRICTS[city.district]
    return [*names, district.name_urdu] if district.name in names else names


_NAMES = [(name, city) for city in CITIES.values() for name in _list_city_names(city)]
_CITIES_BY_NAME = {_fold_name(name): city for name, city in _NAMES}
_CITY_NAME = compile_terms(
    *sorted((_build_name_pattern(name) for name, _ in _NAMES), key=len, reverse=True)
)


def extract_city(title: str | None, sections: list[Section]) -> str | None:
    """Return the city slug in the location label, else in the title, else in the free text.

    The first of those sources that names any location decides; several locations give None.
    """
    location = "\n".join(section.value for section in filter_sections(sections, Label.LOCATION))
    for source in (location, title or ""):
        if slugs := _find_slugs(source):
            return slugs.pop() if len(slugs) == 1 else None

    free_text = "\n".join(section.value for section in filter_sections(sections, None, Label.MODE))
    sentences = (s for s in split_sentences(free_text) if not _NOT_A_LOCATION.search(fold_text(s)))
    slugs = _find_slugs(_HASHTAG.sub("", "\n".join(sentences)))
    # An unknown labelled location, or a passing mention of another province, proves nothing.
    if location or len(slugs) != 1 or OUTSIDE_BALOCHISTAN in slugs:
        return None
    return slugs.pop()


def _find_slugs(text: str) -> set[str]:
    folded_text = EMAIL_ADDRESS.sub(" ", remove_links(text))
    slugs = _find_town_slugs(folded_text)
    if _PROVINCE_WIDE.search(folded_text):
        slugs.add(ALL_BALOCHISTAN)
    if _OUTSIDE_CITY.search(folded_text):
        slugs.add(OUTSIDE_BALOCHISTAN)
    return slugs


def _find_town_slugs(folded_text: str) -> set[str]:
    slugs = set()
    previous_match = None
    for match in filter(_is_town_mention, _CITY_NAME.finditer(folded_text)):
        if previous_match is None or not _is_district_suffix(previous_match, match):
            slugs.add(_CITIES_BY_NAME[_fold_name(match[0])].slug)
        previous_match = match
    return slugs


def _is_town_mention(match: re.Match[str]) -> bool:
    if _NOT_A_TOWN_AFTER.match(match.string, match.end()):
        return False
    if not _AMBIGUOUS_NAME.fullmatch(match[0]) or _LOCATIVE_AFTER.match(match.string, match.end()):
        return True
    before = match.string[max(0, match.start() - _MAX_CONTEXT_LENGTH) : match.start()]
    return bool(
        _LOCATION_CONTEXT_BEFORE.search(before)
        and _LOCATION_CONTEXT_AFTER.match(match.string, match.end())
    )


def _is_district_suffix(town_match: re.Match[str], match: re.Match[str]) -> bool:
    """Return whether `match` names the district of the town before it, as in "Pasni, Gwadar"."""
    town = _CITIES_BY_NAME[_fold_name(town_match[0])]
    is_adjacent = _DISTRICT_SEPARATOR.fullmatch(match.string, town_match.end(), match.start())
    district_seat = _CITIES_BY_NAME.get(_fold_name(DISTRICTS[town.district].name))
    return is_adjacent is not None and _CITIES_BY_NAME[_fold_name(match[0])] == district_seat
