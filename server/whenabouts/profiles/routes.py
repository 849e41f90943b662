from uuid import UUID

from fastapi import APIRouter, status

from whenabouts.accounts.dependencies import CurrentUser
from whenabouts.accounts.models import User
from whenabouts.profiles import models, service
from whenabouts.profiles.schemas import Profile, ProfileInput
from whenabouts.runtime.dependencies import UnitOfWorkDependency

router = APIRouter(prefix="/profiles", tags=["profiles"])


def _serialize_profile(profile: models.Profile, user: User) -> Profile:
    values = {name: getattr(profile, name) for name in ProfileInput.model_fields}
    return Profile(id=profile.id, is_default=profile.id == user.default_profile_id, **values)


@router.get("")
def list_profiles(user: CurrentUser, unit_of_work: UnitOfWorkDependency) -> list[Profile]:
    profiles = service.load_profiles(unit_of_work, user.id)
    return [_serialize_profile(profile, user) for profile in profiles]


@router.put("/{profile_id}")
def save_profile(
    profile_id: UUID, body: ProfileInput, user: CurrentUser, unit_of_work: UnitOfWorkDependency
) -> Profile:
    """Create or update the profile. The first one becomes the default."""
    return _serialize_profile(service.upsert_profile(unit_of_work, user, profile_id, body), user)


@router.post("/{profile_id}/default")
def set_default_profile(
    profile_id: UUID, user: CurrentUser, unit_of_work: UnitOfWorkDependency
) -> Profile:
    return _serialize_profile(service.change_default_profile(unit_of_work, user, profile_id), user)


@router.delete("/{profile_id}", status_code=status.HTTP_204_NO_CONTENT)
def delete_profile(profile_id: UUID, user: CurrentUser, unit_of_work: UnitOfWorkDependency) -> None:
    service.remove_profile(unit_of_work, user, profile_id)
