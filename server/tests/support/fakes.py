import re

from parapet.push import PushResult, PushStatus


class FakeMailer:
    def __init__(self):
        self.messages = []
        self.error = None

    def send(self, message):
        if self.error:
            raise self.error
        self.messages.append(message)

    def get_last_code(self):
        return re.search(r"\d{6}", self.messages[-1]["Subject"]).group()


class FakePushSender:
    def __init__(self):
        self.deliveries = []
        self.result = PushResult(PushStatus.DELIVERED)

    def send(self, platform, token, message):
        self.deliveries.append((platform, token, message))
        return self.result
