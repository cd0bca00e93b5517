import pytest

from dareecha.flags.text_rules import list_text_flags
from dareecha.opportunities.enums import Category
from tests.parsing.posts import POSTS, get_post_name


def list_codes(text, category=Category.JOB):
    return [flag.code for flag in list_text_flags(text, category=category)]


@pytest.mark.parametrize("post", POSTS, ids=get_post_name)
def test_list_text_flags_returns_expected_codes(post):
    assert list_codes(post["text"], post["expected"].get("category")) == post["flagCodes"]


@pytest.mark.parametrize(
    "text",
    [
        "Send Rs 1,500 by Easypaisa to register.",
        "Pay the registration fee to 0300-0000000.",
        "Registration fee Rs 500\nJazzCash: 03000000000",
        "Transfer the amount to my personal account.",
        "Don't miss out, send 2000 on easy paisa 0300 0000000",
        "We never ask for documents, but send Rs 900 by SadaPay today.",
        "PAY RS. 1000 PROCESSING FEE VIA JAZZ CASH 0300 0000000",
        "Pay Rs 1000 via JazzCash at +92 300 0000000 to confirm your seat",
        "Is number par 1000 rupay easypaisa karein",
        "رجسٹریشن فیس اس نمبر پر جاز کیش کریں",
        "Registration fee Rs 500 by Easypaisa. Call 0300-0000000",
        "Send 1000 to Raast ID 03000000000 for your interview letter",
        "Pay 50 USDT to my Binance account to activate tasks",
    ],
)
def test_list_text_flags_detects_personal_payment(text):
    assert list_codes(text) == ["personal_payment"]


@pytest.mark.parametrize(
    "text",
    [
        "Reply with the 6-digit code.",
        "Share your ATM PIN for verification.",
        "No fee, just tell us the OTP.",
        "Send CNIC front and back to 03000000000",
        "Apne shanakhti card ki tasveer bhejein",
        "Apna easypaisa pin btaen",
        "ID card ki copy bhej do is number pe",
        "موبائل پر آنے والا کوڈ ہمیں بتائیں",
    ],
)
def test_list_text_flags_detects_identity_request(text):
    assert list_codes(text) == ["identity_request"]


@pytest.mark.parametrize(
    "text",
    [
        "Contact on WhatsApp only",
        "Inbox me for details",
        "WhatsApp your CV to 0300 0000000\n0300 0000000",
        "Apply: https://wa.me/923000000000",
        "صرف واٹس ایپ پر رابطہ کریں",
    ],
)
def test_list_text_flags_detects_messaging_only_contact(text):
    assert list_codes(text) == ["messaging_only_contact"]


@pytest.mark.parametrize(
    "text",
    [
        "Pay the Rs 500 test fee through Easypaisa or JazzCash using your PSID.",
        "Test fee Rs 800, payable at any HBL branch. Helpline 0300 0000000.",
        "Pay the Rs 500 test fee via Easypaisa, JazzCash or any bank.",
        "The stipend of Rs 5,000 is sent to your JazzCash account.",
        "JazzCash is hiring agents. Send your CV to 0300 0000000.",
        "No registration fee and the stipend comes by Easypaisa. Call 0300-0000000",
        "Koi registration fees nahi, salary JazzCash se milegi. Call 0300-0000000",
        "Send two photos and a CNIC copy by post to the Registrar",
        "Never share your OTP or PIN with anyone.",
        "Do not send money by Easypaisa to 0300 0000000 or any other number.",
        "We will never ask you to send Rs 500 by JazzCash.",
        "Apna OTP kisi ko mat batayen",
        "اپنا او ٹی پی کسی کو نہ بتائیں",
        "We will send an OTP to your phone. Enter it on the portal.",
        "Send your CV, two photos and a CNIC copy by post.",
        "Required documents: CNIC copy, domicile, photos.",
        "درخواست کے ساتھ شناختی کارڈ کی کاپی اور تصاویر ارسال کریں",
        "Call or WhatsApp 0300 0000000",
        "Queries on WhatsApp only. Apply at https://example.org/form",
        "Apply at https://habit.ly/form or https://forms.gle/abc",
    ],
)
def test_list_text_flags_ignores_genuine_text(text):
    assert list_codes(text) == []


@pytest.mark.parametrize("link", ["https://bit.ly/3x", "TinyURL.com/abc", "www.cutt.ly/a"])
def test_list_text_flags_reports_shortened_link_as_matched_text(link):
    [flag] = list_text_flags(f"Apply ({link}).", category=Category.JOB)

    assert (flag.code, flag.matched_text) == ("shortened_link", link)


@pytest.mark.parametrize(
    "link",
    [
        "https://example.org/gov.pk",
        "https://bisp.gov.pk.example.com",
        "https://examplegov.pk",
        "https://bisp.gov.pk@example.com/form",
    ],
)
def test_list_text_flags_detects_unofficial_government_link(link):
    assert list_codes(link, Category.GOVERNMENT_PROGRAM) == ["unofficial_government_link"]


@pytest.mark.parametrize(
    "link", ["https://example.gov.pk", "www.Example.GOB.pk/a", "https://example.edu.pk:443/?a=1"]
)
def test_list_text_flags_accepts_official_government_link(link):
    assert list_codes(link, Category.GOVERNMENT_PROGRAM) == []
