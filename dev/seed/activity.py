"""Seeds what users do with opportunities: saved items, alerts, notifications and reports."""

from pydantic import Field

from dareecha.clock import get_current_time
from dareecha.notifications.enums import NotificationEvent
from dareecha.notifications.models import Notification, NotificationPreference
from dareecha.notifications.templates import TEMPLATES
from dareecha.opportunities.enums import Category
from dareecha.reports.models import Report, ReportReason
from dareecha.saved_items.models import SavedItem
from seed.context import SeedContext
from seed.records import Record, get_time_before, read_records


class SavedItemRecord(Record):
    user: str
    opportunity: str
    applied: bool = False


class AlertRecord(Record):
    user: str
    categories: list[Category]
    cities: list[str]


class NotificationRecord(Record):
    user: str
    event: NotificationEvent
    age_in_hours: int
    read: bool
    opportunity: str | None = None
    parameters: dict[str, str] = Field(default_factory=dict)


class ReportRecord(Record):
    user: str
    opportunity: str
    reason: ReportReason
    note: str | None = None


def seed_saved_items(context: SeedContext) -> None:
    context.session.add_all(
        SavedItem(
            user_id=context.users_by_subject[record.user].id,
            opportunity_id=context.opportunities_by_title[record.opportunity].id,
            applied_at=get_current_time() if record.applied else None,
        )
        for record in read_records("saved_items.json", SavedItemRecord)
    )


def seed_alerts(context: SeedContext) -> None:
    context.session.add_all(
        NotificationPreference(
            user_id=context.users_by_subject[record.user].id,
            categories=record.categories,
            cities=record.cities,
        )
        for record in read_records("alerts.json", AlertRecord)
    )


def seed_notifications(context: SeedContext) -> None:
    for record in read_records("notifications.json", NotificationRecord):
        target = context.opportunities_by_title[record.opportunity] if record.opportunity else None
        parameters = {"title": target.title, **record.parameters} if target else record.parameters
        template = TEMPLATES[record.event]
        context.session.add(
            Notification(
                user_id=context.users_by_subject[record.user].id,
                type=template.type,
                event=record.event,
                parameters=parameters,
                title=template.title.format_map(parameters),
                body=template.body.format_map(parameters),
                target_id=target.id if target else None,
                read=record.read,
                created_at=get_time_before(record.age_in_hours),
            )
        )


def seed_reports(context: SeedContext) -> None:
    context.session.add_all(
        Report(
            user_id=context.users_by_subject[record.user].id,
            opportunity_id=context.opportunities_by_title[record.opportunity].id,
            reason=record.reason,
            note=record.note,
        )
        for record in read_records("reports.json", ReportRecord)
    )
