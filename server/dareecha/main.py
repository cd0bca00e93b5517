import asyncio
import gc
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager

from fastapi import FastAPI
from fastapi.middleware.cors import CORSMiddleware
from fastapi.middleware.gzip import GZipMiddleware

from dareecha.database import create_database_engine, create_session_factory
from dareecha.error_handlers import register_error_handlers
from dareecha.errors import ErrorResponse
from dareecha.events import EventListener
from dareecha.jobs.scheduler import run_scheduler
from dareecha.logs import configure_logging
from dareecha.middleware.no_store import NoStoreMiddleware
from dareecha.middleware.public_cache import PublicCacheMiddleware
from dareecha.middleware.request_limits import RequestLimitsMiddleware
from dareecha.middleware.request_log import RequestLogMiddleware
from dareecha.middleware.unhandled_errors import UnhandledErrorMiddleware
from dareecha.notifications.broadcaster import NotificationBroadcaster
from dareecha.response_cache import PUBLIC_DATA_CHANNEL, ResponseCache
from dareecha.routes import ROUTERS
from dareecha.settings import Settings

GC_ALLOCATION_THRESHOLD = 20_000


def _tune_garbage_collector() -> None:
    # Responses allocate many short-lived objects. At the default threshold of 700, the collector
    # runs several times per request and keeps re-scanning the modules loaded at startup.
    gc.freeze()
    gc.set_threshold(GC_ALLOCATION_THRESHOLD)


@asynccontextmanager
async def run_lifespan(app: FastAPI) -> AsyncIterator[None]:
    _tune_garbage_collector()
    tasks = [
        asyncio.create_task(app.state.event_listener.run()),
        asyncio.create_task(app.state.notification_broadcaster.run()),
    ]
    try:
        async with run_scheduler(app.state.settings):
            yield
    finally:
        for task in tasks:
            task.cancel()
        await asyncio.wait(tasks)
        await app.state.engine.dispose()
        await app.state.read_engine.dispose()


def create_routed_app() -> FastAPI:
    """Build the routes alone, which is all that the OpenAPI document needs."""
    app = FastAPI(
        title="Dareecha API",
        lifespan=run_lifespan,
        generate_unique_id_function=lambda route: route.name,
        responses={"4XX": {"model": ErrorResponse}, "5XX": {"model": ErrorResponse}},
        # The interactive pages load scripts from a third-party host.
        docs_url=None,
        redoc_url=None,
    )
    register_error_handlers(app)
    for router in ROUTERS:
        app.include_router(router)
    return app


def _add_middleware(app: FastAPI, settings: Settings) -> None:
    # Innermost first.
    app.add_middleware(UnhandledErrorMiddleware)
    app.add_middleware(GZipMiddleware, compresslevel=5)
    app.add_middleware(PublicCacheMiddleware, cache=app.state.response_cache)
    app.add_middleware(RequestLimitsMiddleware)
    app.add_middleware(NoStoreMiddleware)
    if settings.cors_origins:
        app.add_middleware(
            CORSMiddleware,
            allow_origins=settings.cors_origins,
            allow_methods=["*"],
            allow_headers=["*"],
            expose_headers=["ETag"],
        )
    app.add_middleware(RequestLogMiddleware)


def create_app(settings: Settings | None = None) -> FastAPI:
    settings = settings or Settings()
    configure_logging()
    response_cache = ResponseCache()

    app = create_routed_app()
    app.state.settings = settings
    app.state.response_cache = response_cache
    app.state.engine = create_database_engine(settings.database_url)
    app.state.read_engine = create_database_engine(settings.database_url, is_autocommit=True)
    app.state.session_factory = create_session_factory(app.state.engine)
    app.state.session_factory.configure(info={"response_cache": response_cache})
    app.state.event_listener = EventListener(settings.database_url)
    app.state.event_listener.subscribe(PUBLIC_DATA_CHANNEL, lambda _: response_cache.clear())
    app.state.notification_broadcaster = NotificationBroadcaster(
        app.state.session_factory, app.state.event_listener
    )
    _add_middleware(app, settings)
    return app
