from uuid import UUID

from dareecha.auth.models import User
from dareecha.images.models import Image
from dareecha.images.paths import build_file_name
from seed.context import SeedContext


async def store_image(context: SeedContext, *, content: bytes, uploader: User) -> UUID:
    image = Image(uploader_id=uploader.id)
    context.session.add(image)
    await context.session.flush()
    media_directory = context.settings.media_directory
    (media_directory / build_file_name(image.id, "display")).write_bytes(content)
    (media_directory / build_file_name(image.id, "thumbnail")).write_bytes(content)
    return image.id
