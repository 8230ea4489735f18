"""Parsing of Iraqi mobile numbers."""

import phonenumbers
from phonenumbers import PhoneNumberFormat, PhoneNumberType

from maqadi.accounts.errors import PhoneInvalidError, PhoneNotIraqiError, PhoneNotMobileError
from maqadi.common.text import normalize_digits

REGION_CODE = "IQ"


def parse_phone(text: str, *, field: str | None = "phone") -> str:
    """Return any spelling of an Iraqi mobile number in E.164."""
    try:
        number = phonenumbers.parse(normalize_digits(text), REGION_CODE)
    except phonenumbers.NumberParseException as error:
        raise PhoneInvalidError(f"{field} is not a phone number", field=field) from error
    if number.country_code != phonenumbers.country_code_for_region(REGION_CODE):
        raise PhoneNotIraqiError(f"{field} has country code {number.country_code}", field=field)
    if not phonenumbers.is_valid_number(number):
        raise PhoneInvalidError(f"{field} has an invalid length or prefix", field=field)
    if phonenumbers.number_type(number) != PhoneNumberType.MOBILE:
        raise PhoneNotMobileError(f"{field} is not a mobile number", field=field)
    return phonenumbers.format_number(number, PhoneNumberFormat.E164)
