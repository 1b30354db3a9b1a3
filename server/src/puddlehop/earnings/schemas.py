"""Amounts are in the minor unit of their currency, and no figure spans two currencies."""

from datetime import date, datetime
from uuid import UUID

from pydantic import Field

from puddlehop.schemas import ApiModel


class Money(ApiModel):
    currency: str
    cents: int


class Balance(ApiModel):
    currency: str
    owed_cents: int = Field(description="Of finished sessions, less payouts; negative if overpaid")
    upcoming_cents: int = Field(description="Of sessions that have not finished")
    paid_out_cents: int


class DailyEarnings(ApiModel):
    date: date
    net_cents: int


class CurrencyEarnings(Balance):
    days: list[DailyEarnings] = Field(description="By the sessions' venue date, through today")
    net_cents: int = Field(description="The sum of `days`")
    change_percent: int | None = Field(description="From the period before; null if that had none")


class Earnings(ApiModel):
    is_verified: bool = Field(description="Only a verified provider is paid out")
    currencies: list[CurrencyEarnings] = Field(description="Empty until the first paid booking")


class SessionAmount(ApiModel):
    currency: str
    net_cents: int
    refunded_cents: int


class SessionEarnings(ApiModel):
    id: UUID = Field(description="The session's")
    activity_title: str
    starts_at: datetime = Field(description="With the venue's offset")
    booked: int
    is_cancelled: bool
    amounts: list[SessionAmount]
