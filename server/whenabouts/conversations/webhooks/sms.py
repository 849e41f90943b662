"""The SMS gateway's webhooks: inbound messages and delivery reports."""

from typing import Annotated

from fastapi import APIRouter, Depends, Form, Request, Response

from whenabouts.conversations.inbound import receive_message
from whenabouts.conversations.webhooks.errors import InvalidSignatureError
from whenabouts.core.errors import NotFoundError
from whenabouts.core.phone_numbers import InvalidPhoneNumberError, normalize_phone_number
from whenabouts.outbox.delivery import record_failure_report
from whenabouts.providers.channels.protocol import ChannelType
from whenabouts.providers.channels.sms.channel import (
    INBOUND_WEBHOOK_PATH,
    STATUS_WEBHOOK_PATH,
    SmsChannel,
    classify_error_code,
)
from whenabouts.runtime.dependencies import RuntimeDependency, UnitOfWorkDependency

FAILED_STATUSES = ("failed", "undelivered")


async def verify_signature(request: Request, runtime: RuntimeDependency) -> None:
    channel = runtime.providers.channels.get(ChannelType.SMS)
    if not isinstance(channel, SmsChannel):
        raise NotFoundError("no SMS gateway is configured")
    form = await request.form()
    path = request.scope["route"].path
    if not channel.is_signature_valid(
        f"{path}?{request.url.query}" if request.url.query else path,
        [(name, str(value)) for name, value in form.multi_items()],
        request.headers.get("X-Twilio-Signature", ""),
    ):
        raise InvalidSignatureError


router = APIRouter(include_in_schema=False, dependencies=[Depends(verify_signature)])


@router.post(INBOUND_WEBHOOK_PATH)
def receive_sms(
    unit_of_work: UnitOfWorkDependency,
    message_id: Annotated[str, Form(alias="MessageSid")],
    sender: Annotated[str, Form(alias="From")],
    text: Annotated[str, Form(alias="Body")] = "",
    keyword: Annotated[str, Form(alias="OptOutType")] = "",
) -> Response:
    """`keyword` is STOP, START or HELP if the gateway recognized one, in any language."""
    try:
        handle = normalize_phone_number(sender, region_code=None)
    except InvalidPhoneNumberError:
        # Short codes and alphanumeric senders are services that cannot be answered.
        return _build_empty_reply()
    receive_message(
        unit_of_work,
        channel=ChannelType.SMS,
        handle=handle,
        text=keyword or text,
        provider_message_id=message_id,
    )
    return _build_empty_reply()


@router.post(STATUS_WEBHOOK_PATH, status_code=204)
def receive_sms_status(
    unit_of_work: UnitOfWorkDependency,
    message_id: Annotated[str, Form(alias="MessageSid")],
    recipient: Annotated[str, Form(alias="To")],
    status: Annotated[str, Form(alias="MessageStatus")],
    error_code: Annotated[str, Form(alias="ErrorCode")] = "",
) -> None:
    """Reports arrive in any order, so only a failure changes the message."""
    if status in FAILED_STATUSES:
        error = classify_error_code(error_code)
        record_failure_report(unit_of_work, ChannelType.SMS, recipient, message_id, error)


def _build_empty_reply() -> Response:
    return Response("<Response/>", media_type="text/xml")
