import pytest

from tests.support.chats import Chat


@pytest.fixture
def create_member(runtime, create_user):
    """Create a user, free on weekday evenings, and return their SMS chat."""

    def create(name, **fields):
        user = create_user(name, **fields)
        return Chat(runtime, user.phone, user=user)

    return create


@pytest.fixture
def sam(runtime):
    return Chat(runtime, "+12125550142")


@pytest.fixture
def lee(runtime):
    return Chat(runtime, "+16465550178")


@pytest.fixture
def maya(create_member, sam, lee):
    """An organizer who has the guests Sam and Lee as saved contacts."""
    maya = create_member("Maya")
    maya.save_contact("Sam", sam.handle)
    maya.save_contact("Lee", lee.handle)
    return maya


@pytest.fixture
def dinner(maya):
    """Maya has invited Sam and Lee. Options 1 to 5 are Monday to Friday at 6pm."""
    maya.send("dinner with Sam and Lee this week 2h")
