"""One matrix-nio device with encryption. Reads commands as JSON lines, and answers each with one."""

import asyncio
import base64
import io
import json
import sys
import tempfile

import nio
from nio.crypto.attachments import decrypt_attachment


def checked(response):
    if isinstance(response, nio.ErrorResponse):
        raise RuntimeError(str(response))
    return response


class Device:
    def __init__(self, url, store):
        self.client = nio.AsyncClient(url, store_path=store)

    async def sync(self):
        client = self.client
        checked(await client.sync(timeout=0))
        if client.should_upload_keys:
            checked(await client.keys_upload())
        if client.should_query_keys:
            checked(await client.keys_query())

    async def register(self, username, password):
        checked(await self.client.register(username, password))
        await self.sync()
        return self.client.user_id

    async def join(self, room_id):
        checked(await self.client.join(room_id))
        await self.sync()

    async def send(self, room_id, content):
        await self.sync()
        sent = await self.client.room_send(
            room_id, "m.room.message", content, ignore_unverified_devices=True
        )
        return checked(sent).event_id

    async def read(self, room_id, event_id):
        await self.sync()
        event = checked(await self.client.room_get_event(room_id, event_id)).event
        if not getattr(event, "decrypted", False):
            raise RuntimeError(f"Not decrypted: {type(event).__name__}")
        return event.source["content"]

    async def upload(self, data):
        plain = base64.b64decode(data)
        reply, keys = await self.client.upload(io.BytesIO(plain), encrypt=True, filesize=len(plain))
        return {**keys, "url": checked(reply).content_uri}

    async def download(self, file):
        # This release of nio knows only the unauthenticated route, which servers have closed.
        path = "/_matrix/client/v1/media/download/" + file["url"].removeprefix("mxc://")
        headers = {"Authorization": f"Bearer {self.client.access_token}"}
        reply = await self.client.send("GET", path, headers=headers)
        plain = decrypt_attachment(
            await reply.read(), file["key"]["k"], file["hashes"]["sha256"], file["iv"]
        )
        return base64.b64encode(plain).decode()


async def main():
    with tempfile.TemporaryDirectory() as store:
        device = Device(sys.argv[1], store)
        while line := await asyncio.to_thread(sys.stdin.readline):
            command, *arguments = json.loads(line)
            try:
                reply = {"value": await getattr(device, command)(*arguments)}
            except Exception as error:
                reply = {"error": repr(error)}
            print(json.dumps(reply), flush=True)
        await device.client.close()


asyncio.run(main())
