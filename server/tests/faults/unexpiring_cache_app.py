"""The application with a response cache that only an invalidation can clear."""

from dareecha import main, response_cache


def create_app():
    response_cache.TTL_SECONDS = 3600
    return main.create_app()
