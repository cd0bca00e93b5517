"""Reads the JSON files in data/, whose dates are relative to the current day."""

import json
from datetime import date, datetime, timedelta
from pathlib import Path
from typing import TypeVar

from pydantic import BaseModel, ConfigDict
from pydantic.alias_generators import to_camel

from dareecha.clock import get_current_time, get_pakistan_date

DATA_DIRECTORY = Path(__file__).parent / "data"


class Record(BaseModel):
    model_config = ConfigDict(alias_generator=to_camel, extra="forbid")


RecordType = TypeVar("RecordType", bound=Record)


def read_records(pattern: str, record_type: type[RecordType]) -> list[RecordType]:
    """Validate and concatenate the arrays of all files that match the glob `pattern`."""
    return [
        record_type.model_validate(item)
        for path in sorted(DATA_DIRECTORY.glob(pattern))
        for item in json.loads(path.read_bytes())
    ]


def get_date_after(days: int | None) -> date | None:
    return None if days is None else get_pakistan_date() + timedelta(days=days)


def get_time_before(hours: int) -> datetime:
    return get_current_time() - timedelta(hours=hours)
