from uuid import UUID

from fastapi import APIRouter, Response, UploadFile

from whenabouts.accounts.dependencies import CurrentUser
from whenabouts.accounts.photos import read_photo, remove_photo, save_photo
from whenabouts.accounts.schemas import Account
from whenabouts.runtime.dependencies import UnitOfWorkDependency

MEDIA_TYPE = "image/jpeg"

router = APIRouter(tags=["account"])


@router.put("/account/photo")
def upload_photo(
    photo: UploadFile, user: CurrentUser, unit_of_work: UnitOfWorkDependency
) -> Account:
    save_photo(unit_of_work, user, photo.file)
    return Account.model_validate(user)


@router.delete("/account/photo")
def delete_photo(user: CurrentUser, unit_of_work: UnitOfWorkDependency) -> Account:
    remove_photo(unit_of_work, user)
    return Account.model_validate(user)


@router.get(
    "/photos/{photo_id}", response_class=Response, responses={200: {"content": {MEDIA_TYPE: {}}}}
)
def get_photo(photo_id: UUID, unit_of_work: UnitOfWorkDependency) -> Response:
    """Needs no token: the random id reaches only those who may see the photo."""
    return Response(
        read_photo(unit_of_work, photo_id),
        media_type=MEDIA_TYPE,
        headers={"Cache-Control": "private, max-age=604800, immutable"},
    )
