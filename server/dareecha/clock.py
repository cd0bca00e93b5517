from datetime import UTC, date, datetime, time, timedelta, timezone

PAKISTAN_TIME_ZONE = timezone(timedelta(hours=5), "PKT")


def get_current_time() -> datetime:
    return datetime.now(UTC)


def get_pakistan_date() -> date:
    return datetime.now(PAKISTAN_TIME_ZONE).date()


def get_pakistan_day_start() -> datetime:
    """Return the most recent midnight in Pakistan, when daily quotas reset."""
    return datetime.combine(get_pakistan_date(), time.min, PAKISTAN_TIME_ZONE)
