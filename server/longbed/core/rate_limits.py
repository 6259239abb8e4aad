from longbed.core.context import AppContext
from longbed.core.errors import RateLimitedError

# A script, so that the counter and its expiry are set atomically in one round trip.
COUNT_USE_SCRIPT = """
local use_count = redis.call('INCRBY', KEYS[1], ARGV[2])
if use_count == tonumber(ARGV[2]) then redis.call('EXPIRE', KEYS[1], ARGV[1]) end
return use_count
"""


async def enforce_rate_limit(
    context: AppContext, *, name: str, subject: str, limit: int, window_s: int, cost: int = 1
) -> None:
    """Count `cost` uses by `subject` across all processes, and raise once it exceeds `limit` within `window_s`."""
    key = f"{context.settings.redis_namespace}:rate:{name}:{subject}"
    if await context.redis.eval(COUNT_USE_SCRIPT, 1, key, window_s, cost) > limit:
        retry_after_s = max(1, await context.redis.ttl(key))
        raise RateLimitedError(f"{name} exceeds limit={limit} per window_s={window_s}", retry_after_s=retry_after_s)
