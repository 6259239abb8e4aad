"""Each `path` is a conversation's resource, such as "/jobs/<id>" or "/support/threads/<id>"."""

from uuid import uuid4


async def send_message(client, sender, path, body="Hello", **fields):
    message = {"id": str(uuid4()), "body": body} | fields
    return await client.post(f"{path}/messages", json=message, headers=sender.headers)


async def fetch_bodies(client, viewer, path):
    """Return the bodies of the newest page, oldest first."""
    response = await client.get(f"{path}/messages", headers=viewer.headers)
    return [message["body"] for message in reversed(response.raise_for_status().json()["items"])]


async def fetch_unread_counts(client, user):
    return (await client.get("/messages/unread", headers=user.headers)).raise_for_status().json()


async def send_new_thread(client, user, **fields):
    body = {"id": str(uuid4()), "topic": "general", "body": "I need help"} | fields
    return await client.post("/support/threads", json=body, headers=user.headers)


async def create_thread(client, user, **fields):
    return (await send_new_thread(client, user, **fields)).raise_for_status().json()["id"]
