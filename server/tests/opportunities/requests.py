async def list_titles(client, **parameters):
    response = await client.get("/opportunities", params=parameters)
    response.raise_for_status()
    return [item["title"] for item in response.json()["items"]]


async def list_all_ids(client, **parameters):
    """Follow nextCursor to the last page."""
    ids = []
    while True:
        page = (await client.get("/opportunities", params=parameters)).json()
        ids += [item["id"] for item in page["items"]]
        if page["nextCursor"] is None:
            return ids
        parameters["cursor"] = page["nextCursor"]
