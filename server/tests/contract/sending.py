"""Sending a sample request, or a variation of it."""

import json
import re
from urllib.parse import quote, urlencode

from tests.contract.samples import get_sample

PLACEHOLDER_PATTERN = re.compile(r"\{(\w+)\}")


def fill_placeholders(template, values):
    """A value that is a function is called for each use."""

    def get_value(match):
        value = values.get(match[1], match[0])
        return value() if callable(value) else value

    match template:
        case str():
            return PLACEHOLDER_PATTERN.sub(get_value, template)
        case dict():
            return {name: fill_placeholders(each, values) for name, each in template.items()}
        case list():
            return [fill_placeholders(each, values) for each in template]
    return template


async def send_sample(scenario, caller, route, sample=None):
    client = scenario.clients[caller]
    sample = sample or get_sample(route)
    values = scenario.values | {"refresh_token": getattr(client, "refresh_token", "none")}
    path_values = fill_placeholders(sample.path, values)
    method, path = fill_placeholders(
        route, values | {name: quote(str(value)) for name, value in path_values.items()}
    ).split()
    options = fill_placeholders(sample.options, values)
    if sample.body is not None:
        # Unlike httpx's encoder, this one lets NaN and lone surrogates through.
        options["content"] = json.dumps(fill_placeholders(sample.body, values))
        options["headers"] = {"Content-Type": "application/json"}
    query = urlencode(fill_placeholders(sample.query, values), doseq=True, errors="surrogatepass")
    return await client.request(method, f"{path}?{query}", **options)
