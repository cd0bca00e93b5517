"""Detects a request to pay money to a person rather than against an institution's invoice."""

from dareecha.flags.negation import list_request_sentences
from dareecha.parsing.contacts import MOBILE_NUMBER
from dareecha.parsing.folding import compile_pattern, compile_terms, fold_text
from dareecha.parsing.links import is_messaging_link, list_link_texts

_WALLET_TERM = (
    r"eas[yi][ -]?p[ae]i?sa|jaz{1,2}[ -]?cash|sada ?pay|naya ?pay|u ?paisa|mobi ?cash|easy ?load"
    r"|raast|binance|ایزی ?پیسہ|جاز ?کیش|ایزی ?لوڈ"
)
_FEE_TERM = r"fees?|charges|deposit|advance|فیس|چارجز|ایڈوانس"
_WALLET = compile_terms(_WALLET_TERM)
_FEE = compile_terms(_FEE_TERM)
_UPFRONT_FEE = compile_terms(
    r"(?<!no )(?<!without )(?:registration|security|processing|joining|membership) "
    r"(?:fees?|charges|deposit)(?! nahi)",
    r"(?:رجسٹریشن|سیکیورٹی|سیکورٹی) فیس(?! نہیں)",
)
_MONEY = compile_terms(
    _FEE_TERM,
    r"(?:rs\.?|pkr) ?\d[\d,]{0,9}|\d{1,7} ?(?:rs|pkr|usdt?|/-)|rupees?|rupa?y?[ae]y?",
    r"amount|payment|money|pais[ae]y?|raqam|روپے|روپیہ|رقم|پیسے",
)
_SEND_TERM = r"send|transfer|bhe?i?j\w{0,4}|بھیج\w{0,3}|بھجوا\w{0,3}|ٹرانسفر|ارسال"
_SEND = compile_terms(_SEND_TERM)
_PAY = compile_terms(_SEND_TERM, r"pay|deposit|submit|jama|ada|جمع|ادا")
_AMOUNT = compile_terms(r"(?:rs\.?|pkr)? ?\d{1,2},?\d{2,3}")
_INVOICE = compile_terms(
    r"payment id|psid|challan|voucher|invoice|consumer (?:no|number|id)|1 ?(?:bill|link)",
    r"چالان|واؤچر|پیمنٹ آئی ڈی",
)
_INCOME = compile_terms(r"salary|stipend|prizes?|earn|we(?: will)?|tankh\w{1,3}|تنخواہ|وظیفہ|انعام")
_DOCUMENT = compile_terms(r"cvs?|resumes?|سی وی")
_PERSONAL_ACCOUNT = compile_terms(
    r"(?:my|personal) (?:\w{1,12} )?(?:account|number|wallet)|(?:this|is) number",
    r"mere (?:account|number)|(?:میرے|ذاتی) (?:اکاؤنٹ|نمبر)|اس نمبر",
)
_RELEASE = compile_terms(
    r"to (?:release|claim|unlock|withdraw) (?:your|the) (?:rs|pkr|prize|amount|money|funds|grant)"
)
_RECIPIENT_NUMBER = compile_pattern(
    rf"\b(?:to|on) {MOBILE_NUMBER.pattern}|{MOBILE_NUMBER.pattern} (?:پر|par|pe|pr)\b"
)
_WALLET_NUMBER = compile_pattern(
    rf"(?:{_WALLET_TERM})(?: (?:account|acc|a/c|id|number|no|اکاؤنٹ|نمبر)){{0,2}}[ :.#(-]{{0,4}}"
    rf"{MOBILE_NUMBER.pattern}"
)


def find_personal_payment(text: str) -> str | None:
    """Return the first sentence of `text` that asks for a payment to a personal account."""
    folded_text = fold_text(text)
    has_fee = _FEE.search(folded_text) is not None
    # Without an invoice or a website, a wallet payment can only go to the post's mobile number.
    links = list_link_texts(text)
    has_mobile = MOBILE_NUMBER.search(folded_text) or links
    is_mobile_only = (
        has_mobile and all(map(is_messaging_link, links)) and not _INVOICE.search(folded_text)
    )
    for sentence in list_request_sentences(text):
        folded_sentence = fold_text(sentence)
        is_wallet_fee = _UPFRONT_FEE.search(folded_sentence) and _WALLET.search(folded_sentence)
        if _is_personal_payment(folded_sentence, has_fee=has_fee) or (
            is_mobile_only and is_wallet_fee
        ):
            return sentence
    return None


def _is_personal_payment(sentence: str, *, has_fee: bool) -> bool:
    is_payment = _PAY.search(sentence) is not None
    if _WALLET_NUMBER.search(sentence) and (has_fee or is_payment):
        return not _DOCUMENT.search(sentence) or bool(_FEE.search(sentence))
    if is_payment and _RELEASE.search(sentence) and _FEE.search(sentence):
        return True
    if _INCOME.search(sentence) and not _FEE.search(sentence):
        return False
    has_wallet = _WALLET.search(sentence) is not None
    has_amount = _AMOUNT.search(sentence) is not None
    if not (_MONEY.search(sentence) or (has_wallet and has_amount)):
        return False
    if _INVOICE.search(sentence):
        return False
    if _RECIPIENT_NUMBER.search(sentence) or _PERSONAL_ACCOUNT.search(sentence):
        return has_wallet or (is_payment and not _DOCUMENT.search(sentence))
    has_recipient = is_payment and MOBILE_NUMBER.search(sentence) is not None
    return has_wallet and has_amount and (has_recipient or bool(_SEND.search(sentence)))
