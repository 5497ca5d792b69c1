import json
from http.server import BaseHTTPRequestHandler, HTTPServer
from threading import Thread

import pytest

from pairakeet.integrations.push import PushError, PushMessage
from pairakeet.integrations.push_webhook import WebhookPushSender

MESSAGE = PushMessage(token="phone", title="Yuki", body="A love note", data={"itemId": "1"})


class RelayHandler(BaseHTTPRequestHandler):
    """Answers with the status that the path names."""

    def do_POST(self):
        self.server.bodies.append(json.loads(self.rfile.read(int(self.headers["Content-Length"]))))
        self.send_response(int(self.path.strip("/")))
        self.end_headers()


@pytest.fixture
def relay():
    with HTTPServer(("127.0.0.1", 0), RelayHandler) as server:
        server.bodies = []
        Thread(target=server.serve_forever).start()
        yield server
        server.shutdown()


async def test_the_webhook_receives_the_message_as_json(relay):
    await WebhookPushSender(f"http://127.0.0.1:{relay.server_port}/204").send_push(MESSAGE)

    assert relay.bodies == [MESSAGE.model_dump()]


async def test_a_refusal_raises_a_push_error(relay):
    with pytest.raises(PushError, match="503"):
        await WebhookPushSender(f"http://127.0.0.1:{relay.server_port}/503").send_push(MESSAGE)
