from fastapi import APIRouter

from whenabouts.accounts.channel_links import is_channel_available
from whenabouts.accounts.destinations import list_available_methods
from whenabouts.accounts.holiday_regions import load_holiday_regions
from whenabouts.accounts.schemas import HolidayRegion, ServiceInfo
from whenabouts.providers.channels.protocol import ChannelType
from whenabouts.runtime.dependencies import RuntimeDependency

router = APIRouter(tags=["service"])


@router.get("/service")
def get_service_info(runtime: RuntimeDependency) -> ServiceInfo:
    """Tell what this server offers. Each list holds only what is available."""
    providers = runtime.providers
    return ServiceInfo(
        phone_number=providers.service_phone_number,
        sms_country_codes=runtime.settings.sms_country_codes,
        sign_in_methods=list_available_methods(providers),
        channels=[channel for channel in ChannelType if is_channel_available(providers, channel)],
        calendar_providers=list(providers.calendars),
    )


@router.get("/holiday-regions")
def list_holiday_regions() -> list[HolidayRegion]:
    return [HolidayRegion.model_validate(region) for region in load_holiday_regions()]
