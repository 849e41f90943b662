"""A user's profiles. Every change locks the user, so that they always keep a default profile."""

from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.dialects.postgresql import insert

from whenabouts.accounts.models import User
from whenabouts.accounts.users import lock_user
from whenabouts.core.errors import ConflictError, InvalidInputError, NotFoundError
from whenabouts.profiles.models import Profile
from whenabouts.profiles.schemas import ProfileInput
from whenabouts.runtime.task_queue import TaskName
from whenabouts.runtime.unit_of_work import UnitOfWork


class LastProfileError(ConflictError):
    code = "last_profile"
    user_message = "You need at least one profile. Add another before you delete this one."


class TooManyWindowsError(InvalidInputError):
    code = "too_many_windows"
    field = "windows"

    def __init__(self, window_count: int, max_window_count: int) -> None:
        super().__init__(
            f"window_count={window_count} exceeds MAX_WINDOWS_PER_PROFILE={max_window_count}",
            user_message=f"A profile can have up to {max_window_count} time ranges.",
        )


def load_profiles(unit_of_work: UnitOfWork, user_id: UUID) -> Sequence[Profile]:
    """Return the user's profiles, the oldest first."""
    return unit_of_work.session.scalars(
        select(Profile).where(Profile.user_id == user_id).order_by(Profile.created_at, Profile.id)
    ).all()


def get_profile(unit_of_work: UnitOfWork, user_id: UUID, profile_id: UUID) -> Profile:
    profile = unit_of_work.session.get(Profile, profile_id)
    if profile is None or profile.user_id != user_id:
        raise NotFoundError(f"profile_id={profile_id} user_id={user_id}")
    return profile


def upsert_profile(
    unit_of_work: UnitOfWork, user: User, profile_id: UUID, profile_input: ProfileInput
) -> Profile:
    max_window_count = unit_of_work.settings.max_windows_per_profile
    if len(profile_input.windows) > max_window_count:
        raise TooManyWindowsError(len(profile_input.windows), max_window_count)
    lock_user(unit_of_work, user)
    values = profile_input.model_dump(by_alias=False)
    profile = unit_of_work.session.scalar(
        insert(Profile)
        .values(id=profile_id, user_id=user.id, created_at=unit_of_work.now, **values)
        .on_conflict_do_update(index_elements=["id"], set_=values, where=Profile.user_id == user.id)
        .returning(Profile),
        execution_options={"populate_existing": True},
    )
    if profile is None:
        raise NotFoundError(f"profile_id={profile_id} does not belong to user_id={user.id}")
    if user.default_profile_id is None:
        user.default_profile_id = profile.id
        # With a profile, the user counts as a member in the requests that they are invited to.
        unit_of_work.enqueue(TaskName.CLAIM_PARTICIPATIONS, user.id)
    else:
        unit_of_work.enqueue(TaskName.RANK_USER_REQUESTS, user.id)
    return profile


def change_default_profile(unit_of_work: UnitOfWork, user: User, profile_id: UUID) -> Profile:
    lock_user(unit_of_work, user)
    profile = get_profile(unit_of_work, user.id, profile_id)
    user.default_profile_id = profile.id
    return profile


def remove_profile(unit_of_work: UnitOfWork, user: User, profile_id: UUID) -> None:
    """Do nothing if the profile does not exist, so that the call can be repeated."""
    lock_user(unit_of_work, user)
    if unit_of_work.session.get(Profile, profile_id) is None:
        return
    profile = get_profile(unit_of_work, user.id, profile_id)
    other_ids = [other.id for other in load_profiles(unit_of_work, user.id) if other is not profile]
    if not other_ids:
        raise LastProfileError(f"profile_id={profile_id}")
    if user.default_profile_id == profile_id:
        user.default_profile_id = other_ids[0]
    unit_of_work.session.delete(profile)
