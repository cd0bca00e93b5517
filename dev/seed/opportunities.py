from dareecha.flags.link_key import build_link_key
from dareecha.moderation.models import ModerationAction, ModerationActionType
from dareecha.opportunities.criteria import EligibilityCriteriaInput
from dareecha.opportunities.enums import Category, Mode, OpportunityStatus
from dareecha.opportunities.models import CONTENT_FIELD_NAMES, Opportunity
from dareecha.opportunities.transitions import Action, apply_action
from seed.context import SeedContext
from seed.drawing import draw_poster
from seed.images import store_image
from seed.records import Record, get_date_after, get_time_before, read_records

ACTIONS_BY_STATUS: dict[OpportunityStatus, list[Action]] = {
    OpportunityStatus.PENDING: [],
    OpportunityStatus.LIVE: [Action.APPROVE],
    OpportunityStatus.REJECTED: [Action.REJECT],
    OpportunityStatus.WITHDRAWN: [Action.WITHDRAW],
    OpportunityStatus.ARCHIVED: [Action.APPROVE, Action.ARCHIVE_EXPIRED],
}

HISTORY_TYPES = {
    Action.APPROVE: ModerationActionType.APPROVE_OPPORTUNITY,
    Action.REJECT: ModerationActionType.REJECT_OPPORTUNITY,
}

POSTER_COLORS = {
    Category.JOB: "#1D4ED8",
    Category.INTERNSHIP: "#6D28D9",
    Category.SCHOLARSHIP: "#0F766E",
    Category.WORKSHOP_TRAINING: "#9A3412",
    Category.COMPETITION: "#086A8A",
    Category.VOLUNTEERING: "#9F1239",
    Category.GOVERNMENT_PROGRAM: "#166534",
}


class EditRecord(Record):
    benefits: str
    apply_url: str


class OpportunityRecord(Record):
    title: str
    category: Category
    city: str
    mode: Mode
    description: str
    eligibility: str
    benefits: str
    how_to_apply: str
    apply_url: str | None = None
    contact: str | None = None
    tags: list[str]
    criteria: EligibilityCriteriaInput | None = None
    deadline_in_days: int
    start_in_days: int | None = None
    end_in_days: int | None = None
    age_in_hours: int
    has_poster: bool = False
    organization: str | None = None
    submitter: str = "publisher"
    status: OpportunityStatus = OpportunityStatus.LIVE
    reject_reason: str | None = None
    pending_edit: EditRecord | None = None


async def _insert_opportunity(context: SeedContext, record: OpportunityRecord) -> Opportunity:
    submitter = context.users_by_subject[record.submitter]
    organization = (
        context.organizations_by_key[record.organization] if record.organization else None
    )
    created_at = get_time_before(record.age_in_hours)
    opportunity = Opportunity(
        **record.model_dump(include=set(CONTENT_FIELD_NAMES) - {"criteria"}),
        criteria=record.criteria.model_dump(mode="json") if record.criteria else None,
        deadline=get_date_after(record.deadline_in_days),
        start_date=get_date_after(record.start_in_days),
        end_date=get_date_after(record.end_in_days),
        link_key=build_link_key(record.apply_url) if record.apply_url else None,
        organization_id=organization.id if organization else None,
        submitted_by=submitter.id,
        created_at=created_at,
        updated_at=created_at,
        approved_at=created_at if Action.APPROVE in ACTIONS_BY_STATUS[record.status] else None,
    )
    if record.has_poster:
        poster = draw_poster(
            title=record.title,
            organizer=organization.name if organization else "",
            color=POSTER_COLORS[record.category],
        )
        opportunity.image_id = await store_image(context, content=poster, uploader=submitter)
    context.session.add(opportunity)
    await context.session.flush()
    return opportunity


def _record_decision(context: SeedContext, opportunity: Opportunity, action: Action) -> None:
    context.session.add(
        ModerationAction(
            moderator_id=context.users_by_subject["moderator"].id,
            type=HISTORY_TYPES[action],
            target_id=opportunity.id,
            target_name=opportunity.title,
            affected_user_id=opportunity.submitted_by,
            reason=opportunity.reject_reason,
            created_at=opportunity.created_at,
        )
    )


async def _seed_opportunity(context: SeedContext, record: OpportunityRecord) -> None:
    opportunity = await _insert_opportunity(context, record)
    context.opportunities_by_title[record.title] = opportunity
    for action in ACTIONS_BY_STATUS[record.status]:
        await apply_action(
            context.session,
            opportunity=opportunity,
            action=action,
            reject_reason=record.reject_reason,
        )
        if action in HISTORY_TYPES:
            _record_decision(context, opportunity, action)
    if record.pending_edit:
        await apply_action(context.session, opportunity=opportunity, action=Action.EDIT)
        opportunity.benefits = record.pending_edit.benefits
        opportunity.apply_url = record.pending_edit.apply_url
        opportunity.link_key = build_link_key(record.pending_edit.apply_url)


async def seed_opportunities(context: SeedContext) -> None:
    for pattern in ("opportunities/*.json", "submissions.json"):
        for record in read_records(pattern, OpportunityRecord):
            await _seed_opportunity(context, record)
