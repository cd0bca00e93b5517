"""Removes chat formatting, emoji and invisible characters from a forwarded post."""

import re
import unicodedata
from functools import lru_cache
from itertools import groupby

from dareecha.parsing.folding import compile_pattern, fold_text

# Unicode normalization is quadratic in the length of a run of combining marks.
_MAX_COMBINING_RUN_LENGTH = 4
_CHARACTER_CACHE_SIZE = 1024
_INVISIBLE_CATEGORIES = frozenset({"Cc", "Cf", "Cs", "Co", "Me"})
_EMOJI_CATEGORIES = frozenset({"So", "Cn"})
_TEXT_SYMBOL = re.compile("[°℃℉№\u060e-\u060f\u3380-\u33df]")
_EMOJI_COMPONENT = re.compile("[0-9#*]\ufe0f?\u20e3|[\ufe00-\ufe0f\U0001f3fb-\U0001f3ff‼⁉ℹ→⇒⤵↔]")
# NFKC would expand a word ligature such as U+FDFA to as many as 18 characters.
_OUTSIDE_WORD_LIGATURES = re.compile("[^\ufdfa\ufdfb]+")
_URDU_NON_JOINER = re.compile("(?<=[ء-ے])\u200c(?=[ء-ے])")
_CHAT_EXPORT_PREFIX = re.compile(
    r"^\[?(?:\d{1,2}/\d{1,2}(?:/\d{2,4})?, \d{1,2}:\d\d(?::\d\d)?(?: ?[ap]m)?"
    r"|\d{1,2}:\d\d(?: ?[ap]m)?, \d{1,2}/\d{1,2}/\d{2,4})(?:\]| -) [^:]{1,40}: ?",
    re.IGNORECASE,
)
_STRUCK_OUT_TEXT = re.compile(r"(?<![\w/])~[^\s~](?:[^~]{0,200}[^\s~])?~(?!\w)")
_ITALIC_TEXT = re.compile(r"(?<![^\s(:])_{1,2}(?=[^\s_])(.{1,300}?)_{1,2}(?![^\s.,:;!?)۔،])")
_ASTERISK_BULLET = re.compile(r"^\* (?=[^*]*$)")
_BLOCK_MARKER = re.compile(r"^(?:#{1,6}|>) ")
_FORWARDING_NOTE = compile_pattern(
    r"\W{0,3}(?:forwarded(?: many times| as received| message)?|copied"
    r"|(?:please |plz |pls |kindly )?(?:forward|share) (?:this |it )?(?:to|with|in) [a-z ]{1,40}"
    r"|(?:please|plz|pls|kindly|must) (?:forward|share)"
    r"|(?:آگے|زیادہ سے زیادہ|دوستوں کے ساتھ) (?:شیئر|شئیر|فارورڈ) کریں)\W{0,3}"
)


def clean_text(text: str) -> str:
    """Return `text` as plain lines, with at most one blank line between paragraphs."""
    lines = (_clean_line(line) for line in text.splitlines())
    cleaned_text = "\n".join(line for line in lines if not _is_forwarding_note(line))
    return re.sub(r"\n{3,}", "\n\n", cleaned_text).strip()


def normalize_characters(line: str) -> str:
    """Return `line` in NFKC with single spaces and without emoji or invisible characters."""
    line = _URDU_NON_JOINER.sub(" ", _EMOJI_COMPONENT.sub(" ", line))
    line = _truncate_combining_runs("".join(map(_replace_character, line)))
    line = _OUTSIDE_WORD_LIGATURES.sub(lambda run: unicodedata.normalize("NFKC", run[0]), line)
    return " ".join(line.split())


def _clean_line(line: str) -> str:
    line = _CHAT_EXPORT_PREFIX.sub("", normalize_characters(line))
    line = _ASTERISK_BULLET.sub("• ", _BLOCK_MARKER.sub("", line))
    line = _STRUCK_OUT_TEXT.sub("", line.replace("*", "").replace("`", ""))
    line = " ".join(_ITALIC_TEXT.sub(r"\1", line).split())
    return line if any(character.isalnum() for character in line) else ""


@lru_cache(_CHARACTER_CACHE_SIZE)
def _replace_character(character: str) -> str:
    category = unicodedata.category(character)
    is_emoji = category in _EMOJI_CATEGORIES and not _TEXT_SYMBOL.match(character)
    if is_emoji or character.isspace():
        return " "
    is_tatweel = character == "\u0640"
    return "" if category in _INVISIBLE_CATEGORIES or is_tatweel else character


def _truncate_combining_runs(line: str) -> str:
    runs = groupby(line, key=_decomposes_to_combining_mark)
    return "".join(
        "".join(run)[: _MAX_COMBINING_RUN_LENGTH if is_combining else None]
        for is_combining, run in runs
    )


@lru_cache(_CHARACTER_CACHE_SIZE)
def _decomposes_to_combining_mark(character: str) -> bool:
    return unicodedata.combining(unicodedata.normalize("NFKD", character)[0]) > 0


def _is_forwarding_note(line: str) -> bool:
    return _FORWARDING_NOTE.fullmatch(fold_text(line)) is not None
