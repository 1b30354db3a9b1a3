from decimal import Decimal

import pytest
from hypothesis import given
from hypothesis import strategies as st

from puddlehop.activities.prices import (
    MAX_PRICE_CENTS,
    check_price,
    convert_to_minor_units,
    format_paypal_amount,
    normalize_currency,
)
from puddlehop.errors import InvalidFieldError


@pytest.mark.parametrize(
    ("amount_cents", "currency", "expected_value"),
    [(1250, "USD", "12.50"), (1250, "JPY", "1250"), (125000, "HUF", "1250")],
)
def test_paypal_amount_has_the_decimals_of_its_currency(amount_cents, currency, expected_value):
    assert format_paypal_amount(amount_cents, currency) == expected_value


@pytest.mark.parametrize("currency", ["HUF", "TWD"])
def test_fraction_of_a_whole_amount_currency_is_refused(currency):
    with pytest.raises(InvalidFieldError, match="priceCents must have at most 0 decimals"):
        check_price(1250, currency)


def test_fraction_of_a_cent_is_refused():
    with pytest.raises(InvalidFieldError, match="at most 2 decimals"):
        convert_to_minor_units(Decimal("1.005"), "USD", "price")


def test_currency_that_paypal_cannot_charge_is_refused():
    with pytest.raises(ValueError, match="must be one of AUD"):
        normalize_currency("INR")


@given(st.integers(0, MAX_PRICE_CENTS), st.sampled_from(["USD", "EUR", "JPY"]))
def test_paypal_amount_converts_back_to_the_same_price(price_cents, currency):
    value = format_paypal_amount(price_cents, currency)

    assert convert_to_minor_units(Decimal(value), currency, "value") == price_cents
