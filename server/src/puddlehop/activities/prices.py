"""The currencies and amounts that PayPal can charge. A price is an integer in the minor unit."""

from decimal import Decimal
from typing import Annotated

from pydantic import AfterValidator, Field

from puddlehop.errors import InvalidFieldError

# The ISO 4217 exponent of each currency. BRL, CNY and MYR need an in-country PayPal account.
MINOR_UNIT_DIGITS = {
    "AUD": 2, "CAD": 2, "CHF": 2, "CZK": 2, "DKK": 2, "EUR": 2, "GBP": 2,
    "HKD": 2, "HUF": 2, "ILS": 2, "JPY": 0, "MXN": 2, "NOK": 2, "NZD": 2,
    "PHP": 2, "PLN": 2, "SEK": 2, "SGD": 2, "THB": 2, "TWD": 2, "USD": 2,
}  # fmt: skip
# PayPal rejects decimals in these, although HUF and TWD have a minor unit.
WHOLE_AMOUNT_CURRENCIES = {"HUF", "JPY", "TWD"}
# Keeps the total of ten tickets within a 32-bit column.
MAX_PRICE_CENTS = 100_000_000


def normalize_currency(currency: str) -> str:
    code = currency.upper()
    if code not in MINOR_UNIT_DIGITS:
        raise ValueError(f"must be one of {', '.join(MINOR_UNIT_DIGITS)}")
    return code


Currency = Annotated[str, AfterValidator(normalize_currency)]
PriceCents = Annotated[int, Field(ge=0, le=MAX_PRICE_CENTS)]


def get_chargeable_digits(currency: str) -> int:
    return 0 if currency in WHOLE_AMOUNT_CURRENCIES else MINOR_UNIT_DIGITS[currency]


def convert_to_major_units(amount_cents: int, currency: str) -> Decimal:
    return Decimal(amount_cents).scaleb(-MINOR_UNIT_DIGITS[currency])


def convert_to_minor_units(amount: Decimal, currency: str, field: str) -> int:
    """Convert `amount`, or raise an InvalidFieldError for `field` if PayPal cannot charge it."""
    max_amount = convert_to_major_units(MAX_PRICE_CENTS, currency)
    if not 0 <= amount <= max_amount:
        raise InvalidFieldError(field, f"must be between 0 and {max_amount}, got {amount}")
    digits = get_chargeable_digits(currency)
    if amount != round(amount, digits):
        raise InvalidFieldError(
            field, f"must have at most {digits} decimals in {currency}, got {amount}"
        )
    return int(amount.scaleb(MINOR_UNIT_DIGITS[currency]))


def check_price(price_cents: int, currency: str) -> None:
    """Raise an InvalidFieldError if PayPal cannot charge `price_cents` in `currency`."""
    convert_to_minor_units(convert_to_major_units(price_cents, currency), currency, "priceCents")


def format_paypal_amount(amount_cents: int, currency: str) -> str:
    """Return the `value` of a PayPal amount: "12.50" for 1250 USD, "1250" for 1250 JPY."""
    return f"{convert_to_major_units(amount_cents, currency):.{get_chargeable_digits(currency)}f}"
