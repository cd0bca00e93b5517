from tests.auth.fixtures import list_revoked_session_ids, minimum_bcrypt_cost, provider, user

__all__ = ["list_revoked_session_ids", "minimum_bcrypt_cost", "provider", "user"]
