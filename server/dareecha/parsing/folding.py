"""Length-preserving folding, so that a match offset is also valid in the original text."""

import re
import string

from dareecha.text import convert_digits_to_ascii

_LETTERS = str.maketrans("يىكهةۃۂأإآ", "ییکہہہہااا")
_PUNCTUATION = str.maketrans("‐‑‒–—−’‘،؛؟", "------'',;?")
_CASE = str.maketrans(string.ascii_uppercase, string.ascii_lowercase)
_ALL_TABLES = _LETTERS | _PUNCTUATION | _CASE

_SENTENCE_BOUNDARY = re.compile(
    r"(?<!\brs)(?<!\bno)(?<!\bgovt)(?<!\bdr)(?<!\b[a-z])(?<!\bjan)(?<!\bfeb)(?<!\bmar)(?<!\bapr)"
    r"(?<!\bjun)(?<!\bjul)(?<!\baug)(?<!\bsep)"
    r"(?<!\bsept)(?<!\boct)(?<!\bnov)(?<!\bdec)[.!?](?= )|۔(?!\d)|\n| \| "
)


def fold_text(text: str) -> str:
    """Fold case, digits, punctuation and Arabic letter variants, one character to one."""
    return convert_digits_to_ascii(text).translate(_ALL_TABLES)


def compile_pattern(pattern: str) -> re.Pattern[str]:
    """Compile `pattern` for matching against the output of `fold_text`."""
    return re.compile(pattern.translate(_LETTERS))


def compile_terms(*alternatives: str) -> re.Pattern[str]:
    """Compile a pattern that matches any of `alternatives` as whole words in folded text."""
    return compile_pattern(rf"(?<!\w)(?:{'|'.join(alternatives)})(?!\w)")


def split_text(text: str, boundary: re.Pattern[str]) -> list[str]:
    """Split the original `text` wherever `boundary` matches its folded form."""
    parts = []
    start = 0
    for match in boundary.finditer(fold_text(text)):
        parts.append(text[start : match.start()].strip())
        start = match.end()
    return [*parts, text[start:].strip()]


def split_sentences(text: str) -> list[str]:
    """Split `text` at line ends and sentence punctuation, dropping empty sentences."""
    return [sentence for sentence in split_text(text, _SENTENCE_BOUNDARY) if sentence]
