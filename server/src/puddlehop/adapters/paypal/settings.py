from typing import Annotated, Literal

from pydantic import Field, SecretStr
from pydantic_settings import BaseSettings

API_URLS = {"live": "https://api-m.paypal.com", "sandbox": "https://api-m.sandbox.paypal.com"}


class PayPalSettings(BaseSettings):
    paypal_environment: Literal["live", "sandbox"]
    paypal_client_id: Annotated[str, Field(min_length=1)]
    paypal_client_secret: Annotated[SecretStr, Field(min_length=1)]
    paypal_webhook_id: Annotated[str, Field(min_length=1)]

    @property
    def paypal_api_url(self) -> str:
        return API_URLS[self.paypal_environment]
