MAX_IMAGE_BYTES = 5 * 1024 * 1024
# Admits a 13-megapixel photo. Decoding takes up to 8 bytes a pixel, which bounds worker memory.
MAX_IMAGE_PIXELS = 13_000_000
MAX_IMAGE_EDGE_PIXELS = 10_000
MAX_DAILY_UPLOAD_COUNT = 30
