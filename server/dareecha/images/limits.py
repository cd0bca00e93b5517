MAX_IMAGE_BYTES = 5 * 1024 * 1024
# Admits a 13-megapixel photo. A decoded pixel takes 4 bytes, which bounds worker memory.
MAX_IMAGE_PIXELS = 13_000_000
# A progressive JPEG without chroma subsampling buffers up to 8 more bytes a pixel.
MAX_UNSUBSAMPLED_PROGRESSIVE_PIXELS = 6_000_000
MAX_IMAGE_EDGE_PIXELS = 10_000
MAX_DAILY_UPLOAD_COUNT = 30
