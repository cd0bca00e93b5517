from sqlalchemy import select

from dareecha.notifications.models import Notification
from dareecha.pin.hashing import hash_pin
from tests.factories import create_user

PIN = "1234"
WRONG_PIN = "9999"


async def create_user_with_pin(session, settings, **overrides):
    pin_hash = await hash_pin(PIN, pepper=settings.pin_pepper)
    return await create_user(session, pin_hash=pin_hash, **overrides)


async def verify_pin(client, pin=PIN):
    return await client.post("/me/pin/verify", json={"pin": pin})


def build_pin_headers(response):
    return {"X-Pin-Token": response.raise_for_status().json()["pinToken"]}


async def fetch_pin_headers(client):
    return build_pin_headers(await verify_pin(client))


async def set_pin(client, pin, headers=None):
    return await client.put("/me/pin", json={"pin": pin}, headers=headers)


async def send_wrong_pins(client, count):
    return [await verify_pin(client, WRONG_PIN) for _ in range(count)]


async def list_notification_events(session):
    return list(await session.scalars(select(Notification.event).order_by(Notification.id)))
