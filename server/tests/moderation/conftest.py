from tests.moderation.fixtures import moderator_client

__all__ = ["moderator_client"]
