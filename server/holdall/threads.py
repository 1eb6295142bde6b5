import asyncio
from collections.abc import Callable
from typing import TypeVar

Result = TypeVar("Result")

# Up to this size, a computation takes less time than the switch to a thread and back.
MAX_INLINE_RECORDS = 20


async def run_computation(compute: Callable[[], Result], record_count: int) -> Result:
    """Run `compute` off the event loop, unless its input has only a few records."""
    return compute() if record_count <= MAX_INLINE_RECORDS else await asyncio.to_thread(compute)
