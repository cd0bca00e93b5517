"""A valid request for every route that takes input. Each body has every field of its schema."""

import json
from collections.abc import Mapping
from types import MappingProxyType
from typing import NamedTuple

from dareecha.clock import get_current_time
from tests.auth.provider import AUTHORIZATION
from tests.images.files import build_jpeg
from tests.pin.requests import PIN
from tests.profiles.requests import EDUCATION_ENTRY, PROFILE_BODY
from tests.submissions.requests import format_date

NO_VALUES = MappingProxyType({})
OWNER_PUBLIC_CODE = "ABCD2345"
USER_HANDLE = "other_user"
REASON = {"reason": "Checked against the official notice."}
DESCRIPTION = "Visit villages and record the results of each survey."
PROFILE = PROFILE_BODY | {
    "dob": "2003-04-05",
    "gender": "female",
    "domicileDistrict": "kech",
    "education": [EDUCATION_ENTRY],
    "interests": ["job"],
    "phone": "03001234567",
    "socials": [{"platform": "Website", "url": "https://example.org/me"}],
    "visibility": {"city": True},
}


class Request(NamedTuple):
    path: Mapping = NO_VALUES
    query: Mapping = NO_VALUES
    body: object = None
    file: bytes | None = None
    headers: Mapping = NO_VALUES


async def send_request(client, route, request):
    method, path = route.split()
    if request.file is not None:
        return await client.request(method, path, files={"file": ("photo.jpg", request.file)})
    return await client.request(
        method,
        path.format_map(request.path),
        params=request.query,
        headers={"Content-Type": "application/json"} | request.headers,
        # Unlike the client's own encoder, json.dumps can write a lone surrogate or NaN.
        content=None if request.body is None else json.dumps(request.body),
    )


def _build_content(rows):
    return {
        "category": "job",
        "title": "Field Officer",
        "description": DESCRIPTION,
        "eligibility": "Intermediate or above.",
        "benefits": "Monthly salary.",
        "city": "quetta",
        "mode": "onsite",
        "startDate": format_date(20),
        "endDate": format_date(30),
        "deadline": format_date(10),
        "howToApply": "Fill in the form.",
        "contact": "jobs@example.org",
        "applyUrl": "https://example.org/apply",
        "tags": ["survey"],
        "criteria": {
            "domicileDistricts": ["kech"],
            "minAge": 18,
            "maxAge": 30,
            "minEducationLevel": "matric",
            "gender": "female",
            "hasOtherRequirements": False,
        },
        "imageId": rows.image_id,
        "organizationId": rows.organization_id,
    }


def _build_account_requests(rows, revocation_token):
    return {
        "POST /auth/session": Request(body=AUTHORIZATION),
        "POST /auth/session/revoke": Request(body={"revocationToken": revocation_token}),
        "PUT /me/pin": Request(body={"pin": "5678"}),
        "POST /me/pin/verify": Request(body={"pin": PIN}),
        "POST /me/pin/reset": Request(body=AUTHORIZATION),
        "PUT /me/profile": Request(body=PROFILE),
        "GET /me/handle-availability": Request(query={"handle": "unused"}),
        "GET /profiles/{publicCode}": Request({"publicCode": OWNER_PUBLIC_CODE}),
        "POST /saved": Request(body={"opportunityId": rows.live_id}),
        "DELETE /saved/{opportunityId}": Request({"opportunityId": rows.live_id}),
        "PUT /saved/{opportunityId}/applied": Request({"opportunityId": rows.live_id}),
        "DELETE /saved/{opportunityId}/applied": Request({"opportunityId": rows.live_id}),
        "GET /notifications/updates": Request(query={"since": "2020-01-01T00:00:00Z"}),
        "POST /notifications/read": Request(body={"ids": ["1"]}),
        "POST /notifications/read-all": Request(body={"upToId": "1"}),
        "PUT /me/notification-preferences": Request(
            body={"categories": ["job"], "cities": ["quetta"], "accountUpdates": True}
        ),
        "PUT /me/device-token": Request(body={"deviceToken": "device-1"}),
    }


def _build_opportunity_requests(rows):
    live, pending, content = {"id": rows.live_id}, {"id": rows.pending_id}, _build_content(rows)
    draft = {name: content[name] for name in ("title", "city", "deadline", "applyUrl")}
    return {
        "GET /opportunities/{id}": Request(live),
        "GET /sync/opportunities": Request(query=live),
        "POST /opportunities": Request(body=content | {"acceptsPostingRules": True}),
        "PATCH /opportunities/{id}": Request(pending, body=content | {"version": 1}),
        "POST /opportunities/{id}/withdraw": Request(pending),
        "GET /me/submissions/{id}": Request(pending),
        "POST /opportunities/parse": Request(body={"text": DESCRIPTION}),
        "POST /opportunities/similar": Request(body=draft | {"excludeId": rows.pending_id}),
        "POST /opportunities/{id}/reports": Request(live, body={"reason": "fake", "note": "Fee"}),
        "POST /images": Request(file=build_jpeg((32, 18))),
        "GET /moderation/opportunities/{id}": Request(pending),
        "POST /moderation/opportunities/{id}/approve": Request(pending, body={"version": 1}),
        "POST /moderation/opportunities/{id}/reject": Request(
            pending, body=REASON | {"version": 1, "reasonCode": "unverified"}
        ),
        "POST /moderation/opportunities/{id}/archive": Request(live, body={"reason": "fake"}),
        "POST /moderation/opportunities/{id}/dismiss-reports": Request(
            live, body=REASON | {"lastReportedAt": get_current_time().isoformat()}
        ),
        "PUT /moderation/users/{id}/suspension": Request(
            {"id": rows.owner_id}, body=REASON | {"suspended": True}
        ),
        "POST /moderation/announcements": Request(body={"title": "Notice", "body": DESCRIPTION}),
    }


def _build_organization_requests(rows):
    approved, pending = {"id": rows.organization_id}, {"id": rows.organization_request_id}
    identity = {"name": "Makran Youth Forum", "type": "ngo"}
    return {
        "GET /organizations/{id}": Request(approved),
        "POST /organizations": Request(
            body=identity | {"city": "turbat", "description": DESCRIPTION}
        ),
        "PATCH /organizations/{id}": Request(
            approved, body={"description": DESCRIPTION, "logoImageId": rows.image_id}
        ),
        "DELETE /me/organizations/{id}": Request(approved),
        "GET /moderation/organizations/{id}": Request(approved),
        "POST /moderation/organizations/{id}/approve": Request(pending),
        "POST /moderation/organizations/{id}/decline": Request(pending, body=REASON),
        "PUT /moderation/organizations/{id}/verification": Request(
            approved, body=REASON | {"verified": True}
        ),
        "PUT /moderation/organizations/{id}/visibility": Request(
            approved, body=REASON | {"hidden": True}
        ),
        "PUT /moderation/organizations/{id}/identity": Request(approved, body=REASON | identity),
        "POST /moderation/organizations/{id}/members": Request(
            approved, body=REASON | {"handle": USER_HANDLE}
        ),
        "POST /moderation/organizations/{id}/members/{userId}/remove": Request(
            approved | {"userId": rows.owner_id}, body=REASON
        ),
    }


def build_valid_requests(rows, *, revocation_token):
    return {
        **_build_account_requests(rows, revocation_token),
        **_build_opportunity_requests(rows),
        **_build_organization_requests(rows),
    }
