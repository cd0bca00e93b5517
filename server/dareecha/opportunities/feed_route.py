from collections.abc import Callable, Coroutine

from fastapi import Request, Response
from fastapi.exceptions import RequestValidationError
from fastapi.routing import APIRoute
from pydantic import ValidationError

from dareecha.opportunities.schemas import OpportunityQuery


class FeedRoute(APIRoute):
    """Validates the query string in one pydantic call, and passes it to `endpoint(request, query)`.

    FastAPI's own handler inspects the annotation of every parameter on every request, which for
    the feed's nine parameters costs more than its SQL query.
    """

    def get_route_handler(self) -> Callable[[Request], Coroutine[None, None, Response]]:
        async def handle_request(request: Request) -> Response:
            try:
                query = OpportunityQuery.model_validate(dict(request.query_params))
            except ValidationError as error:
                errors = [item | {"loc": ("query", *item["loc"])} for item in error.errors()]
                raise RequestValidationError(errors) from error
            page = await self.endpoint(request, query)
            return Response(page.model_dump_json(), media_type="application/json")

        return handle_request
