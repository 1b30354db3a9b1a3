async def fetch_all_items(client, path, **params):
    """Follow `nextCursor` from the first page of `path` to the last."""
    page = (await client.get(path, params=params)).json()
    items = page["items"]
    while page["nextCursor"]:
        page = (await client.get(path, params=params | {"cursor": page["nextCursor"]})).json()
        items += page["items"]
    return items
