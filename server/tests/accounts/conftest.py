import pytest

from tests.support.codes import CodeFlows


@pytest.fixture
def codes(api, sms, mailer):
    return CodeFlows(api, sms, mailer)
