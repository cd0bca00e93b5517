import asyncio

TIMEOUT_SECONDS = 60


async def wait_until(is_satisfied):
    """Poll the coroutine function `is_satisfied`; raise TimeoutError if it never returns true."""
    async with asyncio.timeout(TIMEOUT_SECONDS):
        while True:
            if await is_satisfied():
                return
            await asyncio.sleep(0.05)
