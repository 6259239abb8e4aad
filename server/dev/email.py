import re

from redis.asyncio import Redis

from longbed.core.broker import create_redis_client
from longbed.core.email import Email, SmtpEmailGateway
from longbed.core.settings import Settings

CODE_PATTERN = re.compile(r"^\d{6}\b")


def build_code_key(settings: Settings, address: str) -> str:
    return f"{settings.redis_namespace}:dev:sign-in-code:{address}"


async def find_emailed_code(settings: Settings, redis: Redis, *, address: str) -> str | None:
    code = await redis.get(build_code_key(settings, address))
    return None if code is None else str(code)


class CodeRecordingEmailGateway(SmtpEmailGateway):
    """Sends over SMTP, and keeps each sign-in code in Redis for GET /dev/sign-in-code."""

    async def send(self, email: Email) -> None:
        await super().send(email)
        if match := CODE_PATTERN.match(email.subject):
            async with create_redis_client(self.settings) as redis:
                key = build_code_key(self.settings, email.recipient)
                await redis.set(key, match[0], ex=self.settings.sign_in_code_lifetime_s)
