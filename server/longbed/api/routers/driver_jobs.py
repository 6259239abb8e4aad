from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Form

from longbed.api.dependencies import Context, CurrentDriver, Session
from longbed.domains.jobs.schemas import JobResponse, JobStepRequest, JobStepResponse, ReasonRequest
from longbed.domains.jobs.views import build_job_response, build_own_job_response
from longbed.domains.photos.schemas import JobPhotoUpload, PhotoResponse
from longbed.domains.photos.service import build_photo_response
from longbed.workflows.driver_replacement import withdraw_driver
from longbed.workflows.job_cancellation import cancel_failed_pickup
from longbed.workflows.job_photos import add_job_photo, remove_job_photo
from longbed.workflows.job_steps import StepResult, deliver_job, load_job

router = APIRouter(tags=["driver jobs"])


async def build_step_response(
    session: Session, context: Context, result: StepResult, driver_id: UUID
) -> JobStepResponse:
    return JobStepResponse(
        outcome="applied" if result.support_thread_id is None else "superseded",
        job=await build_own_job_response(session, context.settings, result.job, driver_id=driver_id),
        support_thread_id=result.support_thread_id,
    )


@router.post("/jobs/{job_id}/photos")
async def upload_job_photo(
    job_id: UUID,
    upload: Annotated[JobPhotoUpload, Form(media_type="multipart/form-data")],
    session: Session,
    context: Context,
    driver: CurrentDriver,
) -> PhotoResponse:
    """Add a pickup or delivery photo. Repeating an id returns the first upload."""
    photo = await add_job_photo(session, context.settings, job_id=job_id, driver=driver, upload=upload)
    return build_photo_response(context.settings, photo)


@router.delete("/jobs/{job_id}/photos/{photo_id}", status_code=204)
async def delete_job_photo(
    job_id: UUID, photo_id: UUID, session: Session, context: Context, driver: CurrentDriver
) -> None:
    """Delete a photo of the step in progress. A photo of a finished step stays."""
    await remove_job_photo(session, context.settings, job_id=job_id, driver=driver, photo_id=photo_id)


@router.post("/jobs/{job_id}/start")
async def start_job(
    job_id: UUID, body: JobStepRequest, session: Session, context: Context, driver: CurrentDriver
) -> JobStepResponse:
    result = await load_job(session, context, job_id=job_id, driver=driver, step=body)
    return await build_step_response(session, context, result, driver.id)


@router.post("/jobs/{job_id}/complete")
async def complete_job(
    job_id: UUID, body: JobStepRequest, session: Session, context: Context, driver: CurrentDriver
) -> JobStepResponse:
    result = await deliver_job(session, job_id=job_id, driver=driver, step=body)
    return await build_step_response(session, context, result, driver.id)


@router.post("/jobs/{job_id}/withdraw", status_code=204)
async def withdraw_from_job(
    job_id: UUID, body: ReasonRequest, session: Session, context: Context, driver: CurrentDriver
) -> None:
    await withdraw_driver(session, context.settings, job_id=job_id, driver=driver, reason=body.reason)


@router.post("/jobs/{job_id}/cannot-pick-up")
async def report_failed_pickup(
    job_id: UUID, body: ReasonRequest, session: Session, context: Context, driver: CurrentDriver
) -> JobResponse:
    job = await cancel_failed_pickup(session, context.settings, job_id=job_id, driver=driver, reason=body.reason)
    return await build_job_response(session, context.settings, job, viewer_id=driver.id)
