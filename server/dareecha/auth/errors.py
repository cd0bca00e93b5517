from dareecha.errors import ForbiddenError, ServiceUnavailableError


class ProviderUnavailableError(ServiceUnavailableError):
    default_code = "provider_unavailable"


class SignInFailedError(ForbiddenError):
    """403, because a 401 tells the app that its existing session has ended."""

    default_code = "sign_in_failed"
