from datetime import timedelta

from dareecha.clock import get_pakistan_date


def format_date(day_offset):
    return (get_pakistan_date() + timedelta(days=day_offset)).isoformat()


async def submit_opportunity(client, *, idempotency_key=None, **overrides):
    body = {
        "category": "job",
        "title": "Field Officer",
        "description": "Visit villages and record the results of each survey.",
        "city": "quetta",
        "mode": "onsite",
        "deadline": format_date(10),
        "applyUrl": "https://example.org/apply",
        "acceptsPostingRules": True,
    }
    headers = {"Idempotency-Key": idempotency_key} if idempotency_key else {}
    return await client.post("/opportunities", json=body | overrides, headers=headers)


async def edit_opportunity(client, opportunity, **changes):
    body = {"version": opportunity.version} | changes
    return await client.patch(f"/opportunities/{opportunity.id}", json=body)


async def list_titles(client, path="/me/submissions", **params):
    return [item["title"] for item in (await client.get(path, params=params)).json()["items"]]


def get_field_errors(response):
    return {error["field"]: error["code"] for error in response.json()["fieldErrors"]}
