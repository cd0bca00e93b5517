"""Detects a request for a secret code, or for an identity card image over chat."""

from itertools import pairwise

from dareecha.flags.negation import list_request_sentences
from dareecha.parsing.contacts import MOBILE_NUMBER
from dareecha.parsing.folding import compile_terms, fold_text

_DISCLOSE = compile_terms(
    r"(?<!will )(?<!we )(?<!'ll )(?:send|share|tell|give|forward|provide)",
    r"reply with|whatsapp|inbox",
    r"bhe?i?j(?:ein|en|ain|o|iye| d\w{1,4})|ba?ta\w{1,4}|bata",
    r"بھیج(?:یں|و|ئے| دیں)|بتا(?:ئیں|ؤ| دیں)|(?:شیئر|شئیر|ارسال|سینڈ|واٹس ?ایپ|فراہم) کریں",
)
_SECRET = compile_terms(
    r"otp|one[- ]time (?:password|code|pin)|password|cvv|m-?pin|(?:atm|your|card|account|apna) pin",
    r"(?:easypaisa|jazzcash) pin|(?:verification|sms|security|[4-6][- ]digit) code",
    r"code (?:that |which )?(?:you (?:will |just )?(?:receive|get|got)d?|sent to|we sen[dt])",
    r"(?:atm|debit|credit) card (?:number|details|photo)|jo code|code (?:aye|aaye|ayega|aayega)",
    r"او ?ٹی ?پی|پاس ?ورڈ|پن کوڈ|(?:تصدیقی|(?:آنے|ہونے) والا|جو) کوڈ",
)
_INCOMING_CODE = compile_terms(r"(?:receive|get) (?:an?|the) (?:\S{1,12} )?(?:code|otp)")
_DISCLOSE_IT = compile_terms(
    r"(?:send|share|forward|tell|give) (?:us )?(?:it|(?:that|the|this) code)"
)
_IDENTITY_CARD = compile_terms(
    r"cnic|nic|id card|identity card|b-?form|shanakhti card|شناختی کارڈ|ب فارم"
)
_IMAGE = compile_terms(
    r"photos?|pics?|pictures?|images?|selfie|front|both sides|tasw?v?(?:ee|i)r|تصویر|تصاویر|فوٹو"
)
_CHAT = compile_terms(
    r"whats ?app|inbox|dm|telegram|this number|is number p[ae]r?|واٹس ?ایپ|ان ?باکس|اس نمبر"
)
_APPLICATION_DOCUMENT = compile_terms(
    r"cvs?|resumes?|documents?|degrees?|certificates?|domicile|transcripts?|application|attested",
    r"by (?:post|courier)",
    r"asnad|اسناد|دستاویزات|ڈومیسائل|سی وی|درخواست",
)


def find_identity_request(text: str) -> str | None:
    """Return the first sentence of `text` that asks for a secret or an identity card image."""
    sentences = list_request_sentences(text)
    for previous_sentence, sentence in pairwise(["", *sentences]):
        if _is_identity_request(fold_text(sentence)):
            return sentence
        passage = f"{previous_sentence} {sentence}".strip()
        if _DISCLOSE_IT.search(fold_text(sentence)) and _INCOMING_CODE.search(fold_text(passage)):
            return passage
    return None


def _is_identity_request(sentence: str) -> bool:
    if not _DISCLOSE.search(sentence):
        return False
    if _SECRET.search(sentence):
        return True
    if not _IDENTITY_CARD.search(sentence) or _APPLICATION_DOCUMENT.search(sentence):
        return False
    return any(pattern.search(sentence) for pattern in (_IMAGE, _CHAT, MOBILE_NUMBER))
