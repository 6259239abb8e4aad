from enum import StrEnum

from longbed.core.payments import PaymentOutcomeUnknownError


class Fault(StrEnum):
    NONE = "none"
    LOST_REQUEST = "lost_request"
    LOST_RESPONSE = "lost_response"
    # The process dies after the gateway acted and before the commit.
    CRASH = "crash"


class SimulatedCrashError(Exception):
    pass


def inject_faults(gateway, faults: list[Fault]) -> None:
    """Make each next money-moving call of the fake `gateway` meet the next entry of `faults`, which is consumed."""
    execute_call = type(gateway).execute_call

    async def execute_faulty_call(call):
        fault = faults.pop(0) if faults else Fault.NONE
        if fault == Fault.LOST_REQUEST:
            raise PaymentOutcomeUnknownError("the request was lost")
        stored_call = await execute_call(gateway, call)
        if fault == Fault.LOST_RESPONSE:
            raise PaymentOutcomeUnknownError("the response was lost")
        if fault == Fault.CRASH:
            raise SimulatedCrashError
        return stored_call

    gateway.execute_call = execute_faulty_call
