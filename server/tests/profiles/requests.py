from sqlalchemy import select

from dareecha.notifications.models import Notification

PIN = "0042"
PROFILE_BODY = {"handle": "sample_user", "displayName": "Sample User", "city": "turbat"}
EDUCATION_ENTRY = {
    "institution": "University of Turbat",
    "level": "bachelor",
    "field": "Economics",
    "startYear": 2021,
    "endYear": 2025,
}


async def save_profile(client, headers=None, **overrides):
    return await client.put("/me/profile", json=PROFILE_BODY | overrides, headers=headers)


async def get_my_profile(client):
    return (await client.get("/me/profile")).json()


async def set_pin(client):
    (await client.put("/me/pin", json={"pin": PIN})).raise_for_status()


async def get_pin_headers(client):
    response = await client.post("/me/pin/verify", json={"pin": PIN})
    return {"X-Pin-Token": response.json()["pinToken"]}


async def list_events(session):
    events = await session.scalars(select(Notification.event).order_by(Notification.created_at))
    return list(events)


def list_field_errors(response):
    return [(error["field"], error["code"]) for error in response.json()["fieldErrors"]]
