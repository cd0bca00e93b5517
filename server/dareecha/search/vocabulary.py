"""Word lists of search. The app's src/constants/searchTerms.ts mirrors them for offline search."""

from dareecha.opportunities.enums import Category, Mode

# Connecting words that a match need not contain. "s" ends a possessive. "it" is absent
# because it names a field of work.
STOP_WORDS = "and at for in near of s the to اور برائے کا کی کے لیے لئے میں"

# The words by which people search for a category, whether or not an opportunity uses them.
CATEGORY_TERMS = {
    Category.JOB: "job vacancy ملازمت ملازمتیں نوکری نوکریاں",
    Category.INTERNSHIP: "internship انٹرن شپ شپس انٹرنشپ",
    Category.SCHOLARSHIP: "scholarship اسکالرشپ اسکالرشپس سکالرشپ وظیفہ وظائف",
    Category.WORKSHOP_TRAINING: "workshop training course کورس ورکشاپ ورکشاپس تربیت ٹریننگ",
    Category.COMPETITION: "competition contest مقابلہ مقابلے",
    Category.VOLUNTEERING: "volunteering رضاکارانہ",
    Category.GOVERNMENT_PROGRAM: "government govt سرکاری",
}

MODE_TERMS = {
    Mode.ONSITE: "onsite بالمشافہ",
    Mode.ONLINE: "online آن لائن",
    Mode.HYBRID: "hybrid ہائبرڈ",
}
