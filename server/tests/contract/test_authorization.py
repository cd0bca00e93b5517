"""Calls every route in each role, with input that is valid for the owner or a moderator."""

import pytest

from tests.contract.operations import OPERATIONS
from tests.contract.requests import send_request

# The owner submitted the opportunities and is a member of the organization. The user is neither.
ROLES = ("visitor", "user", "owner", "moderator")

EXPECTED_STATUSES = {
    # Anyone.
    "GET /about": (200, 200, 200, 200),
    "GET /auth/config": (200, 200, 200, 200),
    "POST /auth/session": (200, 200, 200, 200),
    "POST /auth/session/revoke": (204, 204, 204, 204),
    "GET /health": (204, 204, 204, 204),
    "GET /opportunities": (200, 200, 200, 200),
    "GET /opportunities/{id}": (200, 200, 200, 200),
    "GET /organizations": (200, 200, 200, 200),
    "GET /organizations/{id}": (200, 200, 200, 200),
    "GET /profiles/{publicCode}": (200, 200, 200, 200),
    "GET /ready": (204, 204, 204, 204),
    "GET /sync/manifest": (200, 200, 200, 200),
    "GET /sync/opportunities": (200, 200, 200, 200),
    # Any account, on its own data.
    "DELETE /auth/session": (401, 204, 204, 204),
    "POST /images": (401, 201, 201, 201),
    "GET /me": (401, 200, 200, 200),
    "DELETE /me": (401, 204, 204, 204),
    "PUT /me/device-token": (401, 204, 204, 204),
    "GET /me/handle-availability": (401, 200, 200, 200),
    "GET /me/notification-preferences": (401, 200, 200, 200),
    "PUT /me/notification-preferences": (401, 200, 200, 200),
    "GET /me/organizations": (401, 200, 200, 200),
    "DELETE /me/organizations/{id}": (401, 204, 204, 204),
    "PUT /me/pin": (401, 200, 200, 200),
    "POST /me/pin/verify": (401, 200, 200, 200),
    "GET /me/profile": (401, 200, 200, 200),
    "PUT /me/profile": (401, 200, 200, 200),
    "POST /me/profile/public-code": (401, 200, 200, 200),
    "GET /me/submissions": (401, 200, 200, 200),
    "GET /me/submissions/counts": (401, 200, 200, 200),
    "GET /notifications": (401, 200, 200, 200),
    "POST /notifications/read": (401, 200, 200, 200),
    "POST /notifications/read-all": (401, 200, 200, 200),
    "GET /notifications/unread-count": (401, 200, 200, 200),
    "GET /notifications/updates": (401, 200, 200, 200),
    "POST /opportunities/parse": (401, 200, 200, 200),
    "POST /opportunities/similar": (401, 200, 200, 200),
    "POST /opportunities/{id}/reports": (401, 201, 201, 201),
    "POST /organizations": (401, 201, 201, 201),
    "GET /saved": (401, 200, 200, 200),
    "POST /saved": (401, 200, 200, 200),
    "DELETE /saved/{opportunityId}": (401, 204, 204, 204),
    "PUT /saved/{opportunityId}/applied": (401, 200, 200, 200),
    "DELETE /saved/{opportunityId}/applied": (401, 204, 204, 204),
    # The owner only. The submission names the owner's organization; the reset, their sign-in.
    "POST /me/pin/reset": (401, 403, 200, 403),
    "GET /me/submissions/{id}": (401, 404, 200, 404),
    "POST /opportunities": (401, 403, 201, 403),
    "PATCH /opportunities/{id}": (401, 404, 200, 404),
    "POST /opportunities/{id}/withdraw": (401, 404, 200, 404),
    "PATCH /organizations/{id}": (401, 403, 200, 403),
    # Moderators only.
    "POST /moderation/announcements": (401, 403, 403, 204),
    "GET /moderation/counts": (401, 403, 403, 200),
    "GET /moderation/history": (401, 403, 403, 200),
    "GET /moderation/opportunities": (401, 403, 403, 200),
    "GET /moderation/opportunities/{id}": (401, 403, 403, 200),
    "POST /moderation/opportunities/{id}/approve": (401, 403, 403, 200),
    "POST /moderation/opportunities/{id}/archive": (401, 403, 403, 200),
    "POST /moderation/opportunities/{id}/dismiss-reports": (401, 403, 403, 204),
    "POST /moderation/opportunities/{id}/reject": (401, 403, 403, 200),
    "GET /moderation/organizations": (401, 403, 403, 200),
    "GET /moderation/organizations/{id}": (401, 403, 403, 200),
    "POST /moderation/organizations/{id}/approve": (401, 403, 403, 204),
    "POST /moderation/organizations/{id}/decline": (401, 403, 403, 204),
    "PUT /moderation/organizations/{id}/identity": (401, 403, 403, 204),
    "POST /moderation/organizations/{id}/members": (401, 403, 403, 204),
    "POST /moderation/organizations/{id}/members/{userId}/remove": (401, 403, 403, 204),
    "PUT /moderation/organizations/{id}/verification": (401, 403, 403, 204),
    "PUT /moderation/organizations/{id}/visibility": (401, 403, 403, 204),
    "GET /moderation/reports": (401, 403, 403, 200),
    "GET /moderation/suspensions": (401, 403, 403, 200),
    "PUT /moderation/users/{id}/suspension": (401, 403, 403, 204),
}


def test_every_route_has_an_expectation():
    assert OPERATIONS.keys() - EXPECTED_STATUSES.keys() == set()


def test_every_expectation_has_a_route():
    assert EXPECTED_STATUSES.keys() - OPERATIONS.keys() == set()


def test_openapi_file_lists_the_routes_of_the_application(app):
    paths = app.openapi()["paths"]

    assert {f"{method.upper()} {path}" for path in paths for method in paths[path]} == set(
        OPERATIONS
    )


@pytest.mark.usefixtures("request_rollback")
@pytest.mark.parametrize("role", ROLES)
async def test_every_route_returns_the_status_of_the_role(create_role_client, valid_requests, role):
    client = await create_role_client(role)

    statuses = {
        route: (await send_request(client, route, valid_requests[route])).status_code
        for route in EXPECTED_STATUSES
    }

    assert statuses == {route: row[ROLES.index(role)] for route, row in EXPECTED_STATUSES.items()}
