from datetime import date

from pydantic import Field

from dareecha.auth.models import Role, User
from dareecha.clock import get_pakistan_date
from dareecha.pin.hashing import hash_pin
from dareecha.profiles.enums import EducationLevel, Gender
from dareecha.profiles.models import Education, Profile
from seed.context import SeedContext
from seed.records import Record, get_time_before, read_records

ACCOUNT_AGE_HOURS = 1000
LAST_ONBOARDING_STEP = 8


class EducationRecord(Record):
    institution: str
    level: EducationLevel
    field: str
    start_years_ago: int
    end_years_ago: int | None = None


class ProfileRecord(Record):
    public_code: str
    handle: str
    display_name: str
    age: int
    gender: Gender
    city: str
    domicile_district: str | None = None
    phone: str | None = None
    socials: list[dict[str, str]] = Field(default_factory=list)
    interests: list[str]
    public_fields: list[str]
    education: list[EducationRecord] = Field(default_factory=list)


class UserRecord(Record):
    subject: str
    role: Role = Role.USER
    profile: ProfileRecord | None = None


def _build_education(record: EducationRecord, position: int) -> Education:
    current_year = get_pakistan_date().year
    return Education(
        **record.model_dump(exclude={"start_years_ago", "end_years_ago"}),
        position=position,
        start_year=current_year - record.start_years_ago,
        end_year=None if record.end_years_ago is None else current_year - record.end_years_ago,
    )


def _build_profile(record: ProfileRecord, user: User) -> Profile:
    return Profile(
        **record.model_dump(exclude={"age", "public_fields", "education"}),
        user_id=user.id,
        dob=date(get_pakistan_date().year - record.age, 1, 1),
        visibility=dict.fromkeys(record.public_fields, True),
        education=[_build_education(entry, index) for index, entry in enumerate(record.education)],
        completed_step=LAST_ONBOARDING_STEP,
    )


async def seed_users(context: SeedContext, *, pin: str) -> None:
    pin_hash = await hash_pin(pin, pepper=context.settings.pin_pepper)
    created_at = get_time_before(ACCOUNT_AGE_HOURS)
    for record in read_records("users.json", UserRecord):
        user = User(
            auth_subject=record.subject,
            role=record.role,
            pin_hash=pin_hash if record.profile else None,
            created_at=created_at,
            posting_rules_accepted_at=created_at,
        )
        context.session.add(user)
        await context.session.flush()
        context.users_by_subject[record.subject] = user
        if record.profile:
            context.session.add(_build_profile(record.profile, user))
