from datetime import date

from whenabouts.message_parser import parse_request_text

WEDNESDAY_JUNE_9 = date(2027, 6, 9)


def parse_request(text, *, reference_date=WEDNESDAY_JUNE_9, region_code="US", **options):
    return parse_request_text(
        text, reference_date=reference_date, region_code=region_code, **options
    )


def list_unclear_phrases(request):
    return [(phrase.part, phrase.text) for phrase in request.unclear_phrases]
