"""Storage of a user's photo. Each upload gets a new random id, which is its only address."""

import asyncio
import os
from typing import BinaryIO
from uuid import UUID, uuid4

from sqlalchemy import exists, select

from whenabouts.accounts.images import convert_photo
from whenabouts.accounts.models import User
from whenabouts.accounts.users import lock_user
from whenabouts.core.errors import NotFoundError, PayloadTooLargeError
from whenabouts.runtime.unit_of_work import UnitOfWork


class PhotoTooLargeError(PayloadTooLargeError):
    code = "photo_too_large"
    field = "photo"

    def __init__(self, max_bytes: int) -> None:
        super().__init__(
            f"the file exceeds max_bytes={max_bytes}",
            user_message=f"Photos can be up to {max_bytes // 2**20} MB.",
        )


def _build_file_name(photo_id: UUID) -> str:
    return f"{photo_id}.jpg"


def _replace_photo_id(unit_of_work: UnitOfWork, user: User, photo_id: UUID | None) -> None:
    lock_user(unit_of_work, user)
    previous_photo_id, user.photo_id = user.photo_id, photo_id
    unit_of_work.session.flush()
    if previous_photo_id is not None:
        asyncio.run(unit_of_work.providers.file_storage.delete(_build_file_name(previous_photo_id)))


def save_photo(unit_of_work: UnitOfWork, user: User, file: BinaryIO) -> None:
    settings = unit_of_work.settings
    if file.seek(0, os.SEEK_END) > settings.max_photo_bytes:
        raise PhotoTooLargeError(settings.max_photo_bytes)
    file.seek(0)
    content = convert_photo(file, max_pixels=settings.max_photo_pixels)
    photo_id = uuid4()
    asyncio.run(unit_of_work.providers.file_storage.write(_build_file_name(photo_id), content))
    _replace_photo_id(unit_of_work, user, photo_id)


def remove_photo(unit_of_work: UnitOfWork, user: User) -> None:
    _replace_photo_id(unit_of_work, user, None)


def read_photo(unit_of_work: UnitOfWork, photo_id: UUID) -> bytes:
    if not unit_of_work.session.scalar(select(exists().where(User.photo_id == photo_id))):
        raise NotFoundError("no user has this photo_id")
    try:
        return asyncio.run(unit_of_work.providers.file_storage.read(_build_file_name(photo_id)))
    except FileNotFoundError:
        raise NotFoundError("the file of this photo_id is missing") from None
