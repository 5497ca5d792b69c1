from datetime import UTC, date, datetime, time, timedelta
from zoneinfo import ZoneInfo


def get_now() -> datetime:
    """Return the current time in whole milliseconds, the precision that the app keeps."""
    now = datetime.now(UTC)
    return now.replace(microsecond=now.microsecond // 1000 * 1000)


def get_local_date(time_zone: str) -> date:
    return get_now().astimezone(ZoneInfo(time_zone)).date()


def get_next_midnight(time_zone: str) -> datetime:
    tomorrow = get_local_date(time_zone) + timedelta(days=1)
    return datetime.combine(tomorrow, time.min, ZoneInfo(time_zone))
