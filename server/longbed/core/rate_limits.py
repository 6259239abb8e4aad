from longbed.core.context import AppContext
from longbed.core.errors import RateLimitedError


async def enforce_rate_limit(context: AppContext, *, name: str, subject: str, limit: int, window_s: int) -> None:
    """Count one use by `subject` across all processes, and raise once it exceeds `limit` within `window_s`."""
    key = f"{context.settings.redis_namespace}:rate:{name}:{subject}"
    async with context.redis.pipeline() as pipeline:
        pipeline.incr(key)
        pipeline.expire(key, window_s, nx=True)
        pipeline.ttl(key)
        use_count, _, remaining_s = await pipeline.execute()
    if use_count > limit:
        raise RateLimitedError(f"{name} exceeds limit={limit} per window_s={window_s}", retry_after_s=remaining_s)
