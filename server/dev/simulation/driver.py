"""One simulated driver, who uses the public API as the driver's app does."""

import asyncio
import math
from collections.abc import Iterator
from itertools import pairwise
from typing import Any, Literal
from uuid import uuid4

import polyline
from httpx import AsyncClient

from dev.simulation.photos import draw_job_photo
from longbed.core.clock import get_current_time
from longbed.core.geo import Coordinate, compute_distance_m
from longbed.domains.jobs.schemas import JobResponse
from longbed.domains.jobs.states import JobStatus
from longbed.domains.matching.schemas import DriverState

PING_INTERVAL_S = 2
ACCEPT_DELAY_S = 4
LOADING_TIME_S = 5
# Far faster than traffic, so that a 10 km haul takes under two minutes to watch.
SPEED_M_PER_S = 100


def interpolate_route(route_polyline: str, *, step_m: float) -> Iterator[tuple[Coordinate, float]]:
    """Yield a position and its heading every `step_m` along the route."""
    points = [Coordinate(lat=lat, lng=lng) for lat, lng in polyline.decode(route_polyline)]
    offset_m = step_m
    for start, end in pairwise(points):
        length_m = compute_distance_m(start, end)
        lat_change, lng_change = end.lat - start.lat, end.lng - start.lng
        heading = math.degrees(math.atan2(lng_change * math.cos(math.radians(start.lat)), lat_change)) % 360
        while offset_m <= length_m:
            fraction = offset_m / length_m
            yield Coordinate(lat=start.lat + lat_change * fraction, lng=start.lng + lng_change * fraction), heading
            offset_m += step_m
        offset_m -= length_m


class SimulatedDriver:
    def __init__(self, client: AsyncClient, position: Coordinate) -> None:
        self.client = client
        self.position = position
        self.heading = 0.0

    async def post_json(self, path: str, body: dict[str, Any] | None = None) -> Any:  # noqa: ANN401
        return (await self.client.post(path, json=body)).raise_for_status().json()

    async def send_ping(self, job: JobResponse | None = None) -> DriverState:
        ping = dict(
            self.position,
            heading=self.heading,
            recordedAt=get_current_time().isoformat(),
            jobId=str(job.id) if job else None,
        )
        return DriverState.model_validate(await self.post_json("/driver/pings", {"pings": [ping]}))

    async def run_next_action(self, *, should_be_online: bool) -> None:
        state = await self.send_ping()
        if state.job is not None:
            await self.run_leg(state.job)
        elif state.other_session is not None or (should_be_online and not state.is_online):
            await self.post_json("/driver/online", dict(self.position))
        elif state.is_online and not should_be_online:
            await self.post_json("/driver/offline")
        elif state.offer is not None:
            await asyncio.sleep(ACCEPT_DELAY_S)
            await self.post_json(f"/offers/{state.offer.id}/respond", {"response": "accept"})

    async def run_leg(self, job: JobResponse) -> None:
        """Drive to the job's next stop, take a photo and do the step. Stop if the job is taken away."""
        is_loaded = job.status == JobStatus.LOADED
        stop = job.dropoff if is_loaded else job.pickup
        route_polyline = job.eta.polyline if job.eta else ""
        steps = list(interpolate_route(route_polyline, step_m=SPEED_M_PER_S * PING_INTERVAL_S))
        for position, heading in [*steps, (Coordinate(lat=stop.lat, lng=stop.lng), self.heading)]:
            self.position, self.heading = position, heading
            await asyncio.sleep(PING_INTERVAL_S)
            if (await self.send_ping(job)).job is None:
                return
        purpose: Literal["pickup", "delivery"] = "delivery" if is_loaded else "pickup"
        if not any(photo.purpose == purpose for photo in job.photos):
            await self.upload_photo(job, purpose)
        await asyncio.sleep(LOADING_TIME_S)
        step = {"deviceTime": get_current_time().isoformat(), "position": dict(self.position)}
        await self.post_json(f"/jobs/{job.id}/{'complete' if is_loaded else 'start'}", step)

    async def upload_photo(self, job: JobResponse, purpose: Literal["pickup", "delivery"]) -> None:
        fields = dict(self.position, id=str(uuid4()), purpose=purpose, takenAt=get_current_time().isoformat())
        file = ("photo.jpg", draw_job_photo(is_in_bed=purpose == "pickup"), "image/jpeg")
        (await self.client.post(f"/jobs/{job.id}/photos", data=fields, files={"file": file})).raise_for_status()
